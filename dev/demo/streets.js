// The shapes of the made-up neighbourhood as SVG paths, in metres on its grid, with y pointing down.
import { BLOCK_M } from './grid.js';

const [FIRST, LAST] = [-14, 22];
const LINES = Array.from({ length: LAST - FIRST + 1 }, (_, i) => FIRST + i);
const BLOCKS = LINES.flatMap((across) => LINES.map((up) => [across, up]));

// The same number in 0..1 for the same arguments, so that the town never changes.
const chance = (...of) => Math.abs(Math.sin(of.reduce((sum, n) => sum * 37.7 + n, 1.3)) * 9973) % 1;

const NAMED = { '7,2': 'park', '8,2': 'park', '3,2': 'park', '2,4': 'school', '1,2': 'flats' };
const kindOf = (block) => {
  const luck = chance(...block);
  if (NAMED[block]) return NAMED[block];
  if (luck < 0.09) return 'park';
  if (luck < 0.13) return 'school';
  return luck < 0.5 ? 'flats' : 'houses';
};

const box = ([across, up], x, y, width, height) =>
  `M${across * BLOCK_M + x} ${-(up + 1) * BLOCK_M + y}h${width}v${height}h${-width}z`;

const each = (kind, draw) =>
  BLOCKS.filter((block) => kindOf(block) === kind)
    .flatMap(draw)
    .join('');

const wholeBlock = (block) => box(block, 0, 0, BLOCK_M, BLOCK_M);

const slabs = (block) =>
  [0, 1, 2, 3, 4, 5].map((i) =>
    box(block, 28 + (i % 2) * 78, 34 + (i >> 1) * 52, 48 + Math.round(chance(...block, i) * 18), 24)
  );

const houses = (block) =>
  [0, 1, 2, 3].map((i) => {
    const side = (salt) => 36 + Math.round(chance(...block, i, salt) * 24);
    return box(block, 28 + (i % 2) * 86, 28 + (i >> 1) * 86, side(1), side(2));
  });

const lanes = (block) => [box(block, 96, 0, 8, BLOCK_M), box(block, 0, 96, BLOCK_M, 8)];

const streets = (pick) =>
  LINES.flatMap((line) => [
    pick(line) ? `M${line * BLOCK_M} ${-FIRST * BLOCK_M}V${-LAST * BLOCK_M}` : '',
    pick(line + 1) ? `M${FIRST * BLOCK_M} ${-line * BLOCK_M}H${LAST * BLOCK_M}` : '',
  ]).join('');

/** One path for each kind of thing on the map. */
export const SHAPES = {
  parks: each('park', wholeBlock),
  schools: each('school', wholeBlock),
  buildings:
    each('flats', slabs) +
    each('houses', houses) +
    each('school', (block) => [box(block, 30, 30, 140, 30), box(block, 30, 60, 30, 70)]),
  lanes: each('houses', lanes),
  streets: streets(() => true),
  avenues: streets((line) => line % 5 === 0),
  stream: 'M-2800 -900C-1200 -900 -700 -60 300 -110S1100 -40 1600 -100S2400 -800 4400 -700',
};

/** The names written on the map, each at its place on the grid. */
export const PLACE_NAMES = [
  ['은하마을', [0.6, 3.3]],
  ['느티공원', [8.1, 2.5]],
  ['별숲동', [4.5, 2.5]],
  ['물빛천', [2.6, 0.5]],
  ['물빛마을', [3.2, -2.7]],
];
