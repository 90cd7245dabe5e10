import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSignOut } from '../account/useSignOut';
import { SignInForms } from '../auth/SignInForms';
import { WelcomePicture } from '../auth/WelcomePicture';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { useAppSelector } from '../store/hooks';
import { makeStyles } from '../theme/theme';

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common', 'sync', 'account']);
  const signOut = useSignOut();
  const { hasSidebar } = useLayoutClass();
  const expiredUser = useAppSelector(({ session }) => (session.expired ? session.user : null));
  const storageFault = useAppSelector(state => state.status.storageFault);

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={styles.half}>
        <KeyboardAwareScrollView
          bottomOffset={96}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scroll}
        >
          <View style={styles.column}>
            <View style={styles.brand}>
              <Text type="wordmark">{t('common:appName')}</Text>
              <Text color="greyText">{t('tagline')}</Text>
            </View>
            {storageFault && <Notice message={t(`sync:storageFault.${storageFault}`)} />}
            {expiredUser && (
              <Notice
                tone="plain"
                message={t('expired')}
                action={{ label: t('account:signOut.action'), onPress: () => void signOut() }}
              />
            )}
            <SignInForms key={expiredUser?.id} email={expiredUser?.email ?? ''} />
          </View>
        </KeyboardAwareScrollView>
      </View>
      {hasSidebar && <WelcomePicture />}
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.plainPage },
  half: { flex: 1 },
  scroll: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 32,
    paddingHorizontal: 24,
  },
  column: { width: '100%', maxWidth: 360, gap: 16 },
  brand: { gap: 2, marginBottom: 16 },
}));
