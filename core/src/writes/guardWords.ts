import isEqual from 'fast-deep-equal';
import type { Fields } from '../records/resources';
import type { Guarded } from '../records/stamps';
import { mergeValues, type Merged } from './merge';
import type { UpdateOperation } from './operation';

const MOST_KEPT_VALUES = 20;

/** Gives a value as the field would store it, or undefined if the field cannot hold it. */
type Check = (field: string, value: unknown) => unknown;

function resolveField(
  current: Fields & Guarded,
  { fields, base, basedOn = Infinity }: UpdateOperation,
  field: string,
  check: Check,
): Merged {
  const [seen, mine, theirs] = [base?.[field], fields[field], current[field]];
  const writtenAt = current.editedAt[field] ?? Number(current.createdAt);
  const sawTheirs = seen === undefined ? writtenAt <= basedOn : isEqual(theirs, seen);
  if (sawTheirs) return { value: mine, overwrote: false };

  const checkedBase = seen === undefined ? undefined : check(field, seen);
  if (checkedBase !== undefined) {
    const merged = mergeValues(checkedBase, mine, theirs);
    // Two sound values can merge into one that is not, such as a list that is too long.
    const value = check(field, merged.value);
    if (value !== undefined) return { ...merged, value };
  }
  return { value: mine, overwrote: !isEqual(mine, theirs) };
}

/** Resolves an update's guarded fields against the record, keeping any unseen value that gives way. */
export function guardWords(
  current: Fields & Guarded,
  operation: UpdateOperation,
  guarded: string[],
  timestamp: number,
  check: Check,
): Guarded & { values: Fields } {
  const values: Fields = {};
  const editedAt = { ...current.editedAt };
  let replaced = current.replaced.filter(kept => kept.replacedAt !== operation.dismiss);

  for (const field of guarded.filter(name => operation.fields[name] !== undefined)) {
    const { value, overwrote } = resolveField(current, operation, field, check);
    values[field] = value;
    editedAt[field] = timestamp;
    // A kept value that this write restores, or carries on from, needs no more keeping.
    replaced = replaced.filter(
      kept =>
        kept.field !== field ||
        !(isEqual(kept.value, value) || isEqual(kept.value, operation.base?.[field])),
    );
    // Each is dismissed by this number, so two that one write keeps must not share it.
    const replacedAt = Math.max(timestamp, ...replaced.map(kept => kept.replacedAt + 1));
    if (overwrote) replaced.push({ field, value: current[field], replacedAt });
  }
  return { values, editedAt, replaced: replaced.slice(-MOST_KEPT_VALUES) };
}
