/**
 * A way for the server's events to reach the phone other than the app's own socket. An entry may
 * hand one in as `services.push`. The production entry hands in none.
 *
 * @typedef {object} PushChannel
 * @property {(token: string | null) => void} register Ties the channel to the user with this access
 *   token. It is called again with each new connection, and with `null` at sign-out.
 * @property {(handler: (frame: object) => Promise<void>) => void} onMessage The handler takes a
 *   `message.new` or `alert.new` frame and shows it, once however often and by whatever way it comes.
 */

/** @type {PushChannel} */
export const NO_PUSH = { register() {}, onMessage() {} };
