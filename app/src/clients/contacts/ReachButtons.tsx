import type { Contact } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { usePrompts } from '../../components/Prompts';

type Reachable = Pick<Contact, 'name' | 'phone' | 'email'>;

const WAYS = [
  { action: 'call', field: 'phone', scheme: 'tel', icon: 'phone-outline' },
  { action: 'write', field: 'email', scheme: 'mailto', icon: 'email-outline' },
] as const;

/** Calls the first of these people who has a number, and writes to the first who has an address. */
export function ReachButtons({ people }: { people: readonly Reachable[] }): ReactElement[] {
  const { t } = useTranslation('clients');
  const { toast } = usePrompts();
  const open = (address: string): void =>
    void Linking.openURL(address).catch(() => toast(t('contacts.noApp')));

  return WAYS.flatMap(({ action, field, scheme, icon }) => {
    const person = people.find(candidate => candidate[field]);
    if (!person) return [];
    return (
      <IconButton
        key={action}
        look="well"
        icon={icon}
        color="text"
        label={t(`contacts.${action}`, { name: person.name })}
        tooltipSide="none"
        onPress={() => open(`${scheme}:${person[field]}`)}
      />
    );
  });
}
