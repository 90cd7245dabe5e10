import { z } from 'zod';
import { escapeMarkdown } from '../markdown';
import { defineCardKind } from './definition';
import { fitsOneCard, newRowId, ROW_CAPS, rowIdField, rowsField, TOO_MUCH_TEXT } from './rows';
import { inBold, joined, lineField } from './wording';

export interface ChecklistItem {
  id: string;
  text: string;
  done: boolean;
}

const itemSchema = z.strictObject({
  id: rowIdField.optional(),
  text: lineField,
  done: z.boolean().default(false),
});

/** A blank row is only a place to type, and so no work to be done. */
function written(items: ChecklistItem[]): ChecklistItem[] {
  return items.filter(({ text }) => text.trim());
}

export const checklist = defineCardKind({
  schema: z.strictObject({
    title: lineField,
    items: rowsField(itemSchema, 'i', ROW_CAPS.rows)
      .refine(items => fitsOneCard(items.map(({ text }) => text)), TOO_MUCH_TEXT)
      .prefault([{}]),
  }),
  size: { w: 220, h: 104 },
  toText: ({ title, items }) => joined([title, ...items.map(({ text }) => text)]),
  toMarkdown({ title, items }) {
    const lines = written(items).map(
      ({ text, done }) => `- [${done ? 'x' : ' '}] ${escapeMarkdown(text)}`,
    );
    return joined([inBold(title), joined(lines)], '\n\n');
  },
  progress({ items }) {
    const tasks = written(items);
    return { done: tasks.filter(({ done }) => done).length, total: tasks.length };
  },
});

export function newChecklistItem(): ChecklistItem {
  return { id: newRowId(), text: '', done: false };
}

/** What an item becomes when its text is changed. Pasted lines are an item each, without their bullets. */
export function retypedItem(item: ChecklistItem, typed: string): ChecklistItem[] {
  const lines = typed.split(/[\r\n]+/).filter(line => line.trim());
  if (lines.length < 2) return [{ ...item, text: typed.replace(/[\r\n]/g, '') }];
  return lines.map((line, position) => {
    const [marks = '', box] = /^\s*(?:[-*•]\s+)?(?:\[([ x])\]\s+)?/i.exec(line) ?? [];
    const { id, done } = position === 0 ? item : newChecklistItem();
    return { id, text: line.slice(marks.length), done: box ? box !== ' ' : done };
  });
}
