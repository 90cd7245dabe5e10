import { z } from 'zod';
import { CAPS } from '../caps';
import { idSchema } from '../ids';
import { nameField, referenceField, textField } from './fields';
import type { Guarded, InAccount } from './stamps';
import { instantField } from './time';

export const visitSchema = z.strictObject({
  clientId: idSchema,
  at: instantField.default(() => new Date().toISOString()),
  summary: textField(CAPS.textLength).default(''),
  followUpAt: instantField.nullable().default(null),
  reminderId: textField(CAPS.nameLength).nullable().default(null),
  followedUp: z.boolean().default(false),
});

export const photoPairSchema = z.strictObject({
  clientId: idSchema,
  beforePath: idSchema,
  afterPath: referenceField,
  caption: textField(CAPS.lineLength).default(''),
  /** Uploaded for this pair, retakes included. */
  bytes: z.int().min(0).default(0),
});

export const agreementShape = z.strictObject({
  clientId: idSchema,
  title: nameField,
  terms: textField(CAPS.textLength).default(''),
  signaturePath: referenceField,
  signedAt: instantField.nullable().default(null),
  state: z.enum(['draft', 'signed']).default('draft'),
});

/** It is the signature that makes an agreement signed. */
export const agreementSchema = agreementShape
  .refine(
    ({ signaturePath, signedAt, state }) =>
      signaturePath !== null || (state === 'draft' && !signedAt),
    {
      path: ['signaturePath'],
      error: 'A signed agreement needs a signature',
    },
  )
  .transform((agreement): z.output<typeof agreementShape> =>
    agreement.signaturePath
      ? { ...agreement, state: 'signed', signedAt: agreement.signedAt ?? new Date().toISOString() }
      : agreement,
  );

export type Visit = z.output<typeof visitSchema> & InAccount & Guarded;
export type PhotoPair = z.output<typeof photoPairSchema> & InAccount;
export type Agreement = z.output<typeof agreementSchema> & InAccount & Guarded;
