import { replacePin } from '../auth/accounts.js';

/** Every academy with its director, by name. */
export const listAcademies = async ({ pool }) => {
  const { rows } = await pool.query(
    `select a.id as "academyId", a.name, a.timezone,
       u.display_name as "directorName", u.phone as "directorPhone"
     from academies a join users u on u.academy_id = a.id and u.role = 'director'
     order by a.name collate "C"`
  );
  return rows;
};

/** Gives the director with this number a new PIN. */
export const resetDirectorPin = async (services, phone) => {
  const { rows } = await services.pool.query(
    `select id from users where phone = $1 and role = 'director'`,
    [phone]
  );
  if (!rows[0]) throw new Error(`No director has the number ${phone}.`);
  return replacePin(services, rows[0].id);
};
