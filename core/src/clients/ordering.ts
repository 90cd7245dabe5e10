import type { Stamped } from '../records/stamps';

/** By a day or a time in ISO 8601. Ties fall the same way on every device. */
export function earliestFirst<Item extends Stamped>(
  items: readonly Item[],
  timeOf: (item: Item) => string | null,
): Item[] {
  return [...items].sort((a, b) => {
    const [ofA, ofB] = [timeOf(a) ?? '', timeOf(b) ?? ''];
    if (ofA !== ofB) return ofA < ofB ? -1 : 1;
    return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
  });
}
