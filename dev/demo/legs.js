import { distanceM } from '@majung/rules/geo';

const HALT_MS = 25_000;
const STEP_M = 10;
const AT_STOP_M = 25;

const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});

const inSteps = (road) =>
  road.flatMap((to, i) => {
    const from = road[i - 1] ?? to;
    const steps = Math.max(1, Math.round(distanceM(from, to) / STEP_M));
    return Array.from({ length: steps }, (_, step) => between(from, to, (step + 1) / steps));
  });

/**
 * How the stand-in phone drives along a road: for each stop in turn, the legs that lead to it and
 * halt there. What is left of the road comes last.
 */
export const legsByStop = (road, stops) => {
  const ahead = inSteps(road);
  const driveOn = (steps) => ahead.splice(0, steps).map((to) => ({ to }));
  return [
    ...stops.map(({ lat, lng }) => [
      ...driveOn(ahead.findIndex((place) => distanceM(place, { lat, lng }) < AT_STOP_M) + 2),
      { to: { lat, lng } },
      { haltMs: HALT_MS },
    ]),
    driveOn(ahead.length),
  ];
};
