import ThreadCard from './components/ThreadCard.js';
import { useNow } from '../../state/clock.js';
import { useT } from '../../state/language.js';
import { usePagedServerData } from '../../state/server.js';
import PagedList from '../Shared/PagedList.js';

const MINUTE_MS = 60_000;

/** The director's threads by latest message, a page at a time, under a `header` that scrolls along. */
const ThreadList = ({ header }) => {
  const t = useT();
  const now = useNow(MINUTE_MS);
  return (
    <PagedList
      query={usePagedServerData('/threads')}
      header={header}
      empty={{ icon: 'forum-outline', text: t('messages.noThreads') }}
      renderCard={(thread) => <ThreadCard thread={thread} now={now} />}
    />
  );
};

export default ThreadList;
