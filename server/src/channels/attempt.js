import { withoutEmoji } from './emoji.js';
import { NotSent, pauseAfter } from './retries.js';

const REFUSALS_PER_CHANNEL = 3;

const sendersFor = ({ sms, mail }, { id, phone, email }, { subject, text, link }) => {
  const body = link ? `${text}\n${link}` : text;
  return [
    sms && phone && (() => sms.send({ id, to: phone, text: withoutEmoji(body) })),
    mail && email && (() => mail.send({ id, to: email, subject, text: body })),
  ].filter(Boolean);
};

/**
 * Makes one attempt at a claimed row, and returns its outcome `{state, refused?, …}`. SMS comes
 * first, and mail takes over after clear refusals. Those stop counting once an attempt may have
 * arrived, so the message then stays on the channel that can drop its repeat.
 */
export const attempt = async (services, queue, row) => {
  const { clock, config, log } = services;
  const now = clock.now();
  let senders = [];
  try {
    const message = queue.prepare(row, now, config);
    if (message.state) return { state: message.state, refused: true };
    senders = sendersFor(services, row, message);
    if (senders.length === 0) return { state: 'page_only', text: message.text };
    await senders[Math.floor(row.refusals / REFUSALS_PER_CHANNEL) % senders.length]();
    return { state: 'sent', text: message.text, sentAt: new Date(clock.now()) };
  } catch (error) {
    // Only the code: a mail server's own words may quote the address.
    log.warn({ id: row.id, code: error.code ?? error.name }, 'a message was not delivered');
    const hopeless = error.forGood && row.attempts >= REFUSALS_PER_CHANNEL * senders.length;
    return {
      state: hopeless ? 'failed' : 'pending',
      refused: error instanceof NotSent,
      dueAt: new Date(now + pauseAfter(row.attempts)),
    };
  }
};
