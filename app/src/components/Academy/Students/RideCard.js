import Card from '../../Shared/Card.js';
import RouteCircle from '../../Shared/RouteCircle.js';
import Row from '../../Shared/Row.js';

const RideCard = ({ ride: { routeNumber, routeName, stopName }, right }) => (
  <Card flush>
    <Row
      left={<RouteCircle number={routeNumber} />}
      title={stopName}
      detail={routeName}
      right={right}
    />
  </Card>
);

export default RideCard;
