import type { Fields, Settling, Written } from '../records/definition';
import type { Tables } from '../records/tables';
import { Refusal } from '../refusal';
import { byOrder, CARD_ORDER_STEP, lastColumnIdOf } from './order';
import { BOARD_CAPS, columnSchema, type BoardLabel, type Column, type WorkCard } from './records';

function requireWithinCap(resource: 'columns' | 'labels', { all }: Settling): void {
  if (all(resource).length > BOARD_CAPS[resource])
    throw new Refusal('invalid', `A board holds at most ${BOARD_CAPS[resource]} ${resource}.`);
}

export function settleLabels(_written: Written<BoardLabel>[], write: Settling): BoardLabel[] {
  requireWithinCap('labels', write);
  return [];
}

export function objectToDeleting({ id }: Column, before: Tables): string | undefined {
  return id === lastColumnIdOf(before)
    ? 'The last column holds finished work. It can be renamed, but not deleted.'
    : undefined;
}

/** A new column without an order follows the others, and the last column moves on to stay last. */
export function settleColumns(written: Written<Column>[], write: Settling): Column[] {
  requireWithinCap('columns', write);
  const columns = write.all('columns');
  const lastId = lastColumnIdOf(write.before);
  const last = columns.find(({ id }) => id === lastId);
  const unplaced = written
    .filter(({ previous, given }) => !previous && given.order === undefined)
    .map(({ record }) => record);
  const placed = columns.filter(column => column !== last && !unplaced.includes(column));

  let highest = Math.max(-1, ...placed.map(({ order }) => order));
  const settled = unplaced.map(column => ({ ...column, order: ++highest }));
  if (last && last.order <= highest) settled.push({ ...last, order: ++highest });
  if (!columnSchema.shape.order.safeParse(highest).success)
    throw new Refusal('invalid', 'order: Too big to leave a place for the last column');
  return settled;
}

/** Whether a card with these fields may go to the end of a column, which only the other cards can tell. */
export function needsPlacing({ columnId, order }: Fields, { columns }: Tables): boolean {
  return typeof columnId === 'string' && (order === undefined || !columns[columnId]);
}

/** Gives each card a column that exists, a place in it, and the `doneAt` that goes with it. */
export function settleWorkCards(written: Written<WorkCard>[], write: Settling): WorkCard[] {
  const columnIds = write
    .all('columns')
    .sort(byOrder)
    .map(({ id }) => id);
  const lastId = columnIds.at(-1);
  const ends = new Map<string, number>();
  for (const { columnId, order } of write.all('work-cards'))
    ends.set(columnId, Math.max(order, ends.get(columnId) ?? 0));

  const isHoused = ({ record }: Written<WorkCard>): boolean => columnIds.includes(record.columnId);
  const homeless = written
    .filter(card => !isHoused(card))
    .sort((a, b) => byOrder(a.record, b.record));

  return [...written.filter(isHoused), ...homeless].map(({ record, previous, given }) => {
    const columnId = [record.columnId, previous?.columnId, columnIds[0]].find(
      id => id && columnIds.includes(id),
    );
    if (!columnId) throw new Refusal('invalid', 'columnId: The board has no column.');
    const isDiverted = columnId !== record.columnId;
    const hasArrived = columnId !== previous?.columnId;

    let { order, doneAt } = isDiverted && previous ? previous : record;
    if (hasArrived && (isDiverted || given.order === undefined)) {
      order = (ends.get(columnId) ?? 0) + CARD_ORDER_STEP;
      ends.set(columnId, order);
    }
    if (columnId !== lastId && previous?.columnId === lastId) doneAt = null;
    if (columnId === lastId && (!doneAt || (hasArrived && !given.doneAt)))
      doneAt = (!hasArrived && previous?.doneAt) || new Date(write.timestamp).toISOString();
    return { ...record, columnId, order, doneAt };
  });
}
