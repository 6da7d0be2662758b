import { userText, uuid } from '@majung/rules/inputs';
import { MESSAGE_MAX_LENGTH } from '@majung/rules/limits';
import * as z from 'zod';

import { sessionStands } from '../auth/guard.js';
import { parseInput, Refusal, signedOut } from '../http/errors.js';
import { sendMessage } from '../messages/send.js';

const draft = z.object({
  threadId: uuid,
  text: userText(MESSAGE_MAX_LENGTH),
  clientId: z.string().regex(/^[ -~]{1,100}$/),
});

const takeMessage = async (services, user, frame) => {
  if (!(await sessionStands(services.pool, user))) throw signedOut();
  const clientId = typeof frame.clientId === 'string' ? frame.clientId : null;
  try {
    const message = await sendMessage(services, user, parseInput(draft, frame, 'frame'));
    return { type: 'message.state', clientId, state: 'sent', message };
  } catch (error) {
    // Only a refusal is final. After any other failure the phone tries again.
    if (!(error instanceof Refusal)) throw error;
    const { code, message } = error;
    return { type: 'message.state', clientId, state: 'failed', error: { code, message } };
  }
};

/** Every frame that a signed-in phone may send. `handle(services, user, frame)` gives the answer. */
export const frames = [
  { type: 'message.send', handle: takeMessage },
  { type: 'ping', handle: () => ({ type: 'pong' }) },
];
