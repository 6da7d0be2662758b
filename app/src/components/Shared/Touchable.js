import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

/** A button that shows that it was pressed, or a plain view when there is nothing to do. */
const Touchable = ({ onPress, disabled, label, role = 'button', style, children, ...rest }) => {
  if (!onPress && !disabled) return <View style={style}>{children}</View>;
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
      {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
};

export default Touchable;
