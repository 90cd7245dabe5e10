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
import { deleting, inserting, replacing, type Step } from '../database/steps';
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
    private readonly user: Project['people'][number],
    private readonly access: ProjectAccess,
    private readonly limits: Limits,
  ) {}

  async load([operation]: readonly Operation[]): Promise<WorkingSet> {
    const project =
      operation && operation.action !== 'create'
        ? await this.access.lock(this.user.id, operation.id, this.transaction)
        : undefined;
    if (project && project.ownerId !== this.user.id) {
      throw new Refusal('owner_only', 'Only its owner can rename or delete a project.');
    }
    const { id, displayName, email } = this.user;
    return {
      tables: tablesOf(project ? [project] : []),
      timestamp: project?.updatedAt ?? 0,
      inherited: {
        ...projectOwnership(id, this.limits.elements),
        people: [{ id, displayName, email }],
      },
      wasDeleted: () => false,
      audience: [id, ...(project?.memberIds ?? [])].map(rooms.user),
    };
  }

  async requireRoom(before: Tables, changes: Change[]): Promise<void> {
    const owned = await this.transaction.$count(projects, eq(projects.ownerId, this.user.id));
    requireRoom('projects', this.limits.projects, owned, growthToward('projects', before, changes));
  }

  stepsToSave(before: Tables, changes: Change[]): Step[] {
    const { transaction } = this;
    return changes.map(({ id, record }) => {
      if (record)
        return (before.projects[id] ? replacing : inserting)(transaction, projects, [record]);
      return deleting(transaction, projects, [id]);
    });
  }

  async current(): Promise<Tables> {
    return tablesOf(await this.access.list(this.user.id, this.transaction));
  }
}
