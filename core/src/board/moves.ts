import { spliced } from '../cards/rows';
import type { Tables } from '../records/tables';
import { update, type Operation } from '../writes/operation';
import { CARD_ORDER_STEP, cardsInColumn, lastColumnIdOf } from './order';
import type { WorkCard } from './records';

/** Named by neighbours and not by number, so that it holds when cards are hidden or have moved. */
export interface CardPlace {
  columnId: string;
  /** The cards that were seen below the place, nearest first. Without any it is the column's end. */
  aboveIds: readonly string[];
}

/** Carries the device's time, since the server may hear of the move days later. */
export function arrivalIn(
  tables: Tables,
  card: WorkCard,
  columnId: string,
  now: number,
): Pick<WorkCard, 'columnId' | 'doneAt'> {
  if (columnId === card.columnId) return { columnId, doneAt: card.doneAt };
  return {
    columnId,
    doneAt: columnId === lastColumnIdOf(tables) ? new Date(now).toISOString() : null,
  };
}

function orderBetween(low = -Infinity, high = Infinity): number | undefined {
  const candidates = [low / 2 + high / 2, low + CARD_ORDER_STEP, high - CARD_ORDER_STEP, 0];
  return candidates.find(order => low < order && order < high);
}

/** Writes the one card, and renumbers its new column only when no number is left at that place. */
export function moveWorkCard(
  tables: Tables,
  cardId: string,
  { columnId, aboveIds }: CardPlace,
  now: number,
): Operation[] {
  const card = tables['work-cards'][cardId];
  if (!card || !tables.columns[columnId]) return [];
  const column = cardsInColumn(tables, columnId);
  const others = column.filter(other => other !== card);
  const nextId = aboveIds.find(
    id => id !== cardId && tables['work-cards'][id]?.columnId === columnId,
  );
  const at = nextId ? others.findIndex(({ id }) => id === nextId) : others.length;
  if (column[at] === card) return [];

  const arrival = arrivalIn(tables, card, columnId, now);
  const free = orderBetween(others[at - 1]?.order, others[at]?.order);
  if (free !== undefined) return [update('work-cards', cardId, { ...arrival, order: free })];
  return spliced(others, at, 0, [card]).map(({ id }, position) =>
    update('work-cards', id, {
      ...(id === cardId && arrival),
      order: (position + 1) * CARD_ORDER_STEP,
    }),
  );
}

/** The gap nearest to `offset`, in a stack of things of these heights. */
export function nearestGap(heights: readonly number[], offset: number): number {
  let top = 0;
  for (const [at, height] of heights.entries()) {
    if (offset < top + height / 2) return at;
    top += height;
  }
  return heights.length;
}

/** From -1 to 1: how hard a pointer within `reach` of either end of a span asks it to scroll. */
export function edgePull(at: number, from: number, to: number, reach: number): number {
  const depth = (distance: number): number => Math.min(1, Math.max(0, 1 - distance / reach));
  return depth(to - at) - depth(at - from);
}
