import { Refusal, type ProviderSignInRequest } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { AccountEvents } from '../../account/accountEvents';
import { DATABASE, type Database, type Queries } from '../../database/database';
import { identities, users, type Visitor } from '../../database/schema';
import { CodesService } from '../codes.service';
import { AttemptsService } from './attempts.service';
import { providerRefused } from './OpenIdProvider';

/** Decides which account a provider's visitor gets. */
@Injectable()
export class IdentitiesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly codes: CodesService,
    private readonly events: AccountEvents,
  ) {}

  async accountFor(request: ProviderSignInRequest): Promise<string> {
    const visitor = await this.attempts.visitorOf(request);
    const [known] = await this.database
      .select()
      .from(identities)
      .where(and(eq(identities.issuer, visitor.issuer), eq(identities.subject, visitor.subject)));
    if (!known) return this.welcome(visitor, request);
    await this.attempts.spend(this.database, request.ticket);
    return known.userId;
  }

  /** Accounts and invites go by address, so a first visit needs proof of it. */
  private async welcome(
    { issuer, subject, email, name, isAddressProven }: Visitor,
    { ticket, code, locale }: ProviderSignInRequest,
  ): Promise<string> {
    if (!email) throw new Refusal('no_address', 'The provider gave no email address.');
    if (!isAddressProven && !code) {
      throw new Refusal('proof_needed', 'Send this again with a code mailed to the address.', {
        details: { email },
      });
    }

    const link = async (transaction: Queries): Promise<{ id: string; isNew: boolean }> => {
      await this.attempts.spend(transaction, ticket);
      const displayName = name ?? email.replace(/@.*/, '');
      const { rowCount } = await transaction
        .insert(users)
        .values({ email, displayName, locale, createdAt: Date.now() })
        .onConflictDoNothing();
      const [user] = await transaction.select().from(users).where(eq(users.email, email));
      if (!user) throw providerRefused();
      await transaction
        .insert(identities)
        .values({ issuer, subject, userId: user.id })
        .onConflictDoNothing();
      return { id: user.id, isNew: rowCount === 1 };
    };
    const { id, isNew } = await (code
      ? this.codes.redeem(email, code, link)
      : this.database.transaction(link));
    if (isNew) await this.events.created({ id, email });
    return id;
  }
}
