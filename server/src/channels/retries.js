const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/** How long a message is retried before it counts as failed. */
export const GIVE_UP_AFTER_MS = 24 * 60 * 60_000;

/** How long after the start of attempt number `attempts` the next one is due. */
export const pauseAfter = (attempts) =>
  Math.min(FIRST_PAUSE_MS * 2 ** (attempts - 1), LONGEST_PAUSE_MS);

/**
 * What a channel throws when the message certainly did not go out. After any other error, it may
 * have. `forGood` says that the address or the text is at fault, so that waiting will not help.
 */
export class NotSent extends Error {
  constructor(code, { forGood = false } = {}) {
    super(`The message was not accepted (${code}).`);
    Object.assign(this, { code, forGood });
  }
}
