import type { ProviderAttempt, ProviderSignInRequest, SignInPlatform } from '@corkloom/core';

/** A provider's one-time code, with what shows that this device asked for it. */
export type Grant = Pick<ProviderSignInRequest, 'ticket' | 'providerToken' | 'codeVerifier'>;

/** Takes someone to an OpenID provider and back. An entry point hands one in. */
export interface ProviderSignIn {
  platform: SignInPlatform;
  /** Null if the person backs out, and in a browser, which leaves the page. */
  authorize(attempt: ProviderAttempt): Promise<Grant | null>;
  /** The grant that a browser has come back with, once. */
  resume?(): Promise<Grant | null>;
}
