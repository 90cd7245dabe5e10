import { Refusal } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DATABASE, type Database } from '../database/database';
import { digest } from '../digest';

const QUARTER_HOUR_S = 15 * 60;

type Budget =
  | 'codesByEmail'
  | 'attemptsByAddress'
  | 'signInsByEmailAndAddress'
  | 'signInsByEmail'
  | 'passwordsByUser'
  | 'receiptsByUser'
  | 'requestsByUser';

@Injectable()
export class RateLimitsService {
  private readonly limiters: Record<Budget, RateLimiterMemory | RateLimiterPostgres>;

  constructor(@Inject(DATABASE) database: Database) {
    const shared = (keyPrefix: Budget, points: number): RateLimiterPostgres =>
      new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        duration: QUARTER_HOUR_S,
        keyPrefix,
        points,
      });
    this.limiters = {
      codesByEmail: shared('codesByEmail', 5),
      attemptsByAddress: shared('attemptsByAddress', 600),
      signInsByEmailAndAddress: shared('signInsByEmailAndAddress', 10),
      signInsByEmail: shared('signInsByEmail', 100),
      passwordsByUser: shared('passwordsByUser', 10),
      receiptsByUser: shared('receiptsByUser', 60),
      // Counted per process, which spares every request a write.
      requestsByUser: new RateLimiterMemory({ points: 10_000, duration: 10 }),
    };
  }

  async spend(budget: Budget, key: string): Promise<void> {
    try {
      await this.limiters[budget].consume(digest(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const seconds = Math.ceil(error.msBeforeNext / 1000);
      throw new Refusal('rate_limited', `Too many attempts. Try again in ${seconds} seconds.`, {
        details: { seconds },
      });
    }
  }

  async refund(budget: Budget, key: string): Promise<void> {
    await this.limiters[budget].reward(digest(key));
  }

  async forgive(budget: Budget, key: string): Promise<void> {
    await this.limiters[budget].delete(digest(key));
  }
}
