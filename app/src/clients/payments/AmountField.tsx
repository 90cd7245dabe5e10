import { minorDigits, parseAmount } from '@corkloom/core';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import type { FieldBinding } from '../../hooks/useForm';
import { useWording } from '../useWording';

export interface AmountValues {
  amount: string;
  currency: string;
  /** Which reading of an unclear amount the person chose. */
  meant: number | null;
}

interface AmountFieldProps {
  label: string;
  form: {
    values: AmountValues;
    set: (name: 'meant', value: number | null) => void;
    field: (name: 'amount') => FieldBinding;
    submit: () => void;
  };
  /** Says back what a readable amount will do. */
  describe: (amount: number) => string | undefined;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** The amount in minor units, once it is readable and any question about it has been answered. */
export function amountOf(values: AmountValues, language: string): number | undefined {
  const read = parseAmount(values.amount, values.currency, language);
  return 'value' in read ? read.value : read.readings?.find(reading => reading === values.meant);
}

export function AmountField({ form, describe, ...input }: AmountFieldProps): ReactElement {
  const { t } = useTranslation('clients');
  const { amountLanguage, money } = useWording();
  const { amount: typed, currency, meant } = form.values;
  const read = parseAmount(typed, currency, amountLanguage);
  const { problem, readings = [] } = 'problem' in read ? read : { problem: undefined };
  const amount = amountOf(form.values, amountLanguage);

  const hasNoDecimals = problem === 'tooPrecise' && minorDigits(currency) === 0;
  const wording =
    problem && !amount
      ? t(`amount.${hasNoDecimals ? 'noDecimals' : problem}`, {
          currency,
          digits: minorDigits(currency),
        })
      : undefined;
  const { error, onChangeText } = form.field('amount');

  return (
    <View>
      <TextField
        {...input}
        inputMode="decimal"
        autoComplete="off"
        value={typed}
        hint={amount ? describe(amount) : readings.length > 0 ? wording : undefined}
        error={error && (wording ?? error)}
        onChangeText={text => {
          if (meant !== null) form.set('meant', null);
          onChangeText(text);
        }}
        onSubmitEditing={form.submit}
      />
      <View style={styles.readings}>
        {readings.map(reading => (
          <Chip
            key={reading}
            label={money({ amount: reading, currency })}
            isOn={reading === meant}
            onPress={() => form.set('meant', reading)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
