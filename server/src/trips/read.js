import { notFound } from '../http/errors.js';

/** What a trip is read from. */
export const TRIPS = 'trips t join tracks k on k.trip_key = t.key';

const STANDING = `
  t.key, t.id, t.academy_id as "academyId", t.driver_id as "driverId", t.state,
  epoch_ms(t.started_at) as "startedAt", epoch_ms(t.ended_at) as "endedAt",
  t.ended_by as "endedBy", epoch_ms(t.closed_at) as "closedAt", t.first_seq as "firstSeq",
  t.marks_version as "marksVersion", t.points_erased as "pointsErased",
  k.revision, k.highest_seq as "highestSeq", k.clock_ahead_ms as "clockAheadMs",
  epoch_ms(k.heard_at) as "heardAt", epoch_ms(k.position_at) as "positionAt",
  epoch_ms(k.last_point_at) as "lastPointAt"`;

/** Enough of a trip to move its bus. It has no students and no path, and is a quarter the size. */
export const OUTLINE_COLUMNS = `${STANDING}, t.circles, json_build_object('track', k.track) as progress`;

/** A whole trip as the rules want it, with its times in epoch milliseconds. */
export const TRIP_COLUMNS = `${STANDING}, t.plan,
  json_build_object('track', k.track, 'boardings', (
    select coalesce(json_object_agg(b.student_id, json_build_object(
      'status', b.status, 'source', b.source, 'markedBy', b.marked_by, 'at', epoch_ms(b.at)
    )), '{}')
    from boardings b where b.trip_key = t.key
  )) as progress`;

/** A trip exists only for its driver and for its academy's directors. Anyone else gets a 404. */
export const ownTrip = (user, trip) => {
  const isOwn =
    trip?.academyId === user.academyId && (user.role === 'director' || trip.driverId === user.id);
  if (!isOwn) throw notFound('trip');
  return trip;
};

/** Reads a trip, and keeps every other writer off it until the transaction ends. */
export const lockTrip = async (client, id) => {
  // A statement of its own: one that had to wait would read the other tables as they were before.
  const { rows: locked } = await client.query(
    `select t.key from ${TRIPS} where t.id = $1 for update of k`,
    [id]
  );
  const { rows } = await client.query(`select ${TRIP_COLUMNS} from ${TRIPS} where t.key = $1`, [
    locked[0]?.key,
  ]);
  return rows[0];
};
