import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../styles/theme.js';

const SKYLINE =
  'M0 124V62h26V40h34v84h8V18h38v106h10V52h30V30h32v94h12V8h36v116h8V46h34v78h58V56h24V34h40v90z';
const BUS = 'M42 48h132q14 0 19 12l9 24q2 4 2 9v13q0 7-7 7H36q-6 0-6-6V60q0-12 12-12z';
const WINDSCREEN = 'M166 58h8q7 0 10 7l7 17h-25q-3 0-3-3V61q0-3 3-3z';
const WINDOWS = [40, 71, 102, 133];
const WHEELS = [66, 168];

/** A parent and a child wave to the bus at their stop. */
const StreetScene = () => {
  const { brand: yellow, onBrand: navy, onRoute: white } = useTheme().colors;
  return (
    <Svg aria-hidden viewBox="0 0 390 130" style={{ width: '100%', aspectRatio: 3 }}>
      <Path d={SKYLINE} fill={white} opacity={0.3} />
      <Path d={BUS} fill={white} stroke={navy} strokeWidth={3} />
      <Rect x={31.5} y={90} width={171} height={6} fill={yellow} />
      <G fill={navy}>
        <Path d={WINDSCREEN} />
        {WINDOWS.map((x) => (
          <Rect key={x} x={x} y={58} width={25} height={24} rx={4} />
        ))}
        <Circle cx={304} cy={66} r={8} />
        <Circle cx={276} cy={88} r={6.5} />
        <Rect x={295} y={77} width={18} height={29} rx={8} />
        <Rect x={269.5} y={97} width={13} height={17} rx={6} />
        <Rect y={124} width={390} height={6} />
      </G>
      <G fill={white} stroke={navy} strokeLinecap="round">
        {WHEELS.map((x) => (
          <Circle key={x} cx={x} cy={112} r={8.5} strokeWidth={8} />
        ))}
        <Path d="M300 104v19M308 104v19M298 84l-9 15" strokeWidth={5.5} />
        <Path d="M273 112v11M279 112v11M281 102l7-2M271 101l-9-10M344 60v64" strokeWidth={4} />
        <Circle cx={344} cy={48} r={13} strokeWidth={5} />
      </G>
    </Svg>
  );
};

export default StreetScene;
