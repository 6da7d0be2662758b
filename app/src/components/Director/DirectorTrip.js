import { readTrack } from '@majung/rules/progress';

import TripAlerts from './components/TripAlerts.js';
import TripHeading from './components/TripHeading.js';
import TripOutcome from './components/TripOutcome.js';
import TripRecord from './components/TripRecord.js';
import { FLAG_ICONS } from './flagIcons.js';
import { useEndTrip, useWatchedTrip } from '../../state/director.js';
import { useT } from '../../state/language.js';
import Banner from '../Shared/Banner.js';
import Confirm from '../Shared/Confirm.js';
import Fetching from '../Shared/Fetching.js';
import IconButton from '../Shared/IconButton.js';
import Loaded from '../Shared/Loaded.js';
import MapScreen from '../Shared/MapScreen.js';
import RouteCircle from '../Shared/RouteCircle.js';
import TopBar from '../Shared/TopBar.js';
import PlanMap from '../Trip/PlanMap.js';

/** One trip, running or over: the bus, each stop and student, and what parents were told. */
const DirectorTrip = ({ navigation, route: { params } }) => {
  const t = useT();
  const query = useWatchedTrip(params.tripId);
  const end = useEndTrip(params.tripId);
  const trip = query.data;
  if (!trip) return <Fetching title={t('director.trip')} query={query} />;

  const { plan, progress, driverId, driverName } = trip;
  const isRunning = trip.state === 'active';
  return (
    <MapScreen
      sheetShare={0.5}
      map={
        <PlanMap
          plan={plan}
          number={plan.routeNumber}
          statuses={trip.stops}
          nextStopId={trip.nextStopId}
          bus={isRunning ? readTrack(plan, progress.track).position : null}
        />
      }
      top={
        <>
          <TopBar
            title={plan.routeName}
            left={<RouteCircle number={plan.routeNumber} />}
            onBack={navigation.goBack}
            right={
              <IconButton
                icon="message-text"
                label={t('director.writeTo', { name: driverName })}
                onPress={() => navigation.navigate('Thread', { threadId: driverId })}
              />
            }
          />
          <Loaded query={query}>
            {({ flags }) =>
              flags.map((flag) => (
                <Banner
                  key={flag}
                  tone="danger"
                  icon={FLAG_ICONS[flag]}
                  text={t(`director.flagged.${flag}`)}
                />
              ))
            }
          </Loaded>
        </>
      }
      header={<TripHeading trip={trip} />}
      footer={
        isRunning && <Confirm danger icon="flag-checkered" topic="director.end" action={end} />
      }>
      <TripAlerts tripId={trip.id} />
      {!isRunning && <TripOutcome trip={trip} />}
      <TripRecord trip={trip} />
    </MapScreen>
  );
};

export default DirectorTrip;
