import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { filesNamedIn } from '@corkloom/core';
import { runSql } from '@corkloom/dev/server/databases';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { PASSWORD } from '../support/accounts';
import { startServer } from '../support/startServer';
import { RealLink } from '../sync/RealLink';

// Each folder is what one release stored, on the server and on a device with unsent edits. It never changes.
const STORED = path.join(__dirname, 'stored');

describe.each(readdirSync(STORED))('what release %s stored', release => {
  const read = name => readFileSync(path.join(STORED, release, name), 'utf8');
  const records = JSON.parse(read('records.json'));
  const shownBy = client =>
    Object.fromEntries(Object.keys(records).map(id => [id, client.tables(id)]));
  let server;

  async function signIn(client) {
    await client.workspace.signIn('signin', { email: 'robin@example.test', password: PASSWORD });
    await client.sync();
  }

  beforeAll(async () => {
    server = await startServer({
      mailer: { send: jest.fn() },
      async restore(databaseUrl, filesDir) {
        await runSql(databaseUrl, read('database.sql'));
        cpSync(path.join(STORED, release, 'files'), filesDir, { recursive: true });
      },
    });
  });
  afterAll(() => server.stop());

  test('opens whole offline, sends its queue, and reaches a new device with its files', async () => {
    const old = new Client(new RealLink(server.url), new MemoryDevice());
    await old.device.storage.setMany(JSON.parse(read('device.json')));
    old.link.setOnline(false);
    await old.start();
    expect(shownBy(old)).toMatchObject(records);
    expect(old.state.queue).toHaveLength(2);
    old.link.setOnline(true);
    await signIn(old);
    expect(old.state.queue).toEqual([]);

    const fresh = await new Client(new RealLink(server.url), new MemoryDevice()).start();
    await signIn(fresh);
    expect(shownBy(fresh)).toMatchObject(records);

    const headers = { Authorization: `Bearer ${fresh.device.tokens.token}` };
    const statuses = Object.values(records)
      .flatMap(Object.entries)
      .flatMap(([resource, table]) =>
        Object.values(table).flatMap(record => filesNamedIn(resource, record)),
      )
      .map(async file => (await fetch(`${server.url}/api/files/${file}`, { headers })).status);
    expect(await Promise.all(statuses)).toEqual([200, 200, 200, 200]);
  });
});
