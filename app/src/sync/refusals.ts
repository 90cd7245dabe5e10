import { newId, RESOURCES, type Commit, type Operation } from '@corkloom/core';
import type { QueuedWrite, Reason } from '../store/queueSlice';
import { idsMadeBy, idsNeededBy } from './dependencies';

export function guardedFieldsIn(operation: Operation): string[] {
  if (operation.action === 'delete') return [];
  return RESOURCES[operation.resource].guarded.filter(
    field => operation.fields[field] !== undefined,
  );
}

/**
 * A refused write, and the later ones that need something which it would have created. A reason that
 * already has a group adds them to that one.
 */
export function refusedGroup(
  refused: QueuedWrite,
  later: QueuedWrite[],
  reason: Reason,
): QueuedWrite[] {
  const unborn = new Set<unknown>();
  const group: QueuedWrite[] = [];
  for (const write of [refused, ...later]) {
    if (write !== refused && !idsNeededBy(write).some(id => unborn.has(id))) continue;
    for (const id of idsMadeBy(write)) unborn.add(id);
    group.push({ ...write, refusal: { groupId: refused.id, ...reason } });
  }
  return group;
}

/**
 * The part of a committed write that the server passed over because its target was deleted, if that
 * is worth telling: something was made or written, or nothing else of the write took effect.
 */
export function skippedRemainder(write: QueuedWrite, { skipped }: Commit): QueuedWrite | undefined {
  const nothingApplied = skipped.length === write.operations.length;
  const operations = write.operations.filter(
    (operation, position) =>
      skipped.includes(position) &&
      operation.action !== 'delete' &&
      (nothingApplied || operation.action === 'create' || guardedFieldsIn(operation).length > 0),
  );
  if (!operations[0]) return undefined;
  // Grouped by record, so that a run of typing into a deleted card is one entry in Not saved.
  const refusal = {
    code: 'deleted',
    message: 'The record has been deleted.',
    groupId: operations[0].id,
  } as const;
  return { ...write, id: newId(), operations, attempted: false, refusal };
}
