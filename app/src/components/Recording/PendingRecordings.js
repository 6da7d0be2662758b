import { useNavigation } from '@react-navigation/native';

import { useFormat, useT } from '../../state/language.js';
import { useServerData } from '../../state/server.js';
import Card from '../Shared/Card.js';
import RouteCircle from '../Shared/RouteCircle.js';
import Row from '../Shared/Row.js';
import SectionTitle from '../Shared/SectionTitle.js';

/** The recordings that wait for a director, or nothing. */
const PendingRecordings = () => {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: recordings } = useServerData('/recordings');
  if (!recordings?.length) return null;
  return (
    <>
      <SectionTitle>{t('recording.pending', { total: recordings.length })}</SectionTitle>
      <Card flush>
        {recordings.map((recording) => (
          <Row
            key={recording.id}
            chevron
            left={<RouteCircle number={recording.routeNumber} />}
            title={recording.name}
            detail={[
              recording.driverName,
              format.distance(recording.distanceM),
              t('common.stopCount', { count: recording.stopCount }),
            ].join(' · ')}
            onPress={() => navigation.navigate('RecordingApproval', { recordingId: recording.id })}
          />
        ))}
      </Card>
    </>
  );
};

export default PendingRecordings;
