import { useRef, useSyncExternalStore } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import Button from '../../Shared/Button.js';

const PHRASES = ['late', 'notAtStop', 'traffic', 'understood'];
const BOUNCE_MS = 1500;

const onKeyboardChange = (listener) => {
  const events = ['keyboardDidShow', 'keyboardDidHide'];
  const subscriptions = events.map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** What a driver says most, each sent by one tap. They make way for the keyboard. */
const QuickPhrases = ({ threadId }) => {
  const styles = useStyles();
  const t = useT();
  const { messaging, services } = useCore();
  const tappedAt = useRef({});
  const isTyping = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  if (isTyping) return null;

  const send = (text) => {
    const now = services.clock.uptime();
    // On a rough road, one tap easily lands twice.
    if (now - tappedAt.current[text] < BOUNCE_MS) return;
    tappedAt.current[text] = now;
    messaging.outbox.send(threadId, text);
  };

  return (
    <ScrollView persistentScrollbar style={styles.tray} contentContainerStyle={styles.phrases}>
      {PHRASES.map((phrase) => t(`messages.phrases.${phrase}`)).map((text) => (
        <Button
          key={text}
          large
          kind="secondary"
          label={text}
          onPress={() => send(text)}
          style={styles.phrase}
        />
      ))}
    </ScrollView>
  );
};

const useStyles = makeStyles(({ space, size, radius }) => ({
  tray: { flexGrow: 0, maxHeight: '38%' },
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.md },
  phrase: {
    flexGrow: 1,
    minWidth: '46%',
    minHeight: size.drivingTouch + space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
}));

export default QuickPhrases;
