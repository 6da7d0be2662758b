import { MESSAGE_RETRIES } from '@majung/rules/limits';

import { createStore } from '../store.js';

const FIRST_WAIT_MS = 2000;
// "Running 5 min late", found after a relaunch hours later, must not go out by itself.
const STALE_MS = 30 * 60_000;

/**
 * The signed-in user's messages that the server has not confirmed. Each is `queued`, and is tried
 * again after 2, 4 and 8 s, or `failed`, and waits for a tap. Each has a storage key of its own, so
 * a failed read can hide a message for a while but never overwrite one.
 */
export const createOutbox = ({ clock, storage, newId }, socket) => {
  const store = createStore({ unsent: [] });
  const timers = new Map();
  let prefix = null;
  let loaded = false;
  let disk = Promise.resolve();

  // In order, so that a slow write cannot bring back what was removed after it. When storage
  // fails, the message is still on the screen and still being tried.
  const onDisk = (work) => (disk = disk.then(work).catch(() => {}));
  const find = (clientId) => store.get().unsent.find((item) => item.clientId === clientId);
  const others = (clientId) => store.get().unsent.filter((item) => item.clientId !== clientId);

  const stopTrying = (clientId) => {
    timers.get(clientId)?.();
    timers.delete(clientId);
  };

  const put = (item) => {
    const key = prefix + item.clientId;
    store.set({ unsent: [...others(item.clientId), item].sort((a, b) => a.order - b.order) });
    return onDisk(() => storage.setItem(key, JSON.stringify(item)));
  };

  const remove = (clientId) => {
    if (!find(clientId)) return;
    const key = prefix + clientId;
    stopTrying(clientId);
    store.set({ unsent: others(clientId) });
    onDisk(() => storage.removeItem(key));
  };

  const fail = (clientId) => {
    stopTrying(clientId);
    if (find(clientId)) put({ ...find(clientId), state: 'failed' });
  };

  const transmit = ({ threadId, text, clientId }) =>
    socket.send({ type: 'message.send', threadId, text, clientId });

  const attempt = (item, retries = 0) => {
    // A first try that got no answer is reason enough to doubt the line.
    if (!transmit(item) || retries === 1) socket.wake();
    const next = () =>
      retries < MESSAGE_RETRIES ? attempt(item, retries + 1) : fail(item.clientId);
    timers.set(item.clientId, clock.setTimeout(next, FIRST_WAIT_MS * 2 ** retries));
  };

  const queue = ({ clientId, threadId, text }) => {
    const order = (store.get().unsent.at(-1)?.order ?? 0) + 1;
    const item = { clientId, threadId, text, order, state: 'queued', queuedAt: clock.now() };
    const saved = put(item);
    attempt(item);
    return saved;
  };

  const load = async () => {
    const mine = prefix;
    if (loaded || !mine) return;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(mine));
    const stored = (await storage.multiGet(keys)).map(([, json]) => JSON.parse(json));
    if (prefix !== mine) return;
    loaded = true;
    for (const item of stored.sort((a, b) => a.order - b.order)) {
      if (find(item.clientId)) continue;
      const goesOn = item.state === 'queued' && clock.now() - item.queuedAt < STALE_MS;
      put(goesOn ? item : { ...item, state: 'failed' });
      if (goesOn) attempt(item);
    }
  };

  socket.onFrame('ready', () => {
    for (const item of store.get().unsent) if (item.state === 'queued') transmit(item);
    onDisk(load);
  });
  socket.onFrame('message.state', ({ clientId, state }) =>
    state === 'sent' ? remove(clientId) : fail(clientId)
  );

  return {
    store,
    /** Takes up a user's stored messages. The last user's stay stored for their next sign-in. */
    switchTo(userId) {
      for (const clientId of [...timers.keys()]) stopTrying(clientId);
      [prefix, loaded] = [userId && `unsent:${userId}:`, false];
      store.set({ unsent: [] });
      onDisk(load);
    },
    /** Queues a message, and resolves once it would survive a killed app. */
    send: (threadId, text) => queue({ clientId: newId(), threadId, text }),
    retry: (clientId) => find(clientId)?.state === 'failed' && queue(find(clientId)),
    remove,
  };
};
