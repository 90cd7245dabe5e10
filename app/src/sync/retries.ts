import { newId, Refusal, RESOURCES, type Operation, type Tables } from '@corkloom/core';
import type { AppState } from '../store/createStore';
import { predict } from '../store/overlay';
import {
  nextOrder,
  ownerIdOf,
  scopeIdOf,
  type QueueChange,
  type QueuedWrite,
  type Reason,
} from '../store/queueSlice';
import { CLIENT_RECORDS, PROJECT_LIST } from '../store/recordsSlice';
import { selectProject, selectTables } from '../store/selectors';
import { idsMadeBy, idsNeededBy } from './dependencies';
import { fieldsUnlike } from './losses';

/** A group, and those that wait to make what it needs, such as an arrow's other card. */
function withGroupsNeeded(queue: readonly QueuedWrite[], groupId: string): QueuedWrite[] {
  const groupIds = new Set([groupId]);
  for (const id of groupIds) {
    const group = queue.filter(({ refusal }) => refusal?.groupId === id);
    const needed = new Set(group.flatMap(idsNeededBy));
    for (const write of queue) {
      const { refusal } = write;
      const isWaiting = refusal?.limit !== undefined || refusal?.code === 'lost';
      if (isWaiting && idsMadeBy(write).some(made => needed.has(made)))
        groupIds.add(refusal.groupId);
    }
  }
  return queue.filter(({ refusal }) => refusal && groupIds.has(refusal.groupId));
}

/** Another device may have put back the same record, as it was a little earlier or later. */
function stillLost(operation: Operation, shown: Tables): Operation[] {
  const { action, resource, id } = operation;
  const record = shown[resource][id];
  if (!record || action === 'delete') return [operation];
  const fields = fieldsUnlike(resource, record, operation.fields);
  return fields ? [{ basedOn: 0, ...operation, action: 'update', fields }] : [];
}

/**
 * Queues a group from Not saved again. Words typed into a record that is gone bring it back, and a
 * change to one that was signed meanwhile becomes a record of its own.
 */
export function retried(state: AppState, groupId: string): Required<QueueChange> {
  const order = nextOrder(state.queue);
  const revived = new Set<string>();
  const writes = withGroupsNeeded(state.queue, groupId).map(({ refusal, ...write }, position) => {
    const shown = selectTables(state, scopeIdOf(write));
    const isLost = refusal?.code === 'lost';
    const wanted = write.operations.flatMap(made => (isLost ? stillLost(made, shown) : made));
    const operations = wanted.map((operation): Operation => {
      const { resource, id } = operation;
      if (operation.action === 'create') revived.add(id);
      if (operation.action !== 'update' || !write.surroundings[id]) return operation;
      const record = shown[resource][id];
      const fields = { ...write.surroundings[id], ...operation.fields };
      if (
        (isLost || refusal?.code === 'sealed') &&
        record &&
        RESOURCES[resource].isSealed?.(record)
      )
        return { action: 'create', resource, id: newId(), fields };
      if (!(isLost || refusal?.code === 'deleted') || record || revived.has(id)) return operation;
      revived.add(id);
      return { action: 'create', resource, id, fields };
    });
    return { ...write, operations, order: order + position };
  });
  return {
    remove: writes.map(({ id }) => id),
    put: writes.filter(({ upload, operations }) => upload ?? operations.length > 0),
  };
}

/** Why a retry would save nothing, as far as the device can tell. */
export function obstacleToRetry(
  state: AppState,
  { code, groupId }: NonNullable<QueuedWrite['refusal']>,
): Reason['code'] | 'orphaned' | undefined {
  const { user } = state.session;
  if (!user || ['unfinished', 'empty_file', 'owner_only'].includes(code)) return code;
  const { put } = retried(state, groupId);
  if (code === 'lost' && put.every(({ upload }) => upload)) return 'already_exists';

  const takesEffect = (write: QueuedWrite): boolean => {
    const scopeId = scopeIdOf(write);
    const shown = selectTables(state, scopeId);
    const isInProject = scopeId !== CLIENT_RECORDS && scopeId !== PROJECT_LIST;
    if (isInProject && !selectProject(state, scopeId)) return false;
    if (write.upload) return isInProject || ownerIdOf(write.upload.owner) in shown.clients;
    return predict(shown, write, user).changes.length > 0;
  };
  try {
    return put.some(takesEffect) ? undefined : 'orphaned';
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.code;
  }
}
