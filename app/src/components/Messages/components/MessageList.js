import { useEffect, useMemo, useRef } from 'react';
import { FlatList, ScrollView } from 'react-native';

import Bubble from './Bubble.js';
import ListNote from './ListNote.js';
import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import EmptyState from '../../Shared/EmptyState.js';
import Spinner from '../../Shared/Spinner.js';

// Someone reading earlier messages is not pulled away by a new one.
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** A thread's messages, with the newest at the foot. Scrolling up fetches earlier ones. */
const MessageList = ({ threadId, conversation, emptyText, footnote }) => {
  const { status, messages, unsent } = conversation;
  const styles = useStyles();
  const t = useT();
  const { conversations } = useCore().messaging;
  const list = useRef(null);
  const rows = useMemo(() => [...[...unsent].reverse(), ...messages], [unsent, messages]);
  const reload = {
    label: t('common.retry'),
    icon: 'refresh',
    onPress: () => conversations.load(threadId),
  };

  const justWritten = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  if (!rows.length) {
    return (
      <ScrollView tabIndex={0} style={styles.list} contentContainerStyle={styles.blank}>
        {status === 'loading' && <Spinner />}
        {status === 'ready' && <EmptyState icon="message-text-outline" text={emptyText} />}
        {status === 'failed' && (
          <EmptyState icon="cloud-off-outline" text={t('messages.notLoaded')} action={reload} />
        )}
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={rows}
      keyExtractor={(message) => message.id ?? message.clientId}
      renderItem={({ item, index }) => <Bubble message={item} earlier={rows[index + 1]} />}
      ListHeaderComponent={<ListNote reload={status === 'failed' && reload} text={footnote} />}
      ListFooterComponent={messages.at(-1)?.seq > 1 && status !== 'failed' ? <Spinner /> : null}
      onEndReached={() => conversations.loadEarlier(threadId)}
      maintainVisibleContentPosition={HOLD_PLACE}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
};

const useStyles = makeStyles(({ space }) => ({
  list: { flex: 1 },
  blank: { flexGrow: 1 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));

export default MessageList;
