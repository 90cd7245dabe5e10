import { resetSchema, signUpSchema } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { CodeField, PasswordField } from '../components/credentialFields';
import { FormFailure } from '../components/FormFailure';
import { usePrompts } from '../components/Prompts';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useForm } from '../hooks/useForm';
import { useNow } from '../hooks/useNow';
import { useDescribeError } from '../i18n/useDescribeError';
import { isolate } from '../i18n/direction';
import { useServices } from '../services';
import { LinkRow } from './LinkRow';
import type { CodePurpose, StepProps } from './step';
import { useSendCode } from './useSendCode';

const RESEND_AFTER_S = 60;

/** Takes the mailed code with a new password, to create an account or to get back into one. */
export function ProofForm({
  email,
  purpose,
  onStep,
}: StepProps & { purpose: CodePurpose }): ReactElement {
  const { t, i18n } = useTranslation('auth');
  const { workspace } = useServices();
  const form = useForm({
    schema: purpose === 'signup' ? signUpSchema : resetSchema,
    initialValues: { email, code: '', displayName: '', password: '', locale: i18n.language },
    onSubmit: request => workspace.signIn(purpose, request),
  });

  return (
    <>
      <Text type="title" role="heading">
        {t(`${purpose}.title`)}
      </Text>
      <CodeField
        autoFocus
        hint={t('codeSent', { email: isolate(email) })}
        {...form.field('code')}
      />
      {purpose === 'signup' && (
        <TextField label={t('yourName')} autoComplete="name" {...form.field('displayName')} />
      )}
      <PasswordField
        hint={t('passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormFailure form={form} />
      <Button label={t(`${purpose}.action`)} busy={form.isSubmitting} onPress={form.submit} />
      <LinkRow>
        <Button
          look="bare"
          label={t('backToSignIn')}
          onPress={() => onStep({ form: 'password', email })}
        />
        <ResendButton email={email} />
      </LinkRow>
    </>
  );
}

function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { toast } = usePrompts();
  const describeError = useDescribeError();
  const sendCode = useSendCode();
  const now = useNow(1_000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_AFTER_S - Math.round((now - sentAt) / 1_000);

  const resend = (): void => {
    setSentAt(now);
    sendCode(email).catch((error: unknown) => {
      setSentAt(0);
      toast(describeError(error));
    });
  };
  return (
    <Button
      look="bare"
      disabled={seconds > 0}
      label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
      onPress={resend}
    />
  );
}
