// A halt beside a later stop is either that stop being served, with others left out, or a red light
// on the way to those others. The way the bus came, and the way it leaves, tell them apart.

import { distanceM, pathLengthM } from '../geo.js';

/** Driving this share of the way through the stops left out is no short cut. */
const FULL_WAY_SHARE = 0.7;
/** A stop any nearer to the last one is the same place: a loop's two ends, or across the road. */
const ELSEWHERE_M = 100;
/** A bus is heading for a stop while this share of its movement brings it nearer. */
const HEADING_SHARE = 0.3;
/** A bus that falls this far behind that share has turned away. */
const TURNED_AWAY_M = 50;
/** Where nobody waits, nothing is gained by deciding early. */
const SURELY_TURNED_AWAY_M = 500;

/** How much nearer to `stop` the move from `from` to `to` came than heading for it demands. */
const leadM = (stop, from, to) =>
  distanceM(from, stop) - distanceM(to, stop) - HEADING_SHARE * distanceM(from, to);

/**
 * How the drive so far fits a halt at the later stop `index`:
 * - `full`: the bus came about as far as the route does, and has the stops left out behind it;
 * - `shortCut`: it came a far shorter way, which leads to none of them;
 * - `unsure`: it may still be on its way to one of them;
 * - `none`: it has got nowhere since the last stop.
 */
export const fitOfHalt = ({ plan, track, isAwaited, pathLeads }, index, fix) => {
  const { next, origin, motion } = track;
  const stop = plan.stops[index];
  const leftOut = plan.stops.slice(next, index);
  const fullWayM = pathLengthM([origin, ...leftOut, stop]);
  const cameFullWay = motion.distanceM - origin.distanceM >= FULL_WAY_SHARE * fullWayM;
  if (!cameFullWay && distanceM(origin, stop) <= Math.max(ELSEWHERE_M, stop.radiusM)) return 'none';

  const isAhead = (other) =>
    leadM(other, origin, fix) > 0 && distanceM(origin, other) > distanceM(origin, fix);
  if (leftOut.some(isAhead) && distanceM(origin, fix) > ELSEWHERE_M / 2) return 'unsure';
  if (pathLeads({ first: next, last: index - 1 }, fix, fix)) return 'unsure';
  if (cameFullWay) return 'full';
  // From the garage, or half way round, a bus may call at the academy that ends its route.
  const hasReason = isAwaited(stop) || !leftOut.some(isAwaited);
  return next > 0 && hasReason ? 'shortCut' : 'unsure';
};

/** What the way that the bus left an unsure halt shows it to be: `served`, `passed`, or `unsure`. */
export const verdictOnHalt = ({ plan, track, isAwaited, pathLeads }, { index, place }, fix) => {
  const leftOut = plan.stops.slice(track.next, index);
  if (leftOut.some((stop) => distanceM(fix, stop) < distanceM(place, stop) / 2)) return 'passed';
  const marginM = isAwaited(plan.stops[index]) ? TURNED_AWAY_M : SURELY_TURNED_AWAY_M;
  const hasTurnedAway =
    leftOut.every((stop) => leadM(stop, place, fix) < -marginM) &&
    !pathLeads({ first: track.next, last: index - 1 }, place, fix);
  return hasTurnedAway ? 'served' : 'unsure';
};
