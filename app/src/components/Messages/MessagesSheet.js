import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DriverConversation from './components/DriverConversation.js';
import { useT } from '../../state/language.js';
import { useMessagesSheet } from '../../state/messages.js';
import { useUser } from '../../state/session.js';
import { makeStyles } from '../../styles/theme.js';
import IconButton from '../Shared/IconButton.js';
import Sheet from '../Shared/Sheet.js';
import Text from '../Shared/Text.js';

/** The driver's one thread, over whatever screen is open. The trip goes on underneath. */
const MessagesSheet = () => {
  const styles = useStyles();
  const t = useT();
  const user = useUser();
  const { top } = useSafeAreaInsets();
  const [isOpen, setOpen] = useMessagesSheet();
  if (!isOpen) return null;

  const close = () => setOpen(false);
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" tone="onBrand" numberOfLines={1}>
        {t('messages.from.director')}
      </Text>
      <IconButton
        icon="close"
        tone="onBrand"
        label={t('messages.close')}
        onPress={close}
        style={styles.close}
      />
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('messages.title')}
      onRequestClose={close}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: top }]}>
        {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
        <GestureHandlerRootView>
          <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
          <Sheet header={header} onClose={close}>
            <DriverConversation threadId={user.id} />
          </Sheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors, space, size }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingBottom: space.xs,
  },
  close: { width: size.drivingTouch, height: size.drivingTouch },
}));

export default MessagesSheet;
