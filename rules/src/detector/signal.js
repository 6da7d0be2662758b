// Decides which fixes to believe, and adds what each says about the bus's motion.

import { IMPOSSIBLE_SPEED_MPS, knownHeading, knownSpeed } from '../fix.js';
import { distanceM } from '../geo.js';
import { SAMPLE_EVERY_MS } from '../limits.js';

/** Two good fixes can be this much further apart than the bus went. */
const POSITION_SLACK_M = 150;
/** More impossible fixes than this, agreeing with each other, show that the old place was wrong. */
const MOST_RIVALS = 5;
const STANDING_MPS = 1;
const TOP_BUS_MPS = 40;
/** A leap is this much further than the bus's speed, with half again to spare, can explain. */
const LEAP_M = 30;
const SPARE = 1.5;
/** Wi-Fi and cell positions claim no better than this. */
const COARSE_M = 20;

export const NO_SIGNAL = { last: null, believed: 0, hasSpeeds: false, held: null, rival: null };

const secondsBetween = (a, b) => Math.max(b.at - a.at, 1) / 1000;

const isReachable = (from, to) =>
  distanceM(from, to) <= POSITION_SLACK_M + IMPOSSIBLE_SPEED_MPS * secondsBetween(from, to);

/** Android reports an unknown speed as 0, so 0 means standing only once another has been seen. */
const saysStanding = ({ hasSpeeds }, { speedMps }) =>
  hasSpeeds && speedMps !== null && speedMps < STANDING_MPS;

const isFromNetwork = (last, point) =>
  !point.speedMps && point.accuracyM >= Math.max(COARSE_M, 2 * last.accuracyM);

const looksStray = (signal, point) => {
  const { last } = signal;
  const stepM = distanceM(last, point);
  const seconds = secondsBetween(last, point);
  const leapsBeyond = (speedMps) => stepM > LEAP_M + speedMps * seconds;
  if (saysStanding(signal, last) && saysStanding(signal, point)) return leapsBeyond(STANDING_MPS);
  if (isFromNetwork(last, point)) return leapsBeyond(SPARE * last.paceMps);
  // A sparse feed is believed at once, whatever speeds it reports.
  if (seconds * 1000 >= SAMPLE_EVERY_MS) return false;
  const isReported = signal.hasSpeeds && last.speedMps !== null && point.speedMps !== null;
  const fastestMps = isReported ? Math.max(last.paceMps, last.speedMps, point.speedMps) : Infinity;
  return leapsBeyond(Math.min(TOP_BUS_MPS, SPARE * fastestMps));
};

const believe = ({ signal, fixes }, point) => {
  const last = signal.last ?? point;
  const stepM = distanceM(last, point);
  const paceMps = signal.last ? stepM / secondsBetween(last, point) : (point.speedMps ?? 0);
  const hasSpeeds = signal.hasSpeeds || point.speedMps > 0;
  const hasSpeed = hasSpeeds && point.speedMps !== null && !isFromNetwork(last, point);
  const { lat, lng, accuracyM, speedMps, headingDeg, at } = point;
  const fix = {
    lat,
    lng,
    accuracyM,
    headingDeg,
    at,
    isFirst: !signal.last,
    gapMs: at - last.at,
    slowestMps: hasSpeed ? Math.min(paceMps, speedMps) : paceMps,
    saysMoving: speedMps >= STANDING_MPS,
    isLeap: point === signal.held || (stepM > LEAP_M && saysStanding(signal, point)),
  };
  return {
    fixes: [...fixes, fix],
    signal: {
      last: { lat, lng, accuracyM, speedMps, paceMps: Math.round(paceMps), at },
      believed: Math.min(signal.believed + 1, MOST_RIVALS),
      hasSpeeds,
      held: null,
      rival: null,
    },
  };
};

/** Ignores an impossible fix, until its like outnumber the fixes that made it look impossible. */
const doubt = (signal, point) => {
  const { lat, lng, at } = point;
  const count = signal.rival && isReachable(signal.rival, point) ? signal.rival.count + 1 : 1;
  return count > signal.believed
    ? believe({ signal: { ...NO_SIGNAL, hasSpeeds: signal.hasSpeeds }, fixes: [] }, point)
    : { signal: { ...signal, rival: { lat, lng, at, count } }, fixes: [] };
};

/**
 * Gives the fixes to act on. That is none for an impossible point, none for one that looks stray,
 * which is held, and two when this point bears out the one that was held.
 */
export const sift = (signal, { lat, lng, accuracyM, speedMps, headingDeg, at }) => {
  const point = {
    lat,
    lng,
    accuracyM: accuracyM ?? 0,
    speedMps: knownSpeed(speedMps),
    headingDeg: knownHeading(headingDeg),
    at,
  };
  const { last, held } = signal;
  const nothing = { signal, fixes: [] };
  if (!last) return believe(nothing, point);
  if (held && isReachable(held, point) && distanceM(held, point) < distanceM(last, point)) {
    return believe(believe(nothing, held), point);
  }
  if (!isReachable(last, point)) return doubt(signal, point);
  if (looksStray(signal, point)) return { signal: { ...signal, held: point }, fixes: [] };
  return believe(nothing, point);
};
