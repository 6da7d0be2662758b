import Chips from './Chips.js';
import TripBanners from './TripBanners.js';
import MessagesSheet from '../../Messages/MessagesSheet.js';
import RouteCircle from '../../Shared/RouteCircle.js';
import SettingsButton from '../../Shared/SettingsButton.js';
import TopBar from '../../Shared/TopBar.js';

/** What floats over the map during a trip or a recording. */
const TripTop = ({ trip }) => (
  <>
    <TopBar
      title={trip.plan.routeName}
      left={<RouteCircle number={trip.plan.routeNumber} />}
      right={<SettingsButton />}
    />
    <Chips />
    <TripBanners trip={trip} />
    <MessagesSheet />
  </>
);

export default TripTop;
