import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, lt, or, type SQL } from 'drizzle-orm';
import { DATABASE, isUniqueViolation, type Database, type Queries } from '../database/database';
import { blobs, files, type FileState } from '../database/schema';
import { DAY } from '../time';
import { BlobStore, type BlobSize } from './blobStore.service';
import { FileLedger, noSuchFile, type StoredFile } from './fileLedger';
import { FileOwners } from './fileOwners.service';
import { ownerIn } from './naming';
import { prepareImage } from './pictures';
import type { Upload } from './uploadForm';

const RELEASED_LIFETIME = 7 * DAY;
/** Longer, since a device may go offline between an upload and the record that names it. */
const AWAITED_LIFETIME = 30 * DAY;
/** No upload is still arriving after this long. */
const UPLOAD_LIFETIME = DAY;

export interface Download {
  folder: string;
  name: string;
  imageType: string | null;
}

@Injectable()
export class FilesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly owners: FileOwners,
    private readonly store: BlobStore,
  ) {}

  async accept(userId: string, upload: Upload): Promise<StoredFile> {
    const { path, isPicture, leastBytes } = upload;
    // A picture may yet shrink, so its length tells nothing.
    const earlier = await this.unlessStored(userId, upload, ledger =>
      ledger.requireRoom(isPicture ? 0 : leastBytes),
    );
    if (earlier) return earlier;

    const blobId = await this.store.reserve(upload.name);
    const isThisBlob = eq(blobs.id, blobId);
    try {
      const { bytes, imageType } = await this.receive(blobId, upload);
      const rival = await this.unlessStored(userId, upload, async (ledger, transaction) => {
        await transaction.update(blobs).set({ path, imageType }).where(isThisBlob);
        await ledger.add({ owner: upload.owner, path, bytes });
      });
      if (rival) await this.store.discardUnowned(isThisBlob);
      return rival ?? { path, bytes };
    } catch (error) {
      await this.store.discardUnowned(isThisBlob);
      throw isUniqueViolation(error)
        ? new Refusal('already_exists', 'A file with this id exists already.')
        : error;
    }
  }

  async find(userId: string, path: string): Promise<Download> {
    const [found] = await this.database
      .select({ id: blobs.id, name: blobs.name, imageType: blobs.imageType })
      .from(files)
      .innerJoin(blobs, eq(blobs.path, files.path))
      .where(and(eq(files.path, path), this.owners.isReadableBy(userId)))
      .limit(1);
    if (!found) throw noSuchFile(path);
    return { ...found, folder: this.store.folderOf(found.id) };
  }

  async sweep(now: number): Promise<void> {
    const outlived = (state: FileState, lifetime: number): SQL | undefined =>
      and(eq(files.state, state), lt(files.stateSince, now - lifetime));
    const isStale = or(
      outlived('released', RELEASED_LIFETIME),
      outlived('awaited', AWAITED_LIFETIME),
    );
    const owners = await this.database
      .selectDistinct({ projectId: files.projectId, clientId: files.clientId })
      .from(files)
      .where(isStale);
    for (const owner of owners.map(ownerIn)) {
      await this.database.transaction(async transaction => {
        await (await FileLedger.lock(transaction, this.owners, owner)).remove([owner], isStale);
      });
    }
    await this.store.discardUnowned(lt(blobs.createdAt, now - UPLOAD_LIFETIME));
  }

  /** Checks access. Gives the file if its owner has it already, and otherwise runs `action`. */
  private unlessStored(
    userId: string,
    { owner, path }: Upload,
    action: (ledger: FileLedger, transaction: Queries) => Promise<void> | void,
  ): Promise<StoredFile | undefined> {
    return this.database.transaction(async transaction => {
      const ledger = await FileLedger.lock(transaction, this.owners, owner);
      await ledger.admit(userId, owner);
      const stored = await ledger.find(owner, path);
      if (!stored) await action(ledger, transaction);
      return stored;
    });
  }

  private async receive(
    blobId: string,
    { content, isPicture }: Upload,
  ): Promise<{ bytes: number; imageType: string | null }> {
    const fileOf = (size: BlobSize): string => join(this.store.folderOf(blobId), size);
    await pipeline(content, createWriteStream(fileOf('original'), { flush: true }));
    const imageType = await prepareImage(fileOf('original'), fileOf('thumbnail'), isPicture);
    if (isPicture && !imageType)
      throw new Refusal('invalid', 'The file is not a whole JPEG, PNG, WebP, GIF or AVIF picture.');
    return { bytes: (await stat(fileOf('original'))).size, imageType };
  }
}
