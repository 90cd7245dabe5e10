import { nameField } from '@corkloom/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm } from '../hooks/useForm';
import { useSheetClosing } from '../hooks/useKeptWords';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NameSheetProps extends PropsWithChildren {
  title: string;
  action: string;
  initialName?: string;
  placeholder?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

const schema = z.object({ name: nameField });

/** Asks for a name. Its children are further fields. */
export function NameSheet({
  title,
  action,
  initialName = '',
  placeholder,
  onSubmit,
  onClose,
  children,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { name: initialName },
    onSubmit: ({ name }) => {
      onClose();
      onSubmit(name);
    },
  });
  const close = useSheetClosing(title, form, onClose);
  return (
    <Sheet title={title} hasUnsavedInput={form.dirty} onClose={close}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('name')}
        placeholder={placeholder}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      {children}
      <Button label={action} onPress={form.submit} />
    </Sheet>
  );
}
