import { memo } from 'react';
import { Marker } from 'react-native-maps';

import ahead from '../../../../assets/markers/ahead.png';
import done from '../../../../assets/markers/done.png';
import faded from '../../../../assets/markers/faded.png';
import next from '../../../../assets/markers/next.png';
import skipped from '../../../../assets/markers/skipped.png';
import { coordinate } from '../coordinate.js';
import { stopLook } from '../stopLook.js';

// Images, since Android clips a marker that is made of views.
const IMAGES = { ahead, done, faded, next, skipped };

const NativeStops = ({ stops }) =>
  stops.map((stop) => (
    <Marker
      key={stop.id}
      coordinate={coordinate(stop)}
      title={stop.name}
      image={IMAGES[stopLook(stop)]}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={false}
    />
  ));

export default memo(NativeStops);
