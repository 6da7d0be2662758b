import { FlatList } from 'react-native';

import ThreadCard from './components/ThreadCard.js';
import { useNow } from '../../state/clock.js';
import { useT } from '../../state/language.js';
import { usePagedServerData } from '../../state/server.js';
import { makeStyles } from '../../styles/theme.js';
import EmptyState from '../Shared/EmptyState.js';
import Loaded from '../Shared/Loaded.js';
import Spinner from '../Shared/Spinner.js';

const MINUTE_MS = 60_000;

/** The director's threads by latest message, a page at a time, under a `header` that scrolls along. */
const ThreadList = ({ header, ...list }) => {
  const styles = useStyles();
  const t = useT();
  const now = useNow(MINUTE_MS);
  const threads = usePagedServerData('/threads');

  const ending = (items) => {
    if (threads.isFetchingNextPage) return <Spinner />;
    return !items.length && <EmptyState icon="forum-outline" text={t('messages.noThreads')} />;
  };

  return (
    <FlatList
      tabIndex={0}
      data={threads.items}
      renderItem={({ item }) => <ThreadCard thread={item} now={now} />}
      ListHeaderComponent={header}
      ListFooterComponent={<Loaded query={threads}>{ending}</Loaded>}
      onEndReached={threads.loadMore}
      windowSize={7}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
};

const useStyles = makeStyles(({ space }) => ({ content: { padding: space.lg } }));

export default ThreadList;
