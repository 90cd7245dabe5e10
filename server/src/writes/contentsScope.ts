import {
  EMPTY_TABLES,
  growthToward,
  idSchema,
  PROJECT_CONTENTS,
  Refusal,
  requireRoom,
  RESOURCES,
  withChanges,
  type Change,
  type Operation,
  type Project,
  type ResourceName,
  type Tables,
} from '@corkloom/core';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { projects } from '../database/schema';
import { rooms } from '../realtime/rooms';
import { ProjectRows } from '../records/projectRows';
import type { RecordKey, Scope, WorkingSet } from './scope';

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

/** What is inside one project, under the lock of the project's row. */
export class ContentsScope implements Scope {
  private readonly rows: ProjectRows;
  private buried: RecordKey[] = [];

  constructor(
    private readonly transaction: Queries,
    private readonly project: Project,
  ) {
    this.rows = new ProjectRows(transaction, project.id);
  }

  async load(operations: readonly Operation[]): Promise<WorkingSet> {
    const misplaced = operations.find(
      ({ resource }) => RESOURCES[resource].livesIn !== this.project.kind,
    );
    if (misplaced)
      throw new Refusal('invalid', `A ${this.project.kind} cannot hold ${misplaced.resource}.`);

    const named = operations.flatMap(keysNamedBy);
    const found = await this.current(
      named,
      operations.flatMap(({ resource }) => RESOURCES[resource].reads ?? []),
    );
    const tables = withChanges(
      found,
      await this.dependantsOf(operations.filter(({ action }) => action === 'delete')),
    );
    this.buried = await this.rows.tombstonesAmong(
      named.filter(({ resource, id }) => !tables[resource][id]),
    );
    const buried = new Set(this.buried.map(({ resource, id }) => resource + id));
    return {
      tables,
      timestamp: this.project.updatedAt,
      inherited: { projectId: this.project.id },
      wasDeleted: (resource, id) => buried.has(resource + id),
      audience: [rooms.project(this.project.id)],
    };
  }

  async save(before: Tables, changes: Change[], timestamp: number): Promise<void> {
    const growth = growthToward('elements', before, changes);
    requireRoom('elements', this.project.elementLimit, this.project.elementCount, growth);

    for (const resource of PROJECT_CONTENTS) {
      const own = changes.filter(change => change.resource === resource);
      const records = own.flatMap(({ record }) => record ?? []);
      await this.rows.insert(
        resource,
        records.filter(({ id }) => !before[resource][id]),
      );
      await this.rows.replace(
        resource,
        records.filter(({ id }) => before[resource][id]),
      );
      await this.rows.bury(
        resource,
        own.filter(({ record }) => !record).map(({ id }) => id),
        timestamp,
      );
    }
    const after = withChanges(before, changes);
    await this.rows.removeTombstones(this.buried.filter(({ resource, id }) => after[resource][id]));
    await this.transaction
      .update(projects)
      .set({
        updatedAt: timestamp,
        elementCount: this.project.elementCount + growth.added - growth.removed,
      })
      .where(eq(projects.id, this.project.id));
  }

  async current(keys: RecordKey[], whole: ResourceName[] = []): Promise<Tables> {
    const found: Change[] = [];
    for (const resource of PROJECT_CONTENTS) {
      const ids = keys.filter(key => key.resource === resource).map(({ id }) => id);
      found.push(
        ...(await (whole.includes(resource)
          ? this.rows.all(resource)
          : this.rows.matching(resource, { id: ids }))),
      );
    }
    return withChanges(EMPTY_TABLES, found);
  }

  /** Everything that deleting these records would delete or detach. */
  private async dependantsOf(doomed: RecordKey[]): Promise<Change[]> {
    const idsOf = (keys: RecordKey[], resource: ResourceName): string[] =>
      keys.filter(key => key.resource === resource).map(({ id }) => id);
    const found: Change[] = [];
    // A resource is listed after those that it refers to, so one pass follows a chain of deletions.
    for (const resource of PROJECT_CONTENTS) {
      const targets = [...doomed, ...found];
      const wanted = RESOURCES[resource].references.map(
        ({ field, to }) => [field, idsOf(targets, to)] as const,
      );
      found.push(...(await this.rows.matching(resource, Object.fromEntries(wanted))));
    }
    return found;
  }
}
