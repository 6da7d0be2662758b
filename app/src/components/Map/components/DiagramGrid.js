import { memo } from 'react';
import { Path } from 'react-native-svg';

const CELL = 48;

const rules = (length, draw) =>
  Array.from({ length: Math.ceil(length / CELL) }, (_, i) => draw(i * CELL)).join('');

const DiagramGrid = ({ width, height, ground }) => (
  <Path
    d={rules(width, (x) => `M${x} 0V${height}`) + rules(height, (y) => `M0 ${y}H${width}`)}
    stroke={ground.grid}
  />
);

export default memo(DiagramGrid);
