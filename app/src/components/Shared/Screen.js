import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Footer from './Footer.js';
import TopBar from './TopBar.js';
import { makeStyles } from '../../styles/theme.js';

/**
 * A grey screen under the pill, clear of the system bars and the keyboard. `back` is true, or what
 * to do instead of going back. With `scroll={false}` the children fill it, with no padding.
 */
const Screen = ({ title, back, left, right, footer, scroll = true, refreshControl, children }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const onBack = back === true ? navigation.goBack : back;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <View style={[styles.column, styles.top]}>
        <TopBar title={title} left={left} right={right} onBack={onBack} />
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.column, styles.content]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(({ colors, space, size }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.column },
  top: { zIndex: 1, paddingHorizontal: space.lg, paddingTop: space.md },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  fill: { flex: 1 },
}));

export default Screen;
