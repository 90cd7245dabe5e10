import { profileSchema } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { FormFailure } from '../components/FormFailure';
import { Sheet } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { useForm } from '../hooks/useForm';
import { useSheetClosing } from '../hooks/useKeptWords';
import { useUser } from '../store/hooks';
import { useAccountChange } from './useAccountChange';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const changeAccount = useAccountChange();
  const form = useForm({
    schema: profileSchema,
    initialValues: { displayName: useUser().displayName },
    onSubmit: data => changeAccount({ method: 'PATCH', url: '/me', data }).then(onClose),
  });
  const close = useSheetClosing(t('name.title'), form, onClose);
  return (
    <Sheet title={t('name.title')} hasUnsavedInput={form.dirty} onClose={close}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('auth:yourName')}
        hint={t('name.hint')}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      <FormFailure form={form} />
      <Button label={t('common:save')} busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
