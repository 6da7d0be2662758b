import { View } from 'react-native';

import StopRow from './StopRow.js';
import { makeStyles } from '../../styles/theme.js';

/** Every stop in order, each over its students. `describe(stop, i)` adds to a stop's row. */
const StopList = ({ plan, describe, renderStudent }) => {
  const styles = useStyles();
  return plan.stops.map((stop, i) => (
    <View key={stop.id} role="group" aria-label={stop.name} style={i > 0 && styles.later}>
      <StopRow number={i + 1} title={stop.name} {...describe?.(stop, i)} />
      <View style={styles.students}>
        {plan.students.filter(({ stopId }) => stopId === stop.id).map(renderStudent)}
      </View>
    </View>
  ));
};

const useStyles = makeStyles(({ colors, space, size }) => ({
  later: { borderTopWidth: size.border, borderColor: colors.line },
  students: { paddingLeft: space.xxl - size.bar },
}));

export default StopList;
