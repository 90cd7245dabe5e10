import { resetSchema, signUpSchema } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { CodeField, PasswordField } from '../components/credentialFields';
import { FormFailure } from '../components/FormFailure';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useForm } from '../hooks/useForm';
import { isolate } from '../i18n/direction';
import { useServices } from '../services';
import { CodeLinks } from './CodeLinks';
import type { CodePurpose, StepProps } from './step';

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
        {...form.secretField('code')}
      />
      {purpose === 'signup' && (
        <TextField label={t('yourName')} autoComplete="name" {...form.field('displayName')} />
      )}
      <PasswordField
        hint={t('passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.secretField('password')}
      />
      <FormFailure form={form} />
      <Button label={t(`${purpose}.action`)} busy={form.isSubmitting} onPress={form.submit} />
      <CodeLinks email={email} onStep={onStep} />
    </>
  );
}
