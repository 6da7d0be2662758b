import { randomUUID } from 'node:crypto';

import { storeMessage } from './store.js';
import { transaction } from '../db/transaction.js';
import { notFound } from '../http/errors.js';

const SHOWN_ON_PAGE = 20;

/**
 * Puts a guardian's reply in the director's thread about that student, opening it with the first
 * one. `text` has been checked by the caller. A student who is not theirs is refused with 404.
 */
export const postParentReply = (services, { guardianId, studentId, text, clientId }) =>
  transaction(services.pool, async (client) => {
    const { rows } = await client.query(
      `insert into threads (academy_id, guardian_id, student_id)
       select s.academy_id, g.guardian_id, s.id
       from guardianships g join students s on s.id = g.student_id
       where g.guardian_id = $1 and g.student_id = $2
       on conflict (guardian_id, student_id) do update set last_seq = threads.last_seq
       returning id`,
      [guardianId, studentId]
    );
    if (!rows.length) throw notFound('student');
    const { message } = await storeMessage(services, client, {
      threadId: rows[0].id,
      senderId: guardianId,
      fromDirector: false,
      clientId: clientId ?? randomUUID(),
      text,
    });
    return message;
  });

/** The latest messages between a guardian and the director, oldest first. */
export const readParentMessages = async (pool, guardianId) => {
  const { rows } = await pool.query(
    `select t.student_id as "studentId", not m.from_director as "fromGuardian", m.text,
       m.sent_at as "sentAt"
     from threads t
     join guardianships using (guardian_id, student_id)
     join messages m on m.thread_id = t.id and m.seq > t.last_seq - $2
     where t.guardian_id = $1
     order by m.sent_at desc, m.seq desc limit $2`,
    [guardianId, SHOWN_ON_PAGE]
  );
  return rows.reverse();
};
