import { MESSAGE_RETRIES } from '@majung/rules/limits';
import { Mutex } from 'async-mutex';

import { ignore } from '../promises.js';
import { openShelf } from '../shelf.js';
import { createStore } from '../store.js';

const FIRST_WAIT_MS = 2000;
// "Running 5 min late", found long after by a relaunched or woken app, must not go out by itself.
const STALE_MS = 30 * 60_000;

const byOrder = (a, b) => a.order - b.order;

/**
 * The signed-in user's messages that the server has not confirmed. Each is `queued`, and is tried
 * again after 2, 4 and 8 s, or `failed`, and waits for a tap. Each has a storage key of its own, so
 * a failed read can hide a message for a while but never overwrite one.
 */
export const createOutbox = ({ clock, storage, newId }, socket, onFailure) => {
  const store = createStore({ unsent: [] });
  const timers = new Map();
  const disk = new Mutex();
  let shelf = null;
  let isLoaded = false;

  // In order, so that a slow write cannot bring back what was removed after it. When storage
  // fails, the message is still on the screen and still being tried.
  const onShelf = (work) => {
    const owners = shelf;
    return disk.runExclusive(() => owners && work(owners)).catch(ignore);
  };
  const find = (clientId) => store.get().unsent.find((item) => item.clientId === clientId);
  const others = (clientId) => store.get().unsent.filter((item) => item.clientId !== clientId);

  const stopTrying = (clientId) => {
    timers.get(clientId)?.();
    timers.delete(clientId);
  };

  const put = (item) => {
    store.set({ unsent: [...others(item.clientId), item].sort(byOrder) });
    return onShelf(({ write }) => write(item.clientId, item));
  };

  const remove = (clientId) => {
    if (!find(clientId)) return;
    stopTrying(clientId);
    store.set({ unsent: others(clientId) });
    onShelf((owners) => owners.remove([clientId]));
  };

  const fail = (clientId) => {
    const item = find(clientId);
    if (item?.state !== 'queued') return;
    stopTrying(clientId);
    put({ ...item, state: 'failed' });
    onFailure(item.text);
  };

  const transmit = ({ threadId, text, clientId, queuedAt }) => {
    if (clock.now() - queuedAt > STALE_MS) fail(clientId);
    else if (!socket.send({ type: 'message.send', threadId, text, clientId })) socket.wake();
  };

  const attempt = (item, retries = 0) => {
    const next = () =>
      retries < MESSAGE_RETRIES ? attempt(item, retries + 1) : fail(item.clientId);
    timers.set(item.clientId, clock.setTimeout(next, FIRST_WAIT_MS * 2 ** retries));
    transmit(item);
    // A first try that got no answer is reason enough to doubt the line.
    if (retries === 1) socket.wake();
  };

  const queue = ({ clientId, threadId, text }) => {
    const order = (store.get().unsent.at(-1)?.order ?? 0) + 1;
    const item = { clientId, threadId, text, order, state: 'queued', queuedAt: clock.now() };
    const saved = put(item);
    attempt(item);
    return saved;
  };

  const load = async (owners) => {
    if (isLoaded) return;
    const stored = await Promise.all((await owners.names()).map(owners.read));
    if (owners !== shelf) return;
    isLoaded = true;
    for (const item of stored.filter((each) => each && !find(each.clientId)).sort(byOrder)) {
      put(item);
      if (item.state === 'queued') attempt(item);
    }
  };

  socket.onFrame('ready', () => {
    for (const item of store.get().unsent) if (item.state === 'queued') transmit(item);
    onShelf(load);
  });
  socket.onFrame('message.state', ({ clientId, state }) =>
    state === 'sent' ? remove(clientId) : fail(clientId)
  );

  return {
    store,
    /** Takes up a user's stored messages. The last user's stay stored for their next sign-in. */
    switchTo(userId) {
      for (const clientId of [...timers.keys()]) stopTrying(clientId);
      [shelf, isLoaded] = [userId && openShelf(storage, `unsent/${userId}`), false];
      store.set({ unsent: [] });
      onShelf(load);
    },
    /** Queues a message, and resolves once it would survive a killed app. */
    send: (threadId, text) => queue({ clientId: newId(), threadId, text }),
    retry: (clientId) => find(clientId)?.state === 'failed' && queue(find(clientId)),
    remove,
  };
};
