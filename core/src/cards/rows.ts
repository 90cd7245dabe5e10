import { z } from 'zod';
import { clamp } from '../canvas/geometry';
import { CAPS } from '../caps';
import { newId } from '../ids';

export const ROW_CAPS = { rows: 200, columns: 20 } as const;
export const TOO_MUCH_TEXT = `Too big: expected at most ${CAPS.textLength} characters in all`;

/** Ids become keys of plain objects, so none may be a key that every object has. */
export const rowIdField = z
  .string()
  .regex(/^[\w-]{1,40}$/)
  .refine(id => !(id in Object.prototype), 'This id is reserved');

/** Unique only within one card, and short because every cell of a table repeats one. */
export function newRowId(): string {
  return newId().slice(0, 8);
}

/** Names rows whose id is missing or repeated, in the same way wherever it runs. */
function withIds<Row extends { id?: string }>(
  rows: Row[],
  prefix: string,
): (Row & { id: string })[] {
  const given = new Set(rows.map(({ id }) => id));
  const used = new Set<string>();
  let count = 0;
  return rows.map(row => {
    let { id } = row;
    if (!id || used.has(id)) {
      do id = `${prefix}${++count}`;
      while (given.has(id));
    }
    used.add(id);
    return { ...row, id };
  });
}

/** The length is checked first, so that a huge list is refused without being read. */
export function rowsField<Row extends { id?: string }>(
  row: z.ZodType<Row>,
  idPrefix: string,
  most: number,
): z.ZodType<(Row & { id: string })[], unknown[]> {
  return z
    .array(z.unknown())
    .max(most)
    .pipe(z.array(row))
    .transform(rows => withIds(rows, idPrefix));
}

export function fitsOneCard(texts: string[]): boolean {
  return texts.reduce((length, text) => length + text.length, 0) <= CAPS.textLength;
}

/** A copy with `count` rows from `at` on replaced by `added`. */
export function spliced<Row>(rows: Row[], at: number, count: number, added: Row[] = []): Row[] {
  return [...rows.slice(0, at), ...added, ...rows.slice(at + count)];
}

export function reordered<Row>(rows: Row[], from: number, to: number): Row[] {
  return spliced(
    spliced(rows, from, 1),
    clamp(to, 0, rows.length - 1),
    0,
    rows.slice(from, from + 1),
  );
}
