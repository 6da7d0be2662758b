// The changes of a stop's status. Each works on a `turn`: the plan, a copy of the track that it may
// assign to, the events so far, and `isAwaited(stop)`, which says whether a student is expected.

import { distanceM } from '../geo.js';

const announce = ({ plan, track, events }, index, event) => {
  track.statuses = plan.stops.map((_, i) =>
    i === index ? event.type : (track.statuses[i] ?? null)
  );
  events.push({ stopId: plan.stops[index].id, ...event });
};

/** Announces the stop at `index`, unless that has been done. */
export const approach = (turn, index, fix) => {
  if (turn.track.statuses[index]) return;
  const awayM = Math.round(distanceM(fix, turn.plan.stops[index]));
  announce(turn, index, { type: 'approaching', at: fix.at, distanceM: awayM });
};

/** Skips every stop from the next one up to, and not including, `index`. */
export const skipUpTo = (turn, index, at) => {
  for (; turn.track.next < index; turn.track.next += 1) {
    announce(turn, turn.track.next, { type: 'skipped', at });
  }
};

/** Opens a visit to the next stop, a later one or a skipped one. */
export const arrive = (turn, visit, fix) => {
  const { plan, track } = turn;
  const { lat, lng } = plan.stops[visit.index];
  skipUpTo(turn, visit.index, fix.at);
  if (track.next === visit.index) {
    approach(turn, visit.index, fix);
    track.next += 1;
  }
  announce(turn, visit.index, { type: 'arrived', at: fix.at });
  track.visits = [...track.visits, visit];
  track.origin = { lat, lng, distanceM: track.motion.distanceM };
  track.unsure = null;
  track.stopsNear = 0;
  if (track.next === plan.stops.length) track.finishedAt = fix.at;
};

/** Closes a visit. A stop that was only passed counts as skipped if a student is expected there. */
export const leave = (turn, index, { at, isServed }) => {
  const { plan, track } = turn;
  track.visits = track.visits.filter((visit) => visit.index !== index);
  if (isServed) track.servedAt = { ...track.servedAt, [index]: at };
  const isSkipped = !isServed && turn.isAwaited(plan.stops[index]);
  announce(turn, index, { type: isSkipped ? 'skipped' : 'departed', at });
};
