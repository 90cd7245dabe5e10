import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { Writable } from 'node:stream';
import { creation, newId } from '@corkloom/core';
import { Logger } from '@nestjs/common';
import { Client } from 'pg';
import { callerAt, refusal, until, useServer } from './harness';

const server = useServer();
const SERVER_ERROR = refusal(500, 'server_error');
const WAITING = `from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
let robin, clientId;

beforeEach(async () => {
  for (const level of ['error', 'warn']) jest.spyOn(Logger, level).mockImplementation();
  robin = await server.person();
  const firm = await robin.api('POST', '/firms', { name: 'Vale Joinery' });
  clientId = (await robin.api('POST', '/clients', { firmId: firm.id, name: 'Ada' })).id;
});

/** Strikes a write whose rows are stored but not committed, then checks that a retry counts once. */
async function strikeMidWrite(call, strike) {
  const { path: beforePath } = (await robin.upload('12345', { clientId })).body;
  const operations = [
    creation('payments', newId(), { clientId, amount: 950, currency: 'EUR', dueAt: '2027-03-01' }),
    creation('photo-pairs', newId(), { clientId, beforePath }),
  ];
  const request = ['POST', '/batch', { operations }, { 'Idempotency-Key': newId() }];
  const before = await robin.api('GET', '/changes');

  const blocker = new Client(server.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; lock write_receipts in share mode');
  const answer = call(...request).catch(() => 'no answer');
  await until(async () => (await server.sql(`select ${WAITING}`)).length === 1);
  await strike();
  await Promise.all([answer, blocker.end()]);

  expect(await robin.api('GET', '/changes')).toEqual(before);
  const { body } = await robin.call(...request);
  expect(body).toMatchObject({
    previous: before.timestamp,
    changes: operations.map(({ id }) => ({ id })),
  });
  expect((await robin.call(...request)).body).toEqual(body);
  expect(await robin.storage()).toBe(5);
  return answer;
}

test('a process that is killed in the middle of a write leaves none of it', async () => {
  const child = spawn(process.execPath, [path.join(__dirname, '../../server/dist/main.js')], {
    stdio: ['ignore', 'pipe', 'ignore'],
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      FILES_DIR: server.filesDir,
      PUBLIC_URL: server.url,
      SMTP_URL: 'smtp://unused.invalid',
      MAIL_FROM: 'hello@example.test',
      PORT: '0',
    },
  });
  const exit = once(child, 'exit');
  const kill = () => child.kill('SIGKILL') && exit;
  const port = /port (\d+)/.exec(await Promise.race([once(child.stdout, 'data'), exit]))?.[1];
  if (!port) throw new Error('The server did not start. Run `npm run build` first.');
  const call = callerAt(`http://127.0.0.1:${port}`, robin.token);
  expect(await strikeMidWrite(call, kill).finally(kill)).toBe('no answer');
});

test('so does a write that loses its database connection', async () => {
  const drop = () => server.sql(`select pg_terminate_backend(pid, 10000) ${WAITING}`);
  expect(await strikeMidWrite(robin.call, drop)).toMatchObject(SERVER_ERROR);
});

test('a file that the disk fails on costs nothing, and its retry is stored whole', async () => {
  let partial;
  jest.spyOn(fs, 'createWriteStream').mockImplementationOnce(file => {
    fs.writeFileSync((partial = file), '12');
    return new Writable({ write: (_chunk, _encoding, done) => done(new Error('ENOSPC')) });
  });
  const id = newId();
  expect(await robin.upload('12345', { clientId, id })).toMatchObject(SERVER_ERROR);
  expect([fs.existsSync(path.dirname(partial)), await robin.storage()]).toEqual([false, 0]);
  expect((await robin.upload('12345', { clientId, id })).body).toEqual({ path: id, bytes: 5 });
  expect(String((await robin.call('GET', `/files/${id}`)).body)).toBe('12345');
});
