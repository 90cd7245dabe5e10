// Runs what `npm run build` made, as an operator would.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { newId } from '@corkloom/core';
import { createDatabase, databaseUrl, dropDatabase, runSql } from '@corkloom/dev/server/databases';
import { scripts } from '../../package.json';
import { mailSink } from '../support/mailSink';
import { callerAt, personAt, refusal, tally, together, until } from './harness';
import { connect } from './sockets';

const DATABASE = `corkloom_test_${newId().replaceAll('-', '')}`;
const mails = [];
const smtp = mailSink(mails);
const children = [];
let settings, urls, robin;

const inRoot = changes => ({
  cwd: path.join(__dirname, '../..'),
  env: { ...process.env, ...settings, ...changes },
});
const npmRun = (words, changes = {}) =>
  promisify(execFile)('npm', ['run', '--silent', ...words], inRoot(changes));

async function start() {
  const [command, ...words] = scripts.start.split(' ');
  const child = spawn(command, words, { ...inRoot(), stdio: ['ignore', 'pipe', 'ignore'] });
  children.push(child);
  const [line] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
  const port = /port (\d+)/.exec(line)?.[1];
  if (!port) throw new Error('The server did not start. Run `npm run build` first.');
  return `http://127.0.0.1:${port}`;
}

beforeAll(async () => {
  await Promise.all([createDatabase(DATABASE), once(smtp.listen(0, '127.0.0.1'), 'listening')]);
  settings = {
    DATABASE_URL: databaseUrl(DATABASE),
    PUBLIC_URL: 'https://corkloom.example.test',
    FILES_DIR: await mkdtemp(path.join(tmpdir(), '.corkloom-')),
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Corkloom <hello@example.test>',
    PORT: '0',
  };
  urls = await together(2, start);
  robin = await personAt({ url: urls[0], mails });
});

afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  smtp.close();
  await Promise.all([dropDatabase(DATABASE), rm(settings.FILES_DIR, { recursive: true })]);
});

test('codes go out by SMTP, and a failure there is told', async () => {
  expect(mails).toMatchObject([{ from: 'hello@example.test', to: robin.email }]);
  expect(await robin.call('POST', '/auth/code', { email: 'bounce@example.test' })).toMatchObject(
    refusal(503, 'mail_unavailable'),
  );
});

test('a deep link gets the web app, with security headers and lasting assets', async () => {
  const page = await fetch(`${urls[0]}/projects/${robin.projectId}`);
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
  const [script] = /\/assets\/[^"]+\.js/.exec(await page.text());
  const { headers } = await fetch(urls[0] + script, { method: 'HEAD' });
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${urls[0]}/assets/missing.js`)).status).toBe(404);
  expect(await callerAt(urls[0])('GET', '/health')).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'no-store' },
  });
});

test('two processes share files, limits, and events small and large', async () => {
  const calls = urls.map(url => callerAt(url, robin.token));
  const { body } = await robin.upload('Shared');
  expect(String((await calls[1]('GET', `/files/${body.path}`)).body)).toBe('Shared');
  const { join, heard } = await connect(urls[1], robin.token);
  await join(robin.projectId);
  const answers = await together(60, n =>
    calls[n % 2]('POST', '/cards', {
      projectId: robin.projectId,
      content: { text: 'ب'.repeat(n * 150) },
    }),
  );
  expect(tally(answers)).toEqual({ 201: 50, 402: 10 });
  await until(() => heard.length === 50);
});

test('the operator sets a plan', async () => {
  await npmRun(['plan', '--', robin.email.toUpperCase(), 'pro']);
  expect((await robin.api('GET', '/me')).plan).toBe('pro');
  await expect(npmRun(['plan', '--', 'nobody@example.test', 'pro'])).rejects.toThrow(
    'No account has',
  );
});

test('the trial works, the development store’s receipts do not, and the operator can be written to', async () => {
  const sam = await personAt({ url: urls[0], mails });
  expect(
    await sam.call('POST', '/me/receipts', { receipt: `local:one:${Date.now() * 2}` }),
  ).toMatchObject(refusal(400, 'receipt_refused'));
  expect((await sam.api('POST', '/me/trial')).plan).toBe('pro');
  expect(await sam.api('GET', '/config')).toMatchObject({
    contactEmail: 'hello@example.test',
    providers: [],
  });
});

test('a wrong setting stops the start, by name', async () => {
  const wrong = {
    SMTP_URL: '',
    FILES_DIR: path.join(__filename, 'files'),
    DATABASE_URL: databaseUrl(`${DATABASE}_not`),
  };
  await Promise.all(
    Object.entries(wrong).map(([name, value]) =>
      expect(npmRun(['start'], { [name]: value })).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(name),
      }),
    ),
  );
});

test('both outlive the loss of their database connections, and sign-out still crosses over', async () => {
  const { socket, heard, join } = await connect(urls[1], robin.token);
  await join(robin.projectId);
  await runSql(
    databaseUrl('postgres'),
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [DATABASE],
  );
  await until(async () => {
    await robin.call('PATCH', `/projects/${robin.projectId}`, { name: 'Still here' });
    return heard.length > 0;
  });
  expect((await robin.call('DELETE', '/auth/session')).status).toBe(204);
  await until(() => socket.disconnected);
});

test('SIGTERM stops a process that has a socket open', async () => {
  const { token } = await personAt({ url: urls[0], mails });
  await connect(urls[0], token);
  children[0].kill('SIGTERM');
  expect(await once(children[0], 'exit')).toEqual([0, null]);
});
