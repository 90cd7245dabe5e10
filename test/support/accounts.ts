import { randomUUID } from 'node:crypto';
import { runSql } from '../../dev/server/databases';

export const PASSWORD = 'a long test password';

/** Calls the API and gives its answer, refusals too. Text, bytes and forms are sent as they are. */
export function callerAt(url, token = '') {
  return async (method, route, body = undefined, headers = {}) => {
    const isForm = body instanceof FormData;
    const response = await fetch(`${url}/api${route}`, {
      method,
      headers: {
        ...(!isForm && { 'Content-Type': 'application/json' }),
        Authorization: `Bearer ${token}`,
        ...headers,
      },
      body:
        isForm || typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };
}

/** Calls the API, and throws on a refusal. */
export function apiAt(url, token = '') {
  return async (method, route, ...rest) => {
    const { status, body } = await callerAt(url, token)(method, route, ...rest);
    if (status >= 400)
      throw new Error(`${method} ${route} answered ${status}: ${JSON.stringify(body)}`);
    return status === 204 ? undefined : body;
  };
}

export function lastCodeFor({ mails }, email) {
  return /\d{6}/.exec(mails.findLast(mail => mail.to === email)?.subject ?? '')?.[0];
}

/** Signs a new person up through the API. `server` has `url`, `databaseUrl` and the `mails` sent so far. */
export async function createAccount(
  server,
  { plan = 'free', displayName = 'Robin Vale', email = `${randomUUID()}@example.test` } = {},
) {
  const anonymous = apiAt(server.url);
  await anonymous('POST', '/auth/code', { email });
  while (!lastCodeFor(server, email)) await new Promise(resolve => setTimeout(resolve, 5));
  const session = await anonymous('POST', '/auth/signup', {
    email,
    displayName,
    password: PASSWORD,
    code: lastCodeFor(server, email),
  });
  const setPlan = name =>
    runSql(server.databaseUrl, 'update users set plan = $1 where id = $2', [name, session.user.id]);
  if (plan !== 'free') await setPlan(plan);
  return { ...session, email, setPlan, api: apiAt(server.url, session.token) };
}
