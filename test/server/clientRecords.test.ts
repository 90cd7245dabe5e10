import { readdir } from 'node:fs/promises';
import { creation, deletion, newId, resourcesIn, update } from '@corkloom/core';
import { FilesService } from '@corkloom/server/src/files/files.service';
import {
  DAY,
  INVALID,
  moveClock,
  NOT_FOUND,
  overLimit,
  refusal,
  tally,
  together,
  until,
  useServer,
} from './harness';
import { sampleOf } from './samples';
import { connect } from './sockets';

const server = useServer({ free: { storage: 100 } });
let robin, firmId, clientId;
const post = (resource, fields) => robin.api('POST', `/${resource}`, fields);
const fileOf = async (id, content = '12345') =>
  (await robin.upload(content, { clientId: id })).body.path;
const statusOfFile = async (person, path) => (await person.call('GET', `/files/${path}`)).status;
const filesOnDisk = async () =>
  (await readdir(server.filesDir, { recursive: true })).filter(name => name.endsWith('original'))
    .length;

beforeEach(async () => {
  robin = await server.person();
  firmId = (await post('firms', { name: 'Vale Joinery' })).id;
  clientId = (await post('clients', { firmId, name: 'Ada' })).id;
});

test('a signed agreement refuses every change but deletion', async () => {
  const { id } = await post('agreements', { clientId, title: 'Kitchen', terms: 'Oak' });
  const patch = fields => robin.call('PATCH', `/agreements/${id}`, fields);
  expect(await patch({ state: 'signed' })).toMatchObject(INVALID);
  expect(await patch({ signaturePath: newId() })).toMatchObject(NOT_FOUND);
  const signaturePath = await fileOf(clientId);
  const signed = (await patch({ signaturePath })).body;
  expect(signed).toMatchObject({ state: 'signed', signedAt: expect.any(String) });

  const changes = [
    { title: 'Loft' },
    { terms: 'Pine' },
    { signedAt: 0 },
    { signaturePath: await fileOf(clientId) },
    { state: 'draft', signaturePath: null, signedAt: null },
  ];
  for (const fields of changes) {
    const inBatch = await robin.call('POST', '/batch', {
      operations: [update('agreements', id, fields)],
    });
    for (const answer of [await patch(fields), inBatch])
      expect(answer).toMatchObject(refusal(409, 'sealed'));
  }
  await robin.upload('Forged', { clientId, id: signaturePath });
  expect(String((await robin.call('GET', `/files/${signaturePath}`)).body)).toBe('12345');
  expect(await robin.api('GET', `/agreements/${id}`)).toEqual(signed);
  expect((await robin.call('DELETE', `/agreements/${id}`)).status).toBe(204);
});

test('limits hold in a race, and timestamps rise whatever the clock does', async () => {
  const { timestamp } = await robin.api('GET', '/changes');
  moveClock(-DAY);
  const firms = await together(6, () => robin.call('POST', '/firms', { name: 'More' }));
  const clients = await together(14, () => robin.call('POST', '/clients', { firmId, name: 'Bo' }));
  expect([tally(firms), tally(clients)]).toEqual([
    { 201: 2, 402: 4 },
    { 201: 9, 402: 5 },
  ]);
  const { changes } = await robin.api('GET', `/changes?since=${timestamp}`);
  expect(new Set(changes.map(({ record }) => record.updatedAt)).size).toBe(11);
});

test('a collaborator hears and reads nothing of them, their files included', async () => {
  const guest = await server.person();
  await robin.shareWith(guest);
  const [own, theirs] = await Promise.all(
    [robin, guest].map(({ token }) => connect(server.url, token)),
  );
  await Promise.all([own, theirs].map(({ join }) => join(robin.projectId)));
  const path = await fileOf(clientId);
  await post('photo-pairs', { clientId, beforePath: path });
  await guest.add('cards', { projectId: robin.projectId, kind: 'file', content: { path } });

  await until(() => own.heard.length === 2 && theirs.heard.length > 0);
  expect([own, theirs].map(({ heard }) => heard.map(([event]) => event))).toEqual([
    ['photopair:upsert', 'card:upsert'],
    ['card:upsert'],
  ]);
  expect([await statusOfFile(robin, path), await statusOfFile(guest, path)]).toEqual([200, 404]);
  expect(await guest.upload('Theirs', { clientId })).toMatchObject(NOT_FOUND);
  expect((await guest.api('GET', '/changes')).changes).toEqual([]);
  const { fields } = await sampleOf(guest, 'photo-pairs');
  expect(await guest.call('POST', '/photo-pairs', { ...fields, afterPath: path })).toMatchObject(
    NOT_FOUND,
  );
});

