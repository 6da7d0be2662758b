import { frames } from './frames.js';
import { sessionStands } from '../auth/guard.js';
import { badInput, Refusal, signedOut } from '../http/errors.js';

const AUTH_WITHIN_MS = 5000;
const QUIET_MS = 20_000;
const PONG_WITHIN_MS = 20_000;
const RATE_WINDOW_MS = 10_000;
const FRAMES_PER_WINDOW = 120;
const MOST_UNSENT_BYTES = 1024 * 1024;

/** Why the server closes a socket: the WebSocket's own codes, or 4000 + an HTTP status. */
export const CLOSE = { restarting: 1001, broken: 1011, signedOut: 4401, late: 4408, flood: 4429 };

const readFrame = (data) => {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
};

/**
 * One phone's socket. Its first frame must sign it in, which puts it in the `audience`. Its frames
 * are then answered one at a time, so that messages keep their order.
 */
export const openConnection = (services, socket, audience) => {
  const { pool, tokens, clock, log } = services;
  const openedAt = clock.now();
  let heardAt = openedAt;
  let pingedAt = null;
  let rate = { since: openedAt, frames: 0 };
  let dismissed = false;
  let turn = Promise.resolve();

  const connection = {
    user: null,
    send(frame) {
      // A phone that has stopped reading must not fill the server's memory. It will catch up.
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else socket.send(JSON.stringify(frame));
    },
    close(code) {
      dismissed = true;
      socket.close(code);
    },
    /** Enforces the deadlines: to sign in, and to answer a ping. */
    checkPulse(now) {
      if (!connection.user && now - openedAt > AUTH_WITHIN_MS) connection.close(CLOSE.late);
      else if (pingedAt !== null && now - pingedAt > PONG_WITHIN_MS) socket.terminate();
      else if (pingedAt === null && now - heardAt > QUIET_MS) {
        pingedAt = now;
        socket.ping();
      }
    },
    /** Resolves once the socket has closed and its last frame has been dealt with. */
    finished: new Promise((resolve) => socket.once('close', resolve))
      .then(() => turn)
      .then(() => audience.remove(connection)),
  };

  const signIn = async (frame) => {
    const user = frame?.type === 'auth' && tokens.read(frame.token);
    if (!user || !(await sessionStands(pool, user))) throw signedOut();
    connection.user = user;
    audience.add(connection);
    return { type: 'ready' };
  };

  const answerTo = (frame) => {
    if (!connection.user) return signIn(frame);
    const known = frames.find(({ type }) => type === frame?.type);
    if (!known) throw badInput('frame', 'not JSON with a known type');
    return known.handle(services, connection.user, frame);
  };

  const take = async (data) => {
    try {
      if (!dismissed) connection.send(await answerTo(readFrame(data)));
    } catch (err) {
      if (!(err instanceof Refusal)) {
        log.error({ err }, 'a socket frame failed');
        connection.close(CLOSE.broken);
      } else if (err.status === 401) connection.close(CLOSE.signedOut);
      else connection.send({ type: 'error', error: { code: err.code, message: err.message } });
    }
  };

  const hear = () => {
    [heardAt, pingedAt] = [clock.now(), null];
    if (heardAt - rate.since >= RATE_WINDOW_MS) rate = { since: heardAt, frames: 0 };
    rate.frames += 1;
    // In its turn, so that the frames within the limit are still answered.
    if (rate.frames === FRAMES_PER_WINDOW + 1)
      turn = turn.then(() => connection.close(CLOSE.flood));
    return rate.frames <= FRAMES_PER_WINDOW;
  };

  socket
    .on('message', (data) => hear() && (turn = turn.then(() => take(data))))
    .on('ping', hear)
    .on('pong', hear)
    // An oversized or malformed frame: ws closes the socket itself, with the right code.
    .on('error', () => {});
  return connection;
};
