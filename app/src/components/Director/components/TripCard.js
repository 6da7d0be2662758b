import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import LastUpdate from './LastUpdate.js';
import { useFormat, useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import Card from '../../Shared/Card.js';
import Note from '../../Shared/Note.js';
import RouteCircle from '../../Shared/RouteCircle.js';
import Row from '../../Shared/Row.js';
import Tag from '../../Shared/Tag.js';
import Text from '../../Shared/Text.js';
import Wrap from '../../Shared/Wrap.js';
import { BOARDING_LOOKS, STOP_LOOKS } from '../../Shared/statusLooks.js';
import { FLAG_ICONS } from '../flagIcons.js';

/** One trip in a list: where it is or how it went, and whatever is wrong with it. */
const TripCard = ({ trip }) => {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { kind, driverName, nextStopName, startedAt, endedAt, flags, summary, students } = trip;
  const isRunning = trip.state === 'active';
  const next = nextStopName ? t('director.next', { name: nextStopName }) : t('driving.allDone');

  const tags = [
    kind === 'recording' && { icon: 'map-marker-path', tone: 'info', label: t('recording.title') },
    ...flags.map((flag) => ({
      icon: FLAG_ICONS[flag],
      tone: 'danger',
      label: t(`director.flag.${flag}`),
    })),
    summary.stopsSkipped > 0 && {
      ...STOP_LOOKS.skipped,
      label: t('director.skipped', { total: summary.stopsSkipped }),
    },
    !isRunning &&
      summary.unresolved > 0 && {
        ...BOARDING_LOOKS.unconfirmed,
        label: t('director.unresolved', { total: summary.unresolved }),
      },
    ...students.map(({ name, status }) => ({
      ...BOARDING_LOOKS[status],
      label: `${name} · ${t(`common.boarding.${status}`)}`,
    })),
  ].filter(Boolean);

  const detail = (
    <>
      {isRunning ? (
        kind === 'service' && <Text>{next}</Text>
      ) : (
        <Text>{`${format.time(startedAt)} – ${format.time(endedAt)}`}</Text>
      )}
      <Note>
        {driverName}
        {isRunning && ' · '}
        {isRunning && <LastUpdate trip={trip} />}
      </Note>
      {tags.length > 0 && (
        <Wrap style={styles.tags}>
          {tags.map((tag, i) => (
            <Tag key={i} {...tag} />
          ))}
        </Wrap>
      )}
    </>
  );

  return (
    <Card flush onPress={() => navigation.navigate('DirectorTrip', { tripId: trip.id })}>
      <Row
        chevron
        left={<RouteCircle number={trip.routeNumber} />}
        title={trip.routeName}
        detail={detail}
      />
    </Card>
  );
};

const useStyles = makeStyles(({ space }) => ({ tags: { paddingTop: space.xs } }));

export default memo(TripCard);
