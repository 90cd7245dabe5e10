import {
  EMPTY_TABLES,
  growthToward,
  projectOwnership,
  Refusal,
  requireRoom,
  type Change,
  type Limits,
  type Operation,
  type Project,
  type Tables,
} from '@corkloom/core';
import { eq } from 'drizzle-orm';
import type { ProjectAccess } from '../access/projectAccess.service';
import type { Queries } from '../database/database';
import { projects } from '../database/schema';
import { rooms } from '../realtime/rooms';
import type { Scope, WorkingSet } from './scope';

function tablesOf(list: Project[]): Tables {
  return {
    ...EMPTY_TABLES,
    projects: Object.fromEntries(list.map(project => [project.id, project])),
  };
}

/** One person's projects themselves, under the lock of that person's row. */
export class ProjectListScope implements Scope {
  constructor(
    private readonly transaction: Queries,
    private readonly userId: string,
    private readonly access: ProjectAccess,
    private readonly limits: Limits,
  ) {}

  async load([operation]: readonly Operation[]): Promise<WorkingSet> {
    const project =
      operation && operation.action !== 'create'
        ? await this.access.lock(this.userId, operation.id, this.transaction)
        : undefined;
    if (project && project.ownerId !== this.userId) {
      throw new Refusal('owner_only', 'Only its owner can rename or delete a project.');
    }
    return {
      tables: tablesOf(project ? [project] : []),
      timestamp: project?.updatedAt ?? 0,
      inherited: projectOwnership(this.userId, this.limits.elements),
      wasDeleted: () => false,
      audience: [this.userId, ...(project?.memberIds ?? [])].map(rooms.user),
    };
  }

  async save(before: Tables, changes: Change[]): Promise<void> {
    const owned = await this.transaction.$count(projects, eq(projects.ownerId, this.userId));
    requireRoom('projects', this.limits.projects, owned, growthToward('projects', before, changes));
    for (const { id, record } of changes) {
      if (!record) await this.transaction.delete(projects).where(eq(projects.id, id));
      else if (before.projects[id])
        await this.transaction
          .update(projects)
          .set(record as Project)
          .where(eq(projects.id, id));
      else await this.transaction.insert(projects).values(record as Project);
    }
  }

  async current(): Promise<Tables> {
    return tablesOf(await this.access.list(this.userId, this.transaction));
  }
}
