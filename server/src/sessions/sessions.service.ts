import { randomBytes } from 'node:crypto';
import { Refusal, type Tokens } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, ne, or, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { DATABASE, type Database, type Queries } from '../database/database';
import { wholeRow } from '../database/json';
import { prepared } from '../database/prepared';
import { sessions } from '../database/schema';
import { digest } from '../digest';
import { DAY, HOUR } from '../time';

const TOKEN_LIFETIME = HOUR;
const IDLE_LIFETIME = 90 * DAY;

function mint(): { tokens: Tokens; stored: Omit<typeof sessions.$inferInsert, 'userId'> } {
  const token = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  return {
    tokens: { token, refreshToken },
    stored: {
      tokenHash: digest(token),
      tokenExpiresAt: Date.now() + TOKEN_LIFETIME,
      refreshHash: digest(refreshToken),
      expiresAt: Date.now() + IDLE_LIFETIME,
    },
  };
}

function signInAgain(): Refusal {
  return new Refusal('unauthorized', 'The token is missing, wrong or expired.');
}

@Injectable()
export class SessionsService {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async begin(transaction: Queries, userId: string): Promise<Tokens> {
    const { tokens, stored } = mint();
    await transaction.insert(sessions).values({ userId, ...stored });
    return tokens;
  }

  async identify(token: unknown): Promise<Caller> {
    if (typeof token !== 'string') throw signInAgain();
    const tokenHash = digest(token);
    const [found] = await prepared(this.database, 'find session', queries =>
      queries
        .select({ session: wholeRow(sessions) })
        .from(sessions)
        .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
    ).execute({ tokenHash });
    const session = found?.session;
    if (!session || session.tokenExpiresAt <= Date.now()) throw signInAgain();
    if (session.formerRefreshHash)
      await this.database
        .update(sessions)
        .set({ formerRefreshHash: null })
        .where(eq(sessions.tokenHash, tokenHash));
    return { userId: session.userId, sessionId: session.id };
  }

  async renew(refreshToken: string): Promise<Tokens & { userId: string }> {
    const presented = digest(refreshToken);
    const { tokens, stored } = mint();
    const [session] = await this.database
      .update(sessions)
      .set({ ...stored, formerRefreshHash: presented })
      .where(
        and(
          or(eq(sessions.refreshHash, presented), eq(sessions.formerRefreshHash, presented)),
          gt(sessions.expiresAt, Date.now()),
        ),
      )
      .returning();
    if (!session) throw signInAgain();
    return { ...tokens, userId: session.userId };
  }

  async isAlive(sessionId: string): Promise<boolean> {
    return (await this.database.$count(sessions, eq(sessions.id, sessionId))) > 0;
  }

  async end(sessionId: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, sessionId));
  }

  /** Gives the ids of the sessions that it ended. */
  async endAll(transaction: Queries, userId: string, sparedId?: string): Promise<string[]> {
    const ended = await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), sparedId ? ne(sessions.id, sparedId) : undefined))
      .returning();
    return ended.map(session => session.id);
  }
}
