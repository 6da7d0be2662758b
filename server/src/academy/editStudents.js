import { announceRoutes } from './announce.js';
import { setGuardians } from './guardians.js';
import { lockAcademy } from './lockAcademy.js';
import { showStudent } from './readStudents.js';
import { driversOf, setRides } from './rides.js';
import { transaction } from '../db/transaction.js';
import { notFound } from '../http/errors.js';

/** Runs a statement that returns a student's id, then sets the stops and guardians given. */
const writeStudent = async ({ pool, relay }, academyId, statement, { stopIds, guardians }) => {
  const driverIds = [];
  const id = await transaction(pool, async (client) => {
    await lockAcademy(client, academyId);
    const studentId = (await client.query(statement)).rows[0]?.id;
    if (!studentId) throw notFound('student');
    driverIds.push(...(await driversOf(client, studentId)));
    if (stopIds) await setRides(client, { academyId, studentId }, stopIds);
    if (guardians) await setGuardians(client, { academyId, studentId }, guardians);
    driverIds.push(...(await driversOf(client, studentId)));
    return studentId;
  });
  announceRoutes(relay, academyId, driverIds);
  return { id };
};

/** Adds a student with their stops and guardians. */
export const addStudent = async (services, { user, body }) => {
  const insert = {
    text: 'insert into students (academy_id, name) values ($1, $2) returning id',
    values: [user.academyId, body.name],
  };
  const params = await writeStudent(services, user.academyId, insert, body);
  return showStudent(services, { user, params });
};

/** Changes a student's name, or replaces their stops or their guardians. */
export const changeStudent = async (services, { user, params, body }) => {
  const update = {
    text: `update students set name = coalesce($3, name)
           where id = $1 and academy_id = $2 and removed_at is null returning id`,
    values: [params.id, user.academyId, body.name],
  };
  await writeStudent(services, user.academyId, update, body);
  return showStudent(services, { user, params });
};

/** Takes a student off every route, and erases the guardians who have no other child here. */
export const removeStudent = async (services, { user, params }) => {
  const remove = {
    text: `update students set removed_at = coalesce(removed_at, $3)
           where id = $1 and academy_id = $2 returning id`,
    values: [params.id, user.academyId, new Date(services.clock.now())],
  };
  await writeStudent(services, user.academyId, remove, { stopIds: [], guardians: [] });
};
