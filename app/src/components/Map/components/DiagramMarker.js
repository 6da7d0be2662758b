import { Circle, G, Path, Text } from 'react-native-svg';

import { markers, strokes } from '../../../styles/map.js';
import { FONTS } from '../../../styles/theme.js';

const DiagramMarker = ({ x, y, look, label, turn }) => {
  const { radius, fill, ring, ink, sign } = markers[look];
  return (
    <G transform={`translate(${x} ${y}) rotate(${turn ?? 0})`}>
      <Circle r={radius} fill={fill} stroke={ring} strokeWidth={strokes.ring} />
      {sign && (
        <Path
          d={sign}
          fill="none"
          stroke={ink}
          strokeWidth={strokes.sign}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {!sign && ink && (
        <Text
          y={radius * 0.4}
          fill={ink}
          fontFamily={FONTS.bold}
          fontSize={radius * 1.1}
          textAnchor="middle">
          {label}
        </Text>
      )}
    </G>
  );
};

export default DiagramMarker;
