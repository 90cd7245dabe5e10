import { codeRequestSchema } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmailField } from '../components/credentialFields';
import { FormFailure } from '../components/FormFailure';
import { Text } from '../components/Text';
import { useForm } from '../hooks/useForm';
import type { CodePurpose, StepProps } from './step';
import { useSendCode } from './useSendCode';

export function CodeRequestForm({
  email,
  purpose,
  onStep,
}: StepProps & { purpose: CodePurpose }): ReactElement {
  const { t } = useTranslation('auth');
  const sendCode = useSendCode();
  const form = useForm({
    schema: codeRequestSchema,
    initialValues: { email },
    onSubmit: async request => {
      await sendCode(request.email);
      onStep({ form: 'proof', purpose, email: request.email });
    },
  });

  return (
    <>
      <Text type="title" role="heading">
        {t(`${purpose}.title`)}
      </Text>
      <EmailField
        autoFocus
        hint={t('codeWillCome')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <FormFailure form={form} />
      <Button label={t('sendCode')} busy={form.isSubmitting} onPress={form.submit} />
      <Button
        look="bare"
        label={t('backToSignIn')}
        onPress={() => onStep({ form: 'password', email: form.values.email })}
      />
    </>
  );
}
