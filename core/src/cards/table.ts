import { z } from 'zod';
import { CAPS } from '../caps';
import { escapeMarkdown } from '../markdown';
import { textField } from '../records/fields';
import { defineCardKind } from './definition';
import { fitsOneCard, ROW_CAPS, rowIdField, rowsField, TOO_MUCH_TEXT } from './rows';
import { joined } from './wording';

export interface Table {
  hasHeader: boolean;
  columns: { id: string }[];
  /** Cells are keyed by their column's id, so that edits to different cells merge. */
  rows: { id: string; cells: Record<string, string> }[];
}

export function withoutBlanks(cells: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(cells).filter(([, text]) => text));
}

const rowSchema = z.strictObject({
  id: rowIdField.optional(),
  cells: z.record(rowIdField, textField(CAPS.lineLength)).transform(withoutBlanks).default({}),
});

/** Merged edits can leave words in a column that someone else removed, or no row or column at all. */
function madeWhole({ hasHeader, columns, rows }: Table): Table {
  const written = rows.flatMap(({ cells }) => Object.keys(cells));
  const ids = [...new Set([...columns.map(({ id }) => id), ...[...new Set(written)].sort()])];
  return {
    hasHeader,
    columns: (ids.length > 0 ? ids : ['c1']).map(id => ({ id })),
    rows: rows.length > 0 ? rows : [{ id: 'r1', cells: {} }],
  };
}

export function gridOf({ columns, rows }: Table): string[][] {
  return rows.map(({ cells }) => columns.map(({ id }) => cells[id] ?? ''));
}

export const table = defineCardKind({
  schema: z
    .strictObject({
      hasHeader: z.boolean().default(true),
      columns: rowsField(
        z.strictObject({ id: rowIdField.optional() }),
        'c',
        ROW_CAPS.columns,
      ).prefault([{}, {}]),
      rows: rowsField(rowSchema, 'r', ROW_CAPS.rows).prefault([{}, {}, {}]),
    })
    .transform(madeWhole)
    .refine(
      ({ columns }) => columns.length <= ROW_CAPS.columns,
      `Too big: expected at most ${ROW_CAPS.columns} columns`,
    )
    .refine(
      ({ rows }) => fitsOneCard(rows.flatMap(({ cells }) => Object.values(cells))),
      TOO_MUCH_TEXT,
    ),
  size: { w: 240, h: 94 },
  toText: content => joined(gridOf(content).map(cells => joined(cells, ' · '))),
  toMarkdown(content) {
    const lines = gridOf(content).map(cells => cells.map(escapeMarkdown));
    // Markdown has no table without a header, so that one gets a blank header.
    if (!content.hasHeader) lines.unshift(content.columns.map(() => ''));
    lines.splice(
      1,
      0,
      content.columns.map(() => '---'),
    );
    return lines.map(cells => `| ${cells.join(' | ')} |`).join('\n');
  },
});
