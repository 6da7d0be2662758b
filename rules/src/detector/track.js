import { distanceM } from '../geo.js';
import { APPROACH_M, EXIT_MARGIN_M } from '../limits.js';

const isOpen = ({ status }) => status === 'pending' || status === 'approaching';

export const startTrack = (plan) => ({
  position: null,
  distanceM: 0,
  stops: plan.stops.map(() => ({ status: 'pending', at: null })),
});

export const followPoint = (plan, track, point) => {
  const { lat, lng, headingDeg, at } = point;
  const stops = [...track.stops];
  const events = [];
  const away = (i) => distanceM(point, plan.stops[i]);
  const emit = (i, type) => {
    stops[i] = { status: type, at };
    events.push({ stopId: plan.stops[i].id, type, at, distanceM: Math.round(away(i)) });
  };
  stops.forEach(({ status }, i) => {
    if (status === 'arrived' && away(i) > plan.stops[i].radiusM + EXIT_MARGIN_M)
      emit(i, 'departed');
  });
  const next = stops.findIndex(isOpen);
  if (next >= 0) {
    const isNear = events.length > 0 || away(next) <= APPROACH_M;
    if (stops[next].status === 'pending' && isNear) emit(next, 'approaching');
    if (away(next) <= plan.stops[next].radiusM) emit(next, 'arrived');
  }
  const step = track.position ? distanceM(track.position, point) : 0;
  const position = { lat, lng, headingDeg, at };
  return { track: { position, distanceM: track.distanceM + step, stops }, events };
};

export const endTrack = (plan, track, { at, byDriver }) => {
  const events = [];
  const stops = track.stops.map((stop, i) => {
    const status = isOpen(stop) ? 'skipped' : byDriver && stop.status === 'arrived' && 'departed';
    if (!status) return stop;
    events.push({ stopId: plan.stops[i].id, type: status, at });
    return { status, at };
  });
  return { track: { ...track, stops }, events };
};

export const servedAt = (track, index) =>
  track.stops[index]?.status === 'departed' ? track.stops[index].at : null;

export const readTrack = (plan, { position, distanceM, stops }) => ({
  position,
  distanceM,
  stops: plan.stops.map(({ id }, i) => ({ id, status: stops[i].status })),
  nextStopId: plan.stops[stops.findIndex(isOpen)]?.id ?? null,
  currentStopId: plan.stops[stops.findIndex(({ status }) => status === 'arrived')]?.id ?? null,
  finishedAt: stops.length > 0 && !stops.some(isOpen) ? stops.at(-1).at : null,
});
