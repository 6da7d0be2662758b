import { memo } from 'react';
import { View } from 'react-native';

import { useCore } from '../../../state/core.js';
import { useFormat, useT } from '../../../state/language.js';
import { useUser } from '../../../state/session.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import Button from '../../Shared/Button.js';
import Icon from '../../Shared/Icon.js';
import Tag from '../../Shared/Tag.js';
import Text from '../../Shared/Text.js';
import Wrap from '../../Shared/Wrap.js';

const STATES = {
  queued: { icon: 'clock-outline', tone: 'warn' },
  sent: { icon: 'check', tone: 'muted' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** One message, under its day if the `earlier` one had another. The user's own show their state. */
const Bubble = ({ message, earlier }) => {
  const { text, state, sentAt, clientId, fromDirector } = message;
  const styles = useStyles();
  const { size } = useTheme();
  const t = useT();
  const format = useFormat();
  const { outbox } = useCore().messaging;
  const isDirector = useUser()?.role === 'director';
  const isMine = !sentAt || fromDirector === isDirector;
  const day = sentAt && format.day(sentAt);
  const { icon, tone } = STATES[state];

  return (
    <View style={[styles.message, isMine && styles.mine]}>
      {day && day !== (earlier && format.day(earlier.sentAt)) && (
        <View style={styles.day}>
          <Tag label={day} />
        </View>
      )}
      <View style={[styles.bubble, isMine ? [styles.right, styles[state]] : styles.left]}>
        <Text selectable tone={isMine && sentAt ? 'onBrand' : 'ink'}>
          {text}
        </Text>
      </View>
      <View style={styles.facts}>
        {sentAt && (
          <Text variant="caption" tone="muted">
            {format.time(sentAt)}
          </Text>
        )}
        {isMine && <Icon name={icon} tone={tone} size={size.smallIcon} />}
        {isMine && (
          <Text aria-live="polite" variant={sentAt ? 'caption' : 'label'} tone={tone}>
            {t(`messages.states.${state}`)}
          </Text>
        )}
      </View>
      {state === 'failed' && (
        <Wrap style={styles.actions}>
          <Button
            large
            kind="quiet"
            label={t('messages.discard')}
            onPress={() => outbox.remove(clientId)}
          />
          <Button
            large
            icon="refresh"
            label={t('messages.retry')}
            onPress={() => outbox.retry(clientId)}
          />
        </Wrap>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, tones, space, size, radius, shadow }) => ({
  message: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.xs },
  mine: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', maxWidth: '100%', paddingVertical: space.sm },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  left: { borderBottomLeftRadius: space.xs, backgroundColor: colors.surface, ...shadow.card },
  right: { borderBottomRightRadius: space.xs, borderWidth: size.border, borderColor: colors.brand },
  sent: { backgroundColor: colors.brand },
  queued: { backgroundColor: colors.brandSoft },
  failed: { backgroundColor: tones.danger.fill, borderColor: tones.danger.ink },
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
  },
  actions: { justifyContent: 'flex-end', maxWidth: '100%' },
}));

export default memo(Bubble);
