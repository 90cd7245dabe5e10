import isEqual from 'fast-deep-equal';
import type { Fields } from '../records/resources';
import type { Guarded } from '../records/stamps';
import { mergeValues, type Merged } from './merge';
import type { UpdateOperation } from './operation';

const MOST_KEPT_VALUES = 20;

function resolveField(
  current: Fields & Guarded,
  operation: UpdateOperation,
  field: string,
): Merged {
  const { fields, base, basedOn = Infinity } = operation;
  if (base?.[field] !== undefined) return mergeValues(base[field], fields[field], current[field]);
  const unseen = (current.editedAt[field] ?? 0) > basedOn;
  return { value: fields[field], overwrote: unseen && !isEqual(fields[field], current[field]) };
}

/** Resolves an update's guarded fields against the record, keeping any unseen value that gives way. */
export function guardWords(
  current: Fields & Guarded,
  operation: UpdateOperation,
  guarded: string[],
  timestamp: number,
): Guarded & { values: Fields } {
  const values: Fields = {};
  const editedAt = { ...current.editedAt };
  let replaced = current.replaced.filter(kept => kept.replacedAt !== operation.dismiss);

  for (const field of guarded.filter(name => operation.fields[name] !== undefined)) {
    const { value, overwrote } = resolveField(current, operation, field);
    values[field] = value;
    editedAt[field] = timestamp;
    // A kept value that this write restores, or carries on from, needs no more keeping.
    replaced = replaced.filter(
      kept =>
        kept.field !== field ||
        !(isEqual(kept.value, value) || isEqual(kept.value, operation.base?.[field])),
    );
    if (overwrote) replaced.push({ field, value: current[field], replacedAt: timestamp });
  }
  return { values, editedAt, replaced: replaced.slice(-MOST_KEPT_VALUES) };
}
