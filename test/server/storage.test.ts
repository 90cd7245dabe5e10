import { readdir } from 'node:fs/promises';
import { creation, deletion, newId, update } from '@corkloom/core';
import { DatabaseUpkeep } from '@corkloom/server/src/database/upkeep.service';
import fc from 'fast-check';
import { DAY, NOT_FOUND, overLimit, refusal, tally, times, together, useServer } from './harness';

const server = useServer({ free: { storage: 1_000 } });
let robin;
beforeEach(async () => (robin = await server.person()));

const store = async (person, bytes, fields = {}) =>
  (await person.upload('x'.repeat(bytes), fields)).body.path;
const naming = (path, fields = {}) => ({ kind: 'file', content: { path }, ...fields });
const statusOf = async (person, path) => (await person.call('GET', `/files/${path}`)).status;
const sweepAfter = days => server.app.get(DatabaseUpkeep).sweep(Date.now() + days * DAY);

async function diskWatcher(path) {
  const [{ id }] = await server.sql('select id from blobs where path = $1', [path]);
  return async () =>
    (await readdir(server.filesDir, { recursive: true })).some(name => name.includes(id));
}

test('uploads at the same time, to several projects, stop at the quota', async () => {
  const projectIds = [robin.projectId, await robin.newProject()];
  const answers = await together(10, n =>
    robin.upload('x'.repeat(250), { projectId: projectIds[n % 2] }),
  );
  expect(tally(answers)).toEqual({ 201: 4, 402: 6 });
  expect(await robin.upload('x')).toMatchObject(overLimit('storage'));
  expect(await robin.api('GET', '/me')).toMatchObject({
    storageBytes: 1_000,
    usage: { storage: 1_000 },
  });
});

test('a file counts until its last card goes, and is swept a week later', async () => {
  const path = await store(robin, 600);
  const isOnDisk = await diskWatcher(path);
  const [first, second] = await together(2, () => robin.add('cards', naming(path)));
  await robin.api('DELETE', `/cards/${first.id}`);
  await sweepAfter(60);
  expect(await robin.storage()).toBe(600);
  await robin.api('DELETE', `/cards/${second.id}`);
  await sweepAfter(6);
  expect([await robin.storage(), await statusOf(robin, path)]).toEqual([0, 200]);
  await sweepAfter(8);
  expect([await robin.storage(), await statusOf(robin, path), await isOnDisk()]).toEqual([
    0,
    404,
    false,
  ]);
});

test('a file waits a month for its first record', async () => {
  const path = await store(robin, 600);
  await sweepAfter(29);
  expect(await robin.storage()).toBe(600);
  await sweepAfter(31);
  expect([await robin.storage(), await statusOf(robin, path)]).toEqual([0, 404]);
});

test('a card may name its file before the upload', async () => {
  const id = newId();
  const card = await robin.add('cards', naming(id));
  expect(await statusOf(robin, id)).toBe(404);
  await store(robin, 600, { id });
  await sweepAfter(60);
  expect(await statusOf(robin, id)).toBe(200);
  await robin.api('DELETE', `/cards/${card.id}`);
  expect(await robin.storage()).toBe(0);
});

test('naming a file again checks the quota', async () => {
  const path = await store(robin, 600);
  const { id } = await robin.add('cards', naming(path));
  await robin.api('DELETE', `/cards/${id}`);
  const other = await robin.add('cards', naming(await store(robin, 500)));
  const undo = creation('cards', id, naming(path));
  expect(await robin.batch([undo])).toMatchObject(overLimit('storage'));
  expect((await robin.batch([undo, deletion('cards', other.id)])).status).toBe(200);
  expect(await robin.storage()).toBe(600);
});

test('a value kept for Restore holds its file', async () => {
  const [mine, theirs] = [await store(robin, 100), await store(robin, 200)];
  const { id, updatedAt } = await robin.add('cards', naming(null));
  await robin.api('PATCH', `/cards/${id}`, naming(theirs));
  const { replaced } = await robin.api(
    'PATCH',
    `/cards/${id}`,
    naming(mine, { basedOn: updatedAt }),
  );
  expect(await robin.storage()).toBe(300);
  await robin.api('PATCH', `/cards/${id}`, { dismiss: replaced[0].replacedAt });
  expect(await robin.storage()).toBe(100);
});

test('a pasted file is the other project’s own, and outlives the first', async () => {
  const host = await server.person();
  await host.shareWith(robin);
  const path = await store(robin, 600);
  const isOnDisk = await diskWatcher(path);
  expect(await statusOf(host, path)).toBe(404);
  await robin.add('cards', naming(path, { projectId: host.projectId }));
  expect([await robin.storage(), await host.storage()]).toEqual([600, 600]);

  await robin.api('DELETE', `/projects/${robin.projectId}`);
  await host.shareWith();
  expect([await robin.storage(), await statusOf(robin, path), await statusOf(host, path)]).toEqual([
    0, 404, 200,
  ]);
  const paste = naming(path, { projectId: await host.newProject() });
  expect(await host.call('POST', '/cards', paste)).toMatchObject(overLimit('storage'));
  await host.api('DELETE', `/projects/${host.projectId}`);
  expect([await host.storage(), await isOnDisk()]).toEqual([0, false]);
});

test('knowing a path grants nothing, even when its owner edits the card', async () => {
  const other = await server.person();
  const path = await store(robin, 600);
  const card = await other.add('cards', naming(path));
  await other.shareWith(robin);
  await robin.api('PATCH', `/cards/${card.id}`, { x: 5, content: { path, name: 'Renamed' } });
  expect(await other.upload('mine', { id: path })).toMatchObject(refusal(409, 'already_exists'));
  expect(await other.upload('mine', { projectId: robin.projectId, id: path })).toMatchObject(
    NOT_FOUND,
  );
  expect([
    await statusOf(other, path),
    await statusOf(server, path),
    await other.storage(),
  ]).toEqual([404, 401, 0]);
});

test('the count stays exact through racing uploads, pastes and deletions', async () => {
  const projectIds = [robin.projectId, await robin.newProject(), await robin.newProject()];
  const paths = times(5, newId);
  const cardIds = await Promise.all(
    projectIds.map(projectId =>
      together(3, async () => (await robin.add('cards', { projectId })).id),
    ),
  );
  const steps = fc.sample(fc.tuple(fc.nat(3), fc.nat(2), fc.nat(2), fc.nat(4)), {
    seed: 4,
    numRuns: 120,
  });
  const answers = await Promise.all(
    steps.map(([action, project, card, file], position) => {
      const [projectId, id, path] = [projectIds[project], cardIds[project][card], paths[file]];
      if (position === 90) return robin.call('DELETE', `/projects/${projectId}`);
      if (action === 3) return robin.upload('x'.repeat(10 + file), { projectId, id: path });
      const operation = [update, creation, deletion][action]('cards', id, naming(path));
      return robin.call('POST', `/projects/${projectId}/batch`, { operations: [operation] });
    }),
  );
  expect(tally(answers)[500]).toBeUndefined();
  const held = await server.sql(
    `select path, bytes::int, state, exists (
       select from cards where project_id = files.project_id and content->>'path' = files.path::text
     ) as named from files where project_id = any($1)`,
    [projectIds],
  );
  expect(held.length).toBeGreaterThan(0);
  for (const { path, state, named } of held)
    expect([state === 'named', await statusOf(robin, path)]).toEqual([named, 200]);
  const counted = held.filter(({ state }) => state !== 'released');
  expect(await robin.storage()).toBe(counted.reduce((sum, { bytes }) => sum + bytes, 0));
});
