import { inNameOrder, update, type Client } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { useDeleteWithRecords } from '../firms/useDeleteWithRecords';
import { MoreButton } from '../parts/MoreButton';
import { useClientTables, useClientWrites } from '../useClientRecords';
import { ClientSheet } from './ClientSheet';

export function ClientMenu({ client }: { client: Client }): ReactElement {
  const { t, i18n } = useTranslation('clients');
  const { change } = useClientWrites();
  const deleteWithRecords = useDeleteWithRecords();
  const [edited, setEdited] = useState<Client | null>(null);
  const [isMoving, setMoving] = useState(false);
  const others = Object.values(useClientTables().firms).filter(({ id }) => id !== client.firmId);

  return (
    <>
      <MoreButton
        groups={[
          [
            { icon: 'pencil-outline', label: t('client.edit'), onPress: () => setEdited(client) },
            others.length > 0 && {
              icon: 'swap-horizontal',
              label: t('client.move'),
              onPress: () => setMoving(true),
            },
          ],
          [deleteWithRecords(client)],
        ]}
      />
      {edited && (
        <ClientSheet firmId={edited.firmId} client={edited} onClose={() => setEdited(null)} />
      )}
      {isMoving && (
        <ChoiceSheet
          title={t('client.move')}
          choices={inNameOrder(others, i18n.language).map(({ id, name }) => ({
            key: id,
            label: name,
            icon: 'domain',
            onChoose: () => change(update('clients', client.id, { firmId: id }), t('client.moved')),
          }))}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
