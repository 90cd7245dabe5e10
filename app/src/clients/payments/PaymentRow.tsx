import { daysBetween, localDay, paymentState, update, type Payment } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DueRow } from '../parts/DueRow';
import { useClientWrites } from '../useClientRecords';
import { useWording } from '../useWording';

interface PaymentRowProps {
  payment: Payment;
  now: number;
  belongsTo?: string;
  onPress: () => void;
}

const ROW_STATES = { due: 'open', overdue: 'late', paid: 'done' } as const;

export function PaymentRow({ payment, now, ...row }: PaymentRowProps): ReactElement {
  const { t } = useTranslation('clients');
  const { change } = useClientWrites();
  const { money, day } = useWording();
  const { id, dueAt, paidAt } = payment;
  const today = localDay(now);
  const state = paymentState(payment, today);
  const label = payment.description.trim() || t('payments.untitled');

  const toggle = (): void =>
    change(
      update('payments', id, { paidAt: paidAt ? null : localDay(Date.now()) }),
      t(paidAt ? 'payments.markedUnpaid' : 'payments.markedPaid'),
    );

  return (
    <DueRow
      {...row}
      id={id}
      state={ROW_STATES[state]}
      label={label}
      caption={
        state === 'overdue'
          ? t('payments.overdueBy', { count: daysBetween(dueAt, today) })
          : t((paidAt ?? dueAt) === today ? `payments.${state}Today` : `payments.${state}On`, {
              day: day(paidAt ?? dueAt),
            })
      }
      amount={money(payment)}
      tick={{ label: t('payments.tick', { name: label }), onPress: toggle }}
    />
  );
}
