import { View } from 'react-native';

import Text from './Text.js';
import { makeStyles } from '../../styles/theme.js';

/** A number on a red pill, or nothing when it is zero. */
const Count = ({ count }) => {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.count}>
      <Text variant="label" tone="surface" center>
        {count}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ tones, space, size, radius }) => ({
  count: {
    minWidth: size.icon,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: tones.danger.ink,
  },
}));

export default Count;
