import { codeProofSchema } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/credentialFields';
import { FormFailure } from '../../components/FormFailure';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { isolate } from '../../i18n/direction';
import { useServices } from '../../services';
import { CodeLinks } from '../CodeLinks';
import type { StepProps } from '../step';
import type { Grant } from './providerSignIn';

/** Takes a mailed code, the first time, for an address that the provider cannot speak for. */
export function ProviderProofForm({
  email,
  grant,
  onStep,
}: StepProps & { grant: Grant }): ReactElement {
  const { t, i18n } = useTranslation('auth');
  const { workspace } = useServices();
  const form = useForm({
    schema: codeProofSchema,
    initialValues: { code: '' },
    onSubmit: proof => workspace.signIn('signin', { ...grant, ...proof, locale: i18n.language }),
  });

  return (
    <>
      <Text type="title" role="heading">
        {t('provider.confirmTitle')}
      </Text>
      <Text type="small" color="softText">
        {t('provider.confirmOnce')}
      </Text>
      <CodeField
        autoFocus
        hint={t('codeSent', { email: isolate(email) })}
        onSubmitEditing={form.submit}
        {...form.secretField('code')}
      />
      <FormFailure form={form} />
      <Button label={t('signIn')} busy={form.isSubmitting} onPress={form.submit} />
      <CodeLinks email={email} onStep={onStep} />
    </>
  );
}
