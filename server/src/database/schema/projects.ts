import type { ProjectKind, ReplacedValue } from '@corkloom/core';
import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

const stampedColumns = {
  id: uuid().primaryKey(),
  createdAt: bigint({ mode: 'number' }).notNull(),
  updatedAt: bigint({ mode: 'number' }).notNull(),
  // No foreign key: its check would lock the user's row after the project's, against the lock order.
  updatedBy: uuid(),
};

export const projects = pgTable(
  'projects',
  {
    ...stampedColumns,
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    kind: text().$type<ProjectKind>().notNull(),
    memberIds: uuid().array().notNull(),
    elementCount: integer().notNull(),
  },
  table => [index().on(table.ownerId), index().using('gin', table.memberIds)],
);

export const inProjectColumns = {
  ...stampedColumns,
  projectId: uuid()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' }),
};

export const guardedColumns = {
  replaced: jsonb().$type<ReplacedValue[]>().notNull(),
  editedAt: jsonb().$type<Record<string, number>>().notNull(),
};
