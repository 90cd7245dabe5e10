import { z } from 'zod';
import { CAPS } from '../caps';
import { idSchema } from '../ids';

// PostgreSQL stores neither NUL nor half of a surrogate pair. Whole pairs match too, and are kept.
const PAIR_OR_UNSTORABLE = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff\0]/g;

export function textField(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .overwrite(text =>
      text.replace(PAIR_OR_UNSTORABLE, found => (found.length === 2 ? found : '\ufffd')),
    );
}

export const nameField = textField(CAPS.nameLength).trim().min(1);

export const PALETTE_NAMES = ['rose', 'peach', 'amber', 'mint', 'sky', 'lilac'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

const COLOR = new RegExp(`^(${PALETTE_NAMES.join('|')}|#[0-9a-fA-F]{6})$`);

/** A palette name, which follows the theme, or a hex colour. Null is the plain look. */
export const colorField = z
  .string()
  .regex(COLOR, `Expected ${PALETTE_NAMES.join(', ')} or a colour such as #8a9a7b`)
  .nullable()
  .default(null);

export const coordinateField = z.number().min(-CAPS.coordinate).max(CAPS.coordinate);
export const sizeField = z.number().positive().max(CAPS.size);
export const referenceField = idSchema.nullable().default(null);

/** The fields of anything that has a place on the canvas. */
export const placedFields = {
  x: coordinateField.default(0),
  y: coordinateField.default(0),
  z: z.int32().default(0),
  color: colorField,
  locked: z.boolean().default(false),
};
