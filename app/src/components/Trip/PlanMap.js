import { useMemo } from 'react';

import { useT } from '../../state/language.js';
import { routeColor } from '../../styles/theme.js';
import Map from '../Map/Map.js';
import { routeLine } from '../Map/routeLine.js';

/** A route or a trip's plan on the map, with each stop in its status and the bus if there is one. */
const PlanMap = ({ plan, number, statuses, nextStopId, ...rest }) => {
  const t = useT();
  const lines = useMemo(() => [routeLine(plan, routeColor(number))], [plan, number]);
  const stops = useMemo(() => {
    const isStanding = statuses?.some(({ status }) => status === 'arrived');
    return plan.stops.map((stop, i) => ({
      ...stop,
      label: i + 1,
      status: statuses?.[i]?.status,
      next: stop.id === nextStopId && !isStanding,
    }));
  }, [plan, statuses, nextStopId]);
  return <Map label={t('common.map')} lines={lines} stops={stops} {...rest} />;
};

export default PlanMap;
