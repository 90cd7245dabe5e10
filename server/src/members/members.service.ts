import { MEMBER_CHANGE, Refusal, type Project } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { arrayContains, eq } from 'drizzle-orm';
import { noSuchProject, ProjectAccess } from '../access/projectAccess.service';
import { DATABASE, isOneOf, type Database, type Queries } from '../database/database';
import { projects, users } from '../database/schema';
import { replacing, runAsOne } from '../database/steps';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { rooms } from '../realtime/rooms';

/** Gives the members that the project is to have. */
type Decision = (project: Project, transaction: Queries) => string[] | Promise<string[]>;

/** Gives the members that each project is to have, by its id. One that is left out stays as it is. */
type Decisions = (
  locked: (typeof projects.$inferSelect)[],
  transaction: Queries,
) => Promise<Map<string, string[]>> | Map<string, string[]>;

export function requireOwner(project: Project, userId: string): void {
  if (project.ownerId !== userId)
    throw new Refusal('owner_only', 'Only its owner decides who a project is shared with.');
}

@Injectable()
export class MembersService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly access: ProjectAccess,
    private readonly realtime: RealtimeGateway,
  ) {}

  /** The owner removes anyone else, and a member removes themselves. */
  remove(callerId: string, projectId: string, userId: string): Promise<void> {
    return this.change(callerId, projectId, project => {
      if (userId !== callerId) requireOwner(project, callerId);
      if (userId === project.ownerId)
        throw new Refusal('invalid', 'Its owner cannot leave a project. Delete it instead.');
      if (!project.memberIds.includes(userId))
        throw new Refusal('not_found', 'This person is not a member of the project.');
      return project.memberIds.filter(id => id !== userId);
    });
  }

  /** Takes someone out of every project that others have shared with them. */
  async leaveAll(userId: string): Promise<void> {
    const shared = await this.database
      .select({ id: projects.id })
      .from(projects)
      .where(arrayContains(projects.memberIds, [userId]));
    await this.changeAll(
      shared.map(({ id }) => id),
      locked =>
        new Map(locked.map(({ id, memberIds }) => [id, memberIds.filter(each => each !== userId)])),
    );
  }

  change(callerId: string, projectId: string, decide: Decision): Promise<void> {
    return this.changeAll([projectId], async (locked, transaction) => {
      if (locked.length === 0) throw noSuchProject(projectId);
      const project = await this.access.require(callerId, projectId, transaction);
      return new Map([[projectId, await decide(project, transaction)]]);
    });
  }

  /** Every change of members or invites goes this way: lock, decide, stamp, commit, broadcast. */
  async changeAll(projectIds: string[], decide: Decisions): Promise<void> {
    if (projectIds.length === 0) return;
    const isChosen = isOneOf(projects.id, projectIds);
    const changed = await this.database.transaction(async transaction => {
      // The owners first, as a rename does, so that it never sends out the people of a moment ago.
      await transaction
        .select({ id: users.id })
        .from(users)
        .innerJoin(projects, eq(projects.ownerId, users.id))
        .where(isChosen)
        .orderBy(users.id)
        .for('no key update', { of: users });
      const locked = await transaction.select().from(projects).where(isChosen).for('no key update');
      const decided = await decide(locked, transaction);
      const changes = locked.flatMap(before => {
        const memberIds = decided.get(before.id);
        const updatedAt = Math.max(Date.now(), before.updatedAt + 1);
        return memberIds ? { before, after: { ...before, memberIds, updatedAt } } : [];
      });
      const rows = changes.map(({ after }) => after);
      await runAsOne(transaction, [replacing(transaction, projects, rows)]);
      return changes;
    });
    for (const { before, after } of changed) {
      const concerned = [before.ownerId, ...before.memberIds, ...after.memberIds];
      this.realtime.announce(concerned.map(rooms.user), MEMBER_CHANGE, {
        projectId: before.id,
        previous: before.updatedAt,
        timestamp: after.updatedAt,
        changes: [],
        skipped: [],
        key: null,
      });
    }
  }
}
