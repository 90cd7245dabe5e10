import {
  fieldsOf,
  growthToward,
  newId,
  pickFields,
  Refusal,
  requireRoom,
  RESOURCES,
  type Change,
  type Fields,
  type Operation,
  type Tables,
} from '@corkloom/core';
import type { FileFolder } from '../device/files';
import type { AppState, AppStore } from '../store/createStore';
import { predict } from '../store/overlay';
import { isUpload, nextOrder, scopeIdOf, type QueuedWrite } from '../store/queueSlice';
import {
  selectElementCount,
  selectOwnedProjectCount,
  selectProject,
  selectTables,
} from '../store/selectors';
import { limitHitChanged } from '../store/statusSlice';
import type { Journal } from './Journal';
import { guardedFieldsIn } from './refusals';

export type WriteResult =
  { ok: true; before: Tables; changes: Change[] } | { ok: false; refusal: Refusal };

export interface WriteOptions {
  /** More of the same is likely, as in typing. It is stored at once, and sent after a moment. */
  unhurried?: boolean;
  /** The caller explains a limit itself, in place of the usual prompt. */
  quiet?: boolean;
}

function requireRoomFor(
  state: AppState,
  projectId: string,
  before: Tables,
  changes: Change[],
): void {
  const projectLimit = state.session.user?.limits.projects ?? 0;
  const elementLimit = selectProject(state, projectId)?.elementLimit ?? Infinity;
  requireRoom(
    'projects',
    projectLimit,
    selectOwnedProjectCount(state),
    growthToward('projects', before, changes),
  );
  requireRoom(
    'elements',
    elementLimit,
    selectElementCount(state, projectId),
    growthToward('elements', before, changes),
  );
}

/** Adds to each change of words what the writer saw, so that it can be merged or made again. */
function withProvenance(
  operations: Operation[],
  shown: Tables,
  cursor: number,
): Pick<QueuedWrite, 'operations' | 'surroundings'> {
  const surroundings: Record<string, Fields> = {};
  const described = operations.map(operation => {
    const record = shown[operation.resource][operation.id];
    const words = guardedFieldsIn(operation);
    if (operation.action !== 'update' || !record || words.length === 0) return operation;
    const others = RESOURCES[operation.resource].writable.filter(field => !words.includes(field));
    surroundings[operation.id] = pickFields(fieldsOf(record), others);
    return {
      ...operation,
      basedOn: cursor,
      base: { ...pickFields(fieldsOf(record), words), ...operation.base },
    };
  });
  return { operations: described, surroundings };
}

/** The way into the queue: every edit in the app is accepted or refused here. */
export class Outbox {
  constructor(
    private readonly store: AppStore,
    private readonly journal: Journal,
    private readonly folder: FileFolder,
    private readonly onQueued: (options: WriteOptions) => void,
  ) {}

  write(projectId: string, operations: Operation[], options: WriteOptions = {}): WriteResult {
    try {
      return { ok: true, ...this.accept(projectId, operations, options) };
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      const { limit, details } = refusal.body;
      if (limit && !options.quiet)
        this.store.dispatch(limitHitChanged({ limit, details, projectId, by: 'device' }));
      return { ok: false, refusal };
    }
  }

  /** Queues a group from Not saved again. Words typed into a record that is gone bring it back. */
  retry(groupId: string): void {
    const state = this.store.getState();
    const order = nextOrder(state.queue);
    const revived = new Set<string>();
    const put = this.group(groupId).map(({ refusal, ...write }, position): QueuedWrite => {
      const shown = selectTables(state, scopeIdOf(write));
      const operations = write.operations.map((operation): Operation => {
        const { resource, id } = operation;
        const isGone = refusal?.code === 'deleted' && !shown[resource][id] && !revived.has(id);
        if (operation.action !== 'update' || !isGone || !write.surroundings[id]) return operation;
        revived.add(id);
        return {
          action: 'create',
          resource,
          id,
          fields: { ...write.surroundings[id], ...operation.fields },
        };
      });
      return { ...write, operations, order: order + position };
    });
    void this.journal.change({ put });
    this.onQueued({});
  }

  async discard(groupId: string): Promise<void> {
    const group = this.group(groupId);
    await this.journal.change({ remove: group.map(({ id }) => id) });
    // A copy that cannot be removed now is swept at the next start.
    await Promise.allSettled(group.filter(isUpload).map(({ id }) => this.folder.remove(id)));
  }

  private accept(
    projectId: string,
    wanted: Operation[],
    options: WriteOptions,
  ): { before: Tables; changes: Change[] } {
    const state = this.store.getState();
    const { user } = state.session;
    if (!user) throw new Refusal('unauthorized', 'Nobody is signed in.');
    const order = nextOrder(state.queue);
    const before = selectTables(state, scopeIdOf({ projectId, operations: wanted }));
    const { changes, skipped } = predict(before, { projectId, operations: wanted, order }, user);
    requireRoomFor(state, projectId, before, changes);

    const operations = wanted.filter((_, position) => !skipped.includes(position));
    if (changes.length > 0) {
      const project =
        changes.find(({ resource }) => resource === 'projects')?.record ??
        selectProject(state, projectId);
      const write: QueuedWrite = {
        id: newId(),
        order,
        projectId,
        projectName: project && 'name' in project ? project.name : '',
        ...withProvenance(operations, before, state.records[projectId]?.cursor ?? 0),
        attempted: false,
      };
      void this.journal.change({ put: [write] });
      this.onQueued(options);
    }
    return { before, changes };
  }

  private group(groupId: string): QueuedWrite[] {
    return this.store.getState().queue.filter(write => write.refusal?.groupId === groupId);
  }
}
