import type { Tables } from '../records/tables';
import { lastColumnIdOf } from './order';
import type { WorkCard } from './records';

export function isLate(
  { dueAt, doneAt, columnId }: WorkCard,
  lastColumnId: string | undefined,
  now: number,
): boolean {
  return dueAt !== null && Date.parse(dueAt) < now && doneAt === null && columnId !== lastColumnId;
}

export function lateWork(tables: Tables, now: number): WorkCard[] {
  const lastColumnId = lastColumnIdOf(tables);
  return Object.values(tables['work-cards']).filter(card => isLate(card, lastColumnId, now));
}
