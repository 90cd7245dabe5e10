import type { ResourceName } from '@corkloom/core';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { arrows, cards, sections, strokes } from '../database/schema';

export type ContentTable = PgTable & Record<'id' | 'projectId' | 'updatedAt', AnyPgColumn>;

const TABLES: Record<Exclude<ResourceName, 'projects'>, ContentTable> = {
  sections,
  cards,
  arrows,
  strokes,
};

export function contentTable(resource: ResourceName): ContentTable {
  return TABLES[resource as keyof typeof TABLES];
}
