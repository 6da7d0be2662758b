import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, configureFonts, useTheme } from 'react-native-paper';

export { useTheme };

/** Family names. Each weight is a file of its own, so no style sets `fontWeight`. */
export const FONTS = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-SemiBold',
  bold: 'Pretendard-ExtraBold',
};

const YELLOW = '#FFC72C';
const NAVY = '#14213D';
const WHITE = '#FFFFFF';

// Each carries white text at 4.5:1 and still shows on the dark ground.
const ROUTE_COLORS = ['#1F6FE0', '#D6344B', '#0B8457', '#8250DF', '#C2530A', '#0A7E96', '#C2388F'];

const scales = {
  space: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { sm: 8, md: 14, lg: 20, xl: 28, pill: 999 },
  size: {
    touch: 48,
    drivingTouch: 56,
    circle: 44,
    smallIcon: 16,
    icon: 24,
    largeIcon: 40,
    bar: 6,
    border: 1,
    column: 560,
  },
  type: {
    brand: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 54, letterSpacing: -1.2 },
    hero: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.6 },
    title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
    heading: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
    body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
    label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
    caption: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  },
};

const build = (paper, { colors, tones, shadow }) => ({
  ...paper,
  ...scales,
  tones,
  shadow,
  fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
  colors: {
    ...paper.colors,
    primary: colors.ink,
    onPrimary: colors.surface,
    background: colors.ground,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    error: tones.danger.ink,
    brand: YELLOW,
    onBrand: NAVY,
    brandShade: 'rgba(20, 33, 61, 0.28)',
    onRoute: WHITE,
    ...colors,
  },
});

/** By day. A tone's `ink` is for text and icons, on its own `fill` or on any surface. */
export const lightTheme = build(MD3LightTheme, {
  colors: {
    ink: NAVY,
    muted: '#535E73',
    ground: '#F2F3F5',
    surface: WHITE,
    line: '#E1E4EA',
    outline: '#838CA0',
    brandSoft: '#FFF3D1',
    backdrop: 'rgba(12, 20, 38, 0.55)',
  },
  tones: {
    good: { ink: '#116B3E', fill: '#DFF4E8' },
    warn: { ink: '#8A4B00', fill: '#FFEBCC' },
    danger: { ink: '#B3261E', fill: '#FDE7E5' },
    info: { ink: '#1B55B8', fill: '#E3EDFF' },
    neutral: { ink: '#535E73', fill: '#E8EAEF' },
  },
  shadow: {
    card: { boxShadow: '0 1px 3px rgba(20, 33, 61, 0.08)' },
    raised: { boxShadow: '0 2px 8px rgba(20, 33, 61, 0.18)' },
  },
});

/** After dark, when a bright screen would dazzle the driver. */
export const darkTheme = build(MD3DarkTheme, {
  colors: {
    ink: '#F2F4F8',
    muted: '#A9B3C7',
    ground: '#0C1426',
    surface: '#18233B',
    line: '#2A3754',
    outline: '#7482A0',
    brandSoft: '#38341F',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    good: { ink: '#6FD6A0', fill: '#143A32' },
    warn: { ink: '#FFBE6B', fill: '#40301A' },
    danger: { ink: '#FF9C94', fill: '#48222B' },
    info: { ink: '#96BBFF', fill: '#1C3360' },
    neutral: { ink: '#B4BDD0', fill: '#283450' },
  },
  shadow: {
    card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' },
    raised: { boxShadow: '0 0 0 1px #2A3754, 0 2px 8px rgba(0, 0, 0, 0.5)' },
  },
});

/** The colour of a route's circle and line, by its number in the academy. */
export const routeColor = (number) => ROUTE_COLORS[((number || 1) - 1) % ROUTE_COLORS.length];

/** Turns `(theme) => styles` into a hook. Each theme's sheet is built once. */
export const makeStyles = (describe) => {
  const sheets = new WeakMap();
  const useStyles = () => {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
  return useStyles;
};

/** The colour of text or an icon: a tone, or a name in `colors` such as `muted` or `onBrand`. */
export const useInk = (tone = 'ink') => {
  const { tones, colors } = useTheme();
  return tones[tone]?.ink ?? colors[tone];
};
