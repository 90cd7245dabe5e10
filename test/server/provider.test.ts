import { createHash, randomBytes } from 'node:crypto';
import { newId } from '@corkloom/core';
import { lastCodeFor, PASSWORD } from '../support/accounts';
import { startProvider } from '../support/startProvider';
import {
  callerAt,
  MINUTE,
  moveClock,
  NOT_FOUND,
  refusal,
  tally,
  together,
  useServer,
} from './harness';

let provider;
const providers = [];
beforeAll(async () => {
  provider = await startProvider('http://localhost');
  const { settings } = provider;
  providers.push(settings, {
    ...settings,
    id: 'gone',
    name: 'Gone',
    issuer: `${settings.issuer}/gone`,
  });
});
afterAll(() => provider.stop());
const server = useServer({}, { providers });

const REFUSED = refusal(401, 'provider_refused');
const atStudio = () => `${newId()}@studio.test`;
const signIn = body => server.call('POST', '/auth/signin', body);
const begin = (id, platform = 'web') =>
  server.call('POST', '/auth/attempts', { provider: id, platform });

/** Does what a device and its browser do, up to the provider's answer. */
async function grantFor(login, platform = 'web') {
  const { body: attempt } = await begin('studio', platform);
  const codeVerifier = randomBytes(32).toString('base64url');
  let url = new URL(attempt.authorizationEndpoint);
  url.search = new URLSearchParams({
    response_type: 'code',
    client_id: attempt.clientId,
    redirect_uri: attempt.redirectUrl,
    scope: attempt.scopes.join(' '),
    nonce: attempt.nonce,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const cookies = [];
  while (url.origin === attempt.issuer) {
    if (url.pathname.startsWith('/interaction')) url.searchParams.set('login', login);
    const { headers } = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: cookies.join('; ') },
    });
    cookies.unshift(...headers.getSetCookie().map(cookie => cookie.split(';')[0]));
    url = new URL(headers.get('location') ?? 'about:blank', url);
  }
  return { ticket: attempt.ticket, providerToken: url.searchParams.get('code'), codeVerifier };
}

test('anyone learns the providers’ names, and nobody their secret', async () => {
  expect((await server.call('GET', '/config')).body.providers).toEqual([
    { id: 'studio', name: 'Studio' },
    { id: 'gone', name: 'Gone' },
  ]);
  expect(JSON.stringify((await begin('studio')).body)).not.toContain('secret');
  expect(await begin('unnamed')).toMatchObject(NOT_FOUND);
  expect(await begin('gone')).toMatchObject(refusal(503, 'provider_unavailable'));
});

test.each(['web', 'phone'])(
  'on the %s, a first visit makes an account and takes up its invites',
  async platform => {
    const [email, owner] = [atStudio(), await server.person({ plan: 'pro' })];
    await owner.api('POST', `/projects/${owner.projectId}/members`, { email });
    const { body } = await signIn({ ...(await grantFor(email, platform)), locale: 'ar' });
    expect(body.user).toMatchObject({
      email,
      displayName: 'Noor Haddad',
      hasPassword: false,
      locale: 'ar',
      localeChosen: false,
    });
    expect((await owner.project()).memberIds).toEqual([body.user.id]);
    expect((await signIn(await grantFor(email, platform))).body.user.id).toBe(body.user.id);
  },
);

test('an address in the provider’s own domain joins its account at once', async () => {
  const robin = await server.person({ email: atStudio() });
  const { body } = await signIn(await grantFor(robin.email.toUpperCase()));
  expect(body.user).toMatchObject({
    id: robin.user.id,
    displayName: 'Robin Vale',
    hasPassword: true,
  });
});

test.each([
  ['in another domain', 'robin@example.test', true],
  ['that is not verified', 'unverified@studio.test', true],
  ['that has no account yet', 'newcomer@example.test', false],
])('an address %s needs a mailed code, once', async (_kind, email, exists) => {
  const account = exists ? await server.person({ email }) : undefined;
  const grant = await grantFor(email);
  expect(await signIn(grant)).toMatchObject(refusal(403, 'proof_needed', { details: { email } }));
  expect(await signIn({ ...grant, code: '000000' })).toMatchObject(refusal(400, 'wrong_code'));
  expect(await server.sql('select from users where email = $1', [email])).toHaveLength(
    Number(exists),
  );

  await server.call('POST', '/auth/code', { email });
  const { user } = (await signIn({ ...grant, code: lastCodeFor(server, email) })).body;
  expect(user).toMatchObject({ email, id: account?.user.id ?? expect.any(String) });
  expect((await signIn(await grantFor(email))).body.user.id).toBe(user.id);
});

test('without an address there is no account', async () => {
  expect(await signIn(await grantFor('nameless'))).toMatchObject(refusal(403, 'no_address'));
});

test('a grant works once, with its own ticket and verifier, for half an hour', async () => {
  const email = atStudio();
  const grant = await grantFor(email);
  expect((await signIn(grant)).status).toBe(200);
  expect(await signIn(grant)).toMatchObject(REFUSED);
  const raced = await grantFor(email);
  expect(tally(await together(4, () => signIn(raced)))[401]).toBeGreaterThanOrEqual(3);

  const { ticket } = (await begin('studio')).body;
  expect(await signIn({ ...(await grantFor(email)), ticket })).toMatchObject(REFUSED);
  expect(
    await signIn({ ...(await grantFor(email)), codeVerifier: grant.codeVerifier }),
  ).toMatchObject(REFUSED);
  const late = await grantFor(email);
  moveClock(31 * MINUTE);
  expect(await signIn(late)).toMatchObject(REFUSED);
});

test.each([
  ['nothing wrong', { claims: { email: 'in.token@studio.test', email_verified: 'true' } }, 200],
  ['a wrong signature', { wrongKey: true }, 401],
  ['another issuer', { claims: { iss: 'https://other.test' } }, 401],
  ['another audience', { claims: { aud: 'phone' } }, 401],
  ['a past expiry', { claims: { exp: 1 } }, 401],
  ['no nonce', { claims: { nonce: null } }, 401],
])('an ID token with %s', async (_fault, fault, status) => {
  await provider.spoilNextToken(fault);
  expect((await signIn(await grantFor(atStudio()))).status).toBe(status);
});

test('an account without a password takes none, until it sets one with a code', async () => {
  const email = atStudio();
  const call = callerAt(server.url, (await signIn(await grantFor(email))).body.token);
  expect(await signIn({ email, password: PASSWORD })).toMatchObject(
    refusal(401, 'wrong_credentials'),
  );
  expect(await call('DELETE', '/me', { password: PASSWORD })).toMatchObject(
    refusal(403, 'wrong_password'),
  );
  await call('POST', '/auth/code', { email });
  await call('POST', '/me/password', { code: lastCodeFor(server, email), newPassword: PASSWORD });
  expect((await signIn({ email, password: PASSWORD })).body.user.hasPassword).toBe(true);
});
