import {
  EMPTY_TABLES,
  idSchema,
  Refusal,
  RESOURCES,
  resourcesIn,
  withChanges,
  type Change,
  type Operation,
  type ResourceName,
  type Tables,
} from '@corkloom/core';
import type { Queries } from '../database/database';
import { inserting, replacing, type Step } from '../database/steps';
import { contentTable } from '../records/contentTables';
import { Rows } from '../records/rows';
import type { Holder } from './holders';
import { idsAmong, type RecordKey, type Scope, type WorkingSet } from './scope';

/** The record that an operation is about, and those that it refers to. */
function keysNamedBy(operation: Operation): RecordKey[] {
  if (operation.action === 'delete') return [operation];
  const referred = RESOURCES[operation.resource].references.flatMap(({ field, to }) => {
    const value = operation.fields[field];
    const id = typeof value === 'string' && idSchema.safeParse(value).data;
    return id ? [{ resource: to, id }] : [];
  });
  return [operation, ...referred];
}

/** What a project holds, or an account's client records, under the lock of the holder's row. */
export class ContentsScope implements Scope {
  private readonly rows: Rows;
  private readonly resources: ResourceName[];
  private buried: RecordKey[] = [];

  constructor(
    private readonly transaction: Queries,
    private readonly holder: Holder,
  ) {
    this.rows = new Rows(transaction, holder.place);
    this.resources = resourcesIn(holder.kind);
  }

  async load(operations: readonly Operation[]): Promise<WorkingSet> {
    const { kind, place, timestamp, room } = this.holder;
    const misplaced = operations.find(({ resource }) => !this.resources.includes(resource));
    if (misplaced) {
      const subject = kind === 'account' ? 'Client records' : `A ${kind}`;
      throw new Refusal('invalid', `${subject} cannot hold ${misplaced.resource}.`);
    }

    const named = operations.flatMap(keysNamedBy);
    const found = await this.current(
      named,
      operations.flatMap(({ resource }) => RESOURCES[resource].reads ?? []),
    );
    const further = operations.flatMap(operation =>
      operation.action === 'delete'
        ? []
        : (RESOURCES[operation.resource].alsoReads?.(operation.fields, found) ?? []),
    );
    const more = await this.dependantsOf(operations.filter(({ action }) => action === 'delete'));
    for (const resource of new Set(further)) more.push(...(await this.rows.all(resource)));
    const tables = withChanges(found, more);
    this.buried = await this.rows.tombstonesAmong(
      named.filter(({ resource, id }) => !tables[resource][id]),
    );
    const buried = new Set(this.buried.map(({ resource, id }) => resource + id));
    return {
      tables,
      timestamp,
      inherited: place,
      wasDeleted: (resource, id) => buried.has(resource + id),
      audience: [room],
    };
  }

  requireRoom(before: Tables, changes: Change[]): Promise<void> | void {
    return this.holder.requireRoom(before, changes);
  }

  stepsToSave(before: Tables, changes: Change[], timestamp: number, unborn: RecordKey[]): Step[] {
    const after = withChanges(before, changes);
    const revived = this.buried.filter(({ resource, id }) => after[resource][id]);
    const steps = [this.holder.advance(before, changes, timestamp)];
    for (const resource of new Set(changes.map(change => change.resource))) {
      const own = changes.filter(change => change.resource === resource);
      const records = own.flatMap(({ record }) => record ?? []);
      const created = records.filter(({ id }) => !before[resource][id]);
      const updated = records.filter(({ id }) => before[resource][id]);
      const deletedIds = own.filter(({ record }) => !record).map(({ id }) => id);
      const revivedIds = idsAmong(revived, resource);
      const table = contentTable(resource);
      if (created.length > 0) steps.push(inserting(this.transaction, table, created));
      if (updated.length > 0) steps.push(replacing(this.transaction, table, updated));
      if (deletedIds.length > 0) steps.push(...this.rows.burying(resource, deletedIds, timestamp));
      if (revivedIds.length > 0) steps.push(this.rows.removingTombstones(resource, revivedIds));
    }
    // So that queued writes which name a skipped creation are passed over in their turn, and not refused.
    const buriedIds = new Set(this.buried.map(({ id }) => id));
    const unburied = unborn.filter(
      ({ resource, id }) => !buriedIds.has(id) && !before[resource][id] && !after[resource][id],
    );
    if (unburied.length > 0) steps.push(this.rows.addingTombstones(unburied, timestamp));
    return steps;
  }

  async current(keys: RecordKey[], whole: ResourceName[] = []): Promise<Tables> {
    const found: Change[] = [];
    for (const resource of this.resources) {
      const id = idsAmong(keys, resource);
      if (whole.includes(resource)) found.push(...(await this.rows.all(resource)));
      else if (id.length > 0) found.push(...(await this.rows.matching(resource, { id })));
    }
    return withChanges(EMPTY_TABLES, found);
  }

  /** Everything that deleting these records would delete or detach. */
  private async dependantsOf(doomed: RecordKey[]): Promise<Change[]> {
    if (doomed.length === 0) return [];
    const found: Change[] = [];
    // A resource is listed after those that it refers to, so one pass follows a chain of deletions.
    for (const resource of this.resources) {
      const targets = [...doomed, ...found];
      const wanted = RESOURCES[resource].references.map(
        ({ field, to }) => [field, idsAmong(targets, to)] as const,
      );
      found.push(...(await this.rows.matching(resource, Object.fromEntries(wanted))));
    }
    return found;
  }
}
