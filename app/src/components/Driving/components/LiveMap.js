import { useBus, useNextStopId, useStopStatuses } from '../../../state/trip.js';
import PlanMap from '../../Trip/PlanMap.js';

const LiveMap = ({ plan, padding }) => (
  <PlanMap
    plan={plan}
    number={plan.routeNumber}
    statuses={useStopStatuses()}
    nextStopId={useNextStopId()}
    bus={useBus().position}
    padding={padding}
  />
);

export default LiveMap;
