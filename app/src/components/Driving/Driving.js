import EndTrip from './components/EndTrip.js';
import LiveMap from './components/LiveMap.js';
import NextStop from './components/NextStop.js';
import TripStops from './components/TripStops.js';
import TripTop from './components/TripTop.js';
import { useKeepAwake } from '../../state/keepAwake.js';
import { useTrip } from '../../state/trip.js';
import MapScreen from '../Shared/MapScreen.js';

/** The trip under way. Its parts read the trip themselves, so a fix redraws only what it moved. */
const Driving = () => {
  const trip = useTrip();
  useKeepAwake();
  if (!trip) return null;
  return (
    <MapScreen
      map={<LiveMap plan={trip.plan} />}
      top={<TripTop trip={trip} />}
      header={<NextStop plan={trip.plan} />}
      footer={<EndTrip plan={trip.plan} />}>
      <TripStops plan={trip.plan} />
    </MapScreen>
  );
};

export default Driving;
