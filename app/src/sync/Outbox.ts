import { newId, Refusal, type Change, type Operation, type Tables } from '@corkloom/core';
import type { FileFolder } from '../device/files';
import type { AppStore } from '../store/createStore';
import { predict } from '../store/overlay';
import { isUpload, nextOrder, projectIdOf, scopeIdOf, type QueuedWrite } from '../store/queueSlice';
import { selectTables } from '../store/selectors';
import { limitHitChanged } from '../store/statusSlice';
import type { Journal } from './Journal';
import { requireRoomFor } from './limits';
import { withProvenance } from './provenance';
import { retried } from './retries';
import { subjectOf } from './subject';

export type WriteResult =
  { ok: true; before: Tables; changes: Change[] } | { ok: false; refusal: Refusal };

export interface WriteOptions {
  /** More of the same is likely, as in typing. It is stored at once, and may be sent after a moment. */
  unhurried?: boolean;
  /** The caller explains a limit itself, in place of the usual prompt. */
  quiet?: boolean;
}

/** The way into the queue: every edit in the app is accepted or refused here. */
export class Outbox {
  constructor(
    private readonly store: AppStore,
    private readonly journal: Journal,
    private readonly folder: FileFolder,
    private readonly onQueued: (options: WriteOptions) => void,
  ) {}

  write(placeId: string, operations: Operation[], options: WriteOptions = {}): WriteResult {
    try {
      return { ok: true, ...this.accept(placeId, operations, options) };
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      const { limit, details } = refusal.body;
      if (limit && !options.quiet)
        this.store.dispatch(
          limitHitChanged({ limit, details, projectId: projectIdOf(placeId), by: 'device' }),
        );
      return { ok: false, refusal };
    }
  }

  retry(groupId: string): void {
    void this.journal.change(retried(this.store.getState(), groupId));
    this.onQueued({});
  }

  async discard(groupId: string): Promise<void> {
    const group = this.group(groupId);
    await this.journal.change({ remove: group.map(({ id }) => id) });
    // A copy that cannot be removed now is swept at the next start.
    await Promise.allSettled(group.filter(isUpload).map(({ id }) => this.folder.remove(id)));
  }

  private accept(
    placeId: string,
    wanted: Operation[],
    options: WriteOptions,
  ): { before: Tables; changes: Change[] } {
    const state = this.store.getState();
    const { user } = state.session;
    if (!user) throw new Refusal('unauthorized', 'Nobody is signed in.');
    const order = nextOrder(state.queue);
    const before = selectTables(state, scopeIdOf({ placeId, operations: wanted }));
    const { changes, skipped } = predict(before, { placeId, operations: wanted, order }, user);
    requireRoomFor(state, user.limits, placeId, before, changes);

    const operations = wanted.filter((_, position) => !skipped.includes(position));
    if (changes.length > 0) {
      const write: QueuedWrite = {
        id: newId(),
        order,
        placeId,
        ...subjectOf(state, placeId, changes),
        ...withProvenance(operations, before, state.records[placeId]?.cursor ?? 0),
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
