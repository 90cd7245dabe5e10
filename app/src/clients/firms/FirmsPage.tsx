import {
  balanceOf,
  creation,
  inNameOrder,
  localDay,
  newId,
  ofClient,
  ofFirm,
  searchClients,
  type Firm,
} from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NameSheet } from '../../components/NameSheet';
import { NotFetched } from '../../components/NotFetched';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { useNow } from '../../hooks/useNow';
import { AddButton } from '../parts/AddButton';
import { BoundedGroup } from '../parts/BoundedGroup';
import { Usage } from './Usage';
import { useAreClientsLoaded, useClientTables, useClientWrites } from '../useClientRecords';
import { BalanceRow } from './BalanceRow';
import { ClientList } from './ClientList';
import { useRoomFor } from './useRoomFor';

export function FirmsPage(): ReactElement {
  const { t, i18n } = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const tables = useClientTables();
  const isLoaded = useAreClientsLoaded();
  const { attempt } = useClientWrites();
  const [query, setQuery] = useState('');
  const firms = inNameOrder(Object.values(tables.firms), i18n.language);
  const adding = useRoomFor('firms', firms.length);
  const found = firms.length > 0 && query.trim() ? searchClients(tables, query) : undefined;

  const create = (name: string): void => {
    const firmId = newId();
    if (attempt([creation('firms', firmId, { name })]).ok) navigation.navigate('Firm', { firmId });
  };

  return (
    <Page
      title={t('firms.title')}
      floating={<AddButton label={t('firm.new')} onPress={adding.start} />}
    >
      {firms.length > 0 && (
        <>
          <Usage limit="firms" used={firms.length} />
          <SearchField label={t('firms.search')} value={query} onChangeText={setQuery} />
        </>
      )}
      {found ? (
        <ClientList
          namesFirms
          clients={found}
          onOpen={clientId => navigation.navigate('Client', { clientId })}
        />
      ) : (
        <BoundedGroup items={firms} renderRow={firm => <FirmRow key={firm.id} firm={firm} />} />
      )}
      {found?.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('common:noMatches.title')}
          description={t('common:noMatches.description')}
        />
      )}
      {firms.length === 0 && !isLoaded && <NotFetched />}
      {firms.length === 0 && isLoaded && (
        <EmptyState
          icon="domain"
          title={t('firms.empty.title')}
          description={t('firms.empty.description')}
        >
          <Button icon="plus" label={t('firms.empty.action')} onPress={adding.start} />
        </EmptyState>
      )}
      {adding.isAsking && (
        <NameSheet
          title={t('firm.new')}
          action={t('firm.create')}
          placeholder={t('firm.namePlaceholder')}
          onSubmit={create}
          onClose={adding.stop}
        />
      )}
    </Page>
  );
}

function FirmRow({ firm }: { firm: Firm }): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const { clients, payments } = useClientTables();
  const today = localDay(useNow());
  const own = ofFirm(clients, firm.id);
  const balance = useMemo(
    () =>
      balanceOf(
        own.flatMap(({ id }) => ofClient(payments, id)),
        today,
      ),
    [own, payments, today],
  );
  return (
    <BalanceRow
      record={firm}
      balance={balance}
      caption={t('counts.clients', { count: own.length })}
      onPress={() => navigation.navigate('Firm', { firmId: firm.id })}
    />
  );
}
