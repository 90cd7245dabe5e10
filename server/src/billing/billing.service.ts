import { planInForce, Refusal, TRIAL_DAYS, withProUntil } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { requireUser } from '../account/requireUser';
import { DATABASE, type Database } from '../database/database';
import { subscriptions, users } from '../database/schema';
import { ServerOptions } from '../options';
import { DAY } from '../time';

@Injectable()
export class BillingService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
  ) {}

  startTrial(userId: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const user = await requireUser(transaction, userId, 'no key update');
      if (user.trialUsed || planInForce(user, Date.now()) === 'pro')
        throw new Refusal('trial_unavailable', 'This account has had its trial, or is on Pro.');
      await transaction
        .update(users)
        .set({ trialUsed: true, ...withProUntil(user, Date.now() + TRIAL_DAYS * DAY) })
        .where(eq(users.id, userId));
    });
  }

  async redeem(userId: string, receipt: string): Promise<void> {
    const subscription = await this.options.receiptVerifier?.verify(receipt);
    if (!subscription || subscription.endsAt <= Date.now())
      throw new Refusal('receipt_refused', 'The receipt shows no running subscription.');
    const { id, endsAt } = subscription;
    await this.database.transaction(async transaction => {
      const user = await requireUser(transaction, userId, 'no key update');
      const [claim] = await transaction
        .insert(subscriptions)
        .values({ id, userId })
        // Changes nothing, but returns the earlier claim.
        .onConflictDoUpdate({ target: subscriptions.id, set: { id } })
        .returning();
      if (claim?.userId !== userId)
        throw new Refusal('receipt_taken', 'This subscription pays for another account.');
      await transaction.update(users).set(withProUntil(user, endsAt)).where(eq(users.id, userId));
    });
  }
}
