// From a drive to a route: the path that is saved, what is too little to save, and who moves where.

import simplify from 'simplify-js';

import { NO_SIGNAL, sift } from './detector/signal.js';
import { distanceM, flatMetres } from './geo.js';
import { PATH_TOLERANCE_M, RECORDING_MIN_M, RECORDING_MIN_STOPS, STOP_MATCH_M } from './limits.js';

/** GPS cannot tell which side of a road a stop is on. */
const ROAD_WIDTH_M = 30;

/** The fewest of `places` whose line stays within 5 m of them all. */
const simplifyPath = (places) => {
  if (places.length === 0) return [];
  // A degree of longitude is longest nearest the equator, so this scale understates no distance.
  const widest = places.reduce((a, b) => (Math.abs(b.lat) < Math.abs(a.lat) ? b : a));
  const project = flatMetres(widest);
  const points = places.map((place) => ({ ...project(place), place }));
  // The library's faster mode simplifies twice, and the two errors add up.
  return simplify(points, PATH_TOLERANCE_M, true).map(({ place }) => place);
};

const believedPlaces = (points) => {
  let signal = NO_SIGNAL;
  const places = [];
  for (const point of points) {
    const sifted = sift(signal, point);
    // The few fixes that a receiver opens with can be from somewhere else altogether.
    const isOpening = places.length > 0 && places.length <= signal.believed;
    if (isOpening && sifted.fixes[0]?.isFirst) return believedPlaces(points.slice(places.length));
    places.push(...sifted.fixes);
    signal = sifted.signal;
  }
  return places;
};

/** The simplified path of a recording's points, without those that no bus can have been at. */
export const pathOfPoints = (points) =>
  simplifyPath(believedPlaces([...points].sort((a, b) => a.at - b.at)));

/** Why a recording cannot be saved: any of `path_too_short` and `too_few_stops`. */
export const recordingFaults = ({ lengthM, stopCount }) => [
  ...(lengthM < RECORDING_MIN_M ? ['path_too_short'] : []),
  ...(stopCount < RECORDING_MIN_STOPS ? ['too_few_stops'] : []),
];

const shareOfWay = (index, { length }) => (index + 0.5) / length;

/**
 * For each old stop, the index of the new one that takes its place, or null with none within 100 m.
 * That is the nearest. Where the bus passes a place twice, it is the pass at the same stage.
 */
export const matchStops = (oldStops, newStops) =>
  oldStops.map((old, oldIndex) => {
    const [nearest, ...others] = newStops
      .map((stop, index) => ({
        index,
        awayM: distanceM(old, stop),
        shift: Math.abs(shareOfWay(index, newStops) - shareOfWay(oldIndex, oldStops)),
      }))
      .filter(({ awayM }) => awayM <= STOP_MATCH_M)
      .sort((a, b) => a.awayM - b.awayM);
    if (!nearest) return null;
    const otherPasses = others.filter(
      ({ index, awayM }) =>
        Math.abs(index - nearest.index) > 1 && awayM - nearest.awayM <= ROAD_WIDTH_M
    );
    return [nearest, ...otherPasses].sort((a, b) => a.shift - b.shift)[0].index;
  });
