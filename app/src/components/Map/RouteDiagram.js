import { fitView } from '@majung/rules/viewport';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import DiagramGrid from './components/DiagramGrid.js';
import DiagramLines from './components/DiagramLines.js';
import DiagramMarker from './components/DiagramMarker.js';
import DiagramStops from './components/DiagramStops.js';
import { grounds } from '../../styles/map.js';
import { useTheme } from '../../styles/theme.js';

/** The map of a build without a map key: the route drawn to scale, north up, over a `Backdrop`. */
const RouteDiagram = ({ frame, lines, stops, bus, top, bottom, side, Backdrop = DiagramGrid }) => {
  const { dark } = useTheme();
  const ground = grounds[dark ? 'dark' : 'light'];
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const view = useMemo(() => {
    const padding = { top, bottom, left: side, right: side };
    return width && frame.length ? fitView(frame, { width, height, padding }) : null;
  }, [frame, width, height, top, bottom, side]);

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: ground.land }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {view && (
        <Svg width={width} height={height}>
          <Backdrop view={view} width={width} height={height} ground={ground} dark={dark} />
          <DiagramLines view={view} lines={lines} casing={ground.casing} />
          <DiagramStops view={view} stops={stops} />
        </Svg>
      )}
      {/* A drawing of its own, so that a moving bus does not repaint the route. */}
      {view && bus && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <DiagramMarker
            {...view.toScreen(bus)}
            look={Number.isFinite(bus.headingDeg) ? 'bus' : 'standingBus'}
            turn={bus.headingDeg}
          />
        </Svg>
      )}
    </View>
  );
};

export default RouteDiagram;
