import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { guardedColumns, inProjectColumns } from './projects';

// References between these tables are kept whole by the write rules in `core`, under the project's
// lock, because every record that a deletion touches must also reach the change feed.

const placedColumns = {
  ...inProjectColumns,
  x: doublePrecision().notNull(),
  y: doublePrecision().notNull(),
  w: doublePrecision().notNull(),
  h: doublePrecision().notNull(),
  z: integer().notNull(),
  color: text(),
  locked: boolean().notNull(),
};

export const sections = pgTable(
  'sections',
  { ...placedColumns, title: text().notNull(), parentId: uuid() },
  table => [index().on(table.projectId, table.updatedAt)],
);

export const cards = pgTable(
  'cards',
  {
    ...placedColumns,
    ...guardedColumns,
    kind: text().notNull(),
    content: jsonb().notNull(),
    sectionId: uuid(),
  },
  table => [index().on(table.projectId, table.updatedAt)],
);

export const arrows = pgTable(
  'arrows',
  {
    ...inProjectColumns,
    fromCardId: uuid(),
    fromSectionId: uuid(),
    toCardId: uuid(),
    toSectionId: uuid(),
    fromSide: text(),
    toSide: text(),
    route: text().notNull(),
    heads: text().notNull(),
    dash: boolean().notNull(),
    color: text(),
    label: text(),
  },
  table => [index().on(table.projectId, table.updatedAt)],
);

export const strokes = pgTable(
  'strokes',
  {
    ...inProjectColumns,
    points: jsonb().notNull(),
    color: text(),
    width: doublePrecision().notNull(),
  },
  table => [index().on(table.projectId, table.updatedAt)],
);
