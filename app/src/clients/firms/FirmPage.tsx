import { ofFirm, update } from '@corkloom/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NameSheet } from '../../components/NameSheet';
import { Page } from '../../components/Page';
import { PendingChip } from '../../components/PendingChip';
import type { Routes } from '../../navigation/routes';
import { AddButton } from '../parts/AddButton';
import { MissingPage } from '../parts/MissingPage';
import { MoreButton } from '../parts/MoreButton';
import { Usage } from './Usage';
import { ClientSheet } from '../record/ClientSheet';
import { useClientTables, useClientWrites } from '../useClientRecords';
import { ClientList } from './ClientList';
import { useDeleteWithRecords } from './useDeleteWithRecords';
import { useRoomFor } from './useRoomFor';

export function FirmPage({
  route: { params },
  navigation,
}: NativeStackScreenProps<Routes, 'Firm'>): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const tables = useClientTables();
  const { attempt } = useClientWrites();
  const deleteWithRecords = useDeleteWithRecords();
  const [isRenaming, setRenaming] = useState(false);
  const clients = ofFirm(tables.clients, params.firmId);
  const adding = useRoomFor('clients', clients.length);

  const firm = Object.values(tables.firms).find(({ id }) => id === params.firmId);
  if (!firm) return <MissingPage kind="firm" />;

  const open = (clientId: string): void => navigation.navigate('Client', { clientId });
  const rename = { label: t('common:rename'), onPress: () => setRenaming(true) };

  return (
    <Page
      leads="back"
      title={firm.name}
      subtitle={<PendingChip id={firm.id} />}
      end={
        <MoreButton groups={[[{ icon: 'pencil-outline', ...rename }], [deleteWithRecords(firm)]]} />
      }
      floating={<AddButton label={t('client.new')} onPress={adding.start} />}
    >
      <Usage limit="clients" used={clients.length} />
      <ClientList clients={clients} onOpen={open} />
      {clients.length === 0 && (
        <EmptyState
          icon="account-outline"
          title={t('firm.empty.title')}
          description={t('firm.empty.description')}
        >
          <Button icon="plus" label={t('firm.empty.action')} onPress={adding.start} />
        </EmptyState>
      )}
      {adding.isAsking && <ClientSheet firmId={firm.id} onSaved={open} onClose={adding.stop} />}
      {isRenaming && (
        <NameSheet
          title={t('firm.rename')}
          action={t('common:save')}
          initialName={firm.name}
          onSubmit={name => attempt([update('firms', firm.id, { name })])}
          onClose={() => setRenaming(false)}
        />
      )}
    </Page>
  );
}
