import { newChecklistItem, reordered, ROW_CAPS, spliced, type ChecklistItem } from '@corkloom/core';
import type { CardViewProps } from '../cardView';

/** No item's id has a dot in it. */
export const TITLE = '.title';

export interface ChecklistEditing {
  add: (at: number) => void;
  /** Puts any number of items in the place of one. */
  replace: (at: number, items: ChecklistItem[]) => void;
  move: (from: number, to: number) => void;
  /** Ends the editing, and drops the blank row that it ended on. */
  finish: (at: number) => void;
}

export function checklistEditing({
  content: { title, items },
  onChange,
  onEdit,
  onDone,
}: CardViewProps<'checklist'>): ChecklistEditing {
  const splice = (at: number, count: number, added: ChecklistItem[]): void => {
    const next = spliced(items, at, count, added);
    onChange({ title, items: next });
    if (added.length !== count && next.length <= ROW_CAPS.rows)
      onEdit((added.at(-1) ?? next[at - 1] ?? next[0])?.id ?? TITLE);
  };
  return {
    add: at => splice(at, 0, [newChecklistItem()]),
    replace: (at, added) => splice(at, 1, added),
    move: (from, to) => onChange({ title, items: reordered(items, from, to) }),
    finish(at) {
      if (items.length > 1) onChange({ title, items: spliced(items, at, 1) });
      onDone();
    },
  };
}
