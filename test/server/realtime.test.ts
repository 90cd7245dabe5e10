import { creation, newId } from '@corkloom/core';
import { times, together, until, useServer } from './harness';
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
