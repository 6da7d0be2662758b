// A trip's times are on its phone's clock, which may be wrong by any amount. The director's phone
// and the server have clocks of their own. This is where the three meet.

/** How long a request may have been on its way. The phone gives up sooner. */
const TRANSIT_MS = 10_000;

/** What the trip's phone takes the time to be. */
export const phoneTime = (trip, now) => now + trip.clockAheadMs;

/**
 * When a trip ends that its own phone did not end. A `stated` time is believed if it lies between
 * the phone's clock and the server's. Otherwise the later of the two loses the fewest points.
 */
export const endTimeFromElsewhere = (trip, now, stated = now) => {
  const clocks = [now, phoneTime(trip, now)];
  const earliest = Math.max(Math.min(...clocks) - TRANSIT_MS, trip.lastPointAt ?? trip.startedAt);
  const latest = Math.max(...clocks, earliest);
  return stated >= earliest && stated <= latest + TRANSIT_MS ? stated : latest;
};

/**
 * The last moment that belongs to a trip, on a phone's clock that is `aheadMs` ahead. A phone goes
 * on recording until it hears of an end from elsewhere, and `endedAt` alone cannot say which of
 * its points came too late. Their age can: it places them before or after the end was stored.
 */
export const lastMomentOf = (trip, aheadMs) => {
  if (trip.state === 'active') return Infinity;
  if (trip.endedBy === 'driver' || trip.endedBy === 'phone') return trip.endedAt;
  return Math.min(trip.endedAt + Math.max(0, aheadMs), trip.closedAt + aheadMs + TRANSIT_MS);
};
