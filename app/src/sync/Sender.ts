import { composeWrites, Refusal, type Commit } from '@corkloom/core';
import type { ApiClient } from '../api/ApiClient';
import type { Tabs } from '../device/device';
import type { AppStore } from '../store/createStore';
import type { QueuedWrite } from '../store/queueSlice';
import { selectUnsent } from '../store/selectors';
import { limitHitChanged } from '../store/statusSlice';
import type { Journal } from './Journal';
import type { Receiver } from './Receiver';
import { refusedGroup, skippedRemainder } from './refusals';
import { sendWrite } from './sendWrite';
import type { TabMessage } from './tabMessage';

/** After this many, a write that a working server keeps failing on stops holding up the rest. */
const MOST_SERVER_ERRORS = 8;

interface SenderParts {
  store: AppStore;
  api: ApiClient;
  tabs: Tabs;
  journal: Journal;
  receiver: Receiver;
  stopped: AbortSignal;
}

/** Sends the queue in order. Tabs take turns, under one lock. */
export class Sender {
  private serverErrors = 0;

  constructor(private readonly parts: SenderParts) {}

  /** Joins each write to the one before it, where that was never attempted and can take it in. */
  compact(): Promise<void> {
    return this.parts.tabs.exclusively('queue', () => this.mergeNeighbours());
  }

  /** Throws when the server cannot be reached for now. */
  drain(): Promise<void> {
    const { tabs, journal, stopped } = this.parts;
    return tabs.exclusively('queue', async () => {
      await journal.load();
      for (let next = this.unsent()[0]; next && !stopped.aborted; next = this.unsent()[0]) {
        await this.mergeNeighbours();
        // Another tab may have merged into it, sent it or seen it refused.
        await journal.load([next.id]);
        const write = this.unsent()[0];
        if (write?.id !== next.id) continue;
        if (!write.attempted) await journal.change({ put: [{ ...write, attempted: true }] });
        if (!stopped.aborted) await this.deliver({ ...write, attempted: true });
      }
    });
  }

  private unsent(): QueuedWrite[] {
    return selectUnsent(this.parts.store.getState());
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
    let commit: Commit;
    try {
      commit = await sendWrite(api, write);
    } catch (error) {
      if (!this.isFinal(error)) throw error;
      return this.refuse(write, error);
    }
    this.serverErrors = 0;
    await receiver.reach(commit);
    const remainder = skippedRemainder(write, commit);
    if (remainder) await journal.change({ put: [remainder], remove: [write.id] });
    else void journal.confirm(write.id);
    tabs.tell({ type: 'commit', commit } satisfies TabMessage);
  }

  private isFinal(error: unknown): error is Refusal {
    if (!(error instanceof Refusal) || error.status === 401 || error.status === 429) return false;
    return error.status < 500 || ++this.serverErrors >= MOST_SERVER_ERRORS;
  }

  private async refuse(write: QueuedWrite, { body }: Refusal): Promise<void> {
    const { store, journal, stopped } = this.parts;
    this.serverErrors = 0;
    const { limit, details } = body;
    const isNews = limit && !store.getState().queue.some(({ refusal }) => refusal?.limit === limit);
    await journal.change({
      put: refusedGroup(
        write,
        this.unsent().filter(({ id }) => id !== write.id),
        body,
      ),
    });
    if (isNews && !stopped.aborted)
      store.dispatch(limitHitChanged({ limit, details, projectId: write.projectId, by: 'server' }));
  }
}

function planMerges(
  writes: QueuedWrite[],
  isFresh: (id: string) => boolean = () => true,
): { put: QueuedWrite[]; remove: string[] } {
  const merged = new Map<string, QueuedWrite>();
  const remove: string[] = [];
  let last: QueuedWrite | undefined;
  for (const write of writes) {
    const isOpen = !write.attempted && isFresh(write.id);
    const operations =
      isOpen &&
      last?.projectId === write.projectId &&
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
