import {
  cardMarkdown,
  cardSchema,
  cardText,
  type Contact,
  type Fields,
  type Money,
} from '@corkloom/core';
import type { QueuedWrite } from '../store/queueSlice';

const HEADINGS = ['name', 'title', 'label', 'phone', 'email'];
const BODIES = ['text', 'description', 'caption', 'summary', 'terms', 'notes'];
const DATES = ['at', 'dueAt', 'paidAt', 'followUpAt'] as const;

/** How the reader's language writes what is not text. */
export interface Wording {
  money(money: Money): string;
  date(field: (typeof DATES)[number], value: string): string;
}

type Entered = Fields &
  Partial<Money> & {
    contacts?: Partial<Contact>[];
    checklist?: { text: string; done?: boolean }[];
    labels?: string[];
  };

function joined(parts: unknown[], separator: string): string {
  return parts.filter(part => typeof part === 'string' && part.trim()).join(separator);
}

function linesOf(fields: Entered, wording: Wording): unknown[] {
  const { amount, currency, contacts = [], checklist = [], labels = [] } = fields;
  return [
    ...[...HEADINGS, ...BODIES].map(field => fields[field]),
    amount && currency && wording.money({ amount, currency }),
    ...DATES.map(field => fields[field] && wording.date(field, fields[field] as string)),
    ...contacts.map(({ name, role, phone, email }) => joined([name, role, phone, email], ' · ')),
    ...checklist.map(({ text, done }) => `- [${done ? 'x' : ' '}] ${text}`),
    joined(labels, ' · '),
  ];
}

/** Everything that someone entered in these writes: the latest wording of each record. */
export function wordsIn(writes: QueuedWrite[], wording: Wording): string {
  const records = new Map<string, Fields>();
  for (const { operations, surroundings } of writes) {
    for (const operation of operations) {
      if (operation.action === 'delete') continue;
      // Content cannot be read without its kind, nor an amount without its currency.
      const { kind, currency } = { ...records.get(operation.id), ...surroundings[operation.id] };
      records.set(operation.id, {
        ...records.get(operation.id),
        kind,
        currency,
        ...operation.fields,
      });
    }
  }
  const fileNames = writes.map(({ upload }) => upload?.name);
  const paragraphs = [...records.values()].map(({ kind, content, ...fields }) => {
    const card = content ? cardSchema.safeParse({ kind, content }).data : undefined;
    if (!card) return joined(linesOf(fields, wording), '\n');
    return !fileNames.includes(cardText(card)) && cardMarkdown(card);
  });
  // Each open tab may have rescued the same draft.
  return joined([...paragraphs, ...new Set(writes.map(({ words }) => words))], '\n\n');
}
