import { announceRoutes } from './announce.js';
import { checkAssignable, createRoute } from './createRoute.js';
import { lockAcademy } from './lockAcademy.js';
import { showRoute } from './readRoutes.js';
import { transaction } from '../db/transaction.js';
import { conflict, notFound } from '../http/errors.js';

const FOREIGN_KEY_VIOLATION = '23503';

/** Adds a route. Without stops, it waits for its driver to record it. */
export const addRoute = async (services, { user, body }) => {
  const { id } = await transaction(services.pool, (client) =>
    createRoute(client, user.academyId, body)
  );
  announceRoutes(services.relay, user.academyId, [body.driverId]);
  return showRoute(services, { user, params: { id } });
};

/** Changes a route's details. A trip under way keeps what it started with. */
export const changeRoute = async (services, { user, params, body }) => {
  const { pool, relay } = services;
  const before = await showRoute(services, { user, params });
  const { driverId = before.driverId } = body;
  if (driverId !== before.driverId) await checkAssignable(pool, user.academyId, driverId);
  await pool.query(
    `update routes set name = coalesce($2, name), direction = coalesce($3, direction),
       planned_start = coalesce($4, planned_start), weekdays = coalesce($5, weekdays),
       driver_id = coalesce($6, driver_id)
     where id = $1`,
    [before.id, body.name, body.direction, body.plannedStart, body.weekdays, body.driverId]
  );
  announceRoutes(relay, user.academyId, [before.driverId, driverId]);
  return showRoute(services, { user, params });
};

/** Deletes a route that was made by mistake. One that has been driven stays, with its history. */
export const deleteRoute = async (services, { user, params }) => {
  const { id, driverId } = await showRoute(services, { user, params });
  await transaction(services.pool, async (client) => {
    await lockAcademy(client, user.academyId);
    await client.query('delete from rides where route_id = $1', [id]);
    await client.query('delete from stops where route_id = $1', [id]);
    await client.query('delete from routes where id = $1', [id]);
  }).catch((error) => {
    if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
    throw conflict('route_driven', 'This route has been driven. Clear its weekdays to rest it.');
  });
  announceRoutes(services.relay, user.academyId, [driverId]);
};

/** Renames a stop or resizes its circle. */
export const changeStop = async ({ pool, relay }, { user, params, body }) => {
  const { rows } = await pool.query(
    `update stops s set name = coalesce($3, s.name), radius_m = coalesce($4, s.radius_m)
     from routes r where s.id = $1 and r.id = s.route_id and r.academy_id = $2
     returning r.driver_id`,
    [params.id, user.academyId, body.name, body.radiusM]
  );
  if (!rows[0]) throw notFound('stop');
  announceRoutes(relay, user.academyId, [rows[0].driver_id]);
};
