import type { Commit } from '@corkloom/core';
import type { ApiClient } from '../api/ApiClient';
import type { Realtime, RealtimeConnection } from '../api/realtime';
import type { SyncDevice, Unsubscribe } from '../device/device';
import { Files } from '../files/Files';
import { Uploader } from '../files/Uploader';
import type { PersistedStore } from '../store/createStore';
import { progressMade } from '../store/progressSlice';
import { userFetched } from '../store/sessionSlice';
import type { Shelf } from '../store/Shelf';
import { connectionChanged, type Connection } from '../store/statusSlice';
import { throttled } from '../store/throttled';
import { Backoff } from './Backoff';
import { Journal } from './Journal';
import { Keeper } from './Keeper';
import { Outbox } from './Outbox';
import { Receiver } from './Receiver';
import { Salvager } from './Salvager';
import { Sender } from './Sender';
import type { TabMessage } from './tabMessage';

const UNHURRIED_MS = 250;
const SLOW_MS = 1_500;

export interface SyncParts {
  cache: PersistedStore;
  shelf: Shelf;
  api: ApiClient;
  realtime: Realtime;
  device: SyncDevice;
}

/** Keeps one signed-in account in step with the server: decides when to fetch, send and try again. */
export class Sync {
  readonly outbox: Outbox;
  readonly journal: Journal;
  readonly receiver: Receiver;
  readonly files: Files;
  readonly keeper: Keeper;
  private readonly sender: Sender;
  private readonly uploader: Uploader;
  private readonly connection: RealtimeConnection;
  private readonly stopping = new AbortController();
  private readonly backoff = new Backoff(this.stopping.signal, () => void this.refresh());
  private readonly runShortly = throttled(() => void this.run(), UNHURRIED_MS);
  private readonly subscriptions: (Unsubscribe | undefined)[];

  /** The cache may have missed something. It is then fetched before anything is sent. */
  private isStale = true;
  private isWanted = false;
  private running?: Promise<void>;

  constructor(
    userId: string,
    private readonly parts: SyncParts,
  ) {
    const { cache, shelf, api, realtime, device } = parts;
    const shared = { store: cache.store, api, stopped: this.stopping.signal };
    this.connection = realtime.connect({
      token: () => api.token(),
      onInterruption: () => void this.refresh(),
      onCommit: commit => this.hear(commit),
      onUserChange: user => cache.store.dispatch(userFetched(user)),
    });
    this.journal = new Journal(userId, shelf, cache, device.tabs);
    const folder = device.folder(userId);
    const sending = { ...shared, tabs: device.tabs, journal: this.journal, folder };
    const salvager = new Salvager(sending);
    this.receiver = new Receiver({ ...shared, salvager, connection: this.connection });
    this.sender = new Sender({ ...sending, receiver: this.receiver });
    this.keeper = new Keeper(sending);
    const uploading = { ...sending, onChange: () => void this.run() };
    this.uploader = new Uploader(uploading, () => void this.refresh());
    this.files = new Files(uploading);
    this.outbox = new Outbox(cache.store, this.journal, folder, ({ unhurried }) =>
      unhurried ? this.runShortly() : void this.run(),
    );
    this.subscriptions = [
      device.lifecycle.onWake(() => void this.refresh()),
      device.tabs.listen(message => this.hearTab(message as TabMessage)),
      device.lifecycle.guardLeaving?.(() => this.journal.hasUnstored),
    ];
  }

  /** Fetches and sends now, whatever the backoff says. Resolves when that has been tried. */
  refresh(): Promise<void> {
    this.isStale = true;
    this.backoff.end();
    this.uploader.backoff.end();
    return this.run();
  }

  stop(): Promise<void> {
    this.stopping.abort();
    for (const unsubscribe of this.subscriptions) unsubscribe?.();
    this.connection.close();
    return this.journal.close();
  }

  private hear(commit: Commit): void {
    // Skipped operations are for the sender to report, so the write stays queued for it.
    const key = commit.skipped.length === 0 ? commit.key : null;
    const isHeld = this.receiver.receive({ ...commit, key });
    if (isHeld && key) void this.journal.confirm(key);
    // A new project's room has still to be joined.
    if (!isHeld || commit.previous === 0) void this.refresh();
  }

  private hearTab(message: TabMessage): void {
    if (message.type === 'commit') this.hear(message.commit);
    if (message.type === 'progress') this.parts.cache.store.dispatch(progressMade(message));
    // That tab may close before it has sent what it queued.
    if (message.type === 'queue')
      void this.journal.load(message.changedIds).then(() => this.runShortly());
  }

  private run(): Promise<void> {
    this.isWanted = true;
    this.running ??= this.runWhileWanted();
    return this.running;
  }

  private async runWhileWanted(): Promise<void> {
    await this.journal.save();
    while (this.isWanted && !this.stopping.signal.aborted) {
      this.isWanted = false;
      await this.sender.compact();
      if (!this.backoff.isWaiting) await this.exchange();
    }
    this.running = undefined;
  }

  private async exchange(): Promise<void> {
    const slow = setTimeout(() => {
      if (this.parts.cache.store.getState().status.connection === 'online') this.report('slow');
    }, SLOW_MS);
    try {
      if (this.isStale) {
        this.isStale = false;
        await this.catchUp();
        if (this.backoff.hasFailed) this.report('slow');
        if (!this.stopping.signal.aborted) this.connection.revive();
      }
      await this.sender.drain();
      this.uploader.start();
      this.backoff.forgetFailures();
      this.report('online');
    } catch {
      this.report('offline');
      // If the network changed during the attempt, the next one need not wait.
      if (!this.isStale) this.backoff.begin();
      this.isStale = true;
    } finally {
      clearTimeout(slow);
    }
  }

  /** A project that has gone, as after a removal, takes the copies of its files with it. */
  private async catchUp(): Promise<void> {
    const { store } = this.parts.cache;
    const heldIds = Object.keys(store.getState().records);
    await this.receiver.catchUp();
    if (heldIds.some(id => !(id in store.getState().records)))
      this.files.sweep().catch(() => undefined);
  }

  private report(connection: Connection): void {
    if (!this.stopping.signal.aborted)
      this.parts.cache.store.dispatch(connectionChanged(connection));
  }
}
