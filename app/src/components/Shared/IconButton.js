import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { makeStyles } from '../../styles/theme.js';

/** A round button with only an icon. `label` is what a screen reader says. */
const IconButton = ({ icon, tone, disabled, style, ...rest }) => {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} style={[styles.button, style]} {...rest}>
      <Icon name={icon} tone={disabled ? 'outline' : tone} />
    </Touchable>
  );
};

const useStyles = makeStyles(({ size, radius }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export default IconButton;
