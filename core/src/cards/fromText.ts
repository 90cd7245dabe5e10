import type { Size } from '../canvas/geometry';
import type { CardBody } from './kinds';
import { note } from './note';
import { table, type Table } from './table';
import { columnLooks, withCellsPasted } from './tableEdits';
import { recogniseAddress } from './typed/address';
import { parseCells } from './typed/cells';

const LONG_NOTE = { length: 280, w: 360 };

function tableIn(text: string): Table | undefined {
  const grid = parseCells(text);
  const width = grid[0]?.length ?? 0;
  // Lines that are merely indented with tabs are ragged, or have nothing in their first column.
  if (width < 2 || grid.some(line => line.length !== width) || !grid.some(([first]) => first))
    return undefined;
  const empty = { hasHeader: grid.length > 1, columns: [], rows: [] };
  return table.schema.safeParse(withCellsPasted(empty, { rows: 0, columns: 0 }, grid)).data;
}

/** The card that suits pasted or dropped text. Cells that no table can hold stay whole, as a note. */
export function cardFromText(text: string): CardBody & { size?: Size } {
  const url = text.trim();
  if (!/\s/.test(url) && recogniseAddress(url))
    return { kind: 'link', content: { url, title: '' } };

  const content = text.includes('\t') && tableIn(text);
  if (content) {
    const w = columnLooks(content).reduce((sum, { width }) => sum + width, 0);
    return {
      kind: 'table',
      content,
      size: { w: Math.max(table.size.w, w), h: content.rows.length * 31 + 1 },
    };
  }
  const w = text.length > LONG_NOTE.length ? LONG_NOTE.w : note.size.w;
  return { kind: 'note', content: { text }, size: { ...note.size, w } };
}
