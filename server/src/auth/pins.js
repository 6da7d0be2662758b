import { PIN_LENGTH } from '@majung/rules/limits';
import { createHmac, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const [SALT_BYTES, HASH_BYTES] = [16, 32];
const NOBODYS_HASH = randomBytes(SALT_BYTES + HASH_BYTES).toString('base64');

// A million PINs are soon tried, so a stolen database must be useless without the secret.
const digest = (secret, pin, salt) =>
  promisify(scrypt)(createHmac('sha256', secret).update(`pin ${pin}`).digest(), salt, HASH_BYTES);

/** The salt and the salted, peppered scrypt hash of a PIN, as one text. */
export const hashPin = async (secret, pin) => {
  const salt = randomBytes(SALT_BYTES);
  return Buffer.concat([salt, await digest(secret, pin, salt)]).toString('base64');
};

/** A random PIN and the hash to store for it. */
export const drawPin = async (secret) => {
  const pin = String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
  return { pin, hash: await hashPin(secret, pin) };
};

/** Whether `pin` made `hash`. With no hash it takes just as long to say no. */
export const pinMatches = async (secret, pin, hash = NOBODYS_HASH) => {
  const stored = Buffer.from(hash, 'base64');
  const tried = await digest(secret, pin, stored.subarray(0, SALT_BYTES));
  return timingSafeEqual(tried, stored.subarray(SALT_BYTES));
};
