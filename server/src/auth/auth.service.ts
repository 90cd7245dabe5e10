import {
  Refusal,
  type ResetRequest,
  type SignedIn,
  type SignInRequest,
  type SignUpRequest,
} from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { hash, verify } from 'argon2';
import { eq } from 'drizzle-orm';
import { AccountService } from '../account/account.service';
import { DATABASE, type Database } from '../database/database';
import { users } from '../database/schema';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { SessionsService } from '../sessions/sessions.service';
import { CodesService } from './codes.service';
import { AccountEvents } from '../account/accountEvents';

@Injectable()
export class AuthService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly accounts: AccountService,
    private readonly events: AccountEvents,
    private readonly realtime: RealtimeGateway,
  ) {}

  async signUp({ email, code, password, displayName, locale }: SignUpRequest): Promise<SignedIn> {
    const userId = await this.codes.redeem(email, code, async transaction => {
      const [user] = await transaction
        .insert(users)
        .values({
          email,
          displayName,
          locale,
          passwordHash: await hash(password),
          createdAt: Date.now(),
        })
        .onConflictDoNothing()
        .returning();
      if (!user)
        throw new Refusal('email_taken', 'This address has an account already. Sign in instead.');
      return user.id;
    });
    await this.events.created({ id: userId, email });
    return this.admit(userId);
  }

  async signIn({ email, password }: SignInRequest): Promise<SignedIn> {
    const [user] = await this.database.select().from(users).where(eq(users.email, email));
    // An unknown address costs a hash too, so that timing does not tell who has an account.
    const matches = user
      ? await verify(user.passwordHash, password)
      : await hash(password).then(() => false);
    if (!user || !matches)
      throw new Refusal('wrong_credentials', 'The email or password is wrong.');
    return this.admit(user.id);
  }

  async refresh(refreshToken: string): Promise<SignedIn> {
    const { userId, ...tokens } = await this.sessions.renew(refreshToken);
    return { ...tokens, user: await this.accounts.describe(userId) };
  }

  async resetPassword({ email, code, password }: ResetRequest): Promise<SignedIn> {
    const { userId, ended } = await this.codes.redeem(email, code, async transaction => {
      const [user] = await transaction
        .update(users)
        .set({ passwordHash: await hash(password) })
        .where(eq(users.email, email))
        .returning();
      if (!user)
        throw new Refusal('no_account', 'This address has no account yet. Create one instead.');
      return { userId: user.id, ended: await this.sessions.endAll(transaction, user.id) };
    });
    for (const sessionId of ended) this.realtime.disconnectSession(sessionId);
    return this.admit(userId);
  }

  async signOut(sessionId: string): Promise<void> {
    await this.sessions.end(sessionId);
    this.realtime.disconnectSession(sessionId);
  }

  private async admit(userId: string): Promise<SignedIn> {
    return { ...(await this.sessions.begin(userId)), user: await this.accounts.describe(userId) };
  }
}
