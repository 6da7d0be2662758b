import { ignore } from '../promises.js';

const QUIET_MS = 25_000;
const ANSWER_MS = 10_000;
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 20_000;
const SIGNED_OUT = 4401;

// Random, so that a restarted server is not met by every phone at once.
const pauseAfter = (failures) =>
  Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS) * (0.5 + Math.random() / 2);

const readFrame = (data) => {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
};

/**
 * The app's one WebSocket. Between `open` and `close` it keeps itself connected and signed in. A
 * phone's socket can die without a word, so a quiet one is pinged and a mute one is replaced.
 */
export const createSocket = ({ apiUrl, clock, network }, session) => {
  const listeners = new Set();
  let wanted = false;
  let line = null;
  let ready = false;
  let failures = 0;
  let cancelTimer = () => {};

  // There is only ever one thing to wait for: an answer, the next ping or the next attempt.
  const after = (ms, run) => {
    cancelTimer();
    cancelTimer = clock.setTimeout(run, ms);
  };

  const send = (frame) => {
    if (ready) line.send(JSON.stringify(frame));
    return ready;
  };

  const hangUp = () => {
    const old = line;
    [line, ready] = [null, false];
    cancelTimer();
    old?.close();
  };

  const ping = () => {
    send({ type: 'ping' });
    after(ANSWER_MS, connect);
  };

  const receive = (frame) => {
    if (frame?.type === 'ready') [ready, failures] = [true, 0];
    if (!ready) return;
    after(QUIET_MS, ping);
    for (const { type, listener } of listeners) if (type === frame?.type) listener(frame);
  };

  const retry = async (code) => {
    hangUp();
    // If the session is really over, its owner hears of it from the refresh and closes this.
    if (code === SIGNED_OUT) await session.refresh().catch(ignore);
    if (wanted && !line) after(pauseAfter(failures++), connect);
  };

  const connect = () => {
    hangUp();
    const mine = network.openSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`);
    line = mine;
    after(ANSWER_MS, connect);
    mine.onopen = async () => {
      const token = await session.accessToken().catch(() => null);
      if (line === mine) mine.send(JSON.stringify({ type: 'auth', token }));
    };
    mine.onmessage = ({ data }) => line === mine && receive(readFrame(data));
    mine.onclose = ({ code }) => line === mine && retry(code);
  };

  return {
    open() {
      if (wanted) return;
      [wanted, failures] = [true, 0];
      connect();
    },
    close() {
      wanted = false;
      hangUp();
    },
    /** Replaces the line at once, whatever its state. */
    reconnect: () => wanted && connect(),
    /** Connects now if it was waiting to, and otherwise makes sure that the line still stands. */
    wake() {
      if (ready) ping();
      else if (wanted && !line) connect();
    },
    /** Sends a frame if connected, and says whether it did. */
    send,
    onFrame(type, listener) {
      const entry = { type, listener };
      listeners.add(entry);
      return () => listeners.delete(entry);
    },
  };
};
