import { Refusal, requireRoom } from '@corkloom/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { isOneOf, type Queries } from '../database/database';
import { insertion } from '../database/json';
import { blobs, files, users, type FileState } from '../database/schema';
import type { FileOwners, Quota } from './fileOwners.service';
import type { FileOwner, NamingChange } from './naming';

export interface StoredFile {
  path: string;
  bytes: number;
}

type Entry = StoredFile & { state: FileState };

const entryColumns = { path: files.path, bytes: files.bytes, state: files.state };

const bytesOf = (list: StoredFile[]): number => list.reduce((sum, { bytes }) => sum + bytes, 0);
const isCounted = ({ state }: Entry): boolean => state !== 'released';

export function noSuchFile(path: string): Refusal {
  return new Refusal('not_found', `There is no file with the path ${path}.`);
}

/** One owner's files and the bytes that they cost, which change together under the payer's lock. */
export class FileLedger {
  constructor(
    private readonly transaction: Queries,
    private readonly owners: FileOwners,
    private readonly owner: FileOwner,
    private readonly quota: Quota,
  ) {}

  static async lock(
    transaction: Queries,
    owners: FileOwners,
    owner: FileOwner,
  ): Promise<FileLedger> {
    return new FileLedger(transaction, owners, owner, await owners.lockQuota(transaction, owner));
  }

  admit(userId: string): Promise<void> {
    return this.owners.admit(this.transaction, userId, this.owner, this.quota);
  }

  async find(path: string): Promise<StoredFile | undefined> {
    const [entry] = await this.entries([path]);
    return entry && { path, bytes: entry.bytes };
  }

  requireRoom(added: number, removed = 0): void {
    requireRoom('storage', this.quota.allowed, this.quota.used, { added, removed });
  }

  async add(file: StoredFile): Promise<void> {
    await this.charge(file.bytes, 0);
    const inUse = await this.owners.pathsInUse(this.transaction, this.owner, this.quota);
    await this.put([file], inUse.has(file.path) ? 'named' : 'awaited');
  }

  /** Brings the files in line with records that `writerId` has just saved. */
  async follow(writerId: string, { gained, lost }: NamingChange): Promise<void> {
    const inUse =
      lost.length > 0
        ? await this.owners.pathsInUse(this.transaction, this.owner, this.quota)
        : new Set(gained);
    const own = await this.entries([...gained, ...lost]);
    const ownPaths = new Set(own.map(({ path }) => path));
    const copied = await this.readableElsewhere(
      writerId,
      gained.filter(path => !ownPaths.has(path)),
    );
    // A card may outlive its file, as in an imported canvas. A signature or a photo has to exist.
    const missing =
      'clientId' in this.owner &&
      gained.find(path => !ownPaths.has(path) && !copied.some(file => file.path === path));
    if (missing) throw noSuchFile(missing);
    const named = own.filter(({ path, state }) => inUse.has(path) && state !== 'named');
    const released = own.filter(({ path, state }) => !inUse.has(path) && state === 'named');

    await this.charge(
      bytesOf(copied) + bytesOf(named.filter(entry => !isCounted(entry))),
      bytesOf(released),
    );
    await this.put([...copied, ...named], 'named');
    await this.put(released, 'released');
  }

  /** Takes files from the owner for good, all of them unless told which. Gives their paths. */
  async remove(which?: SQL): Promise<string[]> {
    const removed = await this.transaction
      .delete(files)
      .where(and(this.owners.isOwnedBy(this.owner), which))
      .returning(entryColumns);
    await this.charge(0, bytesOf(removed.filter(isCounted)));
    return removed.map(({ path }) => path);
  }

  private entries(paths: string[]): Promise<Entry[]> {
    return this.transaction
      .select(entryColumns)
      .from(files)
      .where(and(this.owners.isOwnedBy(this.owner), isOneOf(files.path, paths)));
  }

  private async readableElsewhere(userId: string, paths: string[]): Promise<StoredFile[]> {
    if (paths.length === 0) return [];
    const found = await this.transaction
      .select({ path: files.path, bytes: files.bytes })
      .from(files)
      .innerJoin(blobs, eq(blobs.path, files.path))
      .where(and(isOneOf(files.path, paths), this.owners.isReadableBy(userId)))
      // Keeps the bytes, should their last owner be deleted before this commits.
      .for('key share', { of: blobs });
    return [...new Map(found.map(file => [file.path, file])).values()];
  }

  private async put(list: StoredFile[], state: FileState): Promise<void> {
    if (list.length === 0) return;
    const stateSince = Date.now();
    const rows = list.map(file => ({ ...this.owner, ...file, state, stateSince }));
    await insertion(this.transaction, files, rows).onConflictDoUpdate({
      target: [this.owners.columnOf(this.owner), files.path],
      set: { state, stateSince },
    });
  }

  private async charge(added: number, removed: number): Promise<void> {
    this.requireRoom(added, removed);
    if (added === removed) return;
    this.quota.used += added - removed;
    await this.transaction
      .update(users)
      .set({ storageBytes: this.quota.used })
      .where(eq(users.id, this.quota.payerId));
  }
}
