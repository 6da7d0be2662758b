// Stop detection: one reducer, (track, point) → (track, events). docs/stop-detection.md says why
// it decides as it does.

import { announceApproaches } from './approaches.js';
import { acceptUnsureHalt, considerHalt, followUnsureHalt } from './halts.js';
import { AT_REST, isHalted, move } from './motion.js';
import { NO_SIGNAL, sift } from './signal.js';
import { arrive, leave, skipUpTo } from './stops.js';
import { continueVisit, droveThrough, isInside, leftAt, startVisit } from './visit.js';

export const NEW_TRACK = {
  signal: NO_SIGNAL,
  motion: AT_REST,
  next: 0, // The first stop not yet arrived at or skipped.
  statuses: [], // By stop. One without a status is pending.
  servedAt: {}, // By stop: when the bus left after serving it.
  visits: [], // More than one where circles overlap.
  origin: null, // The last stop arrived at, or the start, and the distance driven by then.
  unsure: null, // A halt beside a later stop that may have been a red light.
  stopsNear: 0, // How many later stops are close by, and nearer than the next.
  finishedAt: null,
};

const followVisits = (turn, fix) => {
  const { plan, track } = turn;
  track.visits = track.visits.map((visit) => continueVisit(visit, plan.stops[visit.index], fix));
  for (const visit of track.visits.filter(({ where }) => where === 'gone')) {
    const at = leftAt(visit, fix);
    // A first fix during a visit means that the fixes which arrived there were wrong.
    leave(turn, visit.index, { at, isServed: !fix.isFirst && !droveThrough(visit) });
  }
};

const reachNextStops = (turn, fix) => {
  const { plan, track } = turn;
  while (track.next < plan.stops.length && isInside(plan.stops[track.next], fix)) {
    arrive(turn, startVisit(track.next, fix), fix);
  }
};

const followFix = (turn, fix) => {
  const { track } = turn;
  track.motion = move(track.motion, fix);
  if (fix.isFirst) {
    track.origin = { lat: fix.lat, lng: fix.lng, distanceM: track.motion.distanceM };
    track.unsure = null;
  }
  followVisits(turn, fix);
  if (track.unsure) followUnsureHalt(turn, fix);
  reachNextStops(turn, fix);
  if (isHalted(track.motion, fix)) considerHalt(turn, fix);
  announceApproaches(turn, fix);
};

/**
 * Takes the next point. `isAwaited(stop)` says whether a student is still expected at a stop, and
 * `pathLeads` asks the recorded path (see road.js).
 */
export const followPoint = ({ plan, track, isAwaited, pathLeads }, point) => {
  const { signal, fixes } = sift(track.signal, point);
  const turn = { plan, track: { ...track, signal }, events: [], isAwaited, pathLeads };
  for (const fix of fixes) followFix(turn, fix);
  return turn;
};

/** Skips the stops never reached. The driver's own End Trip also departs the stop at hand. */
export const endTrack = ({ plan, track, isAwaited }, { at, byDriver }) => {
  const turn = { plan, track: { ...track }, events: [], isAwaited };
  if (byDriver) {
    // Nobody ends a trip at a red light.
    if (track.unsure?.leftAt === null) acceptUnsureHalt(turn);
    for (const visit of turn.track.visits) {
      leave(turn, visit.index, { at, isServed: visit.where === 'inside' || !droveThrough(visit) });
    }
  }
  if (turn.track.next < plan.stops.length) turn.track.finishedAt = at;
  skipUpTo(turn, plan.stops.length, at);
  turn.track.unsure = null;
  return turn;
};

/** The track without any place where the bus was. Its stops and its distance stay. */
export const withoutPlaces = (track) => ({
  ...track,
  signal: NO_SIGNAL,
  motion: { ...AT_REST, distanceM: track.motion.distanceM },
  origin: null,
  unsure: null,
});

/** When the bus left the stop at `index` after serving it, or null if it has not. */
export const servedAt = (track, index) => track.servedAt[index] ?? null;

/** Where the bus is and when it was last there, or null before its first fix. */
export const positionOf = ({ signal, motion: { position } }) =>
  position && {
    lat: position.lat,
    lng: position.lng,
    headingDeg: position.headingDeg,
    at: signal.last.at,
  };

/** What a track says about the bus and the stops. */
export const readTrack = ({ stops }, track) => ({
  position: positionOf(track),
  distanceM: Math.round(track.motion.distanceM),
  stops: stops.map(({ id }, index) => ({ id, status: track.statuses[index] ?? 'pending' })),
  nextStopId: stops[track.next]?.id ?? null,
  currentStopId: stops[track.visits[0]?.index]?.id ?? null,
  finishedAt: track.finishedAt,
});
