import { clamp } from '../canvas/geometry';
import { newRowId, reordered, ROW_CAPS, spliced } from './rows';
import { withoutBlanks, type Table } from './table';
import { parseCells } from './typed/cells';

export type TableAxis = 'rows' | 'columns';
/** A cell's position along each axis. */
export type CellPlace = Record<TableAxis, number>;

export function withLineAdded(table: Table, axis: TableAxis, at: number): Table {
  const id = newRowId();
  return axis === 'rows'
    ? { ...table, rows: spliced(table.rows, at, 0, [{ id, cells: {} }]) }
    : { ...table, columns: spliced(table.columns, at, 0, [{ id }]) };
}

export function withLineMoved(table: Table, axis: TableAxis, from: number, to: number): Table {
  return { ...table, [axis]: reordered(table[axis], from, to) };
}

export function withLineRemoved(table: Table, axis: TableAxis, at: number): Table {
  if (axis === 'rows') return { ...table, rows: spliced(table.rows, at, 1) };
  const emptied = withCells(
    table,
    { rows: 0, columns: at },
    table.rows.map(() => ['']),
  );
  return { ...emptied, columns: spliced(table.columns, at, 1) };
}

/** Writes a block of cells from `at` on, adding the rows and columns that it needs. */
function withCells(table: Table, at: CellPlace, grid: string[][]): Table {
  const [columns, rows] = [[...table.columns], [...table.rows]];
  grid.forEach((line, down) => {
    const row = rows[at.rows + down] ?? { id: newRowId(), cells: {} };
    const cells: Record<string, string> = { ...row.cells };
    line.forEach((text, across) => {
      const column = (columns[at.columns + across] ??= { id: newRowId() });
      cells[column.id] = text;
    });
    rows[at.rows + down] = { id: row.id, cells: withoutBlanks(cells) };
  });
  return { ...table, columns, rows };
}

/** Undefined when the table would get too many rows or columns. */
export function withCellsPasted(table: Table, at: CellPlace, grid: string[][]): Table | undefined {
  const fits =
    at.rows + grid.length <= ROW_CAPS.rows &&
    grid.every(line => at.columns + line.length <= ROW_CAPS.columns);
  return fits ? withCells(table, at, grid) : undefined;
}

/**
 * The cells that a change of one cell's text stands for. A phone does not report a paste, so one is
 * known by the tabs or line breaks that arrive together with words.
 */
export function cellsTyped(before: string, after: string): string[][] {
  const shared = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shared && before[head] === after[head]) head += 1;
  while (head + tail < shared && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  const inserted = after.slice(head, after.length - tail);
  if (!/[\t\n]/.test(inserted) || !inserted.trim()) return [[after]];

  const grid = parseCells(inserted);
  const [first = [], last = []] = [grid[0], grid.at(-1)];
  first.unshift(after.slice(0, head) + (first.shift() ?? ''));
  last.push((last.pop() ?? '') + after.slice(after.length - tail));
  return grid;
}

const FIGURE = /^[-−+(]?\p{Sc}? ?[-−]?\p{Nd}[\p{Nd}.,٫٬\s]*[\p{Sc}%٪]?\)?$/u;

export interface ColumnLook {
  id: string;
  /** How wide it would like to be. */
  width: number;
  /** Figures line up at the column's end. */
  isFigures: boolean;
}

export function columnLooks({ hasHeader, columns, rows }: Table): ColumnLook[] {
  return columns.map(({ id }) => {
    const texts = rows.map(({ cells }) => cells[id]?.trim() ?? '');
    const body = texts.slice(hasHeader ? 1 : 0).filter(Boolean);
    // In steps of four letters, so that the columns do not shift at every keystroke.
    const steps = Math.ceil(Math.max(...texts.map(({ length }) => length)) / 4);
    return {
      id,
      width: 44 + 26 * clamp(steps, 2, 7),
      isFigures: body.length > 0 && body.every(text => FIGURE.test(text)),
    };
  });
}
