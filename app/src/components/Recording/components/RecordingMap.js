import { useMemo } from 'react';

import { useT } from '../../../state/language.js';
import { routeColor, useTheme } from '../../../styles/theme.js';
import Map from '../../Map/Map.js';
import { routeLine } from '../../Map/routeLine.js';

/** A recorded path with its marked stops, drawn over the `old` route if there is one. */
const RecordingMap = ({ places, marked, number, old, ...rest }) => {
  const t = useT();
  const { colors } = useTheme();
  const lines = useMemo(
    () => [
      ...(old ? [{ ...routeLine(old, colors.outline, 'old'), dashed: true }] : []),
      { id: 'new', places, color: routeColor(number) },
    ],
    [places, number, old, colors]
  );
  const stops = useMemo(
    () => [
      ...(old?.stops ?? []).map((stop) => ({ ...stop, faded: true })),
      ...marked.map((stop, i) => ({ ...stop, id: i, label: i + 1 })),
    ],
    [marked, old]
  );
  return <Map label={t('common.map')} lines={lines} stops={stops} {...rest} />;
};

export default RecordingMap;
