import {
  arrowEndId,
  fieldsOf,
  isEqual,
  type AnyRecord,
  type Operation,
  type Tables,
} from '@corkloom/core';

function wordsOf(record: AnyRecord): unknown {
  const { content, title, label } = fieldsOf(record);
  return content ?? title ?? label;
}

/** Of the records that a step would delete, those that have been written in or joined to since it `left` them. */
export function idsBuiltOn(
  operations: Operation[],
  left: ReadonlyMap<string, AnyRecord>,
  tables: Tables,
): Set<string> {
  const doomed = operations.filter(({ action }) => action === 'delete');
  if (doomed.length === 0) return new Set();
  const ownIds = new Set(operations.map(({ id }) => id));
  const joinedIds = new Set(
    Object.values(tables.arrows)
      .filter(({ id }) => !ownIds.has(id))
      .flatMap(arrow => [arrowEndId(arrow, 'from'), arrowEndId(arrow, 'to')]),
  );
  const isBuiltOn = ({ resource, id }: Operation): boolean => {
    const [then, now] = [left.get(id), tables[resource][id]];
    return joinedIds.has(id) || (!!then && !!now && !isEqual(wordsOf(then), wordsOf(now)));
  };
  const ids = new Set(doomed.filter(isBuiltOn).map(({ id }) => id));
  // An arrow that stays needs its ends.
  for (const arrow of [...ids].flatMap(id => tables.arrows[id] ?? []))
    ids.add(arrowEndId(arrow, 'from')).add(arrowEndId(arrow, 'to'));
  return ids;
}
