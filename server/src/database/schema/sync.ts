import type { Change, Commit, ResourceName } from '@corkloom/core';
import {
  bigint,
  bigserial,
  customType,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { projects } from './projects';

export const tombstones = pgTable(
  'tombstones',
  {
    projectId: uuid().references(() => projects.id, { onDelete: 'cascade' }),
    /** In place of the project, for a client record. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    resource: text().$type<ResourceName>().notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    index().on(table.id),
    index().on(table.projectId, table.updatedAt),
    index().on(table.ownerId, table.updatedAt),
  ],
);

/** A commit without its records, so that deleted words do not live on here. */
export type Receipt = Omit<Commit, 'changes'> & { changes: Omit<Change, 'record'>[] };

export const writeReceipts = pgTable(
  'write_receipts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    fingerprint: text().notNull(),
    receipt: jsonb().$type<Receipt>().notNull(),
    createdAt: bigint({ mode: 'number' }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);

export const gaps = pgTable('gaps', {
  after: bigint({ mode: 'number' }).notNull(),
  before: bigint({ mode: 'number' }).primaryKey(),
});

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Socket.IO's adapter passes large events between processes through this table. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
