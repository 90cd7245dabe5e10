import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { selectUnsent } from '@corkloom/app/src/store/selectors';
import { filesNamedIn } from '@corkloom/core';
import { runSql } from '@corkloom/dev/server/databases';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { callerAt, until } from '../server/harness';
import { PASSWORD } from '../support/accounts';
import { startServer } from '../support/startServer';
import { deviceAt, RealLink } from '../sync/RealLink';

// Each folder is what one release stored, on the server and on a device with unsent edits. It never changes.
const STORED = path.join(__dirname, 'stored');
const EMAIL = 'robin@example.test';

describe.each(readdirSync(STORED))('what release %s stored', release => {
  const read = name => readFileSync(path.join(STORED, release, name), 'utf8');
  const records = JSON.parse(read('records.json'));
  const notSaved = JSON.parse(read('notSaved.json'));
  const shownBy = client =>
    Object.fromEntries(Object.keys(records).map(id => [id, client.tables(id)]));
  let server;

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
    const uploads = Object.entries(JSON.parse(read('deviceFiles.json')));
    for (const [key, contents] of uploads) old.device.folders.files.set(key, contents);
    old.device.folders.link = old.link;
    old.link.setOnline(false);
    await old.start();
    expect(shownBy(old)).toMatchObject(records);
    expect(selectUnsent(old.state)).toHaveLength(4);
    expect(old.notSavedWords).toEqual(notSaved);
    old.link.setOnline(true);
    await old.workspace.signIn('signin', { email: EMAIL, password: PASSWORD });
    await until(() => selectUnsent(old.state).length === 0);
    expect(old.notSavedWords).toEqual(notSaved);

    const fresh = await deviceAt(server.url, EMAIL);
    expect(shownBy(fresh)).toMatchObject(records);

    const download = file =>
      callerAt(server.url, fresh.device.tokens.token)('GET', `/files/${file}`);
    const statuses = Object.values(records)
      .flatMap(Object.entries)
      .flatMap(([resource, table]) =>
        Object.values(table).flatMap(record => filesNamedIn(resource, record)),
      )
      .map(async file => (await download(file)).status);
    expect(await Promise.all(statuses)).toEqual([200, 200, 200, 200, 200]);
    const [[key, contents]] = uploads;
    expect(String((await download(path.basename(key))).body)).toBe(contents);
  });
});