test('a client’s files count while a record names them', async () => {
  const { id } = await post('photo-pairs', { clientId, beforePath: await fileOf(clientId) });
  expect(await robin.upload('x'.repeat(96), { clientId })).toMatchObject(overLimit('storage'));
  expect(await robin.upload('x', { clientId, projectId: robin.projectId })).toMatchObject(INVALID);
  await robin.api('PATCH', `/photo-pairs/${id}`, { beforePath: await fileOf(clientId, '12') });
  expect(await robin.storage()).toBe(2);
  await fileOf(clientId);
  await server.app.get(FilesService).sweep(Date.now() + 31 * DAY);
  expect(await robin.storage()).toBe(2);
  await robin.api('DELETE', `/photo-pairs/${id}`);
  expect(await robin.storage()).toBe(0);
});

test('one write keeps each client’s copy of a file apart', async () => {
  const [front, back] = [await fileOf(clientId), await fileOf(clientId, '12')];
  const [bo, cy] = ['Bo', 'Cy'].map(name => creation('clients', newId(), { firmId, name }));
  const pair = (id, beforePath) => creation('photo-pairs', newId(), { clientId: id, beforePath });
  const storageAfter = async (...operations) => {
    await robin.api('POST', '/batch', { operations });
    return robin.storage();
  };
  const pairs = [pair(clientId, front), pair(bo.id, front), pair(bo.id, front), pair(cy.id, back)];
  expect(await storageAfter(bo, cy, ...pairs)).toBe(7 + 5 + 2);
  const dropped = pairs.slice(0, 2).map(({ id }) => deletion('photo-pairs', id));
  expect(await storageAfter(...dropped, pair(cy.id, front), pair(bo.id, back))).toBe(2 + 7 + 7);
  expect(await storageAfter(deletion('clients', bo.id), pair(clientId, front))).toBe(7 + 7);
});

test('deleting a firm takes its clients, their records and their files, and no others', async () => {
  const second = await post('clients', { firmId, name: 'Bo' });
  await post('photo-pairs', { clientId, beforePath: await fileOf(clientId) });
  await post('visits', { clientId: second.id });
  await fileOf(second.id);
  const doomed = await robin.api('GET', '/changes');
  const kept = await post('photo-pairs', (await sampleOf(robin, 'photo-pairs')).fields);
  const stored = await filesOnDisk();

  await robin.api('DELETE', `/firms/${firmId}`);
  const { changes } = await robin.api('GET', `/changes?since=${kept.updatedAt}`);
  expect(new Set(changes)).toEqual(
    new Set(doomed.changes.map(change => ({ ...change, record: null }))),
  );
  expect([
    await robin.storage(),
    await filesOnDisk(),
    await statusOfFile(robin, kept.beforePath),
  ]).toEqual([5, stored - 2, 200]);
});

test('uploads that race with the client’s deletion leave nothing', async () => {
  const stored = await filesOnDisk();
  const answers = await together(9, n =>
    n === 4 ? robin.call('DELETE', `/clients/${clientId}`) : robin.upload('12345', { clientId }),
  );
  expect(tally(answers)[500]).toBeUndefined();
  expect([await robin.storage(), await filesOnDisk()]).toEqual([0, stored]);
});

test('nothing of them outlives the user’s row', async () => {
  await robin.setPlan('pro');
  const resources = resourcesIn('account');
  for (const resource of resources) await post(resource, (await sampleOf(robin, resource)).fields);
  await robin.api('DELETE', `/clients/${clientId}`);
  const [{ beforePath }] = await robin.api('GET', '/photo-pairs');

  await server.sql('delete from users where id = $1', [robin.user.id]);
  for (const table of [...resources, 'tombstones', 'account_clocks']) {
    const query = `select from ${table.replace('-', '_')} where owner_id = $1`;
    expect(await server.sql(query, [robin.user.id])).toEqual([]);
  }
  expect(await server.sql('select from files where path = $1', [beforePath])).toEqual([]);
});
