import { MESSAGE } from './store.js';
import { notFound } from '../http/errors.js';

const PREVIEW_LENGTH = 100;

// A driver's thread has their id, so this is all that a driver may see.
const onlyThreadOf = (user) => (user.role === 'driver' ? user.id : null);

const readThreads = async (db, user, { id, before, limit }) => {
  const { rows } = await db.query(
    `select t.id, t.academy_id as "academyId", t.rank::text as cursor,
       case when t.driver_id is null then 'parent' else 'driver' end as kind,
       array(select id from users where academy_id = $1 and role = 'director')
         || array_remove(array[t.driver_id, t.guardian_id], null) as "participantIds",
       t.student_id as "studentId", coalesce(d.display_name, s.name) as title,
       case when $2::uuid is null then coalesce(d.phone, g.phone)
         else (select min(phone) from users where academy_id = $1 and role = 'director')
       end as phone, g.email,
       coalesce(gs.guardian_id, d.id) is not null and d.deactivated_at is null as "canReply",
       latest.sent_at as "lastMessageAt", left(latest.text, ${PREVIEW_LENGTH}) as "lastText",
       latest.from_director as "lastFromDirector", t.last_seq as "lastSeq",
       reading.own as "readSeq", reading.other as "otherReadSeq",
       (select count(*)::int from messages m
        where m.thread_id = t.id and m.seq > reading.own
          and m.from_director = ($2::uuid is not null)
       ) as unread
     from threads t
     cross join lateral (
       select case when $2::uuid is null then t.director_read_seq else t.driver_read_seq end as own,
         case when $2::uuid is null then t.driver_read_seq else t.director_read_seq end as other
     ) reading
     left join users d on d.id = t.driver_id
     left join students s on s.id = t.student_id
     left join guardianships gs on (gs.guardian_id, gs.student_id) = (t.guardian_id, t.student_id)
     left join guardians g on g.id = gs.guardian_id
     left join messages latest on (latest.thread_id, latest.seq) = (t.id, t.last_seq)
     where t.academy_id = $1
       and ($2::uuid is null or t.id = $2)
       and (t.id = $3 or $3::uuid is null and (t.last_seq > 0 or d.deactivated_at is null))
       and ($4::bigint is null or t.rank < $4)
     order by t.rank desc limit $5`,
    [user.academyId, onlyThreadOf(user), id, before, limit]
  );
  return rows;
};

/** The API's Thread as this user sees it, or 404 if they have no part in it. */
export const findThread = async (db, user, id) => {
  const [thread] = await readThreads(db, user, { id });
  if (!thread) throw notFound('thread');
  return thread;
};

/** The caller's threads, by latest message. Those with no message yet come last. */
export const listThreads = ({ pool }, { user, query }) => readThreads(pool, user, query);

/** One of the caller's threads. A parent's also says by which `channel` an answer would go. */
export const getThread = async ({ pool, sms, mail }, { user, params }) => {
  const thread = await findThread(pool, user, params.id);
  if (thread.kind !== 'parent') return thread;
  const channel = (sms && thread.phone && 'sms') || (mail && thread.email && 'mail') || 'page_only';
  return { ...thread, channel };
};

/** The newest messages, or the newest before a cursor, in the order in which they were sent. */
export const listMessages = async ({ pool }, { user, params, query }) => {
  await findThread(pool, user, params.id);
  const { rows } = await pool.query(
    `select ${MESSAGE} from messages m
     where thread_id = $1 and ($2::bigint is null or seq < $2)
     order by seq desc limit $3`,
    [params.id, query.before, query.limit]
  );
  return rows.reverse();
};

/** Marks a thread read up to `seq`, or to its end. What was read needs no announcing. */
export const markRead = async ({ pool, clock, relay }, { user, params, body }) => {
  const { id, lastSeq } = await findThread(pool, user, params.id);
  const isDriver = user.role === 'driver';
  const column = isDriver ? 'driver_read_seq' : 'director_read_seq';
  const seq = Math.min(body.seq ?? lastSeq, lastSeq);
  await pool.query(
    `with announced as (
       update messages set announced_at = $3
       where thread_id = $1 and seq <= $2 and announced_at is null and from_director = $4
     )
     update threads set ${column} = greatest(${column}, $2) where id = $1`,
    [id, seq, new Date(clock.now()), isDriver]
  );
  relay.publish('read', { academyId: user.academyId, threadId: id, role: user.role, seq });
  return findThread(pool, user, id);
};
