import { cardMarkdown, cardSchema, cardText, type Fields } from '@corkloom/core';
import type { QueuedWrite } from '../store/queueSlice';

const WORDED_FIELDS = ['name', 'title', 'label', 'text', 'description'];

/** Everything that someone typed in these writes: the latest wording of each record. */
export function wordsIn(writes: QueuedWrite[]): string {
  const records = new Map<string, Fields>();
  for (const { operations, surroundings } of writes) {
    for (const operation of operations) {
      if (operation.action === 'delete') continue;
      const kind = surroundings[operation.id]?.kind ?? records.get(operation.id)?.kind;
      records.set(operation.id, { ...records.get(operation.id), kind, ...operation.fields });
    }
  }
  const fileNames = writes.map(({ upload }) => upload?.name);
  return [...records.values()]
    .flatMap(({ kind, content, ...fields }) => {
      const card = content ? cardSchema.safeParse({ kind, content }).data : undefined;
      if (card && fileNames.includes(cardText(card))) return [];
      return card ? cardMarkdown(card) : WORDED_FIELDS.map(field => fields[field]);
    })
    .filter(words => typeof words === 'string' && words.trim())
    .join('\n\n');
}
