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
import { idsOf, type RecordKey } from '../writes/scope';
import { contentTable, type ContentTable } from './contentTables';
import { idOf, isAt, type Place } from './place';

/** The rows of one place, for any resource. The caller has checked access. */
export class Rows {
  constructor(
    private readonly queries: Queries,
    private readonly place: Place,
  ) {}

  /** With timestamps, only those last written after the one and no later than the other. */
  all(resource: ResourceName, since = 0, until = Number.MAX_SAFE_INTEGER): Promise<Change[]> {
    return this.select(resource, { from: since + 1, until }, ({ updatedAt }) =>
      between(updatedAt, sql.placeholder('from'), sql.placeholder('until')),
    );
  }

  /** The rows in which any of the fields holds one of the ids given for it. */
  async matching(resource: ResourceName, idsByField: Record<string, string[]>): Promise<Change[]> {
    const given = Object.entries(idsByField).filter(([, ids]) => ids.length > 0);
    if (given.length === 0) return [];
    return this.select(resource, Object.fromEntries(given), table => {
      const columns = getTableColumns(table);
      return or(
        ...given.map(([field]) => isOneOf(columns[field] as AnyPgColumn, sql.placeholder(field))),
      );
    });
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

  /** `condition` has a placeholder for each of the `values`, whose names tell statements apart. */
  private async select(
    resource: ResourceName,
    values: Record<string, unknown>,
    condition: (table: ContentTable) => SQL | undefined,
  ): Promise<Change[]> {
    const rows = await prepared(
      this.queries,
      `${resource} by ${Object.keys(values).join()}`,
      queries => {
        const table = contentTable(resource);
        return queries
          .select({ record: sql<AnyRecord>`${wholeRow(table)}` })
          .from(table)
          .where(and(isAt(this.place, table, sql.placeholder('placeId')), condition(table)))
          .orderBy(table.updatedAt);
      },
    ).execute({ placeId: idOf(this.place), ...values });
    return rows.map(({ record }) => ({ resource, id: record.id, record }));
  }
}

function isOf(resource: ResourceName, ids: string[] | Placeholder): SQL | undefined {
  return and(eq(tombstones.resource, resource), isOneOf(tombstones.id, ids));
}
