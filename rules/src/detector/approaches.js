// When a stop's parents are told that the bus is coming.

import { distanceM } from '../geo.js';
import { APPROACH_M, SILENCE_MS } from '../limits.js';
import { approach } from './stops.js';

const announceNext = (turn, fix, awayM) => {
  const { next, statuses } = turn.track;
  // A stop left during a silence says nothing: the bus may be long past the next one too.
  const hasJustLeft =
    next > 0 &&
    statuses[next - 1] !== 'arrived' &&
    turn.events.some(({ at }) => fix.at - at <= SILENCE_MS);
  if (hasJustLeft || awayM <= APPROACH_M) approach(turn, next, fix);
};

/** A driver leaves out stops where nobody waits, so the one beyond them is as good as next. */
const announceBeyondEmptyStops = (turn, fix, withinM) => {
  const { plan, track, isAwaited } = turn;
  const ahead = plan.stops.slice(track.next);
  const near = ahead.slice(1).filter((stop) => distanceM(stop, fix) <= withinM);
  // Asking who waits makes the server read the whole trip, so it is done once for each stop.
  const hasComeNear = near.length > track.stopsNear;
  track.stopsNear = near.length;
  const awaited = hasComeNear && ahead.find(isAwaited);
  if (near.includes(awaited)) approach(turn, plan.stops.indexOf(awaited), fix);
};

/** Announces the stops that `fix` shows the bus to be coming to. */
export const announceApproaches = (turn, fix) => {
  const stop = turn.plan.stops[turn.track.next];
  if (!stop) return;
  const awayM = distanceM(stop, fix);
  announceNext(turn, fix, awayM);
  announceBeyondEmptyStops(turn, fix, Math.min(awayM, APPROACH_M));
};
