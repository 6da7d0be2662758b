import { addAccount, refuseTakenPhone, replacePin } from '../auth/accounts.js';
import { liftLock } from '../auth/lock.js';
import { endSessions } from '../auth/sessions.js';
import { transaction } from '../db/transaction.js';
import { notFound } from '../http/errors.js';

/** One of the academy's drivers as `{id, phone, deactivated}`, or a 404. */
export const findDriver = async (client, academyId, id) => {
  const { rows } = await client.query(
    `select id, phone, deactivated_at is not null as deactivated from users
     where id = $1 and academy_id = $2 and role = 'driver'`,
    [id, academyId]
  );
  if (!rows[0]) throw notFound('driver');
  return rows[0];
};

/** The academy's drivers by name, the deactivated ones last. */
export const listDrivers = async ({ pool, clock }, { user }) => {
  const { rows } = await pool.query(
    `select u.id, u.display_name as "displayName", u.phone,
       f.locked_until as "pinLockedUntil", u.pin_expires_at as "pinExpiresAt",
       case when u.deactivated_at is not null then 'deactivated'
            when u.pin_expires_at <= $2 then 'pin_expired'
            when f.locked_until is not null then 'locked'
            when u.pin_expires_at is not null then 'invited'
            else 'active' end as status,
       exists (select from trips t where t.driver_id = u.id and t.state = 'active') as driving
     from users u left join sign_in_failures f on f.phone = u.phone and f.locked_until > $2
     where u.academy_id = $1 and u.role = 'driver'
     order by u.deactivated_at is not null, u.display_name collate "C", u.id`,
    [user.academyId, new Date(clock.now())]
  );
  return rows;
};

// The director sees a PIN only here, and must pass it on where no gateway will.
const shownOnce = ({ sms }, issued) => ({ ...issued, texted: Boolean(sms) });

/** Adds a driver with a first PIN. */
export const addDriver = async (services, { user, body }) =>
  shownOnce(
    services,
    await addAccount(services, { ...body, role: 'driver' }, () => user.academyId)
  );

/** Corrects a driver's name or number. */
export const changeDriver = async ({ pool }, { user, params, body }) => {
  const { id } = await findDriver(pool, user.academyId, params.id);
  await pool
    .query(
      `update users set display_name = coalesce($2, display_name), phone = coalesce($3, phone)
       where id = $1`,
      [id, body.displayName, body.phone]
    )
    .catch(refuseTakenPhone);
};

/** Issues a new PIN, which also takes a deactivated driver back. */
export const reissueDriverPin = async (services, { user, params }) => {
  const { id } = await findDriver(services.pool, user.academyId, params.id);
  return shownOnce(services, await replacePin(services, id));
};

/** Lets a locked driver try again at once. */
export const unlockDriver = async ({ pool }, { user, params }) => {
  const { phone, deactivated } = await findDriver(pool, user.academyId, params.id);
  // The number of a driver who has left may by now be an account at another academy.
  if (!deactivated) await liftLock(pool, phone);
};

/** Signs a driver out everywhere and voids their PIN. Their trips and messages stay. */
export const deactivateDriver = async ({ pool, clock, relay }, { user, params }) => {
  const { id } = await findDriver(pool, user.academyId, params.id);
  await transaction(pool, async (client) => {
    await client.query(
      'update users set deactivated_at = coalesce(deactivated_at, $2) where id = $1',
      [id, new Date(clock.now())]
    );
    await endSessions(client, id);
  });
  relay.publish('revoked', { userId: id });
};
