import { formatPhone, parsePhone } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCountry } from 'react-native-localize';
import { z } from 'zod';
import { TextField } from '../../components/TextField';
import type { FieldBinding } from '../../hooks/useForm';
import { useWording } from '../useWording';

/** Lets a schema take a phone number as it was typed on this device. */
export function withTypedPhone<Parsed>(schema: z.ZodType<Parsed>): z.ZodType<Parsed> {
  return z.preprocess((values: { phone: string }) => {
    const read = parsePhone(values.phone, getCountry());
    return { ...values, phone: 'value' in read ? read.value : null };
  }, schema);
}

export function ReachFields({
  form,
}: {
  form: { field: (name: 'phone' | 'email') => FieldBinding; submit: () => void };
}): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const { unmirrored } = useWording();
  const [phone, email] = [form.field('phone'), form.field('email')];
  const read = parsePhone(phone.value, getCountry());
  const number = 'value' in read ? formatPhone(read.value) : phone.value;
  return (
    <>
      <TextField
        {...phone}
        label={t('contacts.phone')}
        inputMode="tel"
        autoComplete="off"
        style={styles.number}
        hint={
          number && number !== phone.value
            ? t('contacts.savedAs', { number: unmirrored(number) })
            : undefined
        }
        error={phone.error && t(`contacts.${'problem' in read ? read.problem : 'notPhone'}`)}
        onSubmitEditing={form.submit}
      />
      <TextField
        {...email}
        label={t('common:email')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        error={email.error && t('common:validation.email')}
        onSubmitEditing={form.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({ number: { writingDirection: 'ltr' } });
