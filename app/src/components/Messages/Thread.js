import { useIsFocused } from '@react-navigation/native';

import Composer from './components/Composer.js';
import MessageList from './components/MessageList.js';
import { useCore } from '../../state/core.js';
import { useT } from '../../state/language.js';
import { useConversation } from '../../state/messages.js';
import IconButton from '../Shared/IconButton.js';
import Screen from '../Shared/Screen.js';
import Text from '../Shared/Text.js';

/** The director's messages with one driver, or with one parent. */
const Thread = ({ route }) => {
  const { threadId } = route.params;
  const t = useT();
  const { system } = useCore().services;
  const conversation = useConversation(threadId, useIsFocused());
  const { thread } = conversation;
  const title = thread && t(`messages.from.${thread.kind}`, { name: thread.title });

  const callButton = thread?.phone && (
    <IconButton icon="phone" label={t('messages.call')} onPress={() => system.call(thread.phone)} />
  );
  const footer =
    thread?.canReply === false ? (
      <Text tone="muted" center>
        {t(`messages.closed.${thread.kind}`)}
      </Text>
    ) : (
      <Composer threadId={threadId} />
    );

  return (
    <Screen
      back
      scroll={false}
      title={title ?? t('messages.title')}
      right={callButton}
      footer={footer}>
      <MessageList
        key={threadId}
        threadId={threadId}
        conversation={conversation}
        emptyText={t('messages.emptyForDirector')}
        footnote={thread?.kind === 'parent' && thread.canReply && t('messages.reachesParent')}
      />
    </Screen>
  );
};

export default Thread;
