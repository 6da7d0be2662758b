import { ActivityIndicator } from 'react-native';

import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { makeStyles, useInk } from '../../styles/theme.js';

const INKS = { primary: 'onBrand', secondary: 'ink', danger: 'danger', quiet: 'ink' };

/** A button whose label wraps. `large` is for controls used at the wheel. */
const Button = ({
  label,
  spokenLabel,
  icon,
  kind = 'primary',
  large,
  busy,
  disabled,
  style,
  ...rest
}) => {
  const styles = useStyles();
  const tone = disabled ? 'neutral' : INKS[kind];
  const ink = useInk(tone);
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], large && styles.large, disabled && styles.off, style]}
      {...rest}>
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && <Icon name={icon} tone={tone} />}
      <Text variant={large ? 'heading' : 'label'} tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, tones, space, size, radius }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  large: { minHeight: size.drivingTouch },
  primary: { backgroundColor: colors.brand },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: size.border,
    borderColor: colors.outline,
  },
  danger: { backgroundColor: tones.danger.fill },
  off: { backgroundColor: tones.neutral.fill, borderColor: tones.neutral.fill },
}));

export default Button;
