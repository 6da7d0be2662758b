import { useEffect, useMemo } from 'react';
import { atomFamily, selector, useRecoilState, useRecoilValue } from 'recoil';

import { useCore } from './core.js';
import { field, mirror } from './mirror.js';
import { useUser } from './session.js';
import { NO_CONVERSATION } from '../messaging/conversations.js';

const conversations = mirror('conversations', (core) => core.messaging.conversations.store);
const outbox = mirror('outbox', (core) => core.messaging.outbox.store);
const threads = field(conversations, 'threads');
const unsent = field(outbox, 'unsent');
const unread = selector({
  key: 'conversations.unread',
  cachePolicy_UNSTABLE: { eviction: 'most-recent' },
  get: ({ get }) => Object.values(get(threads))[0]?.thread?.unread ?? 0,
});
// Both are kept by user, so that the next person on this phone finds neither.
const sheetOpen = atomFamily({ key: 'messagesSheetOpen', default: false });
const drafts = atomFamily({ key: 'drafts', default: '' });

/** How many of the director's messages the driver has not read. */
export const useUnreadCount = () => useRecoilValue(unread);

/** `[isOpen, setOpen]` of the driver's Messages sheet. */
export const useMessagesSheet = () => useRecoilState(sheetOpen(useUser()?.id));

/** `[text, setText]` of what is typed in a thread. It is still there after leaving the thread. */
export const useDraft = (threadId) => useRecoilState(drafts([useUser()?.id, threadId]));

/** A thread's `{status, thread, messages, unsent}`. While it is in view, it is marked read. */
export const useConversation = (threadId, isInView = true) => {
  const { messaging } = useCore();
  const known = useRecoilValue(threads)[threadId] ?? NO_CONVERSATION;
  const everyUnsent = useRecoilValue(unsent);
  useEffect(
    () => (isInView ? messaging.conversations.show(threadId) : undefined),
    [messaging, threadId, isInView]
  );
  return useMemo(
    () => ({ ...known, unsent: everyUnsent.filter((item) => item.threadId === threadId) }),
    [known, everyUnsent, threadId]
  );
};
