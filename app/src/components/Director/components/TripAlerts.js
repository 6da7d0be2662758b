import { useOpenAlerts } from '../../../state/director.js';
import { useT } from '../../../state/language.js';
import Banner from '../../Shared/Banner.js';
import Inset from '../../Shared/Inset.js';

/** The open alerts of one trip, or nothing. */
const TripAlerts = ({ tripId }) => {
  const t = useT();
  const alerts = useOpenAlerts().data?.filter((alert) => alert.tripId === tripId);
  if (!alerts?.length) return null;
  return (
    <Inset>
      {alerts.map(({ id, kind, students, stopName }) => (
        <Banner
          key={id}
          tone={kind === 'may_be_aboard' ? 'danger' : 'warn'}
          text={`${t(`messages.alerts.${kind}`)}: ${students.map(({ name }) => name).join(', ')} (${stopName})`}
        />
      ))}
    </Inset>
  );
};

export default TripAlerts;
