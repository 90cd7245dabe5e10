import { PLAN_LIMITS } from '@corkloom/core';
import { runSql } from '@corkloom/dev/server/databases';
import { callerAt, createAccount } from '../support/accounts';
import { times } from '../support/fillAccount';
import { startServer } from '../support/startServer';

export { callerAt, times };

/** A new account that has one canvas. */
export async function personAt(server, options = {}) {
  const account = await createAccount(server, options);
  const { api } = account;
  const call = callerAt(server.url, account.token);
  const newProject = async (kind = 'canvas') =>
    (await api('POST', '/projects', { name: 'Launch', kind })).id;
  const projectId = await newProject();
  return {
    ...account,
    call,
    projectId,
    newProject,
    add: (resource, fields = {}) => api('POST', `/${resource}`, { projectId, ...fields }),
    list: resource => api('GET', `/${resource}?projectId=${projectId}`),
    project: () => api('GET', `/projects/${projectId}`),
    pull: (since = 0) => api('GET', `/projects/${projectId}/changes?since=${since}`),
    batch: (operations, headers = {}) =>
      call('POST', `/projects/${projectId}/batch`, { operations }, headers),
    shareWith: (...members) =>
      runSql(server.databaseUrl, 'update projects set member_ids = $1 where id = $2', [
        members.map(({ user }) => user.id),
        projectId,
      ]),
    storage: async () => (await api('GET', '/me')).storageBytes,
    upload(content, { name = 'notes.txt', ...fields } = {}) {
      const form = new FormData();
      const owner = fields.clientId ? {} : { projectId };
      for (const [field, value] of Object.entries({ ...owner, ...fields })) form.set(field, value);
      form.set('file', new Blob([content]), name);
      return call('POST', '/files', form);
    },
  };
}

/** One server for the tests of a file. `limits` changes some limits of some plans. */
export function useServer(limits = {}, options = {}) {
  const server = {
    mails: [],
    mailer: { send: async mail => void server.mails.push(mail) },
    person: personOptions => personAt(server, personOptions),
    call: (...request) => callerAt(server.url)(...request),
    sql: (text, values) => runSql(server.databaseUrl, text, values),
  };
  const plans = {
    free: { ...PLAN_LIMITS.free, ...limits.free },
    pro: { ...PLAN_LIMITS.pro, ...limits.pro },
  };
  beforeAll(async () => {
    Object.assign(server, await startServer({ mailer: server.mailer, plans, ...options }));
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => server.stop());
  return server;
}

export const refusal = (status, code, more = {}) => ({ status, body: { code, ...more } });
export const NOT_FOUND = refusal(404, 'not_found');
export const INVALID = refusal(400, 'invalid');
export const overLimit = limit => refusal(402, 'limit_reached', { limit });

export const together = (count, make) => Promise.all(times(count, make));

/** How many answers had each status. */
export function tally(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export async function until(isSo) {
  for (let tries = 0; !(await isSo()); tries++) {
    if (tries > 2_000) throw new Error(`Gave up waiting for ${isSo}`);
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Stops the clock of a server in this process at another time, until the test ends. */
export function moveClock(by) {
  const then = Date.now() + by;
  jest.spyOn(Date, 'now').mockReturnValue(then);
}
