import { planInForce, Refusal, type PlanHolder, type Project, type Sharing } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { DATABASE, type Database, type Queries } from '../database/database';
import { wholeRow } from '../database/json';
import { prepared } from '../database/prepared';
import { invites, projects, users } from '../database/schema';
import { ServerOptions } from '../options';

export function isOpenTo(userId: string | Placeholder): SQL | undefined {
  return or(eq(projects.ownerId, userId), sql`${projects.memberIds} @> array[${userId}::uuid]`);
}

export function noSuchProject(projectId: string): Refusal {
  return new Refusal('not_found', `There is no project with the id ${projectId}.`);
}

// Part of the project's own query, so that a write pays no further round trip for them.
const everyone = sql`(${projects.ownerId} || ${projects.memberIds})`;
const related = sql<Sharing & PlanHolder>`json_build_object(
  'plan', ${users.plan},
  'planEndsAt', ${users.planEndsAt},
  'people', array(
    select json_build_object('id', person.id, 'displayName', person.display_name, 'email', person.email)
    from ${users} person where person.id = any(${everyone})
    order by array_position(${everyone}, person.id)),
  'invites', array(
    select json_build_object('id', ${invites.id}, 'email', ${invites.email})
    from ${invites} where ${invites.projectId} = ${projects.id} order by ${invites.createdAt}))`;

/** The one gate to a project. Someone else's project gets the same answer as a missing one. */
@Injectable()
export class ProjectAccess {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
  ) {}

  list(userId: string, queries: Queries = this.database): Promise<Project[]> {
    return this.select(queries, { userId }, false);
  }

  require(userId: string, projectId: string, queries: Queries = this.database): Promise<Project> {
    return this.one(queries, userId, projectId, false);
  }

  /** Holds the project's row until the transaction ends, so that its writes commit in timestamp order. */
  lock(userId: string, projectId: string, transaction: Queries): Promise<Project> {
    return this.one(transaction, userId, projectId, true);
  }

  /** Everyone who may open the project. Nobody, once it is deleted. */
  async userIdsOf(projectId: string): Promise<string[]> {
    const [project] = await this.database.select().from(projects).where(eq(projects.id, projectId));
    return project ? [project.ownerId, ...project.memberIds] : [];
  }

  private async one(
    queries: Queries,
    userId: string,
    projectId: string,
    locking: boolean,
  ): Promise<Project> {
    const [project] = await this.select(queries, { userId, projectId }, locking);
    if (!project) throw noSuchProject(projectId);
    return project;
  }

  private async select(
    queries: Queries,
    wanted: { userId: string; projectId?: string },
    locking: boolean,
  ): Promise<Project[]> {
    const rows = await prepared(
      queries,
      `projects ${Object.keys(wanted).join()} ${locking}`,
      connection => {
        const isNamed =
          wanted.projectId === undefined
            ? undefined
            : eq(projects.id, sql.placeholder('projectId'));
        const query = connection
          .select({ project: wholeRow(projects), related })
          .from(projects)
          .innerJoin(users, eq(users.id, projects.ownerId))
          .where(and(isNamed, isOpenTo(sql.placeholder('userId'))));
        return locking
          ? query.for('no key update', { of: projects })
          : query.orderBy(desc(projects.updatedAt));
      },
    ).execute(wanted);
    // Spreading would make V8 a new shape for every project.
    return rows.map(row =>
      Object.assign(row.project, {
        people: row.related.people,
        invites: row.related.invites,
        elementLimit: this.options.plans[planInForce(row.related, Date.now())].elements,
      }),
    );
  }
}
