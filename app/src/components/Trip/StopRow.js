import { View } from 'react-native';

import { makeStyles } from '../../styles/theme.js';
import Row from '../Shared/Row.js';
import Text from '../Shared/Text.js';

/** A stop in a list, led by the number that it has on the map. */
const StopRow = ({ number, ...rest }) => {
  const styles = useStyles();
  const ring = (
    <View style={styles.ring}>
      <Text variant="label">{number}</Text>
    </View>
  );
  return <Row left={ring} {...rest} />;
};

const useStyles = makeStyles(({ colors, space, radius }) => ({
  ring: {
    minWidth: space.xxl,
    minHeight: space.xxl,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: space.xxs,
    borderColor: colors.ink,
    borderRadius: radius.pill,
  },
}));

export default StopRow;
