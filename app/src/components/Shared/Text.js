import { Text as NativeText } from 'react-native';

import { useInk, useTheme } from '../../styles/theme.js';

/** Text in one of the theme's sizes. `tone` is a tone, or a colour such as `muted` or `onBrand`. */
const Text = ({ variant = 'body', tone, center, style, ...rest }) => {
  const { type } = useTheme();
  const color = useInk(tone);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[type[variant], { color, flexShrink: 1 }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
};

export default Text;
