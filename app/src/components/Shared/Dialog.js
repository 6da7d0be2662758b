import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import Text from './Text.js';
import { useT } from '../../state/language.js';
import { makeStyles } from '../../styles/theme.js';

/** A question at the foot of the screen. `actions` are Button elements, stacked, main one first. */
const Dialog = ({ visible = true, title, onClose, actions, children }) => {
  const styles = useStyles();
  const t = useT();
  if (!visible) return null;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.room}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.wrapper}
            contentContainerStyle={styles.card}>
            <ScrollView
              role="dialog"
              aria-modal
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {children}
              {actions && <View style={styles.actions}>{actions}</View>}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

const useStyles = makeStyles(({ colors, space, size, radius }) => ({
  room: { flex: 1 },
  wrapper: { justifyContent: 'flex-end', padding: space.md },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    maxHeight: '100%',
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: space.md, padding: space.xl },
  actions: { gap: space.sm, paddingTop: space.sm },
}));

export default Dialog;
