import { liftLock } from './lock.js';
import { pinText } from './pinText.js';
import { drawPin } from './pins.js';
import { endSessions } from './sessions.js';
import { queueText } from '../channels/outbox.js';
import { transaction } from '../db/transaction.js';
import { conflict } from '../http/errors.js';

/** A PIN that nobody has signed in with expires after this many hours. */
export const UNUSED_PIN_HOURS = 72;
const UNIQUE_VIOLATION = '23505';

/** For a write to `users`: turns a number that is already in use into a 409. */
export const refuseTakenPhone = (error) => {
  if (error.code !== UNIQUE_VIOLATION) throw error;
  throw conflict('phone_taken', 'That phone number already has an account.', { field: 'phone' });
};

/** Draws a PIN, has `store(client, hash, expiry)` return its user's row, and sends it to them. */
const issuePin = async ({ config, pool, clock, relay }, store) => {
  const { pin, hash } = await drawPin(config.appSecret);
  const now = clock.now();
  const pinExpiresAt = new Date(now + UNUSED_PIN_HOURS * 3_600_000);
  const issued = await transaction(pool, async (client) => {
    const stored = await store(client, hash, pinExpiresAt).catch(refuseTakenPhone);
    const [{ id, academy_id: academyId, phone, email, language }] = stored.rows;
    const { rows } = await client.query('select name from academies where id = $1', [academyId]);
    const words = pinText(language, { academy: rows[0].name, pin, hours: UNUSED_PIN_HOURS });
    await liftLock(client, phone);
    await queueText(client, { phone, email, ...words, now });
    return { id, academyId, pin, pinExpiresAt };
  });
  relay?.publish('outbox', {});
  return issued;
};

/** Adds a driver or a director to the academy whose id `academyOf(client)` gives. */
export const addAccount = (services, { role, phone, email, displayName }, academyOf) =>
  issuePin(services, async (client, hash, expiry) =>
    client.query(
      `insert into users (academy_id, role, phone, email, display_name, pin_hash, pin_expires_at)
       values ($1, $2, $3, $4, $5, $6, $7) returning *`,
      [await academyOf(client), role, phone, email, displayName, hash, expiry]
    )
  );

/**
 * Gives an account a fresh start with a new PIN: active, unlocked, and signed out everywhere,
 * since the reason may be a lost phone.
 */
export const replacePin = async (services, userId) => {
  const issued = await issuePin(services, async (client, hash, expiry) => {
    const updated = await client.query(
      `update users set pin_hash = $2, pin_expires_at = $3, deactivated_at = null
       where id = $1 returning *`,
      [userId, hash, expiry]
    );
    await endSessions(client, userId);
    return updated;
  });
  services.relay.publish('revoked', { userId });
  return issued;
};
