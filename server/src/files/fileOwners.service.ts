import { idSchema, planInForce, PROJECT_CONTENTS, RESOURCES } from '@corkloom/core';
import { Injectable } from '@nestjs/common';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { isOpenTo, noSuchProject, ProjectAccess } from '../access/projectAccess.service';
import type { Queries } from '../database/database';
import { files, projects, users } from '../database/schema';
import { ServerOptions } from '../options';
import { ProjectRows } from '../records/projectRows';
import { filesNamedBy } from './naming';

export const fileOwnerSchema = z.object({ projectId: idSchema });
export type FileOwner = z.output<typeof fileOwnerSchema>;

/** The storage of the account that pays for an owner's files. */
export interface Quota {
  payerId: string;
  allowed: number;
  used: number;
}

/** All that files know of what owns them: who pays, who may read, and which records can name them. */
@Injectable()
export class FileOwners {
  readonly columns = { projectId: files.projectId };

  constructor(
    private readonly access: ProjectAccess,
    private readonly options: ServerOptions,
  ) {}

  isOwnedBy({ projectId }: FileOwner): SQL {
    return eq(files.projectId, projectId);
  }

  isReadableBy(userId: string): SQL {
    return sql`exists (select from ${projects} where ${and(eq(projects.id, files.projectId), isOpenTo(userId))})`;
  }

  /** Refuses someone who may not add files here. In a transaction, the owner then stays in being. */
  async admit(queries: Queries, userId: string, { projectId }: FileOwner): Promise<void> {
    await this.access.lock(userId, projectId, queries);
  }

  /** Every change to an owner's files happens under this lock, which comes before the project's. */
  async lockQuota(queries: Queries, { projectId }: FileOwner): Promise<Quota> {
    const [found] = await queries
      .select({ payer: users })
      .from(users)
      .innerJoin(projects, eq(projects.ownerId, users.id))
      .where(eq(projects.id, projectId))
      .for('no key update', { of: users });
    if (!found) throw noSuchProject(projectId);
    const { storage } = this.options.plans[planInForce(found.payer, Date.now())];
    return { payerId: found.payer.id, allowed: storage, used: found.payer.storageBytes };
  }

  async pathsInUse(queries: Queries, { projectId }: FileOwner): Promise<Set<string>> {
    const rows = new ProjectRows(queries, projectId);
    const paths = new Set<string>();
    for (const resource of PROJECT_CONTENTS.filter(name => RESOURCES[name].filePaths)) {
      for (const { record } of await rows.all(resource))
        for (const path of filesNamedBy(resource, record)) paths.add(path);
    }
    return paths;
  }
}
