import isEqual from 'fast-deep-equal';
import { stepped } from '../cards/counter';

export interface Merged {
  value: unknown;
  /** True when something of theirs had to give way. */
  overwrote: boolean;
}

type Plain = Record<string, unknown>;
type Row = Plain & { id: string };

/** A number under this key is a tally: changes made at the same time add up. */
const TALLY_KEY = 'count';

/** A timer's run, and a card's file. If both sides change a `leading` key, all of these come from one. */
const UNITS = [
  { leading: ['startedAt', 'elapsedMs'], following: [] },
  { leading: ['path'], following: ['name', 'mimeType', 'bytes', 'aspectRatio'] },
];

function isPlain(value: unknown): value is Plain {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isRows(value: unknown): value is Row[] {
  return Array.isArray(value) && value.every(row => isPlain(row) && typeof row.id === 'string');
}

/** Reapplies the change from `base` to `mine` over `theirs`. Where both changed one thing, mine wins. */
export function mergeValues(base: unknown, mine: unknown, theirs: unknown, key = ''): Merged {
  if (isEqual(base, theirs)) return { value: mine, overwrote: false };
  if (isEqual(base, mine)) return { value: theirs, overwrote: false };
  if (
    key === TALLY_KEY &&
    typeof base === 'number' &&
    typeof mine === 'number' &&
    typeof theirs === 'number'
  ) {
    return { value: stepped(theirs, stepped(mine, -base)), overwrote: false };
  }
  if (isPlain(base) && isPlain(mine) && isPlain(theirs)) return mergeKeys(base, mine, theirs);
  if (isRows(base) && isRows(mine) && isRows(theirs)) return mergeRows(base, mine, theirs);
  return { value: mine, overwrote: theirs !== undefined && !isEqual(mine, theirs) };
}

function mergeKeys(base: Plain, mine: Plain, theirs: Plain): Merged & { value: Plain } {
  const contested = UNITS.filter(({ leading }) =>
    [mine, theirs].every(side => leading.some(key => !isEqual(base[key], side[key]))),
  ).flatMap(({ leading, following }) => [...leading, ...following]);
  const merged = (key: string): Merged =>
    contested.includes(key)
      ? { value: mine[key], overwrote: !isEqual(mine[key], theirs[key]) }
      : mergeValues(base[key], mine[key], theirs[key], key);
  const parts = Object.keys({ ...theirs, ...mine }).map(key => [key, merged(key)] as const);
  return {
    value: Object.fromEntries(
      parts.flatMap(([key, { value }]) => (value === undefined ? [] : [[key, value]])),
    ),
    overwrote: parts.some(([, part]) => part.overwrote),
  };
}

function mergeRows(base: Row[], mine: Row[], theirs: Row[]): Merged {
  const byId = (rows: Row[]): Plain => Object.fromEntries(rows.map(row => [row.id, row]));
  const ids = (rows: Row[]): string[] => rows.map(row => row.id);
  const { value, overwrote } = mergeKeys(byId(base), byId(mine), byId(theirs));
  const order = wasReordered(ids(base), ids(mine))
    ? weave(ids(mine), ids(theirs))
    : weave(ids(theirs), ids(mine));
  return { value: order.flatMap(id => value[id] ?? []), overwrote };
}

function wasReordered(before: string[], after: string[]): boolean {
  return !isEqual(
    before.filter(id => after.includes(id)),
    after.filter(id => before.includes(id)),
  );
}

/** Keeps the order of `leading`, and puts each id that only `other` has after its neighbour there. */
function weave(leading: string[], other: string[]): string[] {
  const order = [...leading];
  let position = 0;
  for (const id of other) {
    const found = order.indexOf(id);
    if (found === -1) order.splice(position++, 0, id);
    else position = found + 1;
  }
  return order;
}
