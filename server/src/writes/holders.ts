import {
  growthOfFirms,
  growthToward,
  requireRoom,
  type Change,
  type Limits,
  type Project,
  type ProjectKind,
  type Tables,
} from '@corkloom/core';
import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import { accountClocks, clients, firms, projects } from '../database/schema';
import { rooms } from '../realtime/rooms';
import { accountTimestamp, type Place } from '../records/place';

/** What differs between writing in a project and writing an account's client records. */
export interface Holder {
  place: Place;
  kind: ProjectKind | 'account';
  /** The timestamp of the last write here. */
  timestamp: number;
  room: string;
  /** Checks the plan's limits, before the changes are stored, and takes on their timestamp. */
  advance(before: Tables, changes: Change[], timestamp: number): Promise<void>;
}

export function projectHolder(transaction: Queries, project: Project): Holder {
  return {
    place: { projectId: project.id },
    kind: project.kind,
    timestamp: project.updatedAt,
    room: rooms.project(project.id),
    async advance(before, changes, updatedAt) {
      const growth = growthToward('elements', before, changes);
      requireRoom('elements', project.elementLimit, project.elementCount, growth);
      const count = project.elementCount + growth.added - growth.removed;
      await prepared(transaction, 'advance project', queries =>
        queries
          .update(projects)
          .set({
            updatedAt: sql.placeholder('updatedAt').getSQL(),
            elementCount: sql.placeholder('count').getSQL(),
          })
          .where(eq(projects.id, sql.placeholder('id'))),
      ).execute({ id: project.id, updatedAt, count });
    },
  };
}

export async function accountHolder(
  transaction: Queries,
  ownerId: string,
  limits: Limits,
): Promise<Holder> {
  return {
    place: { ownerId },
    kind: 'account',
    timestamp: await accountTimestamp(transaction, ownerId),
    room: rooms.user(ownerId),
    async advance(before, changes, updatedAt) {
      const growth = growthToward('firms', before, changes);
      if (growth.added > 0) {
        const used = await transaction.$count(firms, eq(firms.ownerId, ownerId));
        requireRoom('firms', limits.firms, used, growth);
      }
      for (const [firmId, ofFirm] of growthOfFirms(before, changes)) {
        const used = await transaction.$count(clients, eq(clients.firmId, firmId));
        requireRoom('clients', limits.clients, used, ofFirm);
      }
      await transaction
        .insert(accountClocks)
        .values({ ownerId, updatedAt })
        .onConflictDoUpdate({ target: accountClocks.ownerId, set: { updatedAt } });
    },
  };
}
