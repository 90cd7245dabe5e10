import { randomInt } from 'node:crypto';
import { Refusal, type CodeRequest } from '@corkloom/core';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { DATABASE, type Database, type Queries } from '../database/database';
import { emailCodes } from '../database/schema';
import { digest } from '../digest';
import { codeMail } from '../mail/codeMail';
import { ServerOptions } from '../options';
import { MINUTE } from '../time';
import { RateLimitsService } from './rateLimits.service';

const LIFETIME_MINUTES = 10;
const MOST_TRIES = 5;

function wrongCode(): Refusal {
  return new Refusal('wrong_code', 'That code is wrong or has expired.');
}

/** Mailed codes, which prove that someone can read an address. */
@Injectable()
export class CodesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async send({ email, locale }: CodeRequest): Promise<void> {
    await this.rateLimits.spend('codesByEmail', email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await this.options.mailer.send(codeMail(email, locale, code, LIFETIME_MINUTES));
    } catch (error) {
      Logger.error(error, 'Mail');
      await this.rateLimits.refund('codesByEmail', email);
      throw new Refusal('mail_unavailable', 'The code could not be mailed. Try again shortly.');
    }
    // Only now, so that a mail which fails leaves the earlier code good, and gives no more guesses.
    const fresh = {
      codeHash: digest(email + code),
      tries: 0,
      expiresAt: Date.now() + LIFETIME_MINUTES * MINUTE,
    };
    await this.database
      .insert(emailCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: emailCodes.email, set: fresh });
  }

  /** Runs `action` if the code is right. The code is used up only if the action succeeds. */
  async redeem<T>(
    email: string,
    code: string,
    action: (transaction: Queries) => Promise<T>,
  ): Promise<T> {
    const codeHash = digest(email + code);
    const [tried] = await this.database
      .update(emailCodes)
      .set({ tries: sql`${emailCodes.tries} + 1` })
      .where(
        and(
          eq(emailCodes.email, email),
          lt(emailCodes.tries, MOST_TRIES),
          gt(emailCodes.expiresAt, Date.now()),
        ),
      )
      .returning();
    if (tried?.codeHash !== codeHash) throw wrongCode();

    return this.database.transaction(async transaction => {
      const { rowCount } = await transaction
        .delete(emailCodes)
        .where(and(eq(emailCodes.email, email), eq(emailCodes.codeHash, codeHash)));
      if (!rowCount) throw wrongCode();
      return action(transaction);
    });
  }
}
