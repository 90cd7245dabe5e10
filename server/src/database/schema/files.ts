import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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

/** One owner's copy of a blob. */
export const files = pgTable(
  'files',
  {
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    path: uuid()
      .notNull()
      .references(() => blobs.path),
    bytes: bigint({ mode: 'number' }).notNull(),
    state: text().$type<FileState>().notNull(),
    stateSince: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.path] }),
    index().on(table.path),
    index().on(table.state, table.stateSince),
  ],
);
