import { Refusal, type ProviderAttempt } from '@corkloom/core';
import type { Grant, ProviderSignIn } from './providerSignIn';

const KEY = 'corkloom/providerTrip';

interface Trip extends ProviderAttempt {
  state: string;
  codeVerifier: string;
  /** The page that the person had asked for. */
  returnTo: string;
}

async function leave(attempt: ProviderAttempt): Promise<null> {
  const { calculatePKCECodeChallenge, generateRandomCodeVerifier, generateRandomState } =
    await import('oauth4webapi');
  const trip: Trip = {
    ...attempt,
    state: generateRandomState(),
    codeVerifier: generateRandomCodeVerifier(),
    returnTo: location.href,
  };
  const url = new URL(attempt.authorizationEndpoint);
  const parameters = {
    response_type: 'code',
    client_id: attempt.clientId,
    redirect_uri: attempt.redirectUrl,
    scope: attempt.scopes.join(' '),
    nonce: attempt.nonce,
    state: trip.state,
    code_challenge: await calculatePKCECodeChallenge(trip.codeVerifier),
    code_challenge_method: 'S256',
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  sessionStorage.setItem(KEY, JSON.stringify(trip));
  location.assign(url);
  return null;
}

async function grantIn(answer: URL, trip: Trip | null): Promise<Grant | null> {
  const refusal = new Refusal('provider_refused', 'This is no answer to a sign-in from this tab.');
  if (trip?.redirectUrl !== answer.origin + answer.pathname) throw refusal;
  if (answer.searchParams.get('error') === 'access_denied') return null;
  const { validateAuthResponse } = await import('oauth4webapi');
  const { issuer, clientId, state, ticket, codeVerifier } = trip;
  try {
    const checked = validateAuthResponse({ issuer }, { client_id: clientId }, answer, state);
    return { ticket, codeVerifier, providerToken: checked.get('code') ?? '' };
  } catch {
    throw refusal;
  }
}

/** Call it before the app mounts: it takes a provider's answer out of the address bar. */
export function createWebProviderSignIn(): ProviderSignIn {
  const arrivals: [answer: URL, trip: Trip | null][] = [];
  if (location.pathname.startsWith('/signin/')) {
    const trip = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as Trip | null;
    arrivals.push([new URL(location.href), trip]);
    sessionStorage.removeItem(KEY);
    history.replaceState(null, '', trip?.returnTo ?? '/');
  }
  return {
    platform: 'web',
    authorize: leave,
    resume() {
      const arrival = arrivals.pop();
      return arrival ? grantIn(...arrival) : Promise.resolve(null);
    },
  };
}
