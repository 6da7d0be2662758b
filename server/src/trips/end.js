import { applyEnd } from '@majung/rules/progress';

import { changeTrip } from './change.js';
import { endTimeFromElsewhere, phoneTime } from './clocks.js';
import { ownTrip } from './read.js';
import { showTrip } from './view.js';
import { noticeWork } from '../notices/queue.js';

const close = async (client, trip, { endedBy, endedAt, sentAt, seatsChecked }, now) => {
  const state = endedBy === 'server' ? 'abandoned' : 'ended';
  await client.query(
    `update trips set state = $2, ended_by = $3, ended_at = from_epoch_ms($4),
       closed_at = from_epoch_ms($5), seats_checked = $6
     where key = $1`,
    [trip.key, state, endedBy, endedAt, now, seatsChecked]
  );
  const { plan } = trip;
  const end = { at: endedAt, byDriver: endedBy === 'driver' };
  const { progress, events, changes } = applyEnd(plan, trip.progress, end);
  const ageOf = (at) => Math.max(0, (sentAt ?? phoneTime(trip, now)) - at);
  const notices = noticeWork({ plan, progress: trip.progress, events, changes, now, ageOf });
  return {
    before: trip,
    after: { ...trip, state, progress },
    outcome: { now, events, changes, notices },
    fromElsewhere: endedBy === 'director' || endedBy === 'server',
  };
};

const endingOf = (trip, user, body, now) =>
  user.role === 'director'
    ? {
        endedBy: 'director',
        endedAt: endTimeFromElsewhere(trip, now, body.endedAt),
        seatsChecked: body.seatsChecked,
      }
    : {
        ...body,
        endedBy: body.automatic ? 'phone' : 'driver',
        // A clock that was set back must not end a trip before what it has recorded.
        endedAt: Math.max(body.endedAt, trip.lastPointAt ?? trip.startedAt),
      };

/** Ends a trip. The first ending stands, and only the driver's own tap can board anyone. */
export const endTrip = async (services, { user, params, body }) => {
  await changeTrip(services, params.id, async (trip, client) => {
    const now = services.clock.now();
    const ending = endingOf(ownTrip(user, trip), user, body, now);
    if (trip.state === 'active') return close(client, trip, ending, now);
    // Someone else was first, but the driver is the one who walked down the bus.
    if (ending.endedBy === 'driver' && trip.endedBy !== 'driver') {
      await client.query(
        'update trips set seats_checked = coalesce($2, seats_checked) where key = $1',
        [trip.key, body.seatsChecked]
      );
    }
    return null;
  });
  return showTrip(services, user, params.id);
};

/** Abandons a trip if it is still active and `isDue(trip)` holds under its lock. */
export const abandonTrip = (services, id, isDue) =>
  changeTrip(services, id, (trip, client) => {
    if (trip.state !== 'active' || !isDue(trip)) return null;
    const now = services.clock.now();
    return close(
      client,
      trip,
      { endedBy: 'server', endedAt: endTimeFromElsewhere(trip, now) },
      now
    );
  });
