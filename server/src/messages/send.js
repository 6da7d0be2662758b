import { storeMessage } from './store.js';
import { findThread } from './threads.js';
import { wordAnswer } from './wording.js';
import { queueText } from '../channels/outbox.js';
import { transaction } from '../db/transaction.js';
import { conflict } from '../http/errors.js';
import { guardianLink } from '../parents/link.js';

const passToGuardian = async ({ config, clock, relay }, client, thread, message) => {
  const { rows } = await client.query(
    `update messages m set announced_at = m.sent_at
     from threads t
     join guardians g on g.id = t.guardian_id
     join academies a on a.id = t.academy_id
     where m.id = $1 and t.id = m.thread_id
     returning g.id, g.language, g.link_token as "linkToken", a.name as "academyName"`,
    [message.id]
  );
  const [guardian] = rows;
  const link = guardianLink(config, guardian.linkToken);
  const words = wordAnswer({ ...guardian, link, studentName: thread.title, text: message.text });
  await queueText(client, { guardianId: guardian.id, ...words, now: clock.now() });
  await relay.publishOnCommit(client, 'outbox', {});
};

/**
 * Stores a driver's or director's message, once per `clientId`, and returns it. An answer to a
 * parent is queued for their channel in the same commit.
 */
export const sendMessage = (services, user, { threadId, text, clientId }) =>
  transaction(services.pool, async (client) => {
    const thread = await findThread(client, user, threadId);
    const { message, isNew } = await storeMessage(services, client, {
      threadId,
      senderId: user.id,
      fromDirector: user.role === 'director',
      clientId,
      text,
    });
    // Judged after storing, so that the repeat of a message that did go is still answered "sent".
    if (isNew && !thread.canReply) throw conflict('thread_closed', 'Nobody is left to read this.');
    if (isNew && thread.kind === 'parent') await passToGuardian(services, client, thread, message);
    return message;
  });
