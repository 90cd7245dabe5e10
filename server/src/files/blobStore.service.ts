import { access, constants, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { newId } from '@corkloom/core';
import { Inject, Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { and, eq, notExists, type SQL } from 'drizzle-orm';
import { DATABASE, isOneOf, type Database } from '../database/database';
import { blobs, files } from '../database/schema';
import { ServerOptions } from '../options';

/** The names of the files in a blob's folder. */
export const BLOB_SIZES = ['original', 'thumbnail'] as const;
export type BlobSize = (typeof BLOB_SIZES)[number];

/** The folders under FILES_DIR, one for each blob. */
@Injectable()
export class BlobStore implements OnModuleInit {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
  ) {}

  async onModuleInit(): Promise<void> {
    try {
      await mkdir(this.options.filesDir, { recursive: true });
      await access(this.options.filesDir, constants.W_OK);
    } catch (error) {
      throw new Error(`Cannot write to FILES_DIR: ${(error as Error).message}`);
    }
  }

  folderOf(id: string): string {
    return path.resolve(this.options.filesDir, id.slice(0, 2), id);
  }

  async reserve(name: string): Promise<string> {
    const id = newId();
    await this.database.insert(blobs).values({ id, name, createdAt: Date.now() });
    await mkdir(this.folderOf(id), { recursive: true });
    return id;
  }

  /** Removes those of the blobs that no owner has. What fails here is left for the next sweep. */
  async discardUnowned(among: SQL): Promise<void> {
    const isUnowned = notExists(
      this.database.select().from(files).where(eq(files.path, blobs.path)),
    );
    await this.database
      .transaction(async transaction => {
        // A write that is copying a blob holds its row. Once it is ours, look for owners again.
        const held = await transaction
          .select({ id: blobs.id })
          .from(blobs)
          .where(and(among, isUnowned))
          .for('update', { skipLocked: true });
        const removed = await transaction
          .delete(blobs)
          .where(
            and(
              isOneOf(
                blobs.id,
                held.map(({ id }) => id),
              ),
              isUnowned,
            ),
          )
          .returning({ id: blobs.id });
        for (const { id } of removed) await rm(this.folderOf(id), { recursive: true, force: true });
      })
      .catch((error: unknown) => Logger.warn(error, 'Files'));
  }
}
