import { signInSchema } from '@corkloom/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../components/Button';
import { EmailField, PasswordField } from '../components/credentialFields';
import { FormFailure } from '../components/FormFailure';
import { useForm } from '../hooks/useForm';
import { useServices } from '../services';
import { LinkRow } from './LinkRow';
import type { CodePurpose, StepProps } from './step';

export function PasswordForm({ email, onStep }: StepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { workspace } = useServices();
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: signInSchema,
    initialValues: { email, password: '' },
    onSubmit: credentials => workspace.signIn('signin', credentials),
  });
  const askForCode = (purpose: CodePurpose): void =>
    onStep({ form: 'codeRequest', purpose, email: form.values.email });

  return (
    <>
      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={password}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
        {...form.secretField('password')}
      />
      <FormFailure form={form} />
      <Button label={t('signIn')} busy={form.isSubmitting} onPress={form.submit} />
      <LinkRow>
        <Button look="bare" label={t('signup.title')} onPress={() => askForCode('signup')} />
        <Button look="bare" label={t('forgot')} onPress={() => askForCode('reset')} />
      </LinkRow>
    </>
  );
}
