import {
  codeProofSchema,
  newPasswordSchema,
  passwordProofSchema,
  type PasswordChange,
} from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { PasswordField } from '../components/credentialFields';
import { FormFailure } from '../components/FormFailure';
import { usePrompts } from '../components/Prompts';
import { Sheet } from '../components/Sheet';
import { useForm } from '../hooks/useForm';
import { useServices } from '../services';
import { useUser } from '../store/hooks';
import { ProofField } from './ProofField';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { workspace } = useServices();
  const { toast } = usePrompts();
  const { hasPassword } = useUser();
  const [byCode, setByCode] = useState(!hasPassword);
  const form = useForm({
    schema: newPasswordSchema.and(byCode ? codeProofSchema : passwordProofSchema),
    initialValues: { password: '', code: '', newPassword: '' },
    onSubmit: async (data: PasswordChange) => {
      await workspace.api.request({ method: 'POST', url: '/me/password', data });
      void workspace.refresh();
      onClose();
      toast(t('password.saved'));
    },
  });

  return (
    <Sheet
      title={hasPassword ? t('password.change') : t('password.set')}
      hasUnsavedInput={form.dirty}
      onClose={onClose}
    >
      <ProofField byCode={byCode} field={form.secretField} onCodeSent={() => setByCode(true)} />
      <PasswordField
        label={t('password.new')}
        hint={t('password.hint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.secretField('newPassword')}
      />
      <FormFailure form={form} />
      <Button label={t('common:save')} busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
