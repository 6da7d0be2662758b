import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import NativeBus from './components/NativeBus.js';
import NativeLines from './components/NativeLines.js';
import NativeStops from './components/NativeStops.js';
import { coordinate } from './coordinate.js';

// About 100 m. Fitted to a lone place, the map would zoom in until no street is left.
const CLEARANCE_DEG = 0.001;

/** The platform's own map, as a view only. On Android it needs the operator's map key. */
const NativeMap = ({ frame, lines, stops, bus, top, bottom, side }) => {
  const map = useRef(null);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || !frame.length) return;
    const corners = frame.map(({ lat, lng }, i) => {
      const outward = i ? CLEARANCE_DEG : -CLEARANCE_DEG;
      return coordinate({ lat: lat + outward, lng: lng + outward });
    });
    const edgePadding = { top, bottom, left: side, right: side };
    map.current.fitToCoordinates(corners, { edgePadding, animated: false });
  }, [ready, frame, top, bottom, side]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      onMapReady={() => setReady(true)}
      // North stays up, so that the bus's chevron points where it is going.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}>
      <NativeLines lines={lines} />
      <NativeStops stops={stops} />
      {bus && <NativeBus bus={bus} />}
    </MapView>
  );
};

export default NativeMap;
