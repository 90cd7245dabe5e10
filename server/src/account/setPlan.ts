import type { PlanName } from '@corkloom/core';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { users } from '../database/schema';

/** The operator's way to set a plan. It has no end date. */
export async function setPlan(database: Queries, email: string, plan: PlanName): Promise<void> {
  const { rowCount } = await database
    .update(users)
    .set({ plan, planEndsAt: null })
    .where(eq(users.email, email));
  if (!rowCount) throw new Error(`No account has the address ${email}.`);
}
