import { z } from 'zod';
import { fitsOneCard, ROW_CAPS, rowIdField, rowsField, TOO_MUCH_TEXT } from '../cards/rows';
import { CAPS } from '../caps';
import { idSchema } from '../ids';
import { colorField, nameField, textField } from '../records/fields';
import type { Guarded, InProject } from '../records/stamps';
import { instantField } from '../records/time';

export const BOARD_CAPS = {
  columns: 30,
  labels: 100,
  labelLength: 60,
  owners: 50,
  updateLength: 2_000,
} as const;

/** Two spellings with one key are the same label. */
export function labelKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** A list without repeats. The length is checked first, so that a huge one is refused unread. */
function setField(member: z.ZodType<string>, most: number): z.ZodType<string[]> {
  return z
    .array(z.unknown())
    .max(most)
    .pipe(z.array(member))
    .transform(names => {
      const keys = names.map(labelKey);
      return names.filter((name, at) => keys.indexOf(labelKey(name)) === at);
    })
    .prefault([]);
}

export const columnSchema = z.strictObject({ title: nameField, order: z.int32().default(0) });

export const labelSchema = z.strictObject({
  name: textField(BOARD_CAPS.labelLength).trim().min(1),
  color: colorField,
});

const checklistRow = z.strictObject({
  id: rowIdField.optional(),
  text: textField(CAPS.lineLength),
  done: z.boolean().default(false),
});

export const workCardSchema = z.strictObject({
  columnId: idSchema,
  order: z.number().default(0),
  title: nameField,
  description: textField(CAPS.textLength).default(''),
  dueAt: instantField.nullable().default(null),
  doneAt: instantField.nullable().default(null),
  labels: setField(labelSchema.shape.name, BOARD_CAPS.labels),
  ownerIds: setField(idSchema, BOARD_CAPS.owners),
  checklist: rowsField(checklistRow, 'i', ROW_CAPS.rows)
    .refine(rows => fitsOneCard(rows.map(({ text }) => text)), TOO_MUCH_TEXT)
    .prefault([]),
});

export const workUpdateSchema = z.strictObject({
  workCardId: idSchema,
  text: textField(BOARD_CAPS.updateLength).trim().min(1),
});

export type Column = z.output<typeof columnSchema> & InProject;
export type LabelFields = z.output<typeof labelSchema>;
export type BoardLabel = LabelFields & InProject;
export type WorkCard = z.output<typeof workCardSchema> & InProject & Guarded;
export type WorkUpdate = z.output<typeof workUpdateSchema> & InProject & { authorId: string };
