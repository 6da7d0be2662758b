import { matchStops } from '@majung/rules/recording';

import { showRoute } from '../academy/readRoutes.js';
import { notFound } from '../http/errors.js';

const SUMMARY = `
  r.id, r.trip_id as "tripId", r.route_id as "routeId", r.driver_id as "driverId", r.name, r.state,
  r.created_at as "createdAt", r.distance_m as "distanceM",
  jsonb_array_length(r.stops) as "stopCount",
  (select number from routes where id = r.route_id) as "routeNumber",
  (select display_name from users where id = r.driver_id) as "driverName"`;

const WHOLE = `
  select ${SUMMARY}, r.path_polyline as "pathPolyline", r.stops,
    (select started_at from trips where id = r.trip_id) as "startedAt"
  from recordings r where r.id = $1 and r.academy_id = $2`;

/** One of the academy's recordings, with its path and stops. */
export const findRecording = async (db, academyId, id) => {
  const { rows } = await db.query(WHOLE, [id, academyId]);
  if (!rows[0]) throw notFound('recording');
  return rows[0];
};

/** For each of a route's stops, by id, the `order` of the recorded stop that matches it, or null. */
export const matchesOf = (oldStops, { stops }) =>
  Object.fromEntries(
    matchStops(oldStops, stops).map((index, i) => [oldStops[i].id, stops[index]?.order ?? null])
  );

/** What waits for a director. A driver gets their own, until they have seen the decision. */
export const listRecordings = async ({ pool }, { user }) => {
  const { rows } = await pool.query(
    `select ${SUMMARY} from recordings r
     where r.academy_id = $1 and not r.seen
       and case when $2 = 'director' then r.state = 'pending' else r.driver_id = $3 end
     order by r.created_at desc`,
    [user.academyId, user.role, user.id]
  );
  return rows;
};

/** A recording beside the `route` that it would replace, and the `matches` between their stops. */
export const showRecording = async (services, { user, params }) => {
  const recording = await findRecording(services.pool, user.academyId, params.id);
  const route =
    recording.routeId && (await showRoute(services, { user, params: { id: recording.routeId } }));
  return { ...recording, route, matches: matchesOf(route?.stops ?? [], recording) };
};

/** Takes a decided recording off its driver's list. */
export const markSeen = async ({ pool }, { user, params }) => {
  const { rowCount } = await pool.query(
    `update recordings set seen = state <> 'pending' where id = $1 and driver_id = $2`,
    [params.id, user.id]
  );
  if (rowCount === 0) throw notFound('recording');
};
