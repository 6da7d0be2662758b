import { userText } from '@majung/rules/inputs';
import { MESSAGE_MAX_LENGTH } from '@majung/rules/limits';
import { TextInput, View } from 'react-native';

import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useDraft } from '../../../state/messages.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import IconButton from '../../Shared/IconButton.js';
import Text from '../../Shared/Text.js';

const messageText = userText(MESSAGE_MAX_LENGTH);
const COUNT_FROM = 0.9 * MESSAGE_MAX_LENGTH;

/** The text box and its Send button. Text past the limit is counted, never cut. */
const Composer = ({ threadId }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useT();
  const { outbox } = useCore().messaging;
  const [draft, setDraft] = useDraft(threadId);
  const { data: text } = messageText.safeParse(draft);
  const { length } = [...draft.normalize('NFC').trim()];
  const over = length - MESSAGE_MAX_LENGTH;

  const send = () => {
    outbox.send(threadId, text);
    setDraft('');
  };

  return (
    <>
      {length >= COUNT_FROM && (
        <Text aria-live="polite" variant="caption" tone={over > 0 ? 'danger' : 'muted'}>
          {over > 0
            ? t('messages.tooLong', { over })
            : t('messages.length', { length, max: MESSAGE_MAX_LENGTH })}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.box}>
          {/* An unseen copy of the text gives the box its height, at any text size. */}
          <Text aria-hidden style={[styles.text, styles.unseen]}>{`${draft} `}</Text>
          <TextInput
            multiline
            aria-label={t('messages.write')}
            aria-invalid={over > 0}
            placeholder={t('messages.placeholder')}
            placeholderTextColor={colors.muted}
            value={draft}
            onChangeText={setDraft}
            style={[styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon="send"
          tone="onBrand"
          label={t('messages.send')}
          disabled={!text}
          onPress={send}
          style={[styles.send, !text && styles.off]}
        />
      </View>
    </>
  );
};

const useStyles = makeStyles(({ colors, tones, type, space, size, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: { flex: 1 },
  text: {
    ...type.body,
    maxHeight: size.drivingTouch * 2 + space.lg,
    padding: space.lg - size.border,
    borderWidth: size.border,
  },
  unseen: { opacity: 0, overflow: 'hidden' },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.ink,
    borderColor: colors.outline,
    borderRadius: radius.xl,
  },
  send: { width: size.drivingTouch, height: size.drivingTouch, backgroundColor: colors.brand },
  off: { backgroundColor: tones.neutral.fill },
}));

export default Composer;
