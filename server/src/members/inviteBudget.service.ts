import { Refusal } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DATABASE, type Database } from '../database/database';
import { digest } from '../digest';
import { DAY } from '../time';

/** Enough to fill every project of a plan in a day, and too few to flood an inbox. */
const MOST_A_DAY = { toAddressForProject: 3, toAddress: 30, inAll: 100 };

const keyOf = (parts: string[]): string => digest(parts.join(' '));

/** Counts the invites that each owner has mailed. Cancelling one does not give it back. */
@Injectable()
export class InviteBudget {
  private readonly counter: RateLimiterPostgres;

  constructor(@Inject(DATABASE) database: Database) {
    this.counter = new RateLimiterPostgres({
      keyPrefix: 'invites',
      points: MOST_A_DAY.inAll,
      duration: DAY / 1000,
      storeClient: database.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  async spend(ownerId: string, projectId: string, email: string): Promise<void> {
    await this.count([ownerId, email, projectId], MOST_A_DAY.toAddressForProject);
    await this.count([ownerId, email], MOST_A_DAY.toAddress);
    await this.count([ownerId], MOST_A_DAY.inAll);
  }

  /** For a mail that could not be sent. It still counts toward the day's total, which bounds such tries. */
  async refund(ownerId: string, projectId: string, email: string): Promise<void> {
    await this.counter.reward(keyOf([ownerId, email, projectId]));
    await this.counter.reward(keyOf([ownerId, email]));
  }

  private async count(key: string[], most: number): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.counter.penalty(keyOf(key));
    if (consumedPoints <= most) return;
    const details = { seconds: Math.ceil(msBeforeNext / 1000) };
    throw new Refusal('rate_limited', 'Too many invites for one day.', { details });
  }
}
