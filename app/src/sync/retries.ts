import { newId, RESOURCES, type Operation } from '@corkloom/core';
import type { AppState } from '../store/createStore';
import { nextOrder, scopeIdOf, type QueuedWrite } from '../store/queueSlice';
import { selectTables } from '../store/selectors';
import { idsMadeBy, idsNeededBy } from './dependencies';

/** A group, and those that wait for room to make what it needs, such as an arrow's other card. */
function withGroupsNeeded(queue: readonly QueuedWrite[], groupId: string): QueuedWrite[] {
  const groupIds = new Set([groupId]);
  for (const id of groupIds) {
    const group = queue.filter(({ refusal }) => refusal?.groupId === id);
    const needed = new Set(group.flatMap(idsNeededBy));
    for (const write of queue) {
      if (write.refusal?.limit && idsMadeBy(write).some(made => needed.has(made)))
        groupIds.add(write.refusal.groupId);
    }
  }
  return queue.filter(({ refusal }) => refusal && groupIds.has(refusal.groupId));
}

/**
 * A group from Not saved, ready to be queued again. Words typed into a record that is gone bring it
 * back, and a change to one that was signed meanwhile becomes a record of its own.
 */
export function retried(state: AppState, groupId: string): QueuedWrite[] {
  const order = nextOrder(state.queue);
  const revived = new Set<string>();
  return withGroupsNeeded(state.queue, groupId).map(({ refusal, ...write }, position) => {
    const shown = selectTables(state, scopeIdOf(write));
    const operations = write.operations.map((operation): Operation => {
      const { resource, id } = operation;
      if (operation.action !== 'update' || !write.surroundings[id]) return operation;
      const record = shown[resource][id];
      const fields = { ...write.surroundings[id], ...operation.fields };
      if (refusal?.code === 'sealed' && record && RESOURCES[resource].isSealed?.(record))
        return { action: 'create', resource, id: newId(), fields };
      if (refusal?.code !== 'deleted' || record || revived.has(id)) return operation;
      revived.add(id);
      return { action: 'create', resource, id, fields };
    });
    return { ...write, operations, order: order + position };
  });
}
