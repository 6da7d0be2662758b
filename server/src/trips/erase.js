import { withoutPlaces } from '@majung/rules/progress';

import { transaction } from '../db/transaction.js';

const DAY_MS = 24 * 3_600_000;
// Stopping the server waits for a run of the job. The next one takes the rest.
const TRIPS_PER_RUN = 1000;

/** Erases everywhere that a trip's bus was, inside a transaction. Its late points are not stored. */
export const erasePoints = async (client, tripKey) => {
  const { rows } = await client.query('select track from tracks where trip_key = $1 for update', [
    tripKey,
  ]);
  await client.query(
    `with erased as (delete from points where trip_key = $1),
       closed as (update trips set points_erased = true where key = $1)
     update tracks set track = $2, position_at = null, revision = revision + 1 where trip_key = $1`,
    [tripKey, JSON.stringify(withoutPlaces(rows[0].track))]
  );
};

/** Erases the points of the trips that have been over for longer than they are kept. */
export const eraseOldPoints = async ({ pool, clock, config }) => {
  const { rows } = await pool.query(
    'select key from trips where not points_erased and closed_at <= $1 order by closed_at limit $2',
    [new Date(clock.now() - config.retentionDays * DAY_MS), TRIPS_PER_RUN]
  );
  for (const { key } of rows) await transaction(pool, (client) => erasePoints(client, key));
};
