import { wordAlerts, wordMessages } from './wording.js';
import { readAlerts } from '../alerts/read.js';
import { queueText } from '../channels/outbox.js';
import { transaction } from '../db/transaction.js';

const SHOW_WITHIN_MS = 60_000;

const MESSAGES = {
  overdue: `
    select distinct t.academy_id as id from messages m join threads t on t.id = m.thread_id
    where m.announced_at is null and not m.from_director and m.sent_at <= $1`,
  async claim(client, academyId, now) {
    // Each thread's latest comes first, so that one busy thread cannot crowd out the others.
    const { rows } = await client.query(
      `with claimed as (
         update messages m set announced_at = $2 from threads t
         where t.id = m.thread_id and t.academy_id = $1
           and m.announced_at is null and not m.from_director
         returning m.thread_id, m.seq, m.text, t.rank, t.driver_id, t.student_id
       )
       select c.text, coalesce(d.display_name, s.name) as title,
         case when d.id is null then 'parent' else 'driver' end as kind
       from claimed c
       left join users d on d.id = c.driver_id
       left join students s on s.id = c.student_id
       order by row_number() over (partition by c.thread_id order by c.seq desc), c.rank desc`,
      [academyId, now]
    );
    return rows;
  },
  word: wordMessages,
};

const ALERTS = {
  overdue: `
    select distinct academy_id as id from alerts where announced_at is null and created_at <= $1`,
  async claim(client, academyId, now) {
    const { rows } = await client.query(
      `with claimed as (
         update alerts set announced_at = $2 where academy_id = $1 and announced_at is null
         returning id, kind, created_at, resolved_at
       )
       select id from claimed where resolved_at is null
       order by kind = 'may_be_aboard' desc, created_at desc`,
      [academyId, now]
    );
    return readAlerts(client, { ids: rows.map(({ id }) => id) });
  },
  word: wordAlerts,
};

const tellDirectors = ({ pool, clock, relay }, subject, academyId) =>
  transaction(pool, async (client) => {
    // A second process waits here, and then finds nothing left to claim.
    await client.query(`select pg_advisory_xact_lock(hashtext('fallback ' || $1))`, [academyId]);
    const now = clock.now();
    const items = await subject.claim(client, academyId, new Date(now));
    if (!items.length) return;
    const directors = await client.query(
      `select u.phone, u.email, u.language, a.name as "academyName"
       from users u join academies a on a.id = u.academy_id
       where a.id = $1 and u.role = 'director' and u.deactivated_at is null`,
      [academyId]
    );
    for (const { phone, email, ...reader } of directors.rows) {
      await queueText(client, { phone, email, ...subject.word(reader, items), now });
    }
    await relay.publishOnCommit(client, 'outbox', {});
  });

/**
 * No socket can wake a closed app, so what a director's phone has not shown within 60 s goes out by
 * text or mail. One text takes along all else of its kind that is waiting, which holds a director
 * to one text a minute about messages and one about alerts.
 */
export const sendUnshown = async (services) => {
  const deadline = new Date(services.clock.now() - SHOW_WITHIN_MS);
  for (const subject of [ALERTS, MESSAGES]) {
    const academies = await services.pool.query(subject.overdue, [deadline]);
    for (const { id } of academies.rows) await tellDirectors(services, subject, id);
  }
};
