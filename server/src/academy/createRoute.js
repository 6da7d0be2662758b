import { EVERY_WEEKDAY } from '@majung/rules/day';
import { DEFAULT_RADIUS_M } from '@majung/rules/limits';

import { findDriver } from './drivers.js';
import { lockAcademy } from './lockAcademy.js';
import { conflict } from '../http/errors.js';

/** Refuses a driver who cannot be given a route: another academy's, or a deactivated one. */
export const checkAssignable = async (client, academyId, driverId) => {
  if ((await findDriver(client, academyId, driverId)).deactivated) {
    throw conflict('driver_deactivated', 'That driver is deactivated.', { field: 'driverId' });
  }
};

/** Stores `[{name, lat, lng, radiusM?}]` as a route's stops, and returns their ids in order. */
export const insertStops = async (client, routeId, stops) => {
  const numbered = stops.map((stop, index) => ({ ...stop, position: index + 1 }));
  const { rows } = await client.query(
    `with added as (
       insert into stops (route_id, position, name, lat, lng, radius_m)
       select $1, position, name, lat, lng, coalesce("radiusM", $3)
       from json_to_recordset($2) s (position int, name text, lat float8, lng float8, "radiusM" int)
       returning id, position)
     select id from added order by position`,
    [routeId, JSON.stringify(numbered), DEFAULT_RADIUS_M]
  );
  return rows.map(({ id }) => id);
};

/** Inside a transaction, adds a route under the academy's next number. Returns `{id, stopIds}`. */
export const createRoute = async (client, academyId, input) => {
  const { name, direction, plannedStart, weekdays = EVERY_WEEKDAY, driverId } = input;
  await checkAssignable(client, academyId, driverId);
  await lockAcademy(client, academyId);
  const { rows } = await client.query(
    `insert into routes
       (academy_id, number, name, direction, planned_start, weekdays, driver_id, path_polyline)
     values ($1, (select coalesce(max(number), 0) + 1 from routes where academy_id = $1),
       $2, $3, $4, $5, $6, $7)
     returning id`,
    [academyId, name, direction, plannedStart, weekdays, driverId, input.pathPolyline]
  );
  const [{ id }] = rows;
  return { id, stopIds: await insertStops(client, id, input.stops) };
};
