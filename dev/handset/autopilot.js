import { decodePath } from '@majung/rules/path';

import { ROUTES } from '../demo/academy.js';
import { legsByStop } from '../demo/legs.js';

const TICK_MS = 200;

const legsFor = ({ kind, name, plan: { pathPolyline, stops } }) => {
  if (kind === 'service') return legsByStop(pathPolyline ? decodePath(pathPolyline) : stops, stops);
  // A recording halts at the route's old stops, or else at every turn, to leave time for marking.
  const { road, stops: old } =
    Object.values(ROUTES).find((r) => r.name === name) ?? ROUTES.unrecorded;
  return legsByStop(road, old.length ? old : road.slice(1));
};

/**
 * Lets a phone's time pass by itself, and drives whichever trip its app has started. At a `pace`
 * of 0 the bus stands, and above 1 the phone's time runs that much faster while it drives.
 */
export const createAutopilot = (handset) => {
  const { phone } = handset;
  let tripId = null;

  const followTrip = () => {
    const { trip } = handset.core?.trips.store.get() ?? {};
    // A killed app shows no trip, but its bus drives on.
    if (!trip) return;
    if (trip.state !== 'active') phone.park();
    else if (trip.id !== tripId) {
      tripId = trip.id;
      const legs = legsFor(trip).flat();
      phone.moveTo(legs[0].to);
      phone.drive(legs);
    }
  };

  const autopilot = {
    pace: 1,
    async run() {
      for (let last = Date.now(); ;) {
        await new Promise((resolve) => setTimeout(resolve, TICK_MS));
        const passedMs = Date.now() - last;
        last += passedMs;
        followTrip();
        phone.brake(autopilot.pace === 0);
        const pace = phone.state().driving ? Math.max(1, autopilot.pace) : 1;
        // A slow computer drives more slowly, rather than falling ever further behind.
        await phone.advance(Math.max(passedMs, Math.min(passedMs, 2 * TICK_MS) * pace));
      }
    },
  };
  return autopilot;
};
