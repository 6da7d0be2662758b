import { checkLock, countTry } from './lock.js';
import { pinMatches } from './pins.js';
import { readProfile } from './profile.js';
import { openSession } from './sessions.js';
import { Refusal } from '../http/errors.js';

const findAccount = async (pool, phone, now) => {
  const { rows } = await pool.query(
    `select id, role, academy_id as "academyId", pin_hash as "pinHash" from users
     where phone = $1 and deactivated_at is null and (pin_expires_at is null or pin_expires_at > $2)`,
    [phone, new Date(now)]
  );
  return rows[0];
};

/**
 * Signs in with a phone number and a PIN. An unknown number, an expired PIN and a deactivated
 * account all take the steps of a wrong PIN, so neither the answer nor its time tells them apart.
 */
export const signIn = async (services, { body: { phone, pin } }) => {
  const { config, pool, clock } = services;
  await checkLock(pool, phone, clock.now());
  const account = await findAccount(pool, phone, clock.now());
  const right = await pinMatches(config.appSecret, pin, account?.pinHash);
  await countTry(pool, { phone, right, now: clock.now() });
  const session = right && (await openSession(services, account));
  if (!session) throw new Refusal(401, 'wrong_pin', 'Phone number or PIN is incorrect.');
  return { ...session, ...(await readProfile(services, { user: account })) };
};
