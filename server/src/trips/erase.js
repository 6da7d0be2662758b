import { withoutPlaces } from '@majung/rules/progress';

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
