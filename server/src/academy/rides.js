import { badInput, notFound } from '../http/errors.js';

/** The drivers of the routes that a student rides. */
export const driversOf = async (client, studentId) => {
  const { rows } = await client.query(
    'select driver_id from rides join routes on routes.id = route_id where student_id = $1',
    [studentId]
  );
  return rows.map((row) => row.driver_id);
};

/** Makes these, and only these, the student's stops: at most one on each route. */
export const setRides = async (client, { academyId, studentId }, stopIds) => {
  const { rows: stops } = await client.query(
    `select s.route_id from stops s join routes r on r.id = s.route_id
     where s.id = any ($1) and r.academy_id = $2 for key share`,
    [stopIds, academyId]
  );
  if (stops.length < new Set(stopIds).size) throw notFound('stop');
  if (stops.length > new Set(stops.map((stop) => stop.route_id)).size) {
    throw badInput('stopIds', 'a student has only one stop on a route');
  }
  await client.query('delete from rides where student_id = $1', [studentId]);
  await client.query(
    `insert into rides (student_id, route_id, stop_id)
     select $1, route_id, id from stops where id = any ($2)`,
    [studentId, stopIds]
  );
};
