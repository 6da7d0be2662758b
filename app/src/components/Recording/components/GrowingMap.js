import { distanceM } from '@majung/rules/geo';
import { SAMPLE_EVERY_M } from '@majung/rules/limits';
import { decodePath } from '@majung/rules/path';
import { useMemo, useState } from 'react';

import RecordingMap from './RecordingMap.js';
import { useRecordedPath } from '../../../state/recording.js';
import { useBus } from '../../../state/trip.js';

/** The path as it is driven. Storage is read once, and the line then follows the bus. */
const GrowingMap = ({ trip, padding }) => {
  const { position } = useBus();
  const { data: before } = useRecordedPath(trip);
  const [since, setSince] = useState([]);
  if (position && !(since.length && distanceM(since.at(-1), position) < SAMPLE_EVERY_M)) {
    setSince([...since, position]);
  }
  const places = useMemo(() => [...decodePath(before?.pathPolyline), ...since], [before, since]);
  return (
    <RecordingMap
      places={places}
      marked={trip.recordedStops}
      number={trip.plan.routeNumber}
      bus={position}
      padding={padding}
    />
  );
};

export default GrowingMap;
