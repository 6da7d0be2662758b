import { useFormat, useT } from '../../state/language.js';
import { makeStyles } from '../../styles/theme.js';
import Card from '../Shared/Card.js';
import Note from '../Shared/Note.js';
import RouteCircle from '../Shared/RouteCircle.js';
import Row from '../Shared/Row.js';
import Tag from '../Shared/Tag.js';
import Text from '../Shared/Text.js';
import Wrap from '../Shared/Wrap.js';

/** A route in a list. `more` joins its time and direction, and `children` its tags. */
const RouteCard = ({ route, more = [], onPress, children }) => {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const { name, number, direction, plannedStart, stops, students } = route;
  const detail = (
    <>
      <Text>{[format.time(plannedStart), t(`common.direction.${direction}`)].join(' · ')}</Text>
      {more.length > 0 && <Note>{more.join(' · ')}</Note>}
      <Wrap style={styles.tags}>
        {stops.length > 0 ? (
          <>
            <Tag icon="map-marker" label={t('common.stopCount', { count: stops.length })} />
            <Tag icon="account" label={t('common.studentCount', { count: students.length })} />
          </>
        ) : (
          <Tag icon="record-circle-outline" tone="warn" label={t('routes.needsRecording')} />
        )}
        {children}
      </Wrap>
    </>
  );
  return (
    <Card flush onPress={onPress} style={styles.card}>
      <Row
        chevron={Boolean(onPress)}
        left={<RouteCircle number={number} />}
        title={name}
        detail={detail}
      />
    </Card>
  );
};

const useStyles = makeStyles(({ space }) => ({
  card: { paddingVertical: space.xs },
  tags: { paddingTop: space.xs },
}));

export default RouteCard;
