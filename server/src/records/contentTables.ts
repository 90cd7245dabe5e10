import type { ResourceName } from '@corkloom/core';
import { toCamelCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../database/schema';

/** It has only one of `projectId` and `ownerId`, by where its resource lives. */
export type ContentTable = PgTable &
  Record<'id' | 'projectId' | 'ownerId' | 'updatedAt', AnyPgColumn>;

/** A resource's table is named after it. */
export function contentTable(resource: ResourceName): ContentTable {
  return schema[toCamelCase(resource) as keyof typeof schema] as ContentTable;
}
