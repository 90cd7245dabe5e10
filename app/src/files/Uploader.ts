import { Refusal } from '@corkloom/core';
import type { ApiClient } from '../api/ApiClient';
import type { Tabs } from '../device/device';
import type { FileFolder } from '../device/files';
import type { AppStore } from '../store/createStore';
import { progressMade } from '../store/progressSlice';
import { isUpload, type QueuedUpload } from '../store/queueSlice';
import { selectUnsent } from '../store/selectors';
import { Backoff } from '../sync/Backoff';
import { readyAmong } from '../sync/dependencies';
import type { Journal } from '../sync/Journal';
import { Refuser } from '../sync/Refuser';
import type { TabMessage } from '../sync/tabMessage';
import { refreshUsage } from './quota';
import { transfer } from './transfer';

const MOST_AT_ONCE = 3;

export interface UploaderParts {
  store: AppStore;
  api: ApiClient;
  tabs: Tabs;
  folder: FileFolder;
  journal: Journal;
  stopped: AbortSignal;
  /** The queue may have something new to send. */
  onChange: () => void;
}

/** Sends queued files beside the writes, so that a slow or failing one holds up only what names it. */
export class Uploader {
  readonly backoff: Backoff;
  private readonly refuser: Refuser;
  private readonly active = new Set<string>();

  constructor(
    private readonly parts: UploaderParts,
    retry: () => void,
  ) {
    this.backoff = new Backoff(parts.stopped, retry);
    this.refuser = new Refuser(parts);
  }

  /** Begins the uploads whose owners the server has. */
  start(): void {
    if (this.backoff.isWaiting || this.parts.stopped.aborted) return;
    for (const { id } of this.ready()) {
      if (this.active.size < MOST_AT_ONCE && !this.active.has(id)) void this.run(id);
    }
  }

  private ready(): QueuedUpload[] {
    return readyAmong(selectUnsent(this.parts.store.getState())).filter(isUpload);
  }

  private async run(path: string): Promise<void> {
    const { tabs, journal, onChange } = this.parts;
    this.active.add(path);
    try {
      await tabs.exclusively(`upload/${path}`, async () => {
        // Another tab may have sent it or seen it refused.
        await journal.load([path]);
        const entry = this.ready().find(({ id }) => id === path);
        if (entry) await this.deliver(entry).finally(() => this.report(path, 0));
      });
      this.backoff.forgetFailures();
    } catch {
      this.backoff.begin();
    }
    this.active.delete(path);
    onChange();
  }

  private async deliver(entry: QueuedUpload): Promise<void> {
    const { tabs, journal, store } = this.parts;
    try {
      await this.send(entry);
    } catch (error) {
      if (!this.refuser.isFinal(entry, error)) throw error;
      return tabs.exclusively('queue', async () => {
        await journal.load(store.getState().queue.map(({ id }) => id));
        await this.refuser.refuse(entry, error.body);
      });
    }
    await refreshUsage(this.parts);
    await journal.change({ remove: [entry.id] });
  }

  private async send({ id, upload: { owner, isPicture } }: QueuedUpload): Promise<void> {
    const { folder } = this.parts;
    // Android would send an empty file in its place, and iOS would fail as if offline, for ever.
    if (!(await folder.has(id))) throw new Refusal('empty_file', 'The local copy is gone.');
    const fields = { ...owner, id, ...(isPicture && { picture: 'true' }) };
    await transfer(
      this.parts,
      '/files',
      request => folder.upload(id, fields, request),
      share => this.report(id, share),
    );
  }

  private report(path: string, share: number): void {
    this.parts.store.dispatch(progressMade({ path, share }));
    this.parts.tabs.tell({ type: 'progress', path, share } satisfies TabMessage);
  }
}
