import { filesNamedIn, RESOURCES } from '@corkloom/core';
import { isUpload, ownerIdOf, scopeIdOf, type QueuedWrite } from '../store/queueSlice';

export function filesNamedBy({ operations }: Pick<QueuedWrite, 'operations'>): string[] {
  return operations.flatMap(operation =>
    operation.action === 'delete' ? [] : filesNamedIn(operation.resource, operation.fields),
  );
}

/** The project, records and files that must be on the server before this write. */
export function idsNeededBy(write: QueuedWrite): unknown[] {
  const named = write.operations.flatMap(operation =>
    operation.action === 'delete'
      ? [operation.id]
      : [
          operation.id,
          ...RESOURCES[operation.resource].references.map(({ field }) => operation.fields[field]),
        ],
  );
  return [
    write.upload ? ownerIdOf(write.upload.owner) : write.placeId,
    ...named,
    ...filesNamedBy(write),
  ];
}

export function idsMadeBy({ id, upload, operations }: QueuedWrite): string[] {
  return upload ? [id] : operations.flatMap(made => (made.action === 'create' ? made.id : []));
}

/** Writes that have to wait, and the test of whether a later one could change their outcome, or they its. */
class Waiting {
  private readonly made = new Set<unknown>();
  private readonly needed = new Set<unknown>();
  private readonly changed = new Set<string>();
  /** Scopes where a deletion is waiting. A later creation may need the room that it frees. */
  private readonly freeing = new Set<string>();

  add(write: QueuedWrite): void {
    for (const id of idsMadeBy(write)) this.made.add(id);
    for (const id of [...idsNeededBy(write), ...write.parentIds]) this.needed.add(id);
    for (const { action, id } of write.operations) {
      this.changed.add(id);
      if (action === 'delete') this.freeing.add(scopeIdOf(write));
    }
  }

  holdsUp(write: QueuedWrite): boolean {
    return (
      idsNeededBy(write).some(id => this.made.has(id)) ||
      write.operations.some(
        ({ action, id }) =>
          this.changed.has(id) ||
          (action === 'delete' && this.needed.has(id)) ||
          (action === 'create' && this.freeing.has(scopeIdOf(write))),
      )
    );
  }
}

/** The uploads whose owners exist, and the writes that need not wait for any upload. */
export function readyAmong(unsent: QueuedWrite[]): QueuedWrite[] {
  if (!unsent.some(isUpload)) return unsent;
  const waiting = new Waiting();
  for (const upload of unsent.filter(isUpload)) waiting.add(upload);
  const unborn = new Set(unsent.flatMap(idsMadeBy));
  return unsent.filter(write => {
    if (write.upload) return !unborn.has(ownerIdOf(write.upload.owner));
    const isHeld = waiting.holdsUp(write);
    if (isHeld) waiting.add(write);
    return !isHeld;
  });
}
