import {
  Refusal,
  type ProviderSignInRequest,
  type ResetRequest,
  type SignedIn,
  type SignInRequest,
  type SignUpRequest,
} from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { hash, verify } from 'argon2';
import { eq } from 'drizzle-orm';
import { AccountService } from '../account/account.service';
import { AccountEvents } from '../account/accountEvents';
import { requireUser } from '../account/requireUser';
import { DATABASE, type Database } from '../database/database';
import { users } from '../database/schema';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { SessionsService } from '../sessions/sessions.service';
import type { Caller } from './caller';
import { CodesService } from './codes.service';
import { IdentitiesService } from './providers/identities.service';

function wrongCredentials(): Refusal {
  return new Refusal('wrong_credentials', 'The email or password is wrong.');
}

@Injectable()
export class AuthService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly codes: CodesService,
    private readonly identities: IdentitiesService,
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
    const matches = user?.passwordHash
      ? await verify(user.passwordHash, password)
      : await hash(password).then(() => false);
    if (!user?.passwordHash || !matches) throw wrongCredentials();
    return this.admit(user.id, user.passwordHash);
  }

  async signInByProvider(request: ProviderSignInRequest): Promise<SignedIn> {
    return this.admit(await this.identities.accountFor(request));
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
    this.realtime.disconnectSessions(ended);
    return this.admit(userId);
  }

  async changePassword({ userId, sessionId }: Caller, password: string): Promise<void> {
    const passwordHash = await hash(password);
    const ended = await this.database.transaction(async transaction => {
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
      return this.sessions.endAll(transaction, userId, sessionId);
    });
    this.realtime.disconnectSessions(ended);
  }

  async signOut(sessionId: string): Promise<void> {
    await this.sessions.end(sessionId);
    this.realtime.disconnectSessions([sessionId]);
  }

  private async admit(userId: string, checkedHash?: string): Promise<SignedIn> {
    const tokens = await this.database.transaction(async transaction => {
      // A password that was changed while it was being checked must not leave a session behind.
      const { passwordHash } = await requireUser(transaction, userId, 'share');
      if (checkedHash && checkedHash !== passwordHash) throw wrongCredentials();
      return this.sessions.begin(transaction, userId);
    });
    return { ...tokens, user: await this.accounts.describe(userId) };
  }
}
