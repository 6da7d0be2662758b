import { ABANDON_AFTER_MS, FINISHED_END_MS } from '@majung/rules/limits';

import { changeTrip } from './change.js';
import { abandonTrip } from './end.js';
import { eraseOldPoints } from './erase.js';
import { TRIPS } from './read.js';

const MINUTE_MS = 60_000;
// A run is kept short, since stopping the server waits for it. The next one takes the rest.
const TRIPS_PER_RUN = 1000;

const abandonSilentTrips = async (services) => {
  const since = services.clock.now() - ABANDON_AFTER_MS;
  const { rows } = await services.pool.query(
    `select t.id from ${TRIPS} where t.state = 'active' and k.heard_at <= $1 limit $2`,
    [new Date(since), TRIPS_PER_RUN]
  );
  for (const { id } of rows) await abandonTrip(services, id, ({ heardAt }) => heardAt <= since);
};

// A bus parked at its last stop causes no event, and its phone may have gone quiet.
const alertOnChildrenLeftAboard = async (services) => {
  const now = services.clock.now();
  const { rows } = await services.pool.query(
    `select t.id from ${TRIPS}
     where t.state = 'active' and epoch_ms(k.finished_at) - k.clock_ahead_ms <= $1 and exists (
       select from boardings b
       where b.trip_key = t.key and b.status = 'expected' and t.plan ->> 'direction' = 'dropoff'
         and not exists (
           select from alerts a
           where a.trip_key = t.key and a.kind = 'may_be_aboard' and b.student_id = any(a.student_ids)
         )
     )
     limit $2`,
    [now - FINISHED_END_MS, TRIPS_PER_RUN]
  );
  for (const { id } of rows) {
    await changeTrip(services, id, (trip) => ({
      before: trip,
      after: { ...trip, isOverdue: true },
      outcome: { now },
    }));
  }
};

export const tripJobs = [
  { name: 'abandon silent trips', everyMs: MINUTE_MS, run: abandonSilentTrips },
  { name: 'alert on children left aboard', everyMs: MINUTE_MS / 2, run: alertOnChildrenLeftAboard },
  { name: 'erase old points', everyMs: MINUTE_MS, run: eraseOldPoints },
];
