import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeRequestForm } from '../auth/CodeRequestForm';
import { PasswordForm } from '../auth/PasswordForm';
import { ProofForm } from '../auth/ProofForm';
import { ProviderButtons } from '../auth/providers/ProviderButtons';
import { ProviderProofForm } from '../auth/providers/ProviderProofForm';
import type { SignInStep } from '../auth/step';
import { WelcomePicture } from '../auth/WelcomePicture';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/selectors';
import { makeStyles } from '../theme/theme';

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common', 'sync']);
  const { hasSidebar } = useLayoutClass();
  const { providerSignIn } = useServices();
  const expiredUser = useAppSelector(selectUser);
  const storageFault = useAppSelector(state => state.status.storageFault);
  const [step, setStep] = useState<SignInStep>({
    form: 'password',
    email: expiredUser?.email ?? '',
  });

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
            {expiredUser && <Notice tone="plain" message={t('expired')} />}
            {step.form === 'password' && providerSignIn && (
              <ProviderButtons service={providerSignIn} onStep={setStep} />
            )}
            {step.form === 'password' && <PasswordForm email={step.email} onStep={setStep} />}
            {step.form === 'codeRequest' && <CodeRequestForm {...step} onStep={setStep} />}
            {step.form === 'proof' && <ProofForm {...step} onStep={setStep} />}
            {step.form === 'providerProof' && <ProviderProofForm {...step} onStep={setStep} />}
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
