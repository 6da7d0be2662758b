import { LOCK_AFTER_FAILURES, LOCK_MS } from '@majung/rules/limits';

import { Refusal } from '../http/errors.js';

const refuseWhileLocked = ({ rows: [row] }, now) => {
  if (row?.pinLockedUntil > now) {
    throw new Refusal(423, 'locked', 'Too many wrong PINs. Try again later.', row);
  }
};

/** Refuses with 423 while a number is locked. */
export const checkLock = async (pool, phone, now) =>
  refuseWhileLocked(
    await pool.query(
      'select locked_until as "pinLockedUntil" from sign_in_failures where phone = $1',
      [phone]
    ),
    now
  );

/**
 * Counts a try whose PIN has been judged, and refuses with 423 if the number is now locked. The
 * one statement puts tries that raced into an order, and all after the fifth wrong one learn
 * nothing, even if they were right.
 */
export const countTry = async (pool, { phone, right, now }) =>
  refuseWhileLocked(
    await pool.query(
      `insert into sign_in_failures as f (phone, failures, last_at) values ($1, (not $2)::int, $3)
       on conflict (phone) do update set
         last_at = $3,
         failures = case when $2 or f.locked_until > $3 then 0 else (f.failures + 1) % $4 end,
         locked_until = case when not $2 and f.failures + 1 = $4 then $5 else f.locked_until end
       returning locked_until as "pinLockedUntil"`,
      [phone, right, new Date(now), LOCK_AFTER_FAILURES, new Date(now + LOCK_MS)]
    ),
    now
  );

/** Lifts a number's lock and forgets its wrong tries. */
export const liftLock = (client, phone) =>
  client.query('delete from sign_in_failures where phone = $1', [phone]);
