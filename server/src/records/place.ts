import { PROJECT_CONTENTS, resourcesIn, type ResourceName } from '@corkloom/core';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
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

export function idOf(place: Place): string {
  return 'projectId' in place ? place.projectId : place.ownerId;
}

/** A prepared statement gives a placeholder for the place's id. */
export function isAt(
  place: Place,
  table: Record<'projectId' | 'ownerId', AnyPgColumn>,
  id: string | Placeholder = idOf(place),
): SQL {
  return eq('projectId' in place ? table.projectId : table.ownerId, id);
}

/** Zero until the account's first client record. */
export async function accountTimestamp(queries: Queries, ownerId: string): Promise<number> {
  const [clock] = await prepared(queries, 'account clock', () =>
    queries
      .select()
      .from(accountClocks)
      .where(eq(accountClocks.ownerId, sql.placeholder('ownerId'))),
  ).execute({ ownerId });
  return clock?.updatedAt ?? 0;
}
