import { addAccount } from '../auth/accounts.js';
import { drawPin } from '../auth/pins.js';
import { transaction } from '../db/transaction.js';

/** Founds an academy with its director, and returns `{academyId, pin}`. */
export const createAcademy = async (services, input) => {
  const issue = await drawPin(services);
  return transaction(services.pool, async (client) => {
    const { rows } = await client.query(
      'insert into academies (name, timezone) values ($1, $2) returning id',
      [input.name, input.timezone]
    );
    const director = {
      academyId: rows[0].id,
      role: 'director',
      displayName: input.directorName,
      phone: input.directorPhone,
      email: input.directorEmail,
    };
    const { pin } = await addAccount(client, director, issue);
    return { academyId: director.academyId, pin };
  });
};
