import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { useFormat, useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import Card from '../../Shared/Card.js';
import Count from '../../Shared/Count.js';
import IconCircle from '../../Shared/IconCircle.js';
import Text from '../../Shared/Text.js';
import Wrap from '../../Shared/Wrap.js';

const LOOKS = {
  driver: { icon: 'bus', tone: 'brand' },
  parent: { icon: 'account-child', tone: 'info' },
};

/** One thread in the list: who, the latest message, how long ago, and how many are unread. */
const ThreadCard = ({ thread, now }) => {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, kind, unread, lastText, lastFromDirector, lastMessageAt } = thread;
  const title = t(`messages.from.${kind}`, { name: thread.title });
  const text = lastText?.replace(/\s+/g, ' ') ?? t('messages.none');
  const latest = lastFromDirector ? t('messages.mine', { text }) : text;
  const ago = lastMessageAt && format.ago(lastMessageAt, now);
  const spoken = [title, ago, latest, unread && t('messages.unread', { unread })];

  return (
    <Card
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId: id })}
      style={styles.card}>
      <IconCircle {...LOOKS[kind]} />
      <View style={styles.words}>
        <Wrap style={styles.top}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" tone="muted">
            {ago}
          </Text>
        </Wrap>
        <View style={styles.latest}>
          <Text
            variant={unread ? 'label' : 'caption'}
            tone={unread ? 'ink' : 'muted'}
            numberOfLines={2}
            style={styles.words}>
            {latest}
          </Text>
          <Count count={unread} />
        </View>
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ space }) => ({
  card: { flexDirection: 'row' },
  words: { flex: 1, gap: space.xxs },
  top: { justifyContent: 'space-between', rowGap: 0 },
  latest: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
}));

export default memo(ThreadCard);
