import { randomUUID } from 'node:crypto';
import { runSql } from '../../dev/server/databases';

export const PASSWORD = 'a long test password';

/** Calls the API, and throws on a refusal. */
export function apiAt(url, token = '') {
  return async (method, route, body = undefined) => {
    const response = await fetch(`${url}/api${route}`, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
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
