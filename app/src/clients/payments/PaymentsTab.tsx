import { ofClient, paymentsInOrder, type Client } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '../parts/RecordList';
import { useClientTables } from '../useClientRecords';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';

export function PaymentsTab({ client, now }: { client: Client; now: number }): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <RecordList
      addLabel={t('payments.add')}
      empty={{
        icon: 'cash-multiple',
        title: t('payments.empty.title'),
        description: t('payments.empty.description'),
      }}
      items={paymentsInOrder(ofClient(useClientTables().payments, client.id))}
      renderRow={(payment, edit) => (
        <PaymentRow key={payment.id} payment={payment} now={now} onPress={edit} />
      )}
      renderSheet={(payment, close) => (
        <PaymentSheet clientId={client.id} payment={payment} onClose={close} />
      )}
    />
  );
}
