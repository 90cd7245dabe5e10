import { randomBytes } from 'node:crypto';
import {
  Refusal,
  type AttemptRequest,
  type ProviderAttempt,
  type ProviderSignInRequest,
} from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, lt } from 'drizzle-orm';
import { DATABASE, type Database, type Queries } from '../../database/database';
import { providerAttempts, type Visitor } from '../../database/schema';
import { digest } from '../../digest';
import { ServerOptions } from '../../options';
import { MINUTE } from '../../time';
import { OpenIdProvider, providerRefused } from './OpenIdProvider';

const LIFETIME = 30 * MINUTE;

/** Sign-ins through a provider that have begun and not yet ended. */
@Injectable()
export class AttemptsService {
  private readonly providers: Map<string, OpenIdProvider>;

  constructor(
    @Inject(DATABASE) private readonly database: Database,
    { providers = [], publicUrl }: ServerOptions,
  ) {
    this.providers = new Map(
      providers.map(settings => [settings.id, new OpenIdProvider(settings, publicUrl)]),
    );
  }

  async begin(request: AttemptRequest): Promise<ProviderAttempt> {
    const directions = await this.provider(request.provider).describe(request.platform);
    // The nonce travels in addresses, and gives away nothing of the ticket that it is made from.
    const ticket = randomBytes(32).toString('base64url');
    const nonce = digest(ticket);
    await this.database.delete(providerAttempts).where(lt(providerAttempts.expiresAt, Date.now()));
    await this.database
      .insert(providerAttempts)
      .values({ ...request, nonce, expiresAt: Date.now() + LIFETIME });
    return { ...directions, ticket, nonce };
  }

  async visitorOf(request: ProviderSignInRequest): Promise<Visitor> {
    const isThis = eq(providerAttempts.nonce, digest(request.ticket));
    const [attempt] = await this.database
      .select()
      .from(providerAttempts)
      .where(and(isThis, gt(providerAttempts.expiresAt, Date.now())));
    if (!attempt) throw providerRefused();
    if (attempt.visitor) return attempt.visitor;
    const { provider, platform, nonce } = attempt;
    const visitor = await this.provider(provider).identify(platform, request, nonce);
    await this.database.update(providerAttempts).set({ visitor }).where(isThis);
    return visitor;
  }

  async spend(queries: Queries, ticket: string): Promise<void> {
    const { rowCount } = await queries
      .delete(providerAttempts)
      .where(eq(providerAttempts.nonce, digest(ticket)));
    if (!rowCount) throw providerRefused();
  }

  private provider(id: string): OpenIdProvider {
    const provider = this.providers.get(id);
    if (!provider) throw new Refusal('not_found', 'This server has no such provider.');
    return provider;
  }
}
