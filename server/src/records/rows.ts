import type { AnyRecord, Change, ResourceName } from '@corkloom/core';
import {
  and,
  between,
  eq,
  getTableColumns,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { isOneOf, type Queries } from '../database/database';
import { wholeRow } from '../database/json';
import { prepared } from '../database/prepared';
import { tombstones } from '../database/schema';
import { deleting, inserting, step, type Step } from '../database/steps';
import { idsAmong, type RecordKey } from '../writes/scope';
import { contentTable } from './contentTables';
import { idOf, isAt, type Place } from './place';

const PLACE_ID = sql.placeholder('placeId');

/** The rows of one place, for any resource. The caller has checked access. */
export class Rows {
  constructor(
    private readonly queries: Queries,
    private readonly place: Place,
  ) {}

  all(resource: ResourceName): Promise<Change[]> {
    return this.select(resource, {});
  }

  /** The rows in which any of the fields holds one of the ids given for it. */
  async matching(resource: ResourceName, idsByField: Record<string, string[]>): Promise<Change[]> {
    const given = Object.entries(idsByField).filter(([, ids]) => ids.length > 0);
    return given.length > 0 ? this.select(resource, Object.fromEntries(given)) : [];
  }

  /**
   * The rows last written after `since` and no later than `until`, as `Change`s in JSON with commas
   * between. Parsing a full account only to write it out again would hold up every other request.
   */
  async changesAsJson(resource: ResourceName, since: number, until: number): Promise<string[]> {
    const [found] = await prepared(this.queries, `${resource} as JSON`, queries => {
      const table = contentTable(resource);
      const change = sql`concat('{"resource":"', ${resource}::text, '","id":"', ${table.id}, '","record":', ${wholeRow(table)}, '}')`;
      const isInSpan = between(table.updatedAt, sql.placeholder('from'), sql.placeholder('until'));
      return queries
        .select({
          json: sql<string | null>`string_agg(${change}, ',' order by ${table.updatedAt})`,
        })
        .from(table)
        .where(and(isAt(this.place, table, PLACE_ID), isInSpan));
    }).execute({ placeId: idOf(this.place), from: since + 1, until });
    return found?.json ? [found.json] : [];
  }

  /** Deletes rows that were read from this place, and leaves tombstones so that other devices learn of it. */
  burying(resource: ResourceName, ids: string[], updatedAt: number): Step[] {
    return [
      deleting(this.queries, contentTable(resource), ids),
      this.addingTombstones(
        ids.map(id => ({ resource, id })),
        updatedAt,
      ),
    ];
  }

  addingTombstones(keys: RecordKey[], updatedAt: number): Step {
    const graves = keys.map(({ resource, id }) => ({ ...this.place, resource, id, updatedAt }));
    return inserting(this.queries, tombstones, graves);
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
    return this.tombstones(
      or(...resources.map(resource => isOf(resource, idsAmong(keys, resource)))),
    );
  }

  private async select(
    resource: ResourceName,
    idsByField: Record<string, string[]>,
  ): Promise<Change[]> {
    const fields = Object.keys(idsByField);
    const rows = await prepared(this.queries, `${resource} by ${fields.join()}`, queries => {
      const table = contentTable(resource);
      const columns = getTableColumns(table);
      const tests = fields.map(field =>
        isOneOf(columns[field] as AnyPgColumn, sql.placeholder(field)),
      );
      return queries
        .select({ record: sql<AnyRecord>`${wholeRow(table)}` })
        .from(table)
        .where(and(isAt(this.place, table, PLACE_ID), or(...tests)))
        .orderBy(table.updatedAt);
    }).execute({ placeId: idOf(this.place), ...idsByField });
    return rows.map(({ record }) => ({ resource, id: record.id, record }));
  }
}

function isOf(resource: ResourceName, ids: string[] | Placeholder): SQL | undefined {
  return and(eq(tombstones.resource, resource), isOneOf(tombstones.id, ids));
}
