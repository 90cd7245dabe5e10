import { Refusal, type Operation, type SignedIn, type Tokens, type User } from '@corkloom/core';
import { ApiClient } from '../api/ApiClient';
import type { Backend } from '../api/backend';
import type { SyncDevice, Unsubscribe } from '../device/device';
import type { Files } from '../files/Files';
import { createStore, type AppStore, type PersistedStore } from '../store/createStore';
import { draftsWithWords } from '../store/draftsSlice';
import { selectIsSignedIn } from '../store/selectors';
import { accountForgotten, sessionExpired, signedIn } from '../store/sessionSlice';
import { Shelf } from '../store/Shelf';
import { storageFaultChanged, storingSignInChanged } from '../store/statusSlice';
import { Belongings } from './Belongings';
import { filesNamedBy } from './dependencies';
import type { Keeper } from './Keeper';
import type { WriteOptions, WriteResult } from './Outbox';
import { Sync } from './Sync';
import type { TabMessage } from './tabMessage';

const SIGN_OUT_TIMEOUT_MS = 4_000;

/** The app without its screens: the store, the session and sync. */
export class Workspace {
  readonly store: AppStore;
  readonly api: ApiClient;
  /** Resolves when what the device holds has been read. */
  readonly ready: Promise<void>;
  private readonly shelf: Shelf;
  private readonly belongings: Belongings;
  private readonly cache: PersistedStore;
  private readonly subscriptions: Unsubscribe[];
  private sync?: Sync;

  constructor(
    private readonly backend: Backend,
    private readonly device: SyncDevice,
  ) {
    this.shelf = new Shelf(device.storage);
    this.belongings = new Belongings(this.shelf, device);
    this.cache = createStore(this.shelf);
    this.store = this.cache.store;
    this.api = new ApiClient(backend.http, device, () => {
      void this.stopSync();
      this.store.dispatch(sessionExpired());
      void this.clearDeletedAccounts();
    });
    this.ready = this.cache.rehydrated.then(async () => {
      const { user, expired } = this.store.getState().session;
      if (user && !expired) await this.startSync(user);
      void this.clearDeletedAccounts();
    });
    this.subscriptions = [
      device.lifecycle.onWake(() => void this.ready.then(() => this.clearDeletedAccounts())),
      device.lifecycle.onLeave(() => void this.flush()),
      device.tabs.listen(message => void this.hearTab(message as TabMessage)),
    ];
  }

  /** Undefined while nobody is signed in. */
  get files(): Files | undefined {
    return this.sync?.files;
  }

  get keeper(): Keeper | undefined {
    return this.sync?.keeper;
  }

  /** Queues an edit to a project or to CLIENT_RECORDS and shows it at once, or refuses it and changes nothing. */
  write(placeId: string, operations: Operation[], options?: WriteOptions): WriteResult {
    return (
      this.sync?.outbox.write(placeId, operations, options) ?? {
        ok: false,
        refusal: new Refusal('unauthorized', 'Nobody is signed in.'),
      }
    );
  }

  retry(groupId: string): void {
    this.sync?.outbox.retry(groupId);
  }

  discard(groupId: string): void {
    void this.sync?.outbox.discard(groupId);
  }

  /** Fetches and sends now. Resolves when that has been tried. */
  async refresh(): Promise<void> {
    await this.sync?.refresh();
  }

  /** Names the project on screen, which is fetched before the others. */
  attendTo(projectId: string | undefined): void {
    if (this.sync) this.sync.receiver.openProjectId = projectId;
  }

  async signIn(route: 'signin' | 'signup' | 'reset', data: object): Promise<void> {
    const { user, ...tokens } = await this.api.anonymous<SignedIn>({
      method: 'POST',
      url: `/auth/${route}`,
      data,
    });
    await this.stopSync();
    const isHeir = await this.inherit(user);
    await this.keepTokens(tokens);
    this.store.dispatch(storingSignInChanged(!selectIsSignedIn(this.store.getState())));
    await this.enter(user, isHeir).finally(() => this.store.dispatch(storingSignInChanged(false)));
    this.device.tabs.tell({ type: 'session', user } satisfies TabMessage);
  }

