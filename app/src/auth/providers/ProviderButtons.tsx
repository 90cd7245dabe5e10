import type { AttemptRequest, ProviderAttempt, ServerConfig } from '@corkloom/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRefusal } from '../../api/ApiClient';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useDescribeError } from '../../i18n/useDescribeError';
import { useServices } from '../../services';
import { configFetched } from '../../store/configSlice';
import { useAppSelector } from '../../store/hooks';
import { makeStyles } from '../../theme/theme';
import type { StepProps } from '../step';
import { useSendCode } from '../useSendCode';
import type { Grant, ProviderSignIn } from './providerSignIn';

export function ProviderButtons({
  service,
  onStep,
}: Pick<StepProps, 'onStep'> & { service: ProviderSignIn }): ReactElement | null {
  const styles = useStyles();
  const { t, i18n } = useTranslation('auth');
  const { workspace, device } = useServices();
  const providers = useAppSelector(state => state.config.providers);
  const describeError = useDescribeError();
  const sendCode = useSendCode();
  const { run, running, failure } = useAttempt();

  async function finish(grant: Grant | null | undefined): Promise<void> {
    if (!grant) return;
    try {
      await workspace.signIn('signin', { ...grant, locale: i18n.language });
    } catch (error) {
      if (!isRefusal(error, 'proof_needed')) throw error;
      const email = String(error.body.details?.email);
      await sendCode(email);
      onStep({ form: 'providerProof', email, grant });
    }
  }

  async function begin(provider: string): Promise<void> {
    const data: AttemptRequest = { provider, platform: service.platform };
    const request = { method: 'POST', url: '/auth/attempts', data };
    await finish(await service.authorize(await workspace.api.anonymous<ProviderAttempt>(request)));
  }

  const resume = useEffectEvent(() => run('', async () => finish(await service.resume?.())));
  useEffect(() => resume(), []);

  useEffect(() => {
    // Without an answer, the providers of last time stand.
    const fetchConfig = (): void =>
      void workspace.api.anonymous<ServerConfig>({ url: '/config' }).then(
        config => workspace.store.dispatch(configFetched(config)),
        () => undefined,
      );
    fetchConfig();
    return device.lifecycle.onWake(fetchConfig);
  }, [workspace, device]);

  if (providers.length === 0) return null;
  return (
    <View style={styles.providers}>
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          look="well"
          label={t('provider.continueWith', { name })}
          busy={running === id}
          disabled={running !== undefined}
          onPress={() => run(id, () => begin(id))}
        />
      ))}
      {failure ? <Notice message={describeError(failure)} /> : null}
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text type="caption" color="greyText">
          {t('provider.or')}
        </Text>
        <View style={styles.line} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  providers: { gap: 10 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 8 },
  line: { flex: 1, height: 1, backgroundColor: colors.line },
}));
