import { clientSchema, formatPhone, newId, type Client } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { ReachFields, withTypedPhone } from '../contacts/ReachFields';
import { FormSheet } from '../parts/FormSheet';
import { saving, useClientWrites } from '../useClientRecords';

interface ClientSheetProps {
  firmId: string;
  client?: Client;
  onSaved?: (clientId: string) => void;
  onClose: () => void;
}

const schema = withTypedPhone(clientSchema.omit({ notes: true, contacts: true }));

export function ClientSheet({ firmId, client, onSaved, onClose }: ClientSheetProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const { save } = useClientWrites();
  const { name = '', phone = '', email = '' } = client ?? {};
  const form = useForm({
    schema,
    initialValues: { firmId, name, phone: formatPhone(phone), email },
    onSubmit: fields => {
      const id = client?.id ?? newId();
      save(saving('clients', client, fields, id));
      onClose();
      onSaved?.(id);
    },
  });
  return (
    <FormSheet title={t(client ? 'client.edit' : 'client.new')} form={form} onClose={onClose}>
      <TextField
        autoFocus={!client}
        autoCapitalize="words"
        autoComplete="off"
        label={t('common:name')}
        placeholder={t('client.namePlaceholder')}
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <ReachFields form={form} />
    </FormSheet>
  );
}
