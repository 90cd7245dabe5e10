import {
  amountAsText,
  CURRENCIES,
  localDay,
  ofClient,
  paymentSchema,
  recentCurrencies,
  type Payment,
} from '@corkloom/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getCurrencies } from 'react-native-localize';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { FormLine, FormSheet } from '../parts/FormSheet';
import { saving, useClientTables, useClientWrites } from '../useClientRecords';
import { useWording } from '../useWording';
import { AmountField, amountOf } from './AmountField';
import { CurrencyLine } from './CurrencyLine';
import { PartPaidSheet } from './PartPaidSheet';

interface PaymentSheetProps {
  clientId: string;
  payment?: Payment;
  onClose: () => void;
}

export function PaymentSheet({ clientId, payment, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { payments } = useClientTables();
  const { save, remove } = useClientWrites();
  const { amountLanguage, money } = useWording();
  const amountInput = useRef<TextInput>(null);
  const [isSplitting, setSplitting] = useState(false);
  const [recent] = useState(() => [
    ...new Set([
      ...recentCurrencies(ofClient(payments, clientId)),
      ...recentCurrencies(Object.values(payments)),
      ...getCurrencies().filter(code => CURRENCIES.includes(code)),
    ]),
  ]);

  const initialValues = {
    description: payment?.description ?? '',
    amount: payment ? amountAsText(payment, amountLanguage) : '',
    meant: payment?.amount ?? null,
    currency: payment?.currency ?? recent[0] ?? 'USD',
    dueAt: payment?.dueAt ?? localDay(Date.now()),
    paidAt: payment?.paidAt ?? null,
  };
  const asFields = (values: typeof initialValues): object => ({
    clientId,
    description: values.description,
    amount: amountOf(values, amountLanguage),
    currency: values.currency,
    dueAt: values.dueAt,
    paidAt: values.paidAt,
  });
  const form = useForm({
    schema: z.preprocess(asFields, paymentSchema),
    initialValues,
    onSubmit: fields => {
      // An amount means nothing without its currency, so a change to either writes both.
      const isSameMoney = fields.amount === payment?.amount && fields.currency === payment.currency;
      const seen = isSameMoney ? payment : payment && { ...payment, amount: 0, currency: '' };
      save(saving('payments', seen, fields));
      onClose();
    },
  });
  const { currency, dueAt, paidAt } = form.values;
  const current = payment && payments[payment.id];

  return (
    <FormSheet
      title={t(payment ? 'payments.edit' : 'payments.new')}
      form={form}
      secondary={
        current?.paidAt === null && (
          <Button
            look="well"
            label={t('partPaid.title')}
            disabled={form.dirty}
            onPress={() => setSplitting(true)}
          />
        )
      }
      onDelete={
        payment &&
        (() =>
          remove('payments', payment.id, {
            title: t('payments.delete', { amount: money(payment) }),
            message: t('cannotBeUndone'),
          }))
      }
      onClose={onClose}
    >
      <TextField
        autoFocus={!payment}
        label={t('payments.description')}
        placeholder={t('payments.descriptionPlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => amountInput.current?.focus()}
        {...form.field('description')}
      />
      <AmountField
        ref={amountInput}
        label={t('payments.amount')}
        form={form}
        describe={amount => money({ amount, currency })}
      />
      <CurrencyLine
        currency={currency}
        recent={recent}
        onChange={code => {
          if (code !== currency) form.set('meant', null);
          form.set('currency', code);
        }}
      />
      <FormLine label={t('payments.dueDate')} error={form.errorOf('dueAt') && t('yearOutOfRange')}>
        <DateField
          label={t('payments.dueDate')}
          value={dueAt}
          onChange={day => form.set('dueAt', day)}
        />
      </FormLine>
      <FormLine
        label={t('payments.paidDate')}
        error={form.errorOf('paidAt') && t('yearOutOfRange')}
      >
        <DateField
          label={t(paidAt ? 'payments.paidDate' : 'payments.notPaid')}
          value={paidAt}
          onChange={day => form.set('paidAt', day)}
          onClear={() => form.set('paidAt', null)}
        />
      </FormLine>
      {isSplitting && current?.paidAt === null && (
        <PartPaidSheet payment={current} onSaved={onClose} onClose={() => setSplitting(false)} />
      )}
    </FormSheet>
  );
}
