import { memo } from 'react';
import { Polyline } from 'react-native-maps';

import { strokes } from '../../../styles/map.js';
import { coordinate } from '../coordinate.js';

const NativeLines = ({ lines }) =>
  lines.map(({ id, places, color, dashed }) => (
    <Polyline
      key={id}
      coordinates={places.map(coordinate)}
      strokeColor={color}
      strokeWidth={strokes.line}
      lineDashPattern={dashed ? [1, strokes.casing] : undefined}
    />
  ));

export default memo(NativeLines);
