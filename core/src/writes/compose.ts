import isEqual from 'fast-deep-equal';
import { RESOURCES } from '../records/resources';
import type { Operation, UpdateOperation } from './operation';

function carriesOn(earlier: Operation, later: UpdateOperation): boolean {
  if (earlier.action === 'delete' || later.dismiss !== undefined) return false;
  if (earlier.action === 'create') return true;
  // A sum's base belongs to its own update.
  if (RESOURCES[later.resource].summed && (earlier.base ?? later.base)) return false;
  // A base that differs from the earlier value has someone else's change in it, and must stay apart.
  return Object.entries(later.base ?? {}).every(
    ([field, seen]) => !(field in earlier.fields) || isEqual(earlier.fields[field], seen),
  );
}

/** One write with the effect of two, when the later only updates records that the earlier wrote. */
export function composeWrites(
  earlier: readonly Operation[],
  later: readonly Operation[],
): Operation[] | undefined {
  const composed = [...earlier];
  const positions = new Map(
    earlier.map(({ resource, id }, position) => [`${resource}/${id}`, position]),
  );
  for (const next of later) {
    const position = positions.get(`${next.resource}/${next.id}`) ?? -1;
    const first = composed[position];
    if (!first || first.action === 'delete' || next.action !== 'update' || !carriesOn(first, next))
      return undefined;
    const fields = { ...first.fields, ...next.fields };
    // What the earlier write set never reaches the server, so it cannot be a base there.
    const bases = Object.entries(next.base ?? {}).filter(([field]) => !(field in first.fields));
    composed[position] =
      first.action === 'create'
        ? { ...first, fields }
        : { ...first, fields, base: { ...Object.fromEntries(bases), ...first.base } };
  }
  return composed;
}
