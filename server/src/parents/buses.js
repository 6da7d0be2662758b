import { distanceM } from '@majung/rules/geo';

import { layOutRoute } from './diagram.js';
import { formatDistance, formatMoment } from '../notices/format.js';

// A phone uploads every 10 s, so by then several uploads have gone missing.
const STALE_AFTER_MS = 60_000;
const JUST_NOW_MS = 5000;

const mayFollow = ({ isRunning, status }) => isRunning && ['expected', 'boarded'].includes(status);

const describeAge = (ms, { age }) => {
  if (ms < JUST_NOW_MS) return age.now;
  const seconds = Math.round(ms / 1000);
  return seconds < 60 ? age.seconds(seconds) : age.minutes(Math.floor(seconds / 60));
};

const countAhead = (stops) =>
  stops.filter(({ status }) => status === 'pending' || status === 'approaching').length;

/** The large line and the small one under it, about the first child whom the bus is yet to reach. */
const describeProgress = ({ plan, track, rides, isStale }, { t, language }) => {
  const waiting = plan.stops
    .map((stop, index) => ({ ...stop, index, status: track.stops[index].status }))
    .filter(({ id }) => rides.some((ride) => ride.stopId === id && ride.status === 'expected'));
  const stop = waiting.find(({ status }) => status !== 'skipped');
  if (!track.position) return { headline: t.bus.started };
  if (isStale) return { headline: t.bus.stale, detail: t.bus.staleDetail };
  const left = countAhead(track.stops);
  if (!stop) return { headline: t.bus.running, detail: left > 0 && t.bus.stopsLeft(left) };
  if (stop.status === 'arrived') return { headline: t.bus.arrived, detail: stop.name };
  return {
    headline: t.bus.away(formatDistance(distanceM(track.position, stop), language)),
    detail: t.bus.towards(stop.name, countAhead(track.stops.slice(0, stop.index))),
  };
};

const describeBus = (rides, reader) => {
  const { t, language, now } = reader;
  const [{ plan, track, positionAt }] = rides;
  const isStale = now - positionAt > STALE_AFTER_MS;
  const time = track.position && formatMoment(positionAt, now, reader);
  const ownStopIds = rides.map(({ stopId }) => stopId);
  const diagram = layOutRoute(plan, track, ownStopIds);
  return {
    routeName: plan.routeName,
    routeNumber: plan.routeNumber,
    age: time ? t.age.line(describeAge(now - positionAt, t), time) : t.age.none,
    // Stays true on a page that can no longer refresh.
    lastingAge: time ? t.age.at(time) : t.age.none,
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
