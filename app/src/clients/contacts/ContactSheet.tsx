import { contactSchema, formatPhone, update, type Client, type Contact } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/Prompts';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { isolate } from '../../i18n/direction';
import { FormSheet } from '../parts/FormSheet';
import { changedFields, useClientWrites } from '../useClientRecords';
import { ReachFields, withTypedPhone } from './ReachFields';

interface ContactSheetProps {
  client: Client;
  contact?: Contact;
  onClose: () => void;
}

const schema = withTypedPhone(contactSchema);

export function ContactSheet({ client, contact, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const { save } = useClientWrites();
  const { confirm } = usePrompts();

  // With its base, the list merges with people whom another device added meanwhile.
  const write = (contacts: Contact[]): void =>
    save([{ ...update('clients', client.id, { contacts }), base: { contacts: client.contacts } }]);

  const form = useForm({
    schema,
    initialValues: {
      name: '',
      role: '',
      email: '',
      ...contact,
      phone: formatPhone(contact?.phone ?? ''),
    },
    onSubmit: fields => {
      const changed = changedFields(contact ?? {}, fields);
      write(
        client.contacts.some(({ id }) => id === fields.id)
          ? client.contacts.map(other =>
              other.id === fields.id ? { ...other, ...changed } : other,
            )
          : [...client.contacts, fields],
      );
      onClose();
    },
  });

  const remove = async ({ id, name }: Contact): Promise<boolean> => {
    const isConfirmed = await confirm({
      title: t('deleteNamed', { name: isolate(name) }),
      message: t('cannotBeUndone'),
      action: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) write(client.contacts.filter(other => other.id !== id));
    return isConfirmed;
  };

  return (
    <FormSheet
      title={t(contact ? 'contacts.edit' : 'contacts.new')}
      form={form}
      onDelete={contact && (() => remove(contact))}
      onClose={onClose}
    >
      <TextField
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        label={t('common:name')}
        {...form.field('name')}
      />
      <TextField
        label={t('contacts.role')}
        placeholder={t('contacts.rolePlaceholder')}
        {...form.field('role')}
      />
      <ReachFields form={form} />
    </FormSheet>
  );
}
