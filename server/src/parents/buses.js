import { distanceM } from '@majung/rules/geo';

import { layOutRoute } from './diagram.js';
import { formatDistance, formatMoment } from '../notices/format.js';

// A phone uploads every 10 s, so by then several uploads have gone missing.
const STALE_AFTER_MS = 60_000;

const mayFollow = ({ isRunning, status }) => isRunning && ['expected', 'boarded'].includes(status);

const describeAge = (ms, { age }) => {
  const seconds = Math.max(0, Math.round(ms / 1000));
  return seconds < 60 ? age.seconds(seconds) : age.minutes(Math.floor(seconds / 60));
};

/** The large line and the small one under it, about the first child whom the bus is yet to reach. */
const describeProgress = ({ plan, track, rides, isStale }, { t, language }) => {
  const waiting = plan.stops
    .map((stop, index) => ({ ...stop, index, status: track.stops[index].status }))
    .filter(({ id }) => rides.some((ride) => ride.stopId === id && ride.status === 'expected'));
  const stop = waiting.find(({ status }) => status !== 'skipped');
  if (!track.position) return { headline: t.bus.started };
  if (isStale) return { headline: t.bus.stale, detail: t.bus.staleDetail };
  if (!stop) return { headline: t.bus.running };
  if (stop.status === 'arrived') return { headline: t.bus.arrived, detail: stop.name };
  const before = track.stops
    .slice(0, stop.index)
    .filter(({ status }) => status === 'pending' || status === 'approaching');
  return {
    headline: t.bus.away(formatDistance(distanceM(track.position, stop), language)),
    detail: t.bus.towards(stop.name, before.length),
  };
};

const describeBus = (rides, reader) => {
  const { t, language, now } = reader;
  const [{ plan, track, positionAt }] = rides;
  const isStale = now - positionAt > STALE_AFTER_MS;
  const ownStopIds = rides.map(({ stopId }) => stopId);
  const diagram = layOutRoute(plan, track, ownStopIds);
  return {
    routeName: plan.routeName,
    routeNumber: plan.routeNumber,
    age: track.position
      ? t.age.line(describeAge(now - positionAt, t), formatMoment(positionAt, now, reader))
      : t.age.none,
    isStale,
    ...describeProgress({ plan, track, rides, isStale }, reader),
    diagram,
    scale: formatDistance(diagram.ruler.metres, language),
    rides,
  };
};

/** The buses that a guardian may follow: from Start until their child is off or the trip ends. */
export const describeBuses = (rides, reader) => {
  const followed = rides.filter(mayFollow);
  const onTrip = (key) => followed.filter(({ tripKey }) => tripKey === key);
  const tripKeys = new Set(followed.map(({ tripKey }) => tripKey));
  return [...tripKeys].reverse().map((key) => describeBus(onTrip(key), reader));
};
