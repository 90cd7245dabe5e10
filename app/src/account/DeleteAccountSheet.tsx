import { codeProofSchema, passwordProofSchema, type Proof } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../components/Button';
import { FormFailure } from '../components/FormFailure';
import { Notice } from '../components/Notice';
import { usePrompts } from '../components/Prompts';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useForm } from '../hooks/useForm';
import { useServices } from '../services';
import { useUser } from '../store/hooks';
import { selectIsSignedIn } from '../store/selectors';
import { ProofField } from './ProofField';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { workspace, billing } = useServices();
  const { toast } = usePrompts();
  const navigation = useNavigation();
  const { hasPassword, plan } = useUser();
  const [byCode, setByCode] = useState(!hasPassword);
  const schema: z.ZodType<Proof> = byCode ? codeProofSchema : passwordProofSchema;
  const form = useForm({
    schema,
    initialValues: { password: '', code: '' },
    onSubmit: async data => {
      await workspace.api.request({ method: 'DELETE', url: '/me', data });
      onClose();
      // The screens are gone already if sync was first to find the session ended.
      if (selectIsSignedIn(workspace.store.getState()))
        navigation.navigate('Projects', undefined, { pop: true });
      await workspace.signOut();
      toast(t('deletion.done'));
    },
  });

  return (
    <Sheet title={t('deletion.title')} onClose={onClose}>
      <Text type="small" color="softText">
        {t('deletion.message')}
      </Text>
      {billing && plan === 'pro' && <Notice tone="plain" message={t('deletion.subscription')} />}
      <ProofField byCode={byCode} field={form.secretField} onCodeSent={() => setByCode(true)} />
      <FormFailure form={form} />
      <Button
        look="danger"
        label={t('deletion.confirm')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
}
