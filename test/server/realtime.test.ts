import { creation, newId } from '@corkloom/core';
import { moveClock, NOT_FOUND, times, together, until, useServer } from './harness';
import { withSecondProcess } from './secondProcess';
import { connect } from './sockets';

const server = useServer();
let robin, other;
beforeEach(async () => ([robin, other] = await together(2, () => server.person())));

const namesIn = heard => heard.map(([name]) => name);

test('a room hears each write once, chained by timestamp', async () => {
  await robin.shareWith(other);
  const { join, heard } = await connect(server.url, other.token);
  const joined = await join(robin.projectId);
  const card = await robin.add('cards');
  await robin.add('strokes', { points: [[0, 0]] });
  const operations = times(2, () => creation('sections', newId(), {}));
  await together(2, () => robin.batch(operations, { 'Idempotency-Key': 'paste' }));
  await robin.call('PATCH', `/cards/${card.id}`, { x: 'refused' });
  await robin.api('DELETE', `/cards/${card.id}`);

  await until(() => namesIn(heard).includes('card:delete'));
  expect(namesIn(heard)).toEqual(['card:upsert', 'stroke:append', 'batch', 'card:delete']);
  const commits = heard.map(([, commit]) => commit);
  expect(commits).toMatchObject(
    [joined, ...commits.slice(0, -1)].map(({ timestamp }) => ({ previous: timestamp })),
  );
  expect([commits[0].changes[0].record, commits[2].key]).toEqual([card, 'paste']);
});

test('a stranger cannot join, and hears only of their own projects', async () => {
  const { join, heard } = await connect(server.url, other.token);
  expect(await join(robin.projectId)).toMatchObject({ ok: false, code: 'not_found' });
  expect(await join({})).toMatchObject({ ok: false, code: 'invalid' });
  await robin.add('cards');
  await robin.newProject();
  const projectId = await other.newProject();
  await until(() => heard.length > 0);
  expect(heard).toMatchObject([['project:upsert', { projectId }]]);
});

test('a deleted project’s room does not hear the next project with its id', async () => {
  const { projectId } = robin;
  const { join, heard } = await connect(server.url, robin.token);
  await join(projectId);
  await robin.api('DELETE', `/projects/${projectId}`);
  await other.api('POST', '/projects', { id: projectId, name: 'Private' });
  await other.add('cards', { projectId });
  await robin.newProject();
  await until(() => heard.length > 1);
  expect(namesIn(heard)).toEqual(['project:delete', 'project:upsert']);
});

const POINTING = { cursor: { x: 10, y: -20 }, editingId: newId() };

/** A socket that has Robin's project open. */
async function attend({ token }, url = server.url) {
  const { socket, heard, join } = await connect(url, token);
  await join(robin.projectId);
  await socket.emitWithAck('presence:enter', { projectId: robin.projectId });
  const act = activity => socket.emitWithAck('presence:act', activity);
  const last = event => heard.findLast(([name]) => name === event)?.[1];
  // An answer comes after everything that was sent to the socket before it.
  return { socket, heard, join, act, last, drain: () => join(newId()) };
}

const PLACES = [
  ['one process', work => work(server.url)],
  ['two processes', work => withSecondProcess(server, work)],
];

describe.each(PLACES)('on %s', (_name, withUrl) => {
  test('removal cuts off the API, files, commits and cursors', () =>
    withUrl(async url => {
      await robin.shareWith(other);
      const { path } = (await robin.upload('Secret')).body;
      const [owner, member] = [await attend(robin), await attend(other, url)];
      await robin.add('cards');
      await until(() => member.last('card:upsert') && owner.last('presence:update'));

      await robin.api('DELETE', `/projects/${robin.projectId}/members/${other.user.id}`);
      await robin.add('sections');
      for (const route of [`/projects/${robin.projectId}/changes`, `/files/${path}`])
        expect(await other.call('GET', route)).toMatchObject(NOT_FOUND);
      await until(() => member.last('member:change') && owner.last('presence:gone'));
      await owner.act(POINTING);
      expect(await member.act(POINTING)).toEqual({ ok: false });
      expect(await member.join(robin.projectId)).toMatchObject({ code: 'not_found' });
      await other.newProject();
      await until(() => member.last('project:upsert'));
      expect(namesIn(member.heard).slice(-2)).toEqual(['member:change', 'project:upsert']);
      expect(namesIn(member.heard)).not.toContain('section:upsert');
    }));

  test('each commit of a rush is heard once, and the last is not held back', () =>
    withUrl(async url => {
      const { heard, drain } = await attend(robin, url);
      const cards = await together(40, () => robin.add('cards'));
      await until(() => heard.length >= cards.length);
      await drain();
      expect(heard).toHaveLength(cards.length);
      expect(heard.map(([, { changes }]) => changes[0].record)).toEqual(
        expect.arrayContaining(cards),
      );
    }));

  test('people see each other arrive, point, leave and disconnect', () =>
    withUrl(async url => {
      await robin.shareWith(other);
      const { updatedAt } = await robin.project();
      const first = await attend(robin);
      await first.act(POINTING);
      const second = await attend(other, url);
      await until(() => first.last('presence:update') && second.last('presence:update'));
      const who = { id: first.socket.id, projectId: robin.projectId, userId: robin.user.id };
      expect(second.last('presence:update')).toEqual({ ...who, ...POINTING });

      await second.act(POINTING);
      await until(() => first.last('presence:update').cursor);
      await second.socket.emitWithAck('presence:leave');
      await until(() => first.last('presence:gone'));
      const third = await attend(other, url);
      first.socket.close();
      await until(() => third.last('presence:gone'));
      expect(third.last('presence:gone')).toMatchObject(who);
      await second.drain();
      expect(second.last('presence:gone')).toBeUndefined();
      expect(await robin.project()).toMatchObject({ updatedAt });
    }));
});

test('a process that never heard of a removal still keeps commits from the removed', async () => {
  await robin.shareWith(other);
  const [owner, member] = [await attend(robin), await attend(other)];
  await robin.add('cards');
  await until(() => member.last('card:upsert'));
  await server.sql(
    `update projects set member_ids = '{}', updated_at = updated_at + 1 where id = $1`,
    [robin.projectId],
  );
  await robin.add('sections');
  await until(() => owner.last('section:upsert'));
  await member.drain();
  expect(member.last('section:upsert')).toBeUndefined();
});

test('one’s own devices are no company', async () => {
  const [desk, phone] = [await attend(robin), await attend(robin)];
  await phone.act(POINTING);
  await desk.drain();
  expect([...desk.heard, ...phone.heard]).toEqual([]);
});

test('presence that is malformed, too frequent or too large goes nowhere', async () => {
  await robin.shareWith(other);
  const [watcher, sender] = [await attend(robin), await attend(other)];
  const malformed = [
    null,
    'here',
    { ...POINTING, userId: robin.user.id },
    { ...POINTING, editingId: 'x'.repeat(5_000) },
    { ...POINTING, cursor: { x: 1e300, y: '0' } },
  ];
  for (const activity of malformed) expect(await sender.act(activity)).toEqual({ ok: false });
  await watcher.drain();
  expect(watcher.heard).toHaveLength(1);

  moveClock(2_000);
  await together(500, () => sender.act(POINTING));
  await watcher.drain();
  expect(watcher.heard).toHaveLength(1 + 40);

  sender.socket.emit('presence:act', 'x'.repeat(20_000));
  await until(() => watcher.last('presence:gone') && sender.socket.disconnected);
});
