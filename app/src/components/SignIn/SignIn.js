import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SignInForm from './SignInForm.js';
import StreetScene from './components/StreetScene.js';
import { useCore } from '../../state/core.js';
import { useT } from '../../state/language.js';
import { useUser } from '../../state/session.js';
import { makeStyles } from '../../styles/theme.js';
import Button from '../Shared/Button.js';
import Text from '../Shared/Text.js';

/** The first screen. A user whose session has lapsed is asked here for only the PIN. */
const SignIn = () => {
  const styles = useStyles();
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const { session } = useCore();
  const user = useUser();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <StatusBar style="dark" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={[styles.column, styles.name]}>
          <Text role="heading" variant="brand" tone="onBrand">
            {t('common.appName')}
          </Text>
          <Text variant="heading" tone="onBrand">
            {t('signIn.tagline')}
          </Text>
        </View>
        <StreetScene />
        <View style={[styles.panel, { paddingBottom: bottom }]}>
          <View style={[styles.column, styles.form]}>
            <SignInForm key={user?.id} />
            {user ? (
              <Button kind="quiet" label={t('signIn.someoneElse')} onPress={session.signOut} />
            ) : (
              <Text variant="caption" tone="muted" center>
                {t('signIn.help')}
              </Text>
            )}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(({ colors, space, size }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.column, padding: space.xl },
  name: { flexGrow: 1, justifyContent: 'center', gap: space.xs, paddingBottom: 0 },
  panel: { backgroundColor: colors.surface },
  form: { gap: space.lg },
}));

export default SignIn;
