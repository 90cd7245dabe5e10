import type { AnyRecord, Change, ResourceName } from '@corkloom/core';
import { and, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { insertion, isOneOf, type Queries } from '../database/database';
import { prepared } from '../database/prepared';
import { tombstones } from '../database/schema';
import type { RecordKey } from '../writes/scope';
import { contentTable } from './contentTables';
import { isAt, type Place } from './place';

const ROWS = sql.placeholder('rows');

function asChanges(resource: ResourceName, rows: unknown[]): Change[] {
  return (rows as AnyRecord[]).map(record => ({ resource, id: record.id, record }));
}

/** The rows of one place, for any resource. The caller has checked access. */
export class Rows {
  constructor(
    private readonly queries: Queries,
    private readonly place: Place,
  ) {}

  async all(resource: ResourceName, condition?: SQL): Promise<Change[]> {
    const table = contentTable(resource);
    return asChanges(
      resource,
      await this.queries
        .select()
        .from(table)
        .where(and(isAt(this.place, table), condition))
        .orderBy(table.updatedAt),
    );
  }

  /** The rows in which any of the fields holds one of the ids given for it. */
  async matching(resource: ResourceName, idsByField: Record<string, string[]>): Promise<Change[]> {
    const fields = Object.keys(idsByField).filter(field => idsByField[field]?.length);
    if (fields.length === 0) return [];
    const [placeField, placeId] = Object.entries(this.place)[0] as [string, string];
    const statement = prepared(
      this.queries,
      `${resource} in ${placeField} by ${fields.join()}`,
      queries => {
        const table = contentTable(resource);
        const columns = getTableColumns(table);
        const tests = fields.map(field =>
          isOneOf(columns[field] as AnyPgColumn, sql.placeholder(field)),
        );
        return queries
          .select()
          .from(table)
          .where(
            and(eq(columns[placeField] as AnyPgColumn, sql.placeholder('placeId')), or(...tests)),
          )
          .orderBy(table.updatedAt);
      },
    );
    return asChanges(resource, await statement.execute({ ...idsByField, placeId }));
  }

  async insert(resource: ResourceName, records: AnyRecord[]): Promise<void> {
    if (records.length === 0) return;
    await prepared(this.queries, `insert ${resource}`, queries =>
      insertion(queries, contentTable(resource), ROWS),
    ).execute({ rows: JSON.stringify(records) });
  }

  /** Rewrites rows that were read from this place. An upsert does many in one statement. */
  async replace(resource: ResourceName, records: AnyRecord[]): Promise<void> {
    if (records.length === 0) return;
    await prepared(this.queries, `replace ${resource}`, queries => {
      const table = contentTable(resource);
      const set = Object.fromEntries(
        Object.keys(getTableColumns(table)).map(field => [
          field,
          sql`excluded.${sql.identifier(toSnakeCase(field))}`,
        ]),
      );
      return insertion(queries, table, ROWS).onConflictDoUpdate({ target: table.id, set });
    }).execute({ rows: JSON.stringify(records) });
  }

  /** Deletes rows, and leaves a tombstone for each so that other devices learn of it. */
  async bury(resource: ResourceName, ids: string[], timestamp: number): Promise<void> {
    if (ids.length === 0) return;
    const table = contentTable(resource);
    await this.queries.delete(table).where(and(isAt(this.place, table), isOneOf(table.id, ids)));
    const rows = ids.map(id => ({ ...this.place, resource, id, updatedAt: timestamp }));
    await insertion(this.queries, tombstones, rows);
  }

  tombstones(condition: SQL | undefined): Promise<RecordKey[]> {
    return this.queries
      .select({ resource: tombstones.resource, id: tombstones.id })
      .from(tombstones)
      .where(and(isAt(this.place, tombstones), condition));
  }

  async tombstonesAmong(keys: RecordKey[]): Promise<RecordKey[]> {
    return keys.length > 0 ? this.tombstones(isAmong(keys)) : [];
  }

  async removeTombstones(keys: RecordKey[]): Promise<void> {
    if (keys.length === 0) return;
    await this.queries.delete(tombstones).where(and(isAt(this.place, tombstones), isAmong(keys)));
  }
}

function isAmong(keys: RecordKey[]): SQL | undefined {
  const resources = [...new Set(keys.map(({ resource }) => resource))];
  return or(
    ...resources.map(resource =>
      and(
        eq(tombstones.resource, resource),
        isOneOf(
          tombstones.id,
          keys.filter(key => key.resource === resource).map(({ id }) => id),
        ),
      ),
    ),
  );
}
