import { MESSAGE } from './store.js';
import { findThread } from './threads.js';
import { readAlerts } from '../alerts/read.js';

const MOST_AT_ONCE = 10;
// An older message is left to its unread count: read aloud, it would pass for news.
const NEWS_FOR_MS = 30 * 60_000;

// The messages to user $1, a director if $3, of academy $2, from `messages m` and `threads t`.
const AWAITING_USER = `
  t.id = m.thread_id and t.academy_id = $2 and m.announced_at is null
  and m.from_director <> $3 and ($3 or t.driver_id = $1)`;
const who = (user) => [user.id, user.academyId, user.role === 'director'];

const unshownAlerts = async (pool, { academyId }) => {
  const { rows } = await pool.query(
    `select id from alerts where academy_id = $1 and announced_at is null and resolved_at is null
     order by created_at limit $2`,
    [academyId, MOST_AT_ONCE]
  );
  return readAlerts(pool, { ids: rows.map(({ id }) => id) });
};

/** What the caller's phone has yet to show, as the socket frames that it would have come in. */
export const listAnnouncements = async ({ pool, clock }, { user }) => {
  const { rows } = await pool.query(
    `select ${MESSAGE} from messages m, threads t
     where ${AWAITING_USER} and m.sent_at > $4
     order by m.sent_at desc, m.seq desc limit $5`,
    [...who(user), new Date(clock.now() - NEWS_FOR_MS), MOST_AT_ONCE]
  );
  const frames = [];
  for (const message of rows.reverse()) {
    const thread = await findThread(pool, user, message.threadId);
    frames.push({ type: 'message.new', message, thread });
  }
  const alerts = user.role === 'director' ? await unshownAlerts(pool, user) : [];
  return [...frames, ...alerts.map((alert) => ({ type: 'alert.new', alert }))];
};

/** Notes the messages and alerts that the caller's phone has shown. Others' ids change nothing. */
export const markShown = async ({ pool, clock }, { user, body }) => {
  await pool.query(
    `with shown_alerts as (
       update alerts set announced_at = $5
       where $3 and academy_id = $2 and id = any($4) and announced_at is null
     )
     update messages m set announced_at = $5
     from threads t where ${AWAITING_USER} and m.id = any($4)`,
    [...who(user), body.ids, new Date(clock.now())]
  );
};
