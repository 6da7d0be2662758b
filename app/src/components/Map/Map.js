import { StyleSheet, View } from 'react-native';

import { useFrame } from './useFrame.js';
import { useCore } from '../../state/core.js';

const NONE = [];
// Room for a marker that stands on the frame's edge.
const MARGIN = 28;

/** Route lines, stops and the bus, on whichever map the entry handed in. It fills its parent. */
const Map = ({ lines = NONE, stops = NONE, bus, padding: { top = 0, bottom = 0 } = {}, label }) => {
  const { Map: Surface } = useCore().services;
  const frame = useFrame(lines, stops, bus);
  return (
    <View style={StyleSheet.absoluteFill} role="img" aria-label={label}>
      <Surface
        frame={frame}
        lines={lines}
        stops={stops}
        bus={bus}
        top={top + MARGIN}
        bottom={bottom + MARGIN}
        side={MARGIN}
      />
    </View>
  );
};

export default Map;
