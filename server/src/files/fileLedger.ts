import { Refusal, requireRoom } from '@corkloom/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { isOneOf, type Queries } from '../database/database';
import { insertion } from '../database/json';
import { blobs, files, users, type FileState } from '../database/schema';
import type { FileOwners, Quota } from './fileOwners.service';
import { keyOf, ownerIn, ownersOf, type FileEffect, type FileOwner } from './naming';

export interface StoredFile {
  path: string;
  bytes: number;
}

type OwnedFile = StoredFile & { owner: FileOwner };
type Entry = OwnedFile & { state: FileState };

const bytesOf = (list: StoredFile[]): number => list.reduce((sum, { bytes }) => sum + bytes, 0);
const isCounted = ({ state }: Pick<Entry, 'state'>): boolean => state !== 'released';

export function noSuchFile(path: string): Refusal {
  return new Refusal('not_found', `There is no file with the path ${path}.`);
}

/** The files that one account pays for and the bytes that they cost, which change together under its lock. */
export class FileLedger {
  constructor(
    private readonly transaction: Queries,
    private readonly owners: FileOwners,
    private readonly quota: Quota,
  ) {}

  static async lock(
    transaction: Queries,
    owners: FileOwners,
    owner: FileOwner,
  ): Promise<FileLedger> {
    return new FileLedger(transaction, owners, await owners.lockQuota(transaction, owner));
  }

  admit(userId: string, owner: FileOwner): Promise<void> {
    return this.owners.admit(this.transaction, userId, owner, this.quota);
  }

  async find(owner: FileOwner, path: string): Promise<StoredFile | undefined> {
    const [entry] = await this.entries([owner], [path]);
    return entry && { path, bytes: entry.bytes };
  }

  requireRoom(added: number, removed = 0): void {
    requireRoom('storage', this.quota.allowed, this.quota.used, { added, removed });
  }

  async add(file: OwnedFile): Promise<void> {
    await this.charge(file.bytes, 0);
    const inUse = await this.owners.filesInUse(this.transaction, [file.owner], this.quota);
    await this.put([file], inUse.has(keyOf(file)) ? 'named' : 'awaited');
  }

  /** Brings the files in line with records that `writerId` has just saved. */
  async follow(writerId: string, effects: FileEffect[]): Promise<void> {
    if (effects.length === 0) return;
    const gained = effects.flatMap(({ owner, gained: paths }) =>
      paths.map(path => ({ owner, path })),
    );
    const losers = effects.filter(({ lost }) => lost.length > 0);
    const lost = new Set(
      losers.flatMap(({ owner, lost: paths }) => paths.map(path => keyOf({ owner, path }))),
    );
    const inUse = await this.owners.filesInUse(this.transaction, ownersOf(losers), this.quota);
    for (const file of gained) inUse.add(keyOf(file));

    const own = await this.entries(
      ownersOf(effects),
      effects.flatMap(effect => [...effect.gained, ...effect.lost]),
    );
    const ownKeys = new Set(own.map(keyOf));
    const wanted = new Map(
      gained.map(file => [keyOf(file), file] as const).filter(([key]) => !ownKeys.has(key)),
    );
    const copied = await this.copiesOf(writerId, [...wanted.values()]);
    const named = own.filter(entry => entry.state !== 'named' && inUse.has(keyOf(entry)));
    const released = own.filter(
      entry => entry.state === 'named' && lost.has(keyOf(entry)) && !inUse.has(keyOf(entry)),
    );

    await this.charge(
      bytesOf(copied) + bytesOf(named.filter(entry => !isCounted(entry))),
      bytesOf(released),
    );
    await this.put([...copied, ...named], 'named');
    await this.put(released, 'released');
  }

  /** Takes files from the owners for good, all of them unless told which. Gives their paths. */
  async remove(owners: FileOwner[], which?: SQL): Promise<string[]> {
    if (owners.length === 0) return [];
    const removed = await this.transaction
      .delete(files)
      .where(and(this.owners.isOwnedBy(owners), which))
      .returning();
    await this.charge(0, bytesOf(removed.filter(isCounted)));
    return removed.map(({ path }) => path);
  }

  private async entries(owners: FileOwner[], paths: string[]): Promise<Entry[]> {
    const rows = await this.transaction
      .select()
      .from(files)
      .where(and(this.owners.isOwnedBy(owners), isOneOf(files.path, paths)));
    return rows.map(({ path, bytes, state, ...row }) => ({
      owner: ownerIn(row),
      path,
      bytes,
      state,
    }));
  }

  /** The wanted files that the user can read elsewhere. */
  private async copiesOf(userId: string, wanted: Omit<OwnedFile, 'bytes'>[]): Promise<OwnedFile[]> {
    if (wanted.length === 0) return [];
    const paths = wanted.map(({ path }) => path);
    const found = await this.transaction
      .select({ path: files.path, bytes: files.bytes })
      .from(files)
      .innerJoin(blobs, eq(blobs.path, files.path))
      .where(and(isOneOf(files.path, paths), this.owners.isReadableBy(userId)))
      // Keeps the bytes, should their last owner be deleted before this commits.
      .for('key share', { of: blobs });
    const sizes = new Map(found.map(({ path, bytes }) => [path, bytes]));
    return wanted.flatMap(({ owner, path }) => {
      const bytes = sizes.get(path);
      if (bytes !== undefined) return { owner, path, bytes };
      // A card may outlive its file, as in an imported canvas. A signature or a photo has to exist.
      if ('clientId' in owner) throw noSuchFile(path);
      return [];
    });
  }

  private async put(list: OwnedFile[], state: FileState): Promise<void> {
    if (list.length === 0) return;
    const stateSince = Date.now();
    const rows = list.map(({ owner, path, bytes }) => ({
      ...owner,
      path,
      bytes,
      state,
      stateSince,
    }));
    await insertion(this.transaction, files, rows).onConflictDoUpdate({
      target: [this.owners.columnOf(ownersOf(list)), files.path],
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
