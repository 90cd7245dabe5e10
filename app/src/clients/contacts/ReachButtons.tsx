import type { Contact } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { usePrompts } from '../../components/Prompts';

export type Reachable = Pick<Contact, 'name' | 'phone' | 'email'>;

/** Calls the first of these people who has a number, and writes to the first who has an address. */
export function ReachButtons({ people }: { people: readonly Reachable[] }): ReactElement {
  const { t } = useTranslation('clients');
  const { toast } = usePrompts();
  const called = people.find(({ phone }) => phone);
  const written = people.find(({ email }) => email);
  const open = (address: string): void =>
    void Linking.openURL(address).catch(() => toast(t('contacts.noApp')));
  return (
    <>
      {called && (
        <IconButton
          look="well"
          icon="phone-outline"
          color="text"
          label={t('contacts.call', { name: called.name })}
          tooltipSide="none"
          onPress={() => open(`tel:${called.phone}`)}
        />
      )}
      {written && (
        <IconButton
          look="well"
          icon="email-outline"
          color="text"
          label={t('contacts.write', { name: written.name })}
          tooltipSide="none"
          onPress={() => open(`mailto:${written.email}`)}
        />
      )}
    </>
  );
}
