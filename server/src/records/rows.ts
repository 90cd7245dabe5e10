import type { AnyRecord, Change, ResourceName } from '@corkloom/core';
import { and, eq, getTableColumns, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { isOneOf, type Queries } from '../database/database';
import { wholeRow } from '../database/json';
import { prepared, type Preparable } from '../database/prepared';
import { tombstones } from '../database/schema';
import { deleting, inserting, step, type Step } from '../database/steps';
import { idsOf, type RecordKey } from '../writes/scope';
import { contentTable } from './contentTables';
import { idOf, isAt, type Place } from './place';

type Found = { record: AnyRecord }[];

function asChanges(resource: ResourceName, rows: Found): Change[] {
  return rows.map(({ record }) => ({ resource, id: record.id, record }));
}

/** The rows of one place, for any resource. The caller has checked access. */
export class Rows {
  constructor(
    private readonly queries: Queries,
    private readonly place: Place,
  ) {}

  async all(resource: ResourceName, condition?: SQL): Promise<Change[]> {
    return asChanges(resource, await this.selection(resource, condition));
  }

  /** The rows in which any of the fields holds one of the ids given for it. */
  async matching(resource: ResourceName, idsByField: Record<string, string[]>): Promise<Change[]> {
    const fields = Object.keys(idsByField).filter(field => idsByField[field]?.length);
    if (fields.length === 0) return [];
    const statement = prepared(this.queries, `${resource} by ${fields.join()}`, () => {
      const columns = getTableColumns(contentTable(resource));
      const tests = fields.map(field =>
        isOneOf(columns[field] as AnyPgColumn, sql.placeholder(field)),
      );
      return this.selection(resource, or(...tests), sql.placeholder('placeId'));
    });
    return asChanges(
      resource,
      await statement.execute({ ...idsByField, placeId: idOf(this.place) }),
    );
  }

  /** Deletes rows that were read from this place, and leaves tombstones so that other devices learn of it. */
  burying(resource: ResourceName, ids: string[], updatedAt: number): Step[] {
    const graves = ids.map(id => ({ ...this.place, resource, id, updatedAt }));
    return [
      deleting(this.queries, contentTable(resource), ids),
      inserting(this.queries, tombstones, graves),
    ];
  }

  removingTombstones(resource: ResourceName, ids: string[]): Step {
    return step(`revive ${resource}`, { ids, placeId: idOf(this.place) }, given =>
      this.queries
        .delete(tombstones)
        .where(and(isAt(this.place, tombstones, given('placeId')), isOf(resource, given('ids')))),
    );
  }

  tombstones(condition: SQL | undefined): Promise<RecordKey[]> {
    return this.queries
      .select({ resource: tombstones.resource, id: tombstones.id })
      .from(tombstones)
      .where(and(isAt(this.place, tombstones), condition));
  }

  async tombstonesAmong(keys: RecordKey[]): Promise<RecordKey[]> {
    if (keys.length === 0) return [];
    const resources = [...new Set(keys.map(({ resource }) => resource))];
    return this.tombstones(or(...resources.map(resource => isOf(resource, idsOf(keys, resource)))));
  }

  private selection(
    resource: ResourceName,
    condition?: SQL,
    placeId?: Placeholder,
  ): PromiseLike<Found> & Preparable<Found> {
    const table = contentTable(resource);
    return this.queries
      .select({ record: wholeRow(table) as SQL as SQL<AnyRecord> })
      .from(table)
      .where(and(isAt(this.place, table, placeId), condition))
      .orderBy(table.updatedAt);
  }
}

function isOf(resource: ResourceName, ids: string[] | Placeholder): SQL | undefined {
  return and(eq(tombstones.resource, resource), isOneOf(tombstones.id, ids));
}
