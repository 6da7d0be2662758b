import { transaction } from '../db/transaction.js';

/** How long a claim stands unless it is renewed. After that, its process is taken for dead. */
export const CLAIM_MS = 12_000;

/**
 * Claims up to `limit` due rows, apart from the keys that this process still holds. A row waits
 * while its recipient has one in flight or an earlier one to be sent, but not for one that is
 * being held back. A row past its time is claimed at once, to be closed.
 */
export const claim = async (pool, { table, recipient, details }, { now, held, limit }) => {
  const { rows } = await pool.query(
    `with claimed as (
       update ${table} set attempts = attempts + 1, claimed_until = $2
       where key = any(array(
         select key from ${table} own
         where state = 'pending' and due_at <= $1 and key <> all($3)
           and (claimed_until is null or claimed_until <= $1)
           and (expires_at < $1 or not exists (
             select from ${table} other
             where other.${recipient} = own.${recipient}
               and (other.state = 'pending' or other.claimed_until is not null)
               and (other.claimed_until > $1 or other.key = any($3)
                 or other.key < own.key and other.state = 'pending'
                   and (other.attempts > 0 or other.due_at <= $1))
           ))
         order by due_at limit $4 for update skip locked
       ))
       returning *
     )
     ${details}`,
    [new Date(now), new Date(now + CLAIM_MS), held, limit]
  );
  return rows;
};

/** Extends the claims on rows whose attempts are still under way. */
export const renew = (pool, { table }, { now, held }) =>
  pool.query(
    `update ${table} set claimed_until = $2
     where key in (select key from ${table} where key = any($1) for update skip locked)`,
    [held, new Date(now + CLAIM_MS)]
  );

/**
 * Records outcomes and releases their claims. A row that was cancelled or expired in flight stays
 * so, unless it did go out.
 */
export const settle = (pool, { table, afterSettling }, outcomes) =>
  transaction(pool, async (client) => {
    const keys = outcomes.map(({ key }) => key);
    await client.query(`select from ${table} where key = any($1) order by key for update`, [keys]);
    const { rows } = await client.query(
      `update ${table} t set
         state = case when t.state = 'pending' or o.state in ('sent', 'page_only')
           then o.state else t.state end,
         refusals = t.refusals + (o.refused is true and t.attempts = t.refusals + 1)::int,
         due_at = least(coalesce(o."dueAt", t.due_at), t.expires_at + '1 ms'),
         text = coalesce(o.text, t.text), sent_at = o."sentAt", claimed_until = null
       from json_to_recordset($1) o (key bigint, attempts int, state text, refused boolean,
         text text, "dueAt" timestamptz, "sentAt" timestamptz)
       where t.key = any($2) and t.key = o.key and t.state <> 'sent'
         and (t.attempts = o.attempts or o.state = 'sent')
       returning t.key, t.state, t.attempts = t.refusals as refused`,
      [JSON.stringify(outcomes), keys]
    );
    await afterSettling(client, rows);
  });
