// Stops out of their order, later or skipped, are reached only by halting there.

import { distanceM } from '../geo.js';
import { fitOfHalt, verdictOnHalt } from './laterStop.js';
import { arrive, leave } from './stops.js';
import { continueVisit, isInside, leftAt, startVisit } from './visit.js';

const haltedVisit = (index, fix) => ({ ...startVisit(index, fix), mayHaveStopped: true });

/** Accepts the unsure halt after all, with the times at which it happened. */
export const acceptUnsureHalt = (turn) => {
  const { visit, place, leftAt } = turn.track.unsure;
  arrive(turn, visit, place);
  turn.track.origin = { ...turn.track.origin, distanceM: place.distanceM };
  if (leftAt !== null) leave(turn, visit.index, { at: leftAt, isServed: true });
};

/** Watches the bus leave an unsure halt, until its way shows what the halt was. */
export const followUnsureHalt = (turn, fix) => {
  const { plan, track } = turn;
  const { index } = track.unsure.visit;
  if (track.unsure.leftAt === null) {
    const visit = continueVisit(track.unsure.visit, plan.stops[index], fix);
    track.unsure = { ...track.unsure, visit, leftAt: leftAt(visit, fix) };
    if (track.unsure.leftAt === null) return;
  }
  const verdict = verdictOnHalt(turn, { index, place: track.unsure.place }, fix);
  if (verdict === 'served') acceptUnsureHalt(turn);
  if (verdict === 'passed') track.unsure = null;
};

const claimOf = (turn, index, fix) => {
  const { next, statuses, servedAt } = turn.track;
  if (index >= next) return fitOfHalt(turn, index, fix);
  const isOwed = !(index in servedAt) && turn.isAwaited(turn.plan.stops[index]);
  return statuses[index] === 'skipped' || isOwed ? 'reopened' : 'done';
};

/** Of the stops around a halt, the one that the route leads to, or else the nearest. */
const stopOfHalt = (turn, fix) => {
  const claims = turn.plan.stops
    .flatMap((stop, index) => (isInside(stop, fix) ? [{ index, awayM: distanceM(stop, fix) }] : []))
    .map((near) => ({ ...near, claim: claimOf(turn, near.index, fix) }))
    .filter(({ claim }) => claim !== 'none')
    .sort((a, b) => a.awayM - b.awayM);
  const isLater = ({ index }) => index >= turn.track.next;
  const nearest = claims[0]?.claim === 'done' ? claims.find(isLater) : claims[0];
  return claims.find(({ claim }) => claim === 'full') ?? nearest;
};

/** Takes a fix at which the bus has halted. */
export const considerHalt = (turn, fix) => {
  const { track, pathLeads } = turn;
  const { unsure } = track;
  const servesAnother = [...track.visits, unsure?.visit].some((visit) => visit?.where === 'inside');
  const found = !servesAnother && stopOfHalt(turn, fix);
  if (!found) return;

  const visit = haltedVisit(found.index, fix);
  // On the way to an earlier stop, a bus meets later ones against their order.
  const continuesRoute =
    unsure?.leftAt &&
    unsure.visit.index < found.index &&
    !pathLeads({ first: track.next, last: unsure.visit.index - 1 }, unsure.place, fix);
  if (continuesRoute) acceptUnsureHalt(turn);
  if (continuesRoute || found.claim !== 'unsure') {
    arrive(turn, visit, fix);
  } else {
    const place = { lat: fix.lat, lng: fix.lng, at: fix.at, distanceM: track.motion.distanceM };
    track.unsure = { visit, place, leftAt: null };
  }
};
