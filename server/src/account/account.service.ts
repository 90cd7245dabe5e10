import { planInForce, type ProfileChange, type User } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database';
import { deletedAccounts, projects, users } from '../database/schema';
import { digest } from '../digest';
import { ServerOptions } from '../options';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { requireUser } from './requireUser';

@Injectable()
export class AccountService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
    private readonly realtime: RealtimeGateway,
  ) {}

  async describe(userId: string): Promise<User> {
    const user = await requireUser(this.database, userId);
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
      hasPassword: user.passwordHash !== null,
      plan,
      planEndsAt,
      trialUsed,
      storageBytes,
      locale,
      localeChosen: user.localeChosen,
      theme,
      profileVersion: user.profileVersion,
      limits,
      usage,
    };
  }

  async change(userId: string, change: ProfileChange): Promise<User> {
    await this.database
      .update(users)
      .set({
        ...(change.locale && { localeChosen: true }),
        ...change,
        profileVersion: sql`${users.profileVersion} + 1`,
      })
      .where(eq(users.id, userId));
    const user = await this.describe(userId);
    this.realtime.announceUser(user);
    return user;
  }

  async isDeleted(userId: string): Promise<boolean> {
    return (
      (await this.database.$count(deletedAccounts, eq(deletedAccounts.idHash, digest(userId)))) > 0
    );
  }
}
