import { addAccount } from '../auth/accounts.js';

/** Founds an academy together with its director, and returns `{academyId, pin}`. */
export const createAcademy = async (services, input) => {
  const { directorName: displayName, directorPhone: phone, directorEmail: email } = input;
  const director = { role: 'director', displayName, phone, email };
  const { academyId, pin } = await addAccount(services, director, async (client) => {
    const { rows } = await client.query(
      'insert into academies (name, timezone) values ($1, $2) returning id',
      [input.name, input.timezone]
    );
    return rows[0].id;
  });
  return { academyId, pin };
};
