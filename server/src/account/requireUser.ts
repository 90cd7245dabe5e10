import { Refusal } from '@corkloom/core';
import { eq, sql } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import { users } from '../database/schema';

export async function requireUser(
  queries: Queries,
  userId: string,
  lock?: LockStrength,
): Promise<typeof users.$inferSelect> {
  const [user] = await prepared(queries, `user for ${lock}`, () => {
    const query = queries
      .select()
      .from(users)
      .where(eq(users.id, sql.placeholder('userId')));
    return lock ? query.for(lock) : query;
  }).execute({ userId });
  if (!user) throw new Refusal('unauthorized', 'This account no longer exists.');
  return user;
}
