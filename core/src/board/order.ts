import type { Tables } from '../records/tables';
import type { Column, WorkCard } from './records';

export const CARD_ORDER_STEP = 1024;

type Ordered = Pick<Column, 'id' | 'order'>;

/** Two people can choose one place at once. The id then decides, alike on every device. */
export function byOrder(a: Ordered, b: Ordered): number {
  return a.order - b.order || (a.id < b.id ? -1 : 1);
}

export function columnsInOrder({ columns }: Pick<Tables, 'columns'>): Column[] {
  return Object.values(columns).sort(byOrder);
}

export function lastColumnIdOf(tables: Pick<Tables, 'columns'>): string | undefined {
  return columnsInOrder(tables).at(-1)?.id;
}

export function cardsInColumn(tables: Pick<Tables, 'work-cards'>, columnId: string): WorkCard[] {
  return Object.values(tables['work-cards'])
    .filter(card => card.columnId === columnId)
    .sort(byOrder);
}
