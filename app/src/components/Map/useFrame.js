import { cornersOf } from '@majung/rules/viewport';
import { useMemo } from 'react';

// About 200 m. A bus off its route widens the frame in steps of this size, not with every fix.
const STEP_DEG = 0.002;

const within = ({ lat, lng }, [southWest, northEast]) =>
  lat >= southWest.lat - STEP_DEG / 4 &&
  lat <= northEast.lat + STEP_DEG / 4 &&
  lng >= southWest.lng - STEP_DEG / 4 &&
  lng <= northEast.lng + STEP_DEG / 4;

/** The two corners that a map must show, or none. They keep their identity while they hold. */
export const useFrame = (lines, stops, bus) => {
  const route = useMemo(() => {
    const places = [...lines.flatMap((line) => line.places), ...stops];
    return places.length ? cornersOf(places) : [];
  }, [lines, stops]);

  const astray = bus && !(route.length && within(bus, route));
  const row = astray ? Math.floor(bus.lat / STEP_DEG) : null;
  const column = astray ? Math.floor(bus.lng / STEP_DEG) : null;

  return useMemo(() => {
    if (row === null) return route;
    const cell = [0, 1].map((i) => ({ lat: (row + i) * STEP_DEG, lng: (column + i) * STEP_DEG }));
    return cornersOf([...route, ...cell]);
  }, [route, row, column]);
};
