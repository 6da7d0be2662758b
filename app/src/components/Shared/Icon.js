import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js';

import { useInk, useTheme } from '../../styles/theme.js';

/** A Material Community icon. It is never spoken, since a word always goes with it. */
const Icon = ({ name, size, tone, color, style }) => {
  const theme = useTheme();
  const ink = useInk(tone);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size ?? theme.size.icon}
      color={color ?? ink}
      style={style}
    />
  );
};

export default Icon;
