import { createStore } from '../store.js';

const PAGE = 50;

/** What is known of a thread before anything has been fetched. */
export const NO_CONVERSATION = { status: 'loading', thread: null, messages: [], seenSeq: 0 };

/** Both lists as one, newest first, and only as far back as it runs without a gap. */
const joined = (known, arrived) => {
  const bySeq = new Map([...arrived, ...known].map((message) => [message.seq, message]));
  const all = [...bySeq.values()].sort((a, b) => b.seq - a.seq);
  return all.filter((message, i) => message.seq === all[0].seq - i);
};

/**
 * The threads that this phone follows, by id: each with its Thread and its messages, newest first.
 * The messages never have a gap. What lies behind the oldest is fetched by `loadEarlier`.
 */
export const createConversations = (core, socket, outbox) => {
  const store = createStore({ threads: {} });
  const onScreen = new Set();
  const paging = new Set();
  let ownThreadId = null;

  const get = (id) => store.get().threads[id];
  const put = (id, conversation) =>
    store.set({ threads: { ...store.get().threads, [id]: conversation } });
  // An answer that comes after its thread was left, or its user signed out, changes nothing.
  const change = (id, changes) => get(id) && put(id, { ...get(id), ...changes });
  const isBeingRead = (id) => onScreen.has(id) && core.services.lifecycle.isForeground();

  const markRead = (id) => {
    if (isBeingRead(id)) change(id, { seenSeq: get(id)?.messages[0]?.seq ?? 0 });
    const { thread, seenSeq } = get(id) ?? NO_CONVERSATION;
    if (!thread || seenSeq <= thread.readSeq) return;
    const unread = seenSeq >= thread.lastSeq ? 0 : thread.unread;
    change(id, { thread: { ...thread, readSeq: seenSeq, unread } });
    // If this is lost, the next load finds the server behind and says it again.
    core.api.post(`/threads/${id}/read`, { seq: seenSeq }).catch(() => {});
  };

  const add = (id, messages, changes) => {
    if (!get(id)) return;
    change(id, { messages: joined(get(id).messages, messages), ...changes });
    for (const { clientId } of messages) outbox.remove(clientId);
    markRead(id);
  };

  const fetchPage = async (id, before) =>
    (await core.api.get(`/threads/${id}/messages`, { params: { before, limit: PAGE } })).data;

  const load = async (id) => {
    try {
      const [thread, messages] = await Promise.all([core.api.get(`/threads/${id}`), fetchPage(id)]);
      const overtaken = get(id)?.thread?.lastSeq > thread.data.lastSeq;
      add(id, messages, { status: 'ready', ...(!overtaken && { thread: thread.data }) });
    } catch {
      change(id, { status: 'failed' });
    }
  };

  const receive = ({ message, thread }) => {
    const known = message && get(message.threadId);
    if (!known) return;
    const missedSome = message.seq > (known.messages[0]?.seq ?? 0) + 1;
    add(message.threadId, [message], thread && { thread });
    if (missedSome) load(message.threadId);
  };

  socket.onFrame('ready', () => Object.keys(store.get().threads).forEach(load));
  socket.onFrame('message.new', receive);
  socket.onFrame('message.state', receive);
  socket.onFrame('unread', ({ threadId, unread }) => {
    const { thread, seenSeq } = get(threadId) ?? NO_CONVERSATION;
    if (seenSeq < thread?.lastSeq) change(threadId, { thread: { ...thread, unread } });
  });

  return {
    store,
    isBeingRead,
    load,
    /** Forgets everything. A driver's own thread is followed from now on, on screen or not. */
    switchTo(user) {
      ownThreadId = user?.role === 'driver' ? user.id : null;
      store.set({ threads: ownThreadId ? { [ownThreadId]: NO_CONVERSATION } : {} });
    },
    /** Follows a thread and marks it read for as long as it is on screen. Returns how to leave. */
    show(id) {
      onScreen.add(id);
      put(id, get(id) ?? NO_CONVERSATION);
      markRead(id);
      load(id);
      return () => {
        onScreen.delete(id);
        const { [id]: left, ...threads } = store.get().threads;
        if (id !== ownThreadId) store.set({ threads });
      };
    },
    async loadEarlier(id) {
      const oldest = get(id)?.messages.at(-1);
      if (!(oldest?.seq > 1) || paging.has(id)) return;
      paging.add(id);
      try {
        add(id, await fetchPage(id, oldest.cursor), { status: 'ready' });
      } catch {
        change(id, { status: 'failed' });
      } finally {
        paging.delete(id);
      }
    },
  };
};
