import { useFormat, useT } from '../../../state/language.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import Card from '../../Shared/Card.js';
import Icon from '../../Shared/Icon.js';
import Text from '../../Shared/Text.js';

/** Who ended the trip, and that the driver is no longer tracked. */
const Ending = ({ trip: { startedAt, endedAt, endedBy } }) => {
  const styles = useStyles();
  const { size } = useTheme();
  const t = useT();
  const format = useFormat();
  const isOwn = endedBy === 'driver';
  return (
    <Card style={styles.card}>
      <Icon name={isOwn ? 'flag-checkered' : 'alert-circle'} tone="onBrand" size={size.largeIcon} />
      <Text role="heading" aria-level={2} variant="title" tone="onBrand" center>
        {t(`driving.summary.endedBy.${endedBy}`)}
      </Text>
      <Text tone="onBrand" center>
        {format.time(startedAt)} – {format.time(endedAt)}
        {'\n'}
        {t('trip.stopped.title')}
      </Text>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  card: { alignItems: 'center', gap: space.xs, padding: space.xl, backgroundColor: colors.brand },
}));

export default Ending;
