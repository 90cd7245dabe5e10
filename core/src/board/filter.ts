import type { Tables } from '../records/tables';
import { boardLabels, hasLabel } from './labels';
import { isLate } from './lateness';
import { cardsInColumn, columnsInOrder } from './order';
import type { Column, WorkCard } from './records';

/** A card must pass all three. It passes a list by having any of it. */
export interface BoardFilter {
  lateOnly: boolean;
  labels: string[];
  ownerIds: string[];
}

export interface ShownColumn {
  column: Column;
  cards: WorkCard[];
  /** Hidden cards included. */
  total: number;
}

export const NO_FILTER: BoardFilter = { lateOnly: false, labels: [], ownerIds: [] };

export function isFiltering({ lateOnly, labels, ownerIds }: BoardFilter): boolean {
  return lateOnly || labels.length > 0 || ownerIds.length > 0;
}

/** A label that has been renamed or deleted could no longer be unticked. */
export function withoutLostLabels(
  filter: BoardFilter,
  tables: Pick<Tables, 'labels' | 'work-cards'>,
): BoardFilter {
  if (filter.labels.length === 0) return filter;
  const names = boardLabels(tables).map(({ name }) => name);
  return { ...filter, labels: filter.labels.filter(name => hasLabel(names, name)) };
}

export function filterBoard(
  tables: Pick<Tables, 'columns' | 'work-cards'>,
  { lateOnly, labels, ownerIds }: BoardFilter,
  now: number,
): ShownColumn[] {
  const columns = columnsInOrder(tables);
  const passes = (card: WorkCard): boolean =>
    (!lateOnly || isLate(card, columns.at(-1)?.id, now)) &&
    (labels.length === 0 || labels.some(name => hasLabel(card.labels, name))) &&
    (ownerIds.length === 0 || ownerIds.some(id => card.ownerIds.includes(id)));
  return columns.map(column => {
    const cards = cardsInColumn(tables, column.id);
    return { column, cards: cards.filter(passes), total: cards.length };
  });
}
