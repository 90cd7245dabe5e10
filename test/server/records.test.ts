import {
  CARD_KIND_NAMES,
  creation,
  deletion,
  newId,
  PROJECT_CONTENTS,
  update,
} from '@corkloom/core';
import { INVALID, NOT_FOUND, refusal, together, useServer } from './harness';

const server = useServer();
const DELETED = refusal(404, 'deleted');
let robin, stranger;
beforeAll(
  async () => ([robin, stranger] = await together(2, () => server.person({ plan: 'pro' }))),
);

test.each(CARD_KIND_NAMES)(
  'a %s card is stored as it was answered, and checks its content',
  async kind => {
    const card = await robin.add('cards', { kind });
    expect(await robin.api('GET', `/cards/${card.id}`)).toEqual(card);
    expect(
      await robin.call('PATCH', `/cards/${card.id}`, { content: { unknown: 1 } }),
    ).toMatchObject(INVALID);
  },
);

test('someone else’s project, and any reference into it, answers 404', async () => {
  const { projectId } = robin;
  const [card, section, own] = [
    await robin.add('cards'),
    await robin.add('sections'),
    await stranger.add('cards'),
  ];
  const answers = await Promise.all([
    ...PROJECT_CONTENTS.map(resource =>
      stranger.call('GET', `/${resource}?projectId=${projectId}`),
    ),
    stranger.call('GET', `/projects/${projectId}/changes`),
    stranger.call('GET', `/projects/${projectId}/jsoncanvas`),
    stranger.call('POST', `/projects/${projectId}/jsoncanvas`, {}),
    stranger.call('POST', `/projects/${projectId}/batch`, {
      operations: [deletion('cards', card.id)],
    }),
    stranger.call('POST', '/cards', { projectId }),
    stranger.call('PATCH', `/cards/${own.id}`, { sectionId: section.id }),
    stranger.batch([creation('arrows', newId(), { fromCardId: own.id, toCardId: card.id })]),
    stranger.batch([creation('sections', newId(), { parentId: section.id })]),
    stranger.batch([update('cards', card.id, { x: 1 })]),
  ]);
  for (const answer of answers) expect(answer).toMatchObject(NOT_FOUND);
});

test('what belongs to the server cannot be set', async () => {
  const [card, project] = [await robin.add('cards'), await robin.project()];
  const route = `/projects/${project.id}`;
  expect(
    await robin.call('PATCH', `/cards/${card.id}`, { projectId: stranger.projectId }),
  ).toMatchObject(INVALID);
  expect(await robin.call('PATCH', route, { kind: 'board' })).toMatchObject(INVALID);
  expect(await robin.call('PATCH', route, { ownerId: stranger.user.id })).toMatchObject(INVALID);
  expect(await robin.batch([deletion('projects', project.id)])).toMatchObject(INVALID);
  expect(
    await robin.call('POST', '/cards', { projectId: await robin.newProject('board') }),
  ).toMatchObject(INVALID);
  await robin.api('PATCH', route, { elementCount: 0, memberIds: [stranger.user.id] });
  expect(await robin.project()).toMatchObject({
    elementCount: project.elementCount,
    memberIds: [],
  });
});

test('a collaborator edits what is in a project, but not the project', async () => {
  const guest = await server.person();
  await robin.shareWith(guest);
  expect((await guest.add('cards', { projectId: robin.projectId })).updatedBy).toBe(guest.user.id);
  expect(await guest.call('DELETE', `/projects/${robin.projectId}`)).toMatchObject(
    refusal(403, 'owner_only'),
  );
});

test('sections never form a cycle, even in a race', async () => {
  const pair = await together(2, () => robin.add('sections'));
  const answers = await together(2, n =>
    robin.call('PATCH', `/sections/${pair[n].id}`, { parentId: pair[1 - n].id }),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('deleting a section frees its members and removes its arrows', async () => {
  const { id } = await robin.add('sections');
  const [card, inner] = [
    await robin.add('cards', { sectionId: id }),
    await robin.add('sections', { parentId: id }),
  ];
  const doomed = await robin.add('arrows', { fromCardId: card.id, toSectionId: id });
  await robin.add('arrows', { fromCardId: card.id, toSectionId: inner.id });
  const before = await robin.project();
  await robin.api('DELETE', `/sections/${id}`);
  const { changes } = await robin.pull(before.updatedAt);
  expect(Object.fromEntries(changes.map(change => [change.id, change.record]))).toEqual({
    [id]: null,
    [doomed.id]: null,
    [card.id]: expect.objectContaining({ sectionId: null }),
    [inner.id]: expect.objectContaining({ parentId: null }),
  });
  expect((await robin.project()).elementCount).toBe(before.elementCount - 2);
});

test('a deletion beats a later edit, and undo brings the record back under its id', async () => {
  const card = await robin.add('cards');
  await robin.api('DELETE', `/cards/${card.id}`);
  expect(await robin.call('PATCH', `/cards/${card.id}`, { x: 1 })).toMatchObject(DELETED);
  expect(await robin.call('GET', `/arrows/${card.id}`)).toMatchObject(NOT_FOUND);
  expect(await stranger.call('GET', `/cards/${card.id}`)).toMatchObject(NOT_FOUND);
  const record = await robin.add('cards', card);
  expect((await robin.pull(card.updatedAt)).changes).toEqual([
    { resource: 'cards', id: card.id, record },
  ]);
  await robin.api('DELETE', `/cards/${card.id}`);
  expect(await robin.call('GET', `/cards/${card.id}`)).toMatchObject(DELETED);
});

test('taps on one counter from many devices all count', async () => {
  const { id, content } = await robin.add('cards', { kind: 'counter' });
  await together(12, () =>
    robin.api('PATCH', `/cards/${id}`, { content: { ...content, count: 1 }, base: { content } }),
  );
  expect(await robin.api('GET', `/cards/${id}`)).toMatchObject({
    content: { count: 12 },
    replaced: [],
  });
});
