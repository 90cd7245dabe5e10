import { Refusal } from '@corkloom/core';
import { eq } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';
import { users } from '../database/schema';

export async function requireUser(
  queries: Queries,
  userId: string,
  lock?: LockStrength,
): Promise<typeof users.$inferSelect> {
  const query = queries.select().from(users).where(eq(users.id, userId));
  const [user] = await (lock ? query.for(lock) : query);
  if (!user) throw new Refusal('unauthorized', 'This account no longer exists.');
  return user;
}
