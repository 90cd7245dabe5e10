import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './instant';
import { guardedColumns, inProjectColumns } from './projects';

export const columns = pgTable(
  'columns',
  { ...inProjectColumns, title: text().notNull(), order: integer().notNull() },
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
  },
  table => [index().on(table.projectId, table.updatedAt)],
);
