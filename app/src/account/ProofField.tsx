import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '../auth/LinkRow';
import { ResendButton } from '../auth/ResendButton';
import { useSendCode } from '../auth/useSendCode';
import { Button } from '../components/Button';
import { CodeField, PasswordField } from '../components/credentialFields';
import { FormFailure } from '../components/FormFailure';
import { Text } from '../components/Text';
import { useAttempt } from '../hooks/useAttempt';
import type { FieldBinding } from '../hooks/useForm';
import { isolate } from '../i18n/direction';
import { useUser } from '../store/hooks';

interface ProofFieldProps {
  byCode: boolean;
  field: (name: 'password' | 'code') => FieldBinding;
  onCodeSent: () => void;
}

/** Asks for the password, or for a mailed code from someone who has none or has forgotten it. */
export function ProofField({ byCode, field, onCodeSent }: ProofFieldProps): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const { email } = useUser();
  const sendCode = useSendCode();
  const attempt = useAttempt();
  const [isSent, setSent] = useState(false);
  const send = (): void =>
    attempt.run('send', async () => {
      await sendCode(email);
      setSent(true);
      onCodeSent();
    });
  const sendButton = { label: t('proof.sendCode'), busy: !!attempt.running, onPress: send };

  if (isSent) {
    return (
      <View>
        <CodeField
          autoFocus
          hint={t('auth:codeSent', { email: isolate(email) })}
          {...field('code')}
        />
        <LinkRow>
          <ResendButton email={email} />
        </LinkRow>
      </View>
    );
  }
  return (
    <>
      {byCode ? (
        <>
          <Text type="small" color={field('code').error ? 'red' : 'greyText'}>
            {t('proof.needsCode')}
          </Text>
          <Button look="well" icon="email-outline" {...sendButton} />
        </>
      ) : (
        <View>
          <PasswordField
            autoFocus
            label={t('proof.currentPassword')}
            autoComplete="current-password"
            enterKeyHint="done"
            {...field('password')}
          />
          <LinkRow>
            <Button look="bare" {...sendButton} label={t('proof.useCode')} />
          </LinkRow>
        </View>
      )}
      <FormFailure form={attempt} />
    </>
  );
}
