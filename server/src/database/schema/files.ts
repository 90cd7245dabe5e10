import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { clients } from './clients';
import { projects } from './projects';

/** Bytes on disk. The row is made before them and removed after them, so none are ever untracked. */
export const blobs = pgTable('blobs', {
  id: uuid().primaryKey(),
  createdAt: bigint({ mode: 'number' }).notNull(),
  /** Null until the upload is accepted. A path means the same bytes to everyone who may read it. */
  path: uuid().unique(),
  name: text().notNull(),
  /** Set only for a raster image that was decoded to its end. */
  imageType: text(),
});

/** `awaited` has yet to be named by a record, and `released` no longer is. Only the last is free. */
export type FileState = 'awaited' | 'named' | 'released';

/** A project's or a client's copy of a blob. */
export const files = pgTable(
  'files',
  {
    projectId: uuid().references(() => projects.id, { onDelete: 'cascade' }),
    clientId: uuid().references(() => clients.id, { onDelete: 'cascade' }),
    path: uuid()
      .notNull()
      .references(() => blobs.path),
    bytes: bigint({ mode: 'number' }).notNull(),
    state: text().$type<FileState>().notNull(),
    stateSince: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    uniqueIndex().on(table.projectId, table.path),
    uniqueIndex().on(table.clientId, table.path),
    check('files_one_owner', sql`num_nonnulls(${table.projectId}, ${table.clientId}) = 1`),
    index().on(table.path),
    index().on(table.state, table.stateSince),
  ],
);
