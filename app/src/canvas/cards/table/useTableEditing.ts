import {
  cellsTyped,
  clamp,
  makeRoomFor,
  ROW_CAPS,
  withCellsPasted,
  withLineAdded,
  withLineMoved,
  withLineRemoved,
  type CellPlace,
  type Table,
  type TableAxis,
} from '@corkloom/core';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../../components/Prompts';
import { useEditor } from '../../context';
import type { CardInputProps } from '../../parts/CardInput';
import type { CardViewProps } from '../cardView';

export interface TableEditing {
  /** The cell that has the caret. */
  at: CellPlace;
  input: Pick<CardInputProps, 'onChangeText' | 'onEnter' | 'onKeys'>;
  add: (axis: TableAxis, offset: 0 | 1) => void;
  move: (axis: TableAxis, by: -1 | 1) => void;
  remove: (axis: TableAxis) => void;
}

const NARROWEST_COLUMN = 80;

/** By ids, so that the caret stays with its cell when rows and columns move. */
export function cellField(rowId = '', columnId = ''): string {
  return `${rowId}.${columnId}`;
}

function fieldAt(table: Table, at: CellPlace): string {
  const idAlong = (axis: TableAxis): string | undefined =>
    table[axis][clamp(at[axis], 0, table[axis].length - 1)]?.id;
  return cellField(idAlong('rows'), idAlong('columns'));
}

export function useTableEditing({
  id,
  content,
  field = '',
  onChange,
  onEdit,
  onDone,
}: CardViewProps<'table'>): TableEditing {
  const { t } = useTranslation('cards');
  const { toast } = usePrompts();
  const editor = useEditor();
  const { rows, columns } = content;
  const [rowId, columnId] = field.split('.');
  const at = {
    rows: Math.max(
      0,
      rows.findIndex(row => row.id === rowId),
    ),
    columns: Math.max(
      0,
      columns.findIndex(column => column.id === columnId),
    ),
  };

  const widen = (w: number): void => {
    const node = editor.scene.nodes.get(id);
    if (!node || node.rect.w >= w) return;
    editor.edit(
      edit => {
        edit.reshape(node, { ...node.rect, w });
        edit.file(node, node.parentId);
        makeRoomFor(edit, id);
      },
      { group: editor.typing.session.get()?.group },
    );
  };
  const change = (next: Table | undefined, caret?: CellPlace): void => {
    if (!next || next.rows.length > ROW_CAPS.rows || next.columns.length > ROW_CAPS.columns)
      return toast(t('table.full', ROW_CAPS));
    if (next.columns.length > columns.length) widen(next.columns.length * NARROWEST_COLUMN);
    onChange(next);
    if (caret) onEdit(fieldAt(next, caret));
  };
  const move: TableEditing['move'] = (axis, by) =>
    change(withLineMoved(content, axis, at[axis], at[axis] + by), { ...at, [axis]: at[axis] + by });

  /** Past the last row comes a new one, unless the last is blank: that ends the editing. */
  const goTo = (place: CellPlace): void => {
    if (place.rows < rows.length) onEdit(fieldAt(content, place));
    else if (Object.keys(rows.at(-1)?.cells ?? {}).length === 0) onDone();
    else change(withLineAdded(content, 'rows', rows.length), place);
  };
  const step = (by: number): void => {
    const next = Math.max(0, at.rows * columns.length + at.columns + by);
    goTo({ rows: Math.floor(next / columns.length), columns: next % columns.length });
  };

  return {
    at,
    move,
    add: (axis, offset) =>
      change(withLineAdded(content, axis, at[axis] + offset), { ...at, [axis]: at[axis] + offset }),
    remove: axis => change(withLineRemoved(content, axis, at[axis]), at),
    input: {
      onChangeText(typed) {
        const before = rows[at.rows]?.cells[columns[at.columns]?.id ?? ''] ?? '';
        change(withCellsPasted(content, at, cellsTyped(before, typed)));
      },
      onEnter: () => goTo({ ...at, rows: at.rows + 1 }),
      onKeys: {
        Tab: () => step(1),
        'Shift+Tab': () => step(-1),
        'Alt+ArrowUp': () => move('rows', -1),
        'Alt+ArrowDown': () => move('rows', 1),
        'Alt+Shift+ArrowUp': () => move('columns', -1),
        'Alt+Shift+ArrowDown': () => move('columns', 1),
      },
    },
  };
}
