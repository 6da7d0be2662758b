import Distance from './Distance.js';
import { useT } from '../../../state/language.js';
import { useCurrentStopId, useNextStopId } from '../../../state/trip.js';
import SheetHeading from '../../Shared/SheetHeading.js';

/** The stop that the bus stands at or is heading for. */
const NextStop = ({ plan }) => {
  const t = useT();
  const [currentId, nextId] = [useCurrentStopId(), useNextStopId()];
  const stop = plan.stops.find(({ id }) => id === (currentId ?? nextId));
  if (!stop)
    return <SheetHeading large above={t('driving.allDone')} title={t('driving.checkSeats')} />;
  return (
    <SheetHeading
      large
      above={t(currentId ? 'driving.thisStop' : 'driving.nextStop')}
      aside={!currentId && <Distance of="nextStopDistanceM" />}
      title={stop.name}
    />
  );
};

export default NextStop;
