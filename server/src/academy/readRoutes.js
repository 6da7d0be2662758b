import { weekdayOf } from '@majung/rules/day';

import { academyToday } from './today.js';
import { notFound } from '../http/errors.js';

const ROUTES = `
  select r.id, r.academy_id as "academyId", r.number, r.name, r.direction,
    to_char(r.planned_start, 'HH24:MI') as "plannedStart", r.weekdays,
    r.driver_id as "driverId", d.display_name as "driverName",
    d.deactivated_at is not null as "driverDeactivated",
    r.path_polyline as "pathPolyline", r.version,
    (select coalesce(json_agg(json_build_object(
         'id', s.id, 'routeId', r.id, 'order', s.position, 'name', s.name,
         'lat', s.lat, 'lng', s.lng, 'radiusM', s.radius_m) order by s.position), '[]')
     from stops s where s.route_id = r.id) as stops,
    (select coalesce(json_agg(json_build_object(
         'id', s.id, 'name', s.name, 'stopId', ride.stop_id,
         'absent', s.absent_on is not distinct from $2) order by s.name, s.id), '[]')
     -- With a plain join, the planner would read every student once for each route.
     from rides ride, lateral (select * from students where id = ride.student_id limit 1) s
     where ride.route_id = r.id) as students
  from routes r join users d on d.id = r.driver_id
  where r.academy_id = $1
    and ($3::uuid is null or r.driver_id = $3)
    and ($4::uuid is null or r.id = $4)
    and ($5::smallint is null or $5 = any (r.weekdays))
  order by r.planned_start, r.number`;

const readRoutes = async (services, user, { id, todayOnly } = {}) => {
  const today = await academyToday(services, user.academyId);
  const driverId = user.role === 'driver' ? user.id : null;
  const weekday = todayOnly ? weekdayOf(today) : null;
  const { rows } = await services.pool.query(ROUTES, [
    user.academyId,
    today,
    driverId,
    id,
    weekday,
  ]);
  return rows.map((route) => ({ ...route, stopIds: route.stops.map((stop) => stop.id) }));
};

/** All of the academy's routes for a director, and their own for a driver, by start time. */
export const listRoutes = (services, { user }) => readRoutes(services, user);

/** The driver's routes that run on the academy's present weekday. */
export const listTodaysRoutes = (services, { user }) =>
  readRoutes(services, user, { todayOnly: true });

/** One route with its stops and students. */
export const showRoute = async (services, { user, params: { id } }) => {
  const [route] = await readRoutes(services, user, { id });
  if (!route) throw notFound('route');
  return route;
};
