import { MEMBER_CHANGE, Refusal, type Project } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { arrayContains, eq } from 'drizzle-orm';
import { ProjectAccess } from '../access/projectAccess.service';
import { DATABASE, type Database, type Queries } from '../database/database';
import { projects, users } from '../database/schema';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { rooms } from '../realtime/rooms';

/** Gives the members that the project is to have. */
type Decision = (project: Project, transaction: Queries) => string[] | Promise<string[]>;

/** For work on a project that may have been deleted, or left, since it was listed. */
export function ignoreIfGone(error: unknown): void {
  if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
}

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
    for (const { id } of shared) await this.remove(userId, id, userId).catch(ignoreIfGone);
  }

  /** Every change of members or invites goes this way: lock, decide, stamp, commit, broadcast. */
  async change(callerId: string, projectId: string, decide: Decision): Promise<void> {
    const { concerned, ...stamps } = await this.database.transaction(async transaction => {
      // The owner first, as a rename does, so that it never sends out the people of a moment ago.
      await transaction
        .select({ id: users.id })
        .from(users)
        .innerJoin(projects, eq(projects.ownerId, users.id))
        .where(eq(projects.id, projectId))
        .for('no key update', { of: users });
      const project = await this.access.lock(callerId, projectId, transaction);
      const memberIds = await decide(project, transaction);
      const timestamp = Math.max(Date.now(), project.updatedAt + 1);
      await transaction
        .update(projects)
        .set({ memberIds, updatedAt: timestamp })
        .where(eq(projects.id, projectId));
      return {
        concerned: [project.ownerId, ...project.memberIds, ...memberIds],
        previous: project.updatedAt,
        timestamp,
      };
    });
    const commit = { projectId, ...stamps, changes: [], skipped: [], key: null };
    this.realtime.announce(concerned.map(rooms.user), MEMBER_CHANGE, commit);
  }
}
