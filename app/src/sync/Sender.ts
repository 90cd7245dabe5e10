import { composeWrites, type Commit } from '@corkloom/core';
import type { ApiClient } from '../api/ApiClient';
import type { Tabs } from '../device/device';
import type { AppStore } from '../store/createStore';
import { isUpload, type QueuedWrite } from '../store/queueSlice';
import { selectUnsent } from '../store/selectors';
import { filesNamedBy, readyAmong } from './dependencies';
import type { Journal } from './Journal';
import type { Receiver } from './Receiver';
import { skippedRemainder } from './refusals';
import { Refuser } from './Refuser';
import { sendWrite } from './sendWrite';
import type { TabMessage } from './tabMessage';

interface SenderParts {
  store: AppStore;
  api: ApiClient;
  tabs: Tabs;
  journal: Journal;
  receiver: Receiver;
  stopped: AbortSignal;
}

/** Sends writes in order, passing over those that wait for a file. Tabs take turns, under one lock. */
export class Sender {
  private readonly refuser: Refuser;

  constructor(private readonly parts: SenderParts) {
    this.refuser = new Refuser(parts);
  }

  /** Joins each write to the one before it, where that was never attempted and can take it in. */
  compact(): Promise<void> {
    return this.parts.tabs.exclusively('queue', () => this.mergeNeighbours());
  }

  /** Throws when the server cannot be reached for now. */
  drain(): Promise<void> {
    const { tabs, journal, stopped } = this.parts;
    return tabs.exclusively('queue', async () => {
      await journal.load();
      for (let next = this.next(); next && !stopped.aborted; next = this.next()) {
        await this.mergeNeighbours();
        // Another tab may have merged into it, sent it or seen it refused.
        await journal.load([next.id]);
        const write = this.next();
        if (write?.id !== next.id) continue;
        if (!write.attempted) await journal.change({ put: [{ ...write, attempted: true }] });
        if (!stopped.aborted) await this.deliver({ ...write, attempted: true });
      }
    });
  }

  private unsent(): QueuedWrite[] {
    return selectUnsent(this.parts.store.getState());
  }

  private next(): QueuedWrite | undefined {
    return readyAmong(this.unsent()).find(({ upload }) => !upload);
  }

  /** A paste or a redo can name a file whose upload is already in Not saved. */
  private refusalOfFileIn(write: QueuedWrite): QueuedWrite['refusal'] {
    const paths = filesNamedBy(write);
    const { queue } = this.parts.store.getState();
    return queue.find(({ id, refusal }) => refusal && paths.includes(id))?.refusal;
  }

  private async mergeNeighbours(): Promise<void> {
    const { put, remove } = planMerges(this.unsent());
    if (remove.length === 0) return;
    const involved = [...put.map(({ id }) => id), ...remove];
    await this.parts.journal.load(involved);
    await this.parts.journal.change(planMerges(this.unsent(), id => involved.includes(id)));
  }

  private async deliver(write: QueuedWrite): Promise<void> {
    const { api, journal, receiver, tabs } = this.parts;
    const inherited = this.refusalOfFileIn(write);
    if (inherited) return this.refuser.refuse(write, inherited);
    let commit: Commit;
    try {
      commit = await sendWrite(api, write);
    } catch (error) {
      if (!this.refuser.isFinal(write, error)) throw error;
      return this.refuser.refuse(write, error.body);
    }
    await receiver.reach(commit);
    const remainder = skippedRemainder(write, commit);
    if (remainder) await journal.change({ put: [remainder], remove: [write.id] });
    else void journal.confirm(write.id);
    tabs.tell({ type: 'commit', commit } satisfies TabMessage);
  }
}

function planMerges(
  writes: QueuedWrite[],
  isFresh: (id: string) => boolean = () => true,
): { put: QueuedWrite[]; remove: string[] } {
  const merged = new Map<string, QueuedWrite>();
  const remove: string[] = [];
  const uploads = new Set(writes.filter(isUpload).map(({ id }) => id));
  // Otherwise the earlier write would wait for that file too, and be refused with it.
  const addsUpload = (earlier: QueuedWrite, later: QueuedWrite): boolean =>
    filesNamedBy(later).some(path => uploads.has(path) && !filesNamedBy(earlier).includes(path));
  let last: QueuedWrite | undefined;
  for (const write of writes) {
    const isOpen = !write.attempted && !write.upload && isFresh(write.id);
    const operations =
      isOpen &&
      last?.placeId === write.placeId &&
      !addsUpload(last, write) &&
      composeWrites(last.operations, write.operations);
    if (last && operations) {
      last = { ...last, operations, surroundings: { ...last.surroundings, ...write.surroundings } };
      merged.set(last.id, last);
      remove.push(write.id);
    } else {
      last = isOpen ? write : undefined;
    }
  }
  return { put: [...merged.values()], remove };
}
