import { dayField, localDay, partPayment, type Payment } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '../../components/DateField';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { FormLine, FormSheet } from '../parts/FormSheet';
import { useClientWrites } from '../useClientRecords';
import { useWording } from '../useWording';
import { AmountField, amountOf, type AmountValues } from './AmountField';

interface PartPaidSheetProps {
  payment: Payment;
  onSaved: () => void;
  onClose: () => void;
}

type Values = AmountValues & { paidAt: string };

export function PartPaidSheet({
  payment: latest,
  onSaved,
  onClose,
}: PartPaidSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { save } = useClientWrites();
  const { amountLanguage, money } = useWording();
  // As it was when the sheet opened, since the part is typed in that currency.
  const [payment] = useState(latest);
  const { currency, amount: owed } = payment;

  const initialValues: Values = { amount: '', meant: null, currency, paidAt: localDay(Date.now()) };
  const form = useForm({
    schema: z.preprocess(
      (values: Values) => ({ ...values, amount: amountOf(values, amountLanguage) }),
      z.object({ amount: z.int().max(owed), paidAt: dayField }),
    ),
    initialValues,
    describeIssue: ({ path }) =>
      path[0] === 'amount'
        ? t('partPaid.tooMuch', { amount: money(payment) })
        : t('yearOutOfRange'),
    onSubmit: ({ amount, paidAt }) => {
      save(partPayment(payment, amount, paidAt));
      onSaved();
    },
  });

  return (
    <FormSheet title={t('partPaid.title')} form={form} onClose={onClose}>
      <Text type="small" color="softText">
        {t('partPaid.description', { amount: money(payment) })}
      </Text>
      <AmountField
        autoFocus
        label={t('partPaid.amount')}
        form={form}
        describe={part =>
          part <= owed
            ? t('partPaid.rest', { amount: money({ amount: owed - part, currency }) })
            : undefined
        }
      />
      <FormLine label={t('payments.paidDate')} error={form.errorOf('paidAt')}>
        <DateField
          label={t('payments.paidDate')}
          value={form.values.paidAt}
          onChange={day => form.set('paidAt', day)}
        />
      </FormLine>
    </FormSheet>
  );
}
