import { announceRoutes } from './announce.js';
import { showStudent } from './readStudents.js';
import { driversOf } from './rides.js';
import { academyToday } from './today.js';
import { setAbsentOnRunningTrips } from '../trips/marks.js';

/** Marks a student absent for the academy's day, or takes that back, on running trips too. */
export const setAbsence = async (services, { user, params, body: { absent } }) => {
  const { pool, relay } = services;
  const student = await showStudent(services, { user, params });
  const day = absent ? await academyToday(services, user.academyId) : null;
  await pool.query('update students set absent_on = $2 where id = $1', [student.id, day]);
  await setAbsentOnRunningTrips(services, user, student.id, absent);
  announceRoutes(relay, user.academyId, await driversOf(pool, student.id));
  return { ...student, absent };
};
