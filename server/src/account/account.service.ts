import { planInForce, Refusal, type ProfileChange, type User } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database';
import { projects, users } from '../database/schema';
import { ServerOptions } from '../options';

@Injectable()
export class AccountService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
  ) {}

  async describe(userId: string): Promise<User> {
    const [user] = await this.database.select().from(users).where(eq(users.id, userId));
    if (!user) throw new Refusal('unauthorized', 'This account no longer exists.');
    const { id, email, displayName, planEndsAt, trialUsed, storageBytes, locale, theme } = user;
    const plan = planInForce(user, Date.now());
    const usage = {
      projects: await this.database.$count(projects, eq(projects.ownerId, userId)),
      storage: storageBytes,
    };
    const limits = this.options.plans[plan];
    return {
      id,
      email,
      displayName,
      plan,
      planEndsAt,
      trialUsed,
      storageBytes,
      locale,
      theme,
      limits,
      usage,
    };
  }

  async change(userId: string, change: ProfileChange): Promise<User> {
    if (Object.keys(change).length > 0)
      await this.database.update(users).set(change).where(eq(users.id, userId));
    return this.describe(userId);
  }
}
