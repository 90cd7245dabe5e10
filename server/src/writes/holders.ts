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
import { count, eq } from 'drizzle-orm';
import { isOneOf, type Queries } from '../database/database';
import { accountClocks, clients, firms, projects } from '../database/schema';
import { step, type Step } from '../database/steps';
import { rooms } from '../realtime/rooms';
import { accountTimestamp, type Place } from '../records/place';
import type { Scope } from './scope';

/** What differs between writing in a project and writing an account's client records. */
export interface Holder {
  place: Place;
  kind: ProjectKind | 'account';
  /** The timestamp of the last write here. */
  timestamp: number;
  room: string;
  requireRoom: Scope['requireRoom'];
  /** Takes on the timestamp of the changes. */
  advance(before: Tables, changes: Change[], timestamp: number): Step;
}

export function projectHolder(transaction: Queries, project: Project): Holder {
  return {
    place: { projectId: project.id },
    kind: project.kind,
    timestamp: project.updatedAt,
    room: rooms.project(project.id),
    requireRoom(before, changes) {
      const growth = growthToward('elements', before, changes);
      requireRoom('elements', project.elementLimit, project.elementCount, growth);
    },
    advance(before, changes, updatedAt) {
      const { added, removed } = growthToward('elements', before, changes);
      const elementCount = project.elementCount + added - removed;
      return step('advance project', { id: project.id, updatedAt, elementCount }, given =>
        transaction
          .update(projects)
          .set({
            updatedAt: given('updatedAt').getSQL(),
            elementCount: given('elementCount').getSQL(),
          })
          .where(eq(projects.id, given('id'))),
      );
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
    async requireRoom(before, changes) {
      const growth = growthToward('firms', before, changes);
      if (growth.added > 0) {
        const used = await transaction.$count(firms, eq(firms.ownerId, ownerId));
        requireRoom('firms', limits.firms, used, growth);
      }
      const ofFirms = growthOfFirms(before, changes);
      if (ofFirms.size === 0) return;
      const sizes = await transaction
        .select({ firmId: clients.firmId, used: count() })
        .from(clients)
        .where(isOneOf(clients.firmId, [...ofFirms.keys()]))
        .groupBy(clients.firmId);
      for (const [firmId, ofFirm] of ofFirms) {
        const used = sizes.find(size => size.firmId === firmId)?.used ?? 0;
        requireRoom('clients', limits.clients, used, ofFirm);
      }
    },
    advance: (_before, _changes, updatedAt) =>
      step('advance account', { ownerId, updatedAt }, given =>
        transaction
          .insert(accountClocks)
          .values({ ownerId: given('ownerId'), updatedAt: given('updatedAt') })
          .onConflictDoUpdate({
            target: accountClocks.ownerId,
            set: { updatedAt: given('updatedAt').getSQL() },
          }),
      ),
  };
}
