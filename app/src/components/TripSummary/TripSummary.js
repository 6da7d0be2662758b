import Ending from './components/Ending.js';
import Flags from './components/Flags.js';
import { useCore } from '../../state/core.js';
import { useT } from '../../state/language.js';
import { useBus, useTrip, useTripSummary } from '../../state/trip.js';
import Button from '../Shared/Button.js';
import Card from '../Shared/Card.js';
import RouteCircle from '../Shared/RouteCircle.js';
import Screen from '../Shared/Screen.js';
import PinBanner from '../SignIn/PinBanner.js';
import Problems from '../Trip/Problems.js';
import StillSending from '../Trip/StillSending.js';
import TripFigures from '../Trip/TripFigures.js';

/** How the trip went, and what of it still needs the driver's word. */
const TripSummary = () => {
  const t = useT();
  const { trips } = useCore();
  const [trip, summary, bus] = [useTrip(), useTripSummary(), useBus()];
  if (!trip || !summary) return null;

  const { plan, startedAt, endedAt, endedBy } = trip;
  return (
    <Screen
      title={plan.routeName}
      left={<RouteCircle number={plan.routeNumber} />}
      footer={<Button large label={t('common.done')} onPress={trips.dismiss} />}>
      <Ending trip={trip} />
      <PinBanner />
      <Problems />
      <StillSending />
      {endedBy !== 'refused' && (
        <>
          <Card>
            <TripFigures
              plan={plan}
              summary={summary}
              durationMs={endedAt - startedAt}
              drivenM={bus.distanceM}
            />
          </Card>
          {endedBy !== 'elsewhere' && <Flags plan={plan} />}
        </>
      )}
    </Screen>
  );
};

export default TripSummary;
