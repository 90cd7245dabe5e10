import { PROJECT_CONTENTS, resourcesIn, type ResourceName } from '@corkloom/core';
import { eq, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';
import { accountClocks } from '../database/schema';

/** Where records live, as the field that they all have: in a project, or among an account's client records. */
export type Place = { projectId: string } | { ownerId: string };

export const ACCOUNT_CONTENTS = resourcesIn('account');

/** Without a project, a request is about the caller's own client records. */
export function placeOf(userId: string, projectId: string | null): Place {
  return projectId ? { projectId } : { ownerId: userId };
}

export function resourcesAt(place: Place): ResourceName[] {
  return 'projectId' in place ? PROJECT_CONTENTS : ACCOUNT_CONTENTS;
}

export function isAt(place: Place, table: Record<'projectId' | 'ownerId', AnyPgColumn>): SQL {
  return 'projectId' in place
    ? eq(table.projectId, place.projectId)
    : eq(table.ownerId, place.ownerId);
}

/** Zero until the account's first client record. */
export async function accountTimestamp(queries: Queries, ownerId: string): Promise<number> {
  const [clock] = await queries
    .select()
    .from(accountClocks)
    .where(eq(accountClocks.ownerId, ownerId));
  return clock?.updatedAt ?? 0;
}