  /** What the server never got. An expired session may have it only in storage. */
  async countUnsaved(): Promise<number> {
    const { queue, session, drafts } = this.store.getState();
    const writes =
      this.sync || !session.user ? queue : await this.belongings.queueOf(session.user.id);
    // A file counts as the write that names it, if there is one.
    const namedPaths = new Set(writes.flatMap(filesNamedBy));
    return writes.filter(({ id }) => !namedPaths.has(id)).length + draftsWithWords(drafts).length;
  }

  /** Clears the account from the device, unsent writes and files included. The screen asks first. */
  async signOut(): Promise<void> {
    const { user } = this.store.getState().session;
    if (!user) return;
    await this.stopSync();
    // Without a network the device forgets the tokens all the same, and the session runs out unused.
    await this.api
      .request({ method: 'DELETE', url: '/auth/session', timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(() => undefined);
    await this.clearAccount(user.id);
  }

  async flush(): Promise<void> {
    await Promise.all([this.sync?.journal.save(), this.cache.flush()]);
  }

  async close(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.stopSync();
    await this.cache.flush();
  }

  private async hearTab(message: TabMessage): Promise<void> {
    if (message.type !== 'session') return;
    await this.ready;
    await this.stopSync();
    this.api.switchSession(null);
    if (message.user) await this.enter(message.user);
    else this.store.dispatch(accountForgotten());
  }

  /** Someone whose account was lost in a restore signs up again, and takes over what it left here. */
  private async inherit({ id, email }: User): Promise<boolean> {
    const previous = this.store.getState().session.user;
    if (previous?.email !== email || previous.id === id || (await this.isDeleted(previous.id)))
      return false;
    await this.belongings.handOver(previous.id, id).catch(this.reportWriteFault);
    return true;
  }

  private async enter(user: User, isHeir = false): Promise<void> {
    // Another account's records and files go. Its queue stays in storage for when it signs in again.
    const previous = this.store.getState().session.user;
    if (previous?.id !== user.id && !isHeir) {
      if (previous) await this.belongings.dropSentFiles(previous.id).catch(this.reportWriteFault);
      await this.forget();
    }
    this.store.dispatch(signedIn(user));
    await Promise.all([this.cache.flush(), this.startSync(user)]);
  }

  /** Asks after each account that has something here but no session. Only the server's word clears one. */
  private async clearDeletedAccounts(): Promise<void> {
    const userIds = new Set(await this.belongings.ownerIds().catch(() => []));
    const { user, expired } = this.store.getState().session;
    if (user && expired) userIds.add(user.id);
    else if (user) userIds.delete(user.id);
    await Promise.allSettled(
      [...userIds].map(async userId => {
        if (await this.isDeleted(userId)) await this.clearAccount(userId);
      }),
    );
  }

  private async isDeleted(userId: string): Promise<boolean> {
    const url = `/deletions/${userId}`;
    return (await this.api.anonymous<{ isDeleted: boolean }>({ url })).isDeleted;
  }

  private async clearAccount(userId: string): Promise<void> {
    await this.belongings.clear(userId).catch(this.reportWriteFault);
    if (userId !== this.store.getState().session.user?.id) return;
    await this.keepTokens(null);
    this.device.tabs.tell({ type: 'session', user: null } satisfies TabMessage);
    await this.forget();
  }

  private async forget(): Promise<void> {
    this.store.dispatch(accountForgotten());
    await this.cache.flush();
    await this.shelf.clear(['records/', 'views/', 'drafts/']).catch(this.reportWriteFault);
  }

  private async keepTokens(tokens: Tokens | null): Promise<void> {
    this.api.switchSession(tokens);
    await this.device.secrets.write(tokens).catch(this.reportWriteFault);
  }

  private readonly reportWriteFault = (): void => {
    this.store.dispatch(storageFaultChanged('write'));
  };

  private async startSync(user: User): Promise<void> {
    const { cache, shelf, api, device } = this;
    const sync = new Sync(user.id, { cache, shelf, api, device, realtime: this.backend.realtime });
    this.sync = sync;
    await sync.journal.load();
    sync.keeper.start();
    void sync.refresh();
    // What cannot be freed now is tried again at the next start.
    sync.files.sweep().catch(() => undefined);
  }

  private async stopSync(): Promise<void> {
    const { sync } = this;
    this.sync = undefined;
    await sync?.stop();
  }
}
