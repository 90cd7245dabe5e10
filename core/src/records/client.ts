import { z } from 'zod';
import { emailField } from '../account';
import { CAPS } from '../caps';
import { rowIdField, rowsField } from '../cards/rows';
import { LARGEST_AMOUNT } from '../clients/amounts';
import { currencyField } from '../clients/currencies';
import { asDialled } from '../clients/dialled';
import { idSchema, newId } from '../ids';
import { nameField, textField } from './fields';
import type { Guarded, InAccount } from './stamps';
import { dayField, instantField } from './time';

const phoneField = z
  .string()
  .max(CAPS.nameLength, { abort: true })
  .overwrite(asDialled)
  .regex(/^(\+[1-9]\d{5,14})?$/, 'Expected a number such as +441632960123')
  .default('');
const optionalEmail = z
  .string()
  .trim()
  .pipe(z.union([z.literal(''), emailField], 'Expected an address such as name@example.com'))
  .default('');

export const firmSchema = z.strictObject({ name: nameField });

export const contactSchema = z.strictObject({
  id: rowIdField.default(newId),
  name: nameField,
  role: textField(CAPS.nameLength).default(''),
  phone: phoneField,
  email: optionalEmail,
});

export const clientSchema = z.strictObject({
  firmId: idSchema,
  name: nameField,
  phone: phoneField,
  email: optionalEmail,
  notes: textField(CAPS.textLength).default(''),
  contacts: rowsField(contactSchema, 'c', 100).default([]),
});

export const promiseSchema = z.strictObject({
  clientId: idSchema,
  text: textField(CAPS.lineLength).trim().min(1),
  dueAt: instantField,
  state: z.enum(['open', 'kept', 'missed']).default('open'),
});

export const paymentSchema = z.strictObject({
  clientId: idSchema,
  description: textField(CAPS.lineLength).default(''),
  /** In the currency's minor unit. */
  amount: z.int().positive().max(LARGEST_AMOUNT),
  currency: currencyField,
  dueAt: dayField,
  paidAt: dayField.nullable().default(null),
});

export type Firm = z.output<typeof firmSchema> & InAccount;
export type Contact = z.output<typeof contactSchema>;
export type Client = z.output<typeof clientSchema> & InAccount & Guarded;
export type ClientPromise = z.output<typeof promiseSchema> & InAccount;
export type Payment = z.output<typeof paymentSchema> & InAccount;
