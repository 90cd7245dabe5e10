import { doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './instant';
import { guardedColumns, inProjectColumns } from './projects';

export const columns = pgTable(
  'columns',
  { ...inProjectColumns, title: text().notNull(), order: integer().notNull() },
  table => [index().on(table.projectId, table.updatedAt)],
);

export const labels = pgTable(
  'labels',
  { ...inProjectColumns, name: text().notNull(), color: text() },
  table => [index().on(table.projectId, table.updatedAt)],
);

export const workCards = pgTable(
  'work_cards',
  {
    ...inProjectColumns,
    ...guardedColumns,
    columnId: uuid().notNull(),
    order: doublePrecision().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    dueAt: instant(),
    doneAt: instant(),
    labels: jsonb().notNull(),
    ownerIds: jsonb().notNull(),
    checklist: jsonb().notNull(),
  },
  table => [index().on(table.projectId, table.updatedAt)],
);

export const updates = pgTable(
  'updates',
  {
    ...inProjectColumns,
    workCardId: uuid().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
  },
  table => [index().on(table.projectId, table.updatedAt), index().on(table.workCardId)],
);
