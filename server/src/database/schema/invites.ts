import { bigint, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { projects } from './projects';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    createdAt: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    unique('invites_project_id_email_unique').on(table.projectId, table.email),
    index().on(table.email),
  ],
);
