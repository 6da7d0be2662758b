// Where the bus is, how far it has gone and whether it has halted, without the noise of GPS at rest.

import { bearingDeg, distanceM } from '../geo.js';

const HALT_MS = 10000;
const HALT_M = 10;
/** Fixes of a standing bus wander this much beyond the accuracy that they claim. */
const WANDER_M = 20;
const SMALLEST_STEP_M = 5;
const STRAIGHT_ON_DEG = 60;
const MOST_SPOTS = 6;

export const AT_REST = { position: null, distanceM: 0, isRolling: false, spots: [] };

const turnDeg = (from, to) => Math.abs(((to - from + 540) % 360) - 180);

const hasMoved = ({ position, isRolling }, fix, stepM) => {
  if (stepM < SMALLEST_STEP_M) return false;
  if (fix.saysMoving || stepM > WANDER_M + position.accuracyM + fix.accuracyM) return true;
  // With no speed to go by, a short step is real if it carries on from the one before.
  return (
    isRolling &&
    fix.slowestMps >= 1 &&
    turnDeg(position.headingDeg, bearingDeg(position, fix)) <= STRAIGHT_ON_DEG
  );
};

/** The places close by, each with the time when the bus was first there. */
const nearbySpots = (spots, { lat, lng, at }) => {
  const away = (spot) => distanceM(spot, { lat, lng });
  const kept = spots.filter((spot) => spot.at <= at && away(spot) < HALT_M + WANDER_M);
  return kept.some((spot) => away(spot) < HALT_M / 4)
    ? kept
    : [...kept.slice(1 - MOST_SPOTS), { lat, lng, at }];
};

/** Follows one believed fix. */
export const move = (motion, fix) => {
  const { lat, lng, accuracyM } = fix;
  const spots = nearbySpots(motion.spots, fix);
  const reportedDeg = fix.saysMoving ? fix.headingDeg : null;
  if (fix.isFirst) {
    const position = { lat, lng, accuracyM, headingDeg: reportedDeg };
    return { ...motion, position, isRolling: false, spots };
  }
  const stepM = distanceM(motion.position, fix);
  if (!hasMoved(motion, fix, stepM)) return { ...motion, isRolling: false, spots };
  const headingDeg = Math.round(reportedDeg ?? bearingDeg(motion.position, fix)) % 360;
  return {
    position: { lat, lng, accuracyM, headingDeg },
    distanceM: Math.round((motion.distanceM + stepM) * 10) / 10,
    isRolling: true,
    spots,
  };
};

/** Whether, as of `fix`, the bus has stood for 10 s within 10 m. */
export const isHalted = ({ spots }, fix) =>
  spots.some((spot) => fix.at - spot.at >= HALT_MS && distanceM(spot, fix) <= HALT_M);
