import { View } from 'react-native';

import { useFormat, useT } from '../../state/language.js';
import { makeStyles } from '../../styles/theme.js';
import Note from '../Shared/Note.js';
import Text from '../Shared/Text.js';

/** An ended trip in numbers. `summary` is the rules' `summarise`. */
const TripFigures = ({ plan, summary, durationMs, drivenM }) => {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const figures = [
    [t('driving.summary.duration'), format.duration(durationMs)],
    [t('driving.summary.distance'), format.distance(drivenM)],
    [t('driving.summary.stopsDone'), `${summary.stopsDone} / ${plan.stops.length}`],
    ...['boarded', 'alighted', 'absent'].map((status) => [
      t(`common.boarding.${status}`),
      summary[status],
    ]),
  ];
  return (
    <View style={styles.figures}>
      {figures.map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.figure}>
          <Text variant="title">{value}</Text>
          <Note>{label}</Note>
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ space }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  figure: { flexGrow: 1, minWidth: '33%', alignItems: 'center', paddingHorizontal: space.xs },
}));

export default TripFigures;
