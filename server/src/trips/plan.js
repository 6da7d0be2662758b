import { conflict, notFound } from '../http/errors.js';

// The locks make an approval or an absence either come first, or wait and then find the trip.
const readRoute = async (client, driver, routeId) => {
  const { rows } = await client.query(
    `select name as "routeName", number as "routeNumber", direction, path_polyline as "pathPolyline"
     from routes where id = $1 and driver_id = $2 for share`,
    [routeId, driver.id]
  );
  if (rows.length === 0) throw notFound('route');
  return rows[0];
};

const readRiders = async (client, routeId, day) => {
  const { rows: stops } = await client.query(
    `select id, name, lat, lng, radius_m as "radiusM" from stops where route_id = $1
     order by position`,
    [routeId]
  );
  if (stops.length === 0) throw conflict('no_stops', 'This route has no stops. Record it first.');
  const { rows: students } = await client.query(
    `select s.id, s.name, r.stop_id as "stopId", s.absent_on = $2 as absent
     from rides r join students s on s.id = r.student_id
     where r.route_id = $1 and s.removed_at is null
     order by s.name, s.id for share of s`,
    [routeId, day]
  );
  return { stops, students };
};

/**
 * The `plan` that a starting trip keeps, and the ids of its students who are `absent` that day. A
 * recording has neither stops nor students, so nothing that it does can reach a parent.
 */
export const readPlan = async (client, driver, { routeId, kind, name }, day) => {
  const route = routeId
    ? await readRoute(client, driver, routeId)
    : { routeName: name ?? '', routeNumber: null, direction: null };
  if (kind === 'recording') {
    return { plan: { ...route, pathPolyline: null, stops: [], students: [] }, absent: [] };
  }
  const { stops, students } = await readRiders(client, routeId, day);
  return {
    plan: { ...route, stops, students: students.map(({ absent, ...student }) => student) },
    absent: students.filter(({ absent }) => absent).map(({ id }) => id),
  };
};
