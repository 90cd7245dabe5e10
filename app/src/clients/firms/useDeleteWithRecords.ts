import { countRecordsOf, ofFirm, type Client, type Firm } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/Menu';
import { isolate } from '../../i18n/direction';
import { useClientTables, useClientWrites } from '../useClientRecords';

/** The menu item that deletes a firm or a client, after listing what goes with it, and leaves its page. */
export function useDeleteWithRecords(): (record: Firm | Client) => MenuItem {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const tables = useClientTables();
  const { remove } = useClientWrites();

  const ask = async (record: Firm | Client): Promise<void> => {
    const isClient = 'firmId' in record;
    const clients = isClient ? [record] : ofFirm(tables.clients, record.id);
    const lines = [
      { kind: 'clients', count: isClient ? 0 : clients.length } as const,
      ...countRecordsOf(tables, clients),
    ].flatMap(({ kind, count }) => (count > 0 ? `• ${t(`counts.${kind}`, { count })}` : []));
    const message = t(clients.length > 0 ? 'goesWithIt' : 'firm.hasNothing');

    const isGone = await remove(isClient ? 'clients' : 'firms', record.id, {
      title: t('deleteNamed', { name: isolate(record.name) }),
      message: [message, ...lines, ...(clients.length > 0 ? [`• ${t('counts.rest')}`] : [])].join(
        '\n',
      ),
    });
    if (isGone) navigation.goBack();
  };

  return record => ({
    icon: 'trash-can-outline',
    label: t('firmId' in record ? 'client.delete' : 'firm.delete'),
    destructive: true,
    onPress: () => void ask(record),
  });
}
