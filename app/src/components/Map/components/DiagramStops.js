import { memo } from 'react';

import DiagramMarker from './DiagramMarker.js';
import { stopLook } from '../stopLook.js';

// Later in the drawing is higher in the pile.
const height = (stop) => ({ faded: -1, next: 1 })[stopLook(stop)] ?? 0;

const DiagramStops = ({ view, stops }) =>
  [...stops]
    .sort((a, b) => height(a) - height(b))
    .map((stop) => (
      <DiagramMarker
        key={stop.id}
        {...view.toScreen(stop)}
        look={stopLook(stop)}
        label={stop.label}
      />
    ));

export default memo(DiagramStops);
