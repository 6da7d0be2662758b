import { userText } from '@majung/rules/inputs';
import { MESSAGE_MAX_LENGTH } from '@majung/rules/limits';
import { createHash, randomUUID } from 'node:crypto';

import { guardianPath } from './link.js';
import { sendPage, withGuardian } from './page.js';
import { STRINGS } from './strings.js';
import { postParentReply } from '../messages/parentThreads.js';

const REPLIES_PER_WINDOW = 10;
const WINDOW_MS = 10 * 60_000;

const replyText = userText(MESSAGE_MAX_LENGTH);

/** Counts a reply, and returns how many ms the guardian must wait before it may be sent. */
const countReply = async ({ pool, clock }, guardianId) => {
  const now = clock.now();
  const { rows } = await pool.query(
    `insert into reply_counts as c values ($1, 1, $3)
     on conflict (guardian_id) do update set
       replies = case when c.resets_at <= $2 then 1 else c.replies + 1 end,
       resets_at = case when c.resets_at <= $2 then $3 else c.resets_at end
     returning replies, resets_at as "resetsAt"`,
    [guardianId, new Date(now), new Date(now + WINDOW_MS)]
  );
  return rows[0].replies > REPLIES_PER_WINDOW ? rows[0].resetsAt - now : 0;
};

// The same for a double tap, and new for other words sent from the same form after going back.
const clientIdOf = (form) =>
  createHash('sha256')
    .update(JSON.stringify({ ...form, formId: form.formId || randomUUID() }))
    .digest('base64url');

/** Passes the reply box on to the director. A refused reply comes back with its text in the box. */
export const takeReply = withGuardian(async (services, { guardian, body }, response) => {
  const { id: guardianId, children } = guardian;
  const words = STRINGS[guardian.language].reply;
  const refuse = (status, problem) =>
    sendPage(services, response.status(status), guardian, { ...body, problem });

  const studentId = body.studentId || (children.length === 1 && children[0].id);
  if (!children.some(({ id }) => id === studentId)) return refuse(400, words.noChild);
  // A browser counts a line break as one character, and sends two.
  const { data: text } = replyText.safeParse(body.text.replaceAll('\r\n', '\n'));
  if (!text) return refuse(400, words.badText(MESSAGE_MAX_LENGTH));

  const waitMs = await countReply(services, guardianId);
  if (waitMs > 0) {
    response.set('retry-after', Math.ceil(waitMs / 1000));
    return refuse(429, words.tooMany(Math.ceil(waitMs / 60_000)));
  }

  await postParentReply(services, { guardianId, studentId, text, clientId: clientIdOf(body) });
  return response.redirect(
    303,
    `${guardianPath(services.config, guardian.linkToken)}?sent=${studentId}#reply`
  );
});
