// A real OpenID provider, in a process of its own because Jest cannot load it. Any login is accepted.
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { decodeJwt, SignJWT } from 'jose';
import Provider from 'oidc-provider';

const newKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const key = newKey();
const server = createServer().listen(0, '127.0.0.1');
await once(server, 'listening');
const issuer = `http://127.0.0.1:${server.address().port}`;
const [publicUrl, clientSecret] = process.argv.slice(2);

const provider = new Provider(issuer, {
  clients: [
    {
      client_id: 'web',
      client_secret: clientSecret,
      redirect_uris: [`${publicUrl}/signin/studio`],
    },
    {
      client_id: 'phone',
      application_type: 'native',
      token_endpoint_auth_method: 'none',
      redirect_uris: ['com.corkloom.app:/signin/studio'],
    },
  ],
  jwks: { keys: [{ ...key.export({ format: 'jwk' }), kid: 'only' }] },
  cookies: { keys: [clientSecret] },
  pkce: { required: () => true },
  features: { devInteractions: { enabled: false } },
  claims: { email: ['email', 'email_verified'], profile: ['name'] },
  findAccount: (_context, login) => ({
    accountId: login,
    claims: () => ({
      sub: login,
      name: 'Noor Haddad',
      email: login.includes('@') ? login : undefined,
      email_verified: !login.startsWith('unverified'),
    }),
  }),
});

/** Changes the next ID token, as a faulty provider would. */
const faults = [];
provider.use(async (context, next) => {
  await next();
  const fault = context.body?.id_token && faults.pop();
  if (!fault) return;
  context.body.id_token = await new SignJWT({
    ...decodeJwt(context.body.id_token),
    ...fault.claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'only' })
    .sign(fault.wrongKey ? newKey() : key);
});

async function interact(request, response) {
  const { searchParams } = new URL(request.url, issuer);
  const accountId = searchParams.get('login');
  if (searchParams.has('decline'))
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  if (!accountId) {
    return response
      .setHeader('Content-Type', 'text/html')
      .end(
        '<form><input name="login"><button>Allow</button><button name="decline">Decline</button>',
      );
  }
  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({ accountId, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  const consent = { grantId: await grant.save() };
  return provider.interactionFinished(request, response, { login: { accountId }, consent });
}

const serve = provider.callback();
server.on('request', (request, response) =>
  (request.url.startsWith('/interaction/') ? interact : serve)(request, response),
);
process.on('message', fault => process.send(faults.push(fault)));
process.on('disconnect', () => process.exit());
process.send(issuer);
