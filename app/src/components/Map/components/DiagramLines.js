import { memo } from 'react';
import { G, Polyline } from 'react-native-svg';

import { strokes } from '../../../styles/map.js';

const DiagramLines = ({ view, lines, casing }) =>
  lines.map(({ id, places, color, dashed }) => {
    const points = places.map(view.toScreen).flatMap(({ x, y }) => [x.toFixed(1), y.toFixed(1)]);
    return (
      places.length > 1 && (
        <G key={id} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Polyline points={points} stroke={casing} strokeWidth={strokes.casing} />
          <Polyline
            points={points}
            stroke={color}
            strokeWidth={strokes.line}
            strokeDasharray={dashed ? [1, strokes.casing] : undefined}
          />
        </G>
      )
    );
  });

export default memo(DiagramLines);
