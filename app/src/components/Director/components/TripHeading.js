import LastUpdate from './LastUpdate.js';
import { useFormat, useT } from '../../../state/language.js';
import SheetHeading from '../../Shared/SheetHeading.js';

const TripHeading = ({ trip }) => {
  const t = useT();
  const format = useFormat();
  const { kind, plan, driverName, nextStopId, startedAt, endedAt } = trip;
  if (endedAt) {
    return (
      <SheetHeading
        above={`${driverName} · ${format.day(trip.day)}`}
        title={`${format.time(startedAt)} – ${format.time(endedAt)}`}
      />
    );
  }
  const next = plan.stops.find(({ id }) => id === nextStopId);
  const otherwise = t(kind === 'recording' ? 'recording.underWay' : 'driving.allDone');
  return (
    <SheetHeading
      above={driverName}
      aside={<LastUpdate trip={trip} tone="onBrand" />}
      title={next ? t('director.next', { name: next.name }) : otherwise}
    />
  );
};

export default TripHeading;
