import { memo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { ORIGIN, TURN_DEG, crossing } from './grid.js';
import { PLACE_NAMES, SHAPES } from './streets.js';
import { FONTS } from '../../app/src/styles/theme.js';

// By day, and by night.
const COLORS = {
  land: ['#F3F0E7', '#141D31'],
  park: ['#CBE8B9', '#173429'],
  school: ['#F7EBCB', '#252A36'],
  building: ['#E5E1D6', '#1C2740'],
  water: ['#A9DAF3', '#173A5C'],
  street: ['#FFFFFF', '#2A3652'],
  avenue: ['#FFF5D1', '#3B4764'],
  kerb: ['#E8DDB8', '#141D31'],
  name: ['#6A7080', '#97A2B8'],
};

/** Drawn streets, blocks and parks, as the route diagram's backdrop. */
const Neighbourhood = ({ view, width, height, dark }) => {
  const color = (name) => COLORS[name][dark ? 1 : 0];
  const { x, y } = view.toScreen(ORIGIN);
  return (
    <>
      <Rect width={width} height={height} fill={color('land')} />
      <G fill="none" transform={`translate(${x} ${y}) scale(${view.scale}) rotate(${-TURN_DEG})`}>
        <Path d={SHAPES.parks} fill={color('park')} />
        <Path d={SHAPES.schools} fill={color('school')} />
        <Path d={SHAPES.buildings} fill={color('building')} />
        <Path d={SHAPES.lanes} fill={color('street')} />
        <Path d={SHAPES.stream} stroke={color('park')} strokeWidth={150} />
        <Path d={SHAPES.stream} stroke={color('water')} strokeWidth={60} />
        <Path d={SHAPES.streets} stroke={color('street')} strokeWidth={22} />
        <Path d={SHAPES.avenues} stroke={color('kerb')} strokeWidth={42} />
        <Path d={SHAPES.avenues} stroke={color('avenue')} strokeWidth={34} />
      </G>
      <G fill={color('name')} fontFamily={FONTS.medium} fontSize={11} textAnchor="middle">
        {PLACE_NAMES.map(([name, at]) => (
          <Text key={name} {...view.toScreen(crossing(at))}>
            {name}
          </Text>
        ))}
      </G>
    </>
  );
};

export default memo(Neighbourhood);
