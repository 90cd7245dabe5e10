import { ofClient, promisesInOrder, type Client } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '../parts/RecordList';
import { useClientTables } from '../useClientRecords';
import { PromiseRow } from './PromiseRow';
import { PromiseSheet } from './PromiseSheet';

export function PromisesTab({ client, now }: { client: Client; now: number }): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <RecordList
      addLabel={t('promises.add')}
      empty={{
        icon: 'handshake-outline',
        title: t('promises.empty.title'),
        description: t('promises.empty.description'),
      }}
      items={promisesInOrder(ofClient(useClientTables().promises, client.id))}
      renderRow={(promise, edit) => (
        <PromiseRow key={promise.id} promise={promise} now={now} onPress={edit} />
      )}
      renderSheet={(promise, close) => (
        <PromiseSheet clientId={client.id} promise={promise} onClose={close} />
      )}
    />
  );
}
