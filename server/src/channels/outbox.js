import { GIVE_UP_AFTER_MS } from './retries.js';

/**
 * Queues a text that is not a notice, for a guardian or for a phone number or mail address.
 * Publish `outbox` after the commit, and it leaves at once.
 */
export const queueText = async (client, { phone, email, guardianId, subject, text, now }) => {
  await client.query(
    `insert into texts (phone, email, guardian_id, subject, text, due_at, expires_at)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [phone, email, guardianId, subject, text, new Date(now), new Date(now + GIVE_UP_AFTER_MS)]
  );
};

/** Those texts, as a queue for the courier. */
export const textQueue = {
  table: 'texts',
  recipient: 'recipient',
  details: `
    select c.key, c.id, c.attempts, c.refusals, c.expires_at as "expiresAt", c.subject, c.text,
      coalesce(g.phone, c.phone) as phone, coalesce(g.email, c.email) as email
    from claimed c left join guardians g on g.id = c.guardian_id`,
  prepare: ({ expiresAt, subject, text }, now) =>
    expiresAt < now ? { state: 'failed' } : { subject, text },
  afterSettling: (client, rows) =>
    client.query(`delete from texts where key = any($1) and state <> 'pending'`, [
      rows.map(({ key }) => key),
    ]),
};
