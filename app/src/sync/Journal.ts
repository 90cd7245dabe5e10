import type { Tabs } from '../device/device';
import type { PersistedStore } from '../store/createStore';
import { queueChanged, type QueueChange, type QueuedWrite } from '../store/queueSlice';
import type { Shelf } from '../store/Shelf';
import { storageFaultChanged, type StorageFault } from '../store/statusSlice';
import type { TabMessage } from './tabMessage';

export const QUEUES = 'queue/';

export function queuePrefix(userId: string): string {
  return `${QUEUES}${userId}/`;
}

/** Keeps one account's queue the same in the store, on the device and in other tabs. */
export class Journal {
  private readonly prefix: string;
  /** Ids that this tab has seen in storage. */
  private readonly stored = new Set<string>();
  /** Changes that storage does not have yet. Undefined is a removal. */
  private readonly unsaved = new Map<string, QueuedWrite | undefined>();
  /** Confirmed writes, which stay in storage until the cache that holds their effect is there too. */
  private readonly confirmed = new Set<string>();
  private turn = Promise.resolve();
  private isClosed = false;

  constructor(
    userId: string,
    private readonly shelf: Shelf,
    private readonly cache: PersistedStore,
    private readonly tabs: Tabs,
  ) {
    this.prefix = queuePrefix(userId);
  }

  /** Whether a write shows that storage does not have: for a moment, or while the device is full. */
  get hasUnstored(): boolean {
    return [...this.unsaved.values()].some(Boolean);
  }

  /** Changes the store at once. Resolves when storage has followed, or has failed and said so. */
  change(change: QueueChange): Promise<void> {
    if (this.isClosed) return this.turn;
    for (const id of change.remove ?? []) this.unsaved.set(id, undefined);
    for (const write of change.put ?? []) this.unsaved.set(write.id, write);
    this.cache.store.dispatch(queueChanged(change));
    return this.save();
  }

  /** Takes out a write that the server has committed. */
  async confirm(id: string): Promise<void> {
    if (this.confirmed.has(id) || !(this.stored.has(id) || this.unsaved.has(id))) return;
    this.confirmed.add(id);
    this.cache.store.dispatch(queueChanged({ remove: [id] }));
    await this.cache.flush();
    await this.change({ remove: [id] });
    this.confirmed.delete(id);
  }

  save(): Promise<void> {
    return this.inTurn('write', async () => {
      const saving = [...this.unsaved];
      if (saving.length === 0) return;
      await this.shelf.write(
        Object.fromEntries(saving.map(([id, write]) => [this.prefix + id, write])),
      );
      for (const [id, write] of saving) {
        if (write) this.stored.add(id);
        else this.stored.delete(id);
        if (this.unsaved.get(id) === write) this.unsaved.delete(id);
      }
      this.tabs.tell({ type: 'queue', changedIds: saving.map(([id]) => id) } satisfies TabMessage);
    });
  }

  /** Takes in what other tabs have added or removed, and reads `changedIds` afresh. */
  load(changedIds: string[] = []): Promise<void> {
    return this.inTurn('read', async () => {
      const isTheirs = (id: string): boolean => !this.unsaved.has(id) && !this.confirmed.has(id);
      const present = new Set(
        (await this.shelf.keys(this.prefix)).map(key => key.slice(this.prefix.length)),
      );
      const wanted = [...present].filter(id => !this.stored.has(id) || changedIds.includes(id));
      const { values, failed } = await this.shelf.read(wanted.map(id => this.prefix + id));
      for (const id of wanted) {
        if (!values.has(this.prefix + id) && !failed.includes(this.prefix + id)) present.delete(id);
      }

      const put = ([...values.values()] as QueuedWrite[]).filter(({ id }) => isTheirs(id));
      const remove = [...this.stored].filter(id => !present.has(id) && isTheirs(id));
      for (const { id } of put) this.stored.add(id);
      for (const id of remove) this.stored.delete(id);
      if (!this.isClosed && put.length + remove.length > 0)
        this.cache.store.dispatch(queueChanged({ put, remove }));
      if (failed.length > 0) throw new Error(`Cannot read ${failed.join(', ')}`);
    });
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.save();
  }

  private inTurn(fault: StorageFault, task: () => Promise<void>): Promise<void> {
    this.turn = this.turn.then(task).catch(() => {
      this.cache.store.dispatch(storageFaultChanged(fault));
    });
    return this.turn;
  }
}
