import { View } from 'react-native';

import Icon from './Icon.js';
import { makeStyles, useTheme } from '../../styles/theme.js';

/** An icon on a disc, to lead a row. `tone` is a tone or `brand`. */
const IconCircle = ({ icon, tone = 'neutral', large }) => {
  const styles = useStyles();
  const { tones, colors, size } = useTheme();
  const { ink, fill } = tones[tone] ?? { ink: colors.onBrand, fill: colors.brand };
  return (
    <View style={[styles.circle, large && styles.large, { backgroundColor: fill }]}>
      <Icon name={icon} color={ink} size={large ? size.largeIcon : size.icon} />
    </View>
  );
};

const useStyles = makeStyles(({ size, radius }) => ({
  circle: {
    width: size.circle,
    height: size.circle,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: size.largeIcon * 2, height: size.largeIcon * 2 },
}));

export default IconCircle;
