import { idSchema, planInForce, Refusal, RESOURCES } from '@corkloom/core';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { isOpenTo, noSuchProject, ProjectAccess } from '../access/projectAccess.service';
import { isOneOf, type Queries } from '../database/database';
import { clients, files, projects, users } from '../database/schema';
import { ServerOptions } from '../options';
import { resourcesAt, type Place } from '../records/place';
import { Rows } from '../records/rows';
import { filesNamedBy, idOfOwner, keyOf, ownerOf, type FileOwner } from './naming';

export const fileOwnerSchema = z.xor([
  z.object({ projectId: idSchema }),
  z.object({ clientId: idSchema }),
]);

function noSuchOwner(owner: FileOwner): Refusal {
  return 'projectId' in owner
    ? noSuchProject(owner.projectId)
    : new Refusal('not_found', `There is no client with the id ${owner.clientId}.`);
}

/** The storage of the account that pays for an owner's files. */
export interface Quota {
  payerId: string;
  allowed: number;
  used: number;
}

/** All that files know of what owns them: who pays, who may read, and which records can name them. */
@Injectable()
export class FileOwners {
  constructor(
    private readonly access: ProjectAccess,
    private readonly options: ServerOptions,
  ) {}

  /** Owners that are named together are one project, or clients of one account. */
  columnOf(owners: FileOwner[]): AnyPgColumn {
    return owners.some(owner => 'projectId' in owner) ? files.projectId : files.clientId;
  }

  isOwnedBy(owners: FileOwner[]): SQL {
    return isOneOf(this.columnOf(owners), owners.map(idOfOwner));
  }

  isReadableBy(userId: string): SQL {
    const ofOpenProject = and(eq(projects.id, files.projectId), isOpenTo(userId));
    const ofOwnClient = and(eq(clients.id, files.clientId), eq(clients.ownerId, userId));
    return sql`(exists (select from ${projects} where ${ofOpenProject}) or exists (select from ${clients} where ${ofOwnClient}))`;
  }

  /** Refuses someone who may not add files here. The owner then stays in being until the transaction ends. */
  async admit(queries: Queries, userId: string, owner: FileOwner, quota: Quota): Promise<void> {
    if ('projectId' in owner) await this.access.lock(userId, owner.projectId, queries);
    else if (quota.payerId !== userId) throw noSuchOwner(owner);
  }

  /** Every change to an owner's files happens under this lock, which comes before the project's. */
  async lockQuota(queries: Queries, owner: FileOwner): Promise<Quota> {
    const [table, id] =
      'projectId' in owner ? [projects, owner.projectId] : [clients, owner.clientId];
    const payerIds = queries.select({ id: table.ownerId }).from(table).where(eq(table.id, id));
    const [payer] = await queries
      .select()
      .from(users)
      .where(inArray(users.id, payerIds))
      .for('no key update');
    // Asked again, since the owner may have been deleted during the wait for the lock.
    if (!payer || (await payerIds)[0]?.id !== payer.id) throw noSuchOwner(owner);
    return this.quotaOf(payer);
  }

  /** For a payer whose row is locked. */
  quotaOf(payer: typeof users.$inferSelect): Quota {
    const { storage } = this.options.plans[planInForce(payer, Date.now())];
    return { payerId: payer.id, allowed: storage, used: payer.storageBytes };
  }

  /** The `keyOf` each file that these owners' records name. */
  async filesInUse(
    queries: Queries,
    owners: FileOwner[],
    { payerId }: Quota,
  ): Promise<Set<string>> {
    const project = owners.find(owner => 'projectId' in owner);
    const place: Place = project ?? { ownerId: payerId };
    const rows = new Rows(queries, place);
    const keys = new Set<string>();
    for (const resource of resourcesAt(place).filter(name => RESOURCES[name].filePaths)) {
      const found = await (project
        ? rows.all(resource)
        : rows.matching(resource, { clientId: owners.map(idOfOwner) }));
      for (const record of found.flatMap(change => change.record ?? []))
        for (const path of filesNamedBy(resource, record))
          keys.add(keyOf({ owner: ownerOf(resource, record), path }));
    }
    return keys;
  }
}
