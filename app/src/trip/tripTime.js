import { afterSetBack } from './dating.js';

/** The clock and the uptime may disagree by this much without either being wrong. */
const JITTER_MS = 2000;
// Uptime stands still during sleep. But a phone that is tracking wakes often, so past a few minutes
// a clock that runs a hundred times as fast as the uptime has been set forward.
const LONGEST_NAP_MS = 3 * 60_000;
const MOST_ASLEEP = 100;

/**
 * Gives `timeOf(trip)`: the phone's clock as it was at Start, less its jumps since. Every time that
 * a trip stores or sends is on it, so a changed clock neither ages a point nor ends a trip.
 */
export const createTripTime = (clock) => {
  const uptimes = new WeakMap();

  return (trip) => {
    const uptime = clock.uptime();
    const awakeMs = uptime - (uptimes.get(trip) ?? uptime);
    // How long the app was dead, only the clock can say.
    const mostAsleepMs = uptimes.has(trip) ? LONGEST_NAP_MS + awakeMs * MOST_ASLEEP : Infinity;
    uptimes.set(trip, uptime);

    const earliest = trip.readAt + awakeMs;
    const jumpMs = clock.now() - trip.clockShiftMs - earliest;
    if (jumpMs < -JITTER_MS || jumpMs > mostAsleepMs) trip.clockShiftMs += jumpMs;
    if (jumpMs < -JITTER_MS) {
      trip.dating = afterSetBack(trip.dating, earliest, -jumpMs);
      trip.taken = [];
    }
    // It is never earlier than the newest fix, which also makes up for sleep around a jump.
    trip.clockShiftMs = Math.min(trip.clockShiftMs, clock.now() - trip.dating.lastAt);
    trip.readAt = Math.max(trip.readAt, clock.now() - trip.clockShiftMs);
    return trip.readAt;
  };
};
