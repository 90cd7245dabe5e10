import type { Column, WorkCard } from '../records/boardResources';
import type { Tables } from '../records/tables';

export function columnsInOrder({ columns }: Pick<Tables, 'columns'>): Column[] {
  return Object.values(columns).sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

export function isLate(
  { dueAt, doneAt, columnId }: WorkCard,
  lastColumnId: string | undefined,
  now: number,
): boolean {
  return dueAt !== null && Date.parse(dueAt) < now && doneAt === null && columnId !== lastColumnId;
}

export function lateWork(tables: Tables, now: number): WorkCard[] {
  const lastColumnId = columnsInOrder(tables).at(-1)?.id;
  return Object.values(tables['work-cards']).filter(card => isLate(card, lastColumnId, now));
}
