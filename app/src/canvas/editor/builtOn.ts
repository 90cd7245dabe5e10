import {
  arrowEndId,
  fieldsOf,
  isEqual,
  keptIn,
  type AnyRecord,
  type Operation,
  type Tables,
} from '@corkloom/core';

function wordsOf(record: AnyRecord): unknown[] {
  const { content, title, label } = fieldsOf(record);
  return [content, title, label, ...keptIn(record).map(({ value }) => value)];
}

export function wasWrittenIn(then?: AnyRecord, now?: AnyRecord): boolean {
  return !!then && !!now && !isEqual(wordsOf(then), wordsOf(now));
}

/** Whether these would delete a record that has been written in, or joined to, since a step `left` it. */
export function deletesLaterWork(
  operations: Operation[],
  left: ReadonlyMap<string, AnyRecord>,
  tables: Tables,
): boolean {
  const doomed = operations.filter(({ action }) => action === 'delete');
  if (doomed.length === 0) return false;
  const ownIds = new Set(operations.map(({ id }) => id));
  const joinedIds = new Set(
    Object.values(tables.arrows)
      .filter(({ id }) => !ownIds.has(id))
      .flatMap(arrow => [arrowEndId(arrow, 'from'), arrowEndId(arrow, 'to')]),
  );
  return doomed.some(
    ({ resource, id }) => joinedIds.has(id) || wasWrittenIn(left.get(id), tables[resource][id]),
  );
}
