import {
  Refusal,
  type ProviderAttempt,
  type ProviderSignInRequest,
  type SignInPlatform,
} from '@corkloom/core';
import { Logger } from '@nestjs/common';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { Visitor } from '../../database/schema';
import type { ProviderSettings } from '../../options';
import { visitorFrom } from './visitor';

const TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_S = 60;
const PHONE_SCHEME = 'com.corkloom.app';

const endpoint = z.url({ protocol: /^https?$/ });
const discoverySchema = z
  .object({
    authorization_endpoint: endpoint,
    token_endpoint: endpoint,
    userinfo_endpoint: endpoint.optional(),
    jwks_uri: endpoint,
    token_endpoint_auth_methods_supported: z.array(z.string()).default(['client_secret_basic']),
  })
  .transform(found => ({ ...found, keys: createRemoteJWKSet(new URL(found.jwks_uri)) }));
const tokensSchema = z.object({ id_token: z.string(), access_token: z.string() });

type Discovery = z.output<typeof discoverySchema>;
type Grant = Pick<ProviderSignInRequest, 'providerToken' | 'codeVerifier'>;

/** The provider answered, and the answer does not let this person in. */
class Declined extends Error {}

async function ask(url: string, request?: RequestInit): Promise<unknown> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.ok) return response.json();
  const Failure = request && response.status < 500 ? Declined : Error;
  throw new Failure(`${url} answered ${response.status}: ${(await response.text()).slice(0, 200)}`);
}

export function providerRefused(): Refusal {
  return new Refusal('provider_refused', 'The provider did not confirm this sign-in. Start again.');
}

/** One provider. Only the server speaks to it, so its secret and its tokens never reach a device. */
export class OpenIdProvider {
  private discovery?: Discovery;

  constructor(
    private readonly settings: ProviderSettings,
    private readonly publicUrl: string,
  ) {}

  async describe(platform: SignInPlatform): Promise<Omit<ProviderAttempt, 'ticket' | 'nonce'>> {
    const discovery = await this.discover().catch(this.refuse);
    const { clientId, redirectUrl } = this.clientOn(platform);
    return {
      issuer: this.settings.issuer,
      authorizationEndpoint: discovery.authorization_endpoint,
      tokenEndpoint: discovery.token_endpoint,
      clientId,
      redirectUrl,
      scopes: ['openid', 'email', 'profile'],
    };
  }

  async identify(platform: SignInPlatform, grant: Grant, nonce: string): Promise<Visitor> {
    const claims = await this.claimsFor(platform, grant, nonce).catch(this.refuse);
    return visitorFrom(claims, this.settings);
  }

  private async claimsFor(
    platform: SignInPlatform,
    grant: Grant,
    nonce: string,
  ): Promise<JWTPayload> {
    const { keys, userinfo_endpoint } = await this.discover();
    const { issuer } = this.settings;
    const { clientId } = this.clientOn(platform);
    const tokens = tokensSchema.parse(await this.exchange(platform, grant));
    const { payload } = await jwtVerify(tokens.id_token, keys, {
      // Google sometimes leaves the scheme out.
      issuer: [issuer, issuer.replace('https://', '')],
      audience: clientId,
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_S,
    });
    if (payload.nonce !== nonce) throw new Declined('The ID token is from another sign-in.');
    if (payload.email || !userinfo_endpoint) return payload;

    const headers = { Authorization: `Bearer ${tokens.access_token}` };
    const profile = (await ask(userinfo_endpoint, { headers })) as JWTPayload;
    if (profile.sub !== payload.sub) throw new Declined('The profile is of someone else.');
    return profile;
  }

  private async exchange(platform: SignInPlatform, grant: Grant): Promise<unknown> {
    const { token_endpoint, token_endpoint_auth_methods_supported: methods } =
      await this.discover();
    const { clientId, clientSecret, redirectUrl } = this.clientOn(platform);
    const headers = new Headers();
    const body = new URLSearchParams({
      grant_type: 'authorization_code',
      code: grant.providerToken,
      code_verifier: grant.codeVerifier,
      redirect_uri: redirectUrl,
    });
    if (clientSecret && methods.includes('client_secret_basic')) {
      const login = [clientId, clientSecret].map(encodeURIComponent).join(':');
      headers.set('Authorization', `Basic ${btoa(login)}`);
    } else {
      body.set('client_id', clientId);
      if (clientSecret) body.set('client_secret', clientSecret);
    }
    return ask(token_endpoint, { method: 'POST', headers, body, redirect: 'error' });
  }

  private clientOn(platform: SignInPlatform): {
    clientId: string;
    clientSecret?: string;
    redirectUrl: string;
  } {
    const { id, clientId, clientSecret, phoneClientId } = this.settings;
    // Each provider has an address of its own, so that one cannot pass off its answer as another's.
    const path = `/signin/${id}`;
    const redirectUrl =
      platform === 'web' ? new URL(path, this.publicUrl).href : `${PHONE_SCHEME}:${path}`;
    return platform === 'phone' && phoneClientId
      ? { clientId: phoneClientId, redirectUrl }
      : { clientId, clientSecret, redirectUrl };
  }

  private async discover(): Promise<Discovery> {
    const url = `${this.settings.issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
    this.discovery ??= discoverySchema.parse(await ask(url));
    return this.discovery;
  }

  private readonly refuse = (error: unknown): never => {
    Logger.warn(`${this.settings.id}: ${String(error)}`, 'Provider');
    const isNo =
      error instanceof Declined ||
      (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout));
    throw isNo
      ? providerRefused()
      : new Refusal('provider_unavailable', 'The provider cannot be reached. Try again shortly.');
  };
}
