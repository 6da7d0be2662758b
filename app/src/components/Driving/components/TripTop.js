import StatusChip from './StatusChip.js';
import TripBanners from './TripBanners.js';
import MessagesChip from '../../Messages/MessagesChip.js';
import MessagesSheet from '../../Messages/MessagesSheet.js';
import RouteCircle from '../../Shared/RouteCircle.js';
import SettingsButton from '../../Shared/SettingsButton.js';
import TopBar from '../../Shared/TopBar.js';
import Wrap from '../../Shared/Wrap.js';

/** What floats over the map during a trip or a recording. */
const TripTop = ({ trip }) => (
  <>
    <TopBar
      title={trip.plan.routeName}
      left={<RouteCircle number={trip.plan.routeNumber} />}
      right={<SettingsButton />}
    />
    <Wrap>
      <StatusChip />
      <MessagesChip />
    </Wrap>
    <TripBanners trip={trip} />
    <MessagesSheet />
  </>
);

export default TripTop;
