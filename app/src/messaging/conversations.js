import { ignore } from '../promises.js';
import { createStore } from '../store.js';

const PAGE = 50;

/** What is known of a thread before anything has been fetched. */
export const NO_CONVERSATION = {
  status: 'loading',
  thread: null,
  messages: [],
  // The newest message that has been on this screen, and the newest read before it was opened.
  seenSeq: 0,
  leftOffSeq: null,
};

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
  const changeThread = (id, changes) => change(id, { thread: { ...get(id)?.thread, ...changes } });
  const isBeingRead = (id) => onScreen.has(id) && core.services.lifecycle.isForeground();

  const markRead = (id) => {
    const { thread, messages, leftOffSeq } = get(id);
    if (!thread) return;
    if (isBeingRead(id)) {
      change(id, {
        seenSeq: messages[0]?.seq ?? 0,
        leftOffSeq: leftOffSeq ?? (thread.unread && thread.readSeq),
      });
    }
    const { seenSeq } = get(id);
    if (seenSeq <= thread.readSeq) return;
    changeThread(id, { readSeq: seenSeq, unread: seenSeq >= thread.lastSeq ? 0 : thread.unread });
    // If this is lost, the next load finds the server behind and says it again.
    core.api.post(`/threads/${id}/read`, { seq: seenSeq }).catch(ignore);
  };

  const add = (id, messages, thread) => {
    const known = get(id);
    if (!known) return;
    change(id, { messages: joined(known.messages, messages) });
    // A frame can overtake an answer.
    const isOlder = thread?.lastSeq < known.thread?.lastSeq;
    if (thread) changeThread(id, isOlder ? { ...thread, ...known.thread } : thread);
    for (const { clientId } of messages) outbox.remove(clientId);
    markRead(id);
  };

  const fetchPage = async (id, before) =>
    (await core.api.get(`/threads/${id}/messages`, { params: { before, limit: PAGE } })).data;

  const load = async (id) => {
    try {
      const [thread, messages] = await Promise.all([core.api.get(`/threads/${id}`), fetchPage(id)]);
      add(id, messages, thread.data);
      change(id, { status: 'ready' });
    } catch {
      change(id, { status: 'failed' });
    }
  };

  const receive = ({ message, thread }) => {
    const known = get(message.threadId);
    if (!known) return;
    const missedSome = message.seq > (known.messages[0]?.seq ?? 0) + 1;
    add(message.threadId, [message], thread);
    if (missedSome) load(message.threadId);
  };

  const loadAll = () => Object.keys(store.get().threads).forEach(load);

  socket.onFrame('ready', loadAll);
  socket.onFrame('message.new', receive);
  // A refusal may mean that the thread has been closed.
  socket.onFrame('message.state', (frame) => (frame.message ? receive(frame) : loadAll()));
  socket.onFrame('message.read', ({ threadId, seq }) => {
    if (seq > get(threadId)?.thread?.otherReadSeq) changeThread(threadId, { otherReadSeq: seq });
  });
  socket.onFrame('unread', ({ threadId, unread }) => {
    const { thread, seenSeq } = get(threadId) ?? NO_CONVERSATION;
    if (seenSeq < thread?.lastSeq) changeThread(threadId, { unread });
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
      put(id, { ...(get(id) ?? NO_CONVERSATION), leftOffSeq: null });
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
        add(id, await fetchPage(id, oldest.cursor));
        change(id, { status: 'ready' });
      } catch {
        change(id, { status: 'failed' });
      } finally {
        paging.delete(id);
      }
    },
  };
};
