// One stay at a stop, from the arrival until the bus has surely left.

import { distanceM } from '../geo.js';
import { DEFAULT_RADIUS_M, EXIT_MARGIN_M, SILENCE_MS } from '../limits.js';

const THROUGH_FIXES = 3;
const THROUGH_GAP_MS = 10000;
const THROUGH_MPS = 15 / 3.6;

const allowsBoarding = (fix) => fix.gapMs > THROUGH_GAP_MS || fix.slowestMps < THROUGH_MPS;

/** Whether a place is within a stop's radius. */
export const isInside = (stop, place) => distanceM(stop, place) <= stop.radiusM;

/** The visit that begins with `fix`, inside the stop at `index`. */
export const startVisit = (index, fix) => ({
  index,
  fixesInside: 1,
  mayHaveStopped: allowsBoarding(fix),
  where: 'inside',
  seenAt: fix.at,
});

const whereIs = (fix, stop, visit) => {
  const awayM = distanceM(stop, fix);
  if (awayM <= stop.radiusM) return 'inside';
  if (awayM <= stop.radiusM + EXIT_MARGIN_M) return 'near';
  const isDoubtful = fix.isLeap || awayM - fix.accuracyM <= stop.radiusM;
  return isDoubtful && visit.where !== 'doubtful' ? 'doubtful' : 'gone';
};

/** The visit after one more fix. It is over once `where` is `gone`. */
export const continueVisit = (visit, stop, fix) => {
  const where = whereIs(fix, stop, visit);
  const touchesStop = where === 'inside' || visit.where === 'inside';
  // Three points of a moving bus do not fit into a small circle, so there its margin counts too.
  const counts = where === 'inside' || (where === 'near' && stop.radiusM < DEFAULT_RADIUS_M);
  return {
    ...visit,
    fixesInside: Math.min(THROUGH_FIXES, visit.fixesInside + (counts ? 1 : 0)),
    mayHaveStopped: visit.mayHaveStopped || (touchesStop && allowsBoarding(fix)),
    where,
    seenAt: where === 'inside' || where === 'near' ? fix.at : visit.seenAt,
  };
};

/** When the bus left, or null if it has not. After a silence, that is when it was last seen there. */
export const leftAt = ({ where, seenAt }, fix) => {
  if (where !== 'gone') return null;
  return fix.at - seenAt > SILENCE_MS ? seenAt : fix.at;
};

/** Whether the fixes prove that nobody could have got on or off. */
export const droveThrough = (visit) => visit.fixesInside >= THROUGH_FIXES && !visit.mayHaveStopped;
