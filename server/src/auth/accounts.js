import { liftLock } from './lock.js';
import { endSessions } from './sessions.js';
import { conflict } from '../http/errors.js';

const UNUSED_PIN_LIFE_MS = 72 * 60 * 60 * 1000;
const UNIQUE_VIOLATION = '23505';

/** For a write to `users`: turns a number that is already in use into a 409. */
export const refuseTakenPhone = (error) => {
  if (error.code !== UNIQUE_VIOLATION) throw error;
  throw conflict('phone_taken', 'That phone number already has an account.', { field: 'phone' });
};

const handOver = async (client, account, { pin }) => {
  await liftLock(client, account.phone);
  return { id: account.id, pin, pinExpiresAt: account.pin_expires_at };
};

/** Adds a driver or a director with a PIN from `drawPin`, and sends it to them. */
export const addAccount = async (client, { academyId, role, phone, email, displayName }, issue) => {
  const { rows } = await client
    .query(
      `insert into users (academy_id, role, phone, email, display_name, pin_hash, pin_expires_at)
       values ($1, $2, $3, $4, $5, $6, $7) returning *`,
      [
        academyId,
        role,
        phone,
        email,
        displayName,
        issue.hash,
        new Date(issue.now + UNUSED_PIN_LIFE_MS),
      ]
    )
    .catch(refuseTakenPhone);
  return handOver(client, rows[0], issue);
};

/**
 * Gives an account a fresh start with a PIN from `drawPin`: active, unlocked, and signed out
 * everywhere, since the reason may be a lost phone.
 */
export const replacePin = async (client, userId, issue) => {
  const { rows } = await client
    .query(
      `update users set pin_hash = $2, pin_expires_at = $3, deactivated_at = null
       where id = $1 returning *`,
      [userId, issue.hash, new Date(issue.now + UNUSED_PIN_LIFE_MS)]
    )
    .catch(refuseTakenPhone);
  await endSessions(client, userId);
  return handOver(client, rows[0], issue);
};
