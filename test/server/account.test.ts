import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { lastCodeFor, PASSWORD } from '../support/accounts';
import {
  callerAt,
  INVALID,
  NOT_FOUND,
  refusal,
  tally,
  together,
  until,
  useServer,
} from './harness';
import { connect } from './sockets';

const server = useServer();
const NEW_PASSWORD = 'another long password';
const WRONG_PASSWORD = refusal(403, 'wrong_password');
const signIn = ({ email }, password = PASSWORD) =>
  server.call('POST', '/auth/signin', { email, password });

/** Every `table.column` in which the text occurs. */
async function columnsHolding(text) {
  const found = [];
  for (const { tablename } of await server.sql(
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    const columns = await server.sql(
      `select distinct cell.key from ${tablename} as entry, jsonb_each_text(to_jsonb(entry)) as cell where strpos(cell.value, $1) > 0`,
      [text],
    );
    found.push(...columns.map(({ key }) => `${tablename}.${key}`));
  }
  return found.sort();
}

async function storedFiles() {
  const entries = await readdir(server.filesDir, { recursive: true, withFileTypes: true });
  const files = entries.filter(entry => entry.isFile());
  return (
    await Promise.all(
      files.map(({ parentPath, name }) => readFile(path.join(parentPath, name), 'utf8')),
    )
  ).sort();
}

test('a language counts as chosen once it is set, until the device’s is chosen again', async () => {
  const { api, user } = await server.person();
  expect(user).toMatchObject({ localeChosen: false, profileVersion: 0, hasPassword: true });
  expect(await api('PATCH', '/me', { theme: 'dark' })).toMatchObject({ localeChosen: false });
  expect(await api('PATCH', '/me', { locale: 'ar' })).toMatchObject({ localeChosen: true });
  expect(await api('PATCH', '/me', { locale: 'en', localeChosen: false })).toMatchObject({
    localeChosen: false,
    theme: 'dark',
    profileVersion: 3,
  });
});

test('a new password ends every other sign-in, and its sockets', async () => {
  const robin = await server.person();
  const other = (await signIn(robin)).body;
  const [here, there] = [
    await connect(server.url, robin.token),
    await connect(server.url, other.token),
  ];
  const change = body => robin.call('POST', '/me/password', { newPassword: NEW_PASSWORD, ...body });
  expect(await change({})).toMatchObject(INVALID);
  expect(await change({ password: PASSWORD, newPassword: 'short' })).toMatchObject(INVALID);
  expect(await change({ password: 'a guess' })).toMatchObject(WRONG_PASSWORD);
  expect((await change({ password: PASSWORD })).status).toBe(204);

  await until(() => there.socket.disconnected);
  expect(here.socket.connected).toBe(true);
  expect((await callerAt(server.url, other.token)('GET', '/me')).status).toBe(401);
  expect((await robin.call('GET', '/me')).status).toBe(200);
  expect((await signIn(robin)).status).toBe(401);
  expect((await signIn(robin, NEW_PASSWORD)).status).toBe(200);
});

test('sign-ins that race a change of password leave no session behind', async () => {
  const robin = await server.person();
  await Promise.all([
    robin.api('POST', '/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD }),
    together(2, () => until(async () => (await signIn(robin)).status === 401)),
  ]);
  expect(await server.sql('select from sessions where user_id = $1', [robin.user.id])).toHaveLength(
    1,
  );
});

test('a session cannot guess its password for ever, and a mailed code still works', async () => {
  const { call, email } = await server.person();
  expect(await call('DELETE', '/me')).toMatchObject(INVALID);
  expect(tally(await together(11, () => call('DELETE', '/me', { password: 'a guess' })))).toEqual({
    403: 10,
    429: 1,
  });
  expect(await call('DELETE', '/me', { code: '123456' })).toMatchObject(refusal(400, 'wrong_code'));
  await call('POST', '/auth/code', { email });
  expect((await call('DELETE', '/me', { code: lastCodeFor(server, email) })).status).toBe(204);
  expect((await signIn({ email })).status).toBe(401);
});

test('deletion leaves no row or file, but for nameless work in other people’s projects', async () => {
  const leaver = await server.person({ plan: 'pro', displayName: 'Private Name' });
  const [ines, stranger] = await together(2, () => server.person({ plan: 'pro' }));
  await leaver.shareWith(ines);
  await ines.shareWith(leaver);
  await leaver.api('POST', `/projects/${leaver.projectId}/members`, {
    email: 'invited@example.test',
  });
  await leaver.add('cards', { x: 0, y: 0, content: { text: 'Private note' } });
  await leaver.upload('Private bytes', { name: 'Private.txt' });
  const firm = await leaver.api('POST', '/firms', { name: 'Private firm' });
  const client = await leaver.api('POST', '/clients', { firmId: firm.id, name: 'Private client' });
  const form = new FormData();
  form.set('clientId', client.id);
  form.set('file', new Blob(['Private signature']));
  expect((await leaver.call('POST', '/files', form)).status).toBe(201);
  await leaver.upload('A gift', { projectId: ines.projectId });
  const gift = await leaver.add('cards', { projectId: ines.projectId, x: 0, y: 0 });
  await leaver.api('POST', '/auth/code', { email: leaver.email });
  const [own, hers, theirs] = await Promise.all(
    [leaver, ines, stranger].map(({ token }) => connect(server.url, token)),
  );
  expect(await columnsHolding('Private')).toEqual([
    'blobs.name',
    'cards.content',
    'clients.name',
    'firms.name',
    'users.display_name',
  ]);
  expect(await storedFiles()).toContain('Private bytes');

  await leaver.api('DELETE', '/me', { password: PASSWORD });

  for (const trace of ['Private', leaver.email, leaver.projectId, 'invited@'])
    expect(await columnsHolding(trace)).toEqual([]);
  expect(await columnsHolding(leaver.user.id)).toEqual(['cards.updated_by']);
  expect(await storedFiles()).toEqual(['A gift']);
  expect(await ines.list('cards')).toEqual([gift]);
  expect(await ines.call('GET', `/projects/${leaver.projectId}`)).toMatchObject(NOT_FOUND);
  await until(() => own.socket.disconnected && hers.heard.length === 2);
  expect(hers.heard).toMatchObject([
    ['member:change', { projectId: ines.projectId }],
    ['project:delete', { changes: [{ id: leaver.projectId, record: null }] }],
  ]);
  expect(theirs.heard).toEqual([]);
});

test('writes that race a deletion are refused cleanly, and leave nothing', async () => {
  const robin = await server.person({ plan: 'pro' });
  const statuses = [];
  const keepOn = write =>
    until(async () => statuses.push((await write()).status) && statuses.includes(401));
  await Promise.all([
    robin.api('DELETE', '/me', { password: PASSWORD }),
    keepOn(() => robin.call('POST', '/firms', { name: 'Racing' })),
    keepOn(() => robin.upload('Racing bytes')),
    keepOn(() => robin.call('POST', '/projects', { name: 'Racing' })),
    keepOn(() =>
      robin.call(
        'POST',
        '/cards',
        { projectId: robin.projectId, x: 0, y: 0 },
        { 'Idempotency-Key': `${statuses.length}` },
      ),
    ),
  ]);
  expect(statuses).not.toContain(500);
  expect(await columnsHolding(robin.user.id)).toEqual([]);
  expect(await storedFiles()).not.toContain('Racing bytes');
});
