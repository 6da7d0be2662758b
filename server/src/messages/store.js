/** The columns of the API's Message, from `messages m`. */
export const MESSAGE = `
  m.id, m.thread_id as "threadId", m.seq, m.seq::text as cursor, m.sender_id as "senderId",
  m.from_director as "fromDirector", m.client_id as "clientId", m.text, m.sent_at as "sentAt",
  'sent' as state`;

/**
 * Adds a message to its thread, inside the caller's transaction, and tells every process with the
 * commit. A `clientId` that the sender has used before adds nothing and gives the first message.
 */
export const storeMessage = async ({ clock, relay }, client, draft) => {
  const { threadId, senderId, fromDirector, clientId, text } = draft;
  await client.query('select from threads where id = $1 for no key update', [threadId]);
  const added = await client.query(
    `with m as (
       insert into messages (thread_id, seq, sender_id, from_director, client_id, text, sent_at)
       select id, last_seq + 1, $2, $3, $4, $5, $6 from threads where id = $1
       on conflict (sender_id, client_id) do nothing
       returning *
     )
     update threads t set last_seq = m.seq, rank = nextval('thread_ranks')
     from m where t.id = m.thread_id
     returning ${MESSAGE}, t.academy_id as "academyId"`,
    [threadId, senderId, fromDirector, clientId, text, new Date(clock.now())]
  );
  if (added.rowCount) {
    const { academyId, ...message } = added.rows[0];
    await relay.publishOnCommit(client, 'message', { academyId, messageId: message.id });
    return { message, isNew: true };
  }
  const first = await client.query(
    `select ${MESSAGE} from messages m where sender_id = $1 and client_id = $2`,
    [senderId, clientId]
  );
  return { message: first.rows[0], isNew: false };
};

/** One message, for a caller that has already decided who may see it. */
export const readMessage = async (pool, id) =>
  (await pool.query(`select ${MESSAGE} from messages m where id = $1`, [id])).rows[0];
