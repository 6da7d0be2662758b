import { matchesOf } from './read.js';
import { insertStops } from '../academy/createRoute.js';
import { badInput, conflict } from '../http/errors.js';

/** Each rider with the `order` of their new stop: the director's choice, or else the match. */
const placeRiders = (riders, matches, placements) => {
  const chosen = new Map(placements.map(({ studentId, order }) => [studentId, order]));
  const unplaced = riders.filter(({ id, stopId }) => !chosen.has(id) && !matches[stopId]);
  if (unplaced.length > 0) {
    throw conflict('students_unplaced', 'Some students have no new stop nearby. Place them.', {
      studentIds: unplaced.map(({ id }) => id),
    });
  }
  return riders.map(({ id, stopId }) => ({
    id,
    order: chosen.has(id) ? chosen.get(id) : matches[stopId],
  }));
};

/**
 * Inside a transaction, gives a route the recording's path and stops, and moves its students onto
 * them. Trips hold their own copy of a route, so they are untouched. Returns `{id, driverId}`.
 */
export const replaceRoute = async (client, recording, placements) => {
  const { routeId, pathPolyline, stops } = recording;
  if (placements.some(({ order }) => order > stops.length)) {
    throw badInput('placements', `the recording has only ${stops.length} stops`);
  }
  const { rows: routes } = await client.query(
    `update routes set path_polyline = $2, version = version + 1 where id = $1
     returning id, driver_id as "driverId"`,
    [routeId, pathPolyline]
  );
  // Locked before the riders are taken off, so that nobody joins a stop that is about to go.
  const { rows: oldStops } = await client.query(
    `select id, lat, lng, radius_m as "radiusM" from stops where route_id = $1
     order by position for update`,
    [routeId]
  );
  const { rows: riders } = await client.query(
    'delete from rides where route_id = $1 returning student_id as id, stop_id as "stopId"',
    [routeId]
  );
  const matches = matchesOf(oldStops, recording);
  const staying = placeRiders(riders, matches, placements).filter(({ order }) => order);

  await client.query('delete from stops where route_id = $1', [routeId]);
  // A circle that the director has sized to its place stays that size.
  const sized = stops.map((stop) => ({
    ...stop,
    radiusM: oldStops.find(({ id }) => matches[id] === stop.order)?.radiusM,
  }));
  const stopIds = await insertStops(client, routeId, sized);
  await client.query(
    `insert into rides (route_id, student_id, stop_id)
     select $1, unnest($2::uuid[]), unnest($3::uuid[])`,
    [routeId, staying.map(({ id }) => id), staying.map(({ order }) => stopIds[order - 1])]
  );
  return routes[0];
};
