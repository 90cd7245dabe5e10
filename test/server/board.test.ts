import { byOrder, creation, newId, update } from '@corkloom/core';
import { INVALID, overLimit, times, together, useServer } from './harness';

const server = useServer();

async function newBoard(person, fields = {}) {
  const { id } = await person.api('POST', '/projects', { name: 'Work', kind: 'board', ...fields });
  const list = async resource =>
    (await person.api('GET', `/${resource}?projectId=${id}`)).sort(byOrder);
  const add = (resource, values) =>
    person.api('POST', `/${resource}`, { projectId: id, ...values });
  const columnIds = (await list('columns')).map(column => column.id);
  return {
    id,
    list,
    add,
    columnIds,
    titles: async resource => (await list(resource)).map(({ title }) => title),
    addCard: (title, column = 0, more = {}) =>
      add('work-cards', { title, columnId: columnIds[column], ...more }),
    batch: operations => person.call('POST', `/projects/${id}/batch`, { operations }),
  };
}

let robin;
beforeAll(async () => (robin = await server.person({ plan: 'pro' })));

test('a board starts with three columns in its creator’s language, once, unless it is blank', async () => {
  const [id, nour] = [newId(), await server.person()];
  await nour.api('PATCH', '/me', { locale: 'ar' });
  await together(3, () =>
    nour.call('POST', '/projects', { id, name: 'عمل', kind: 'board' }, { 'Idempotency-Key': id }),
  );
  const columns = (await nour.api('GET', `/columns?projectId=${id}`)).sort(byOrder);
  expect(columns.map(({ title }) => title)).toEqual(['للتنفيذ', 'قيد التنفيذ', 'منجز']);
  expect((await newBoard(nour, { blank: true })).columnIds).toEqual([]);
});

test('entering the last column sets doneAt, and leaving clears it', async () => {
  const board = await newBoard(robin);
  const [, doing, done] = board.columnIds;
  const card = await board.addCard('Proof');
  const patch = async fields => (await robin.api('PATCH', `/work-cards/${card.id}`, fields)).doneAt;
  const doneAt = await patch({ ...card, columnId: done });
  expect(Date.parse(doneAt)).toBeGreaterThan(card.createdAt);
  expect(await patch({ order: 5, doneAt: null })).toBe(doneAt);
  expect(await patch({ columnId: doing, doneAt })).toBeNull();
  expect(await patch({ columnId: done, doneAt: '2026-05-01T12:00:00+02:00' })).toBe(
    '2026-05-01T10:00:00.000Z',
  );
});

test('the last column stays, and a deleted column’s cards are kept', async () => {
  const board = await newBoard(robin);
  const [toDo, doing, done] = board.columnIds;
  for (const [title, column] of Object.entries({ B: 1, C: 1, A: 0 }))
    await board.addCard(title, column);
  await board.add('columns', { title: 'Review' });
  await robin.api('PATCH', `/columns/${done}`, { order: -1 });
  expect(await robin.call('DELETE', `/columns/${done}`)).toMatchObject(INVALID);
  await robin.api('DELETE', `/columns/${doing}`);
  await board.batch([creation('work-cards', newId(), { title: 'D', columnId: doing })]);
  expect(await board.titles('columns')).toEqual(['To do', 'Review', 'Done']);
  expect(await board.list('work-cards')).toMatchObject(
    [...'ABCD'].map(title => ({ title, columnId: toDo })),
  );
});

test('a card goes below the others when it is given no place, or one in a deleted column', async () => {
  const board = await newBoard(robin);
  const [toDo, doing] = board.columnIds;
  const [c, d] = [await board.addCard('C', 2), await board.addCard('D', 2)];
  for (const title of 'AB') await board.addCard(title);
  await board.batch([update('work-cards', c.id, { columnId: toDo })]);
  await board.batch([update('work-cards', d.id, { columnId: toDo.toUpperCase() })]);
  await robin.api('DELETE', `/columns/${doing}`);
  await board.batch([creation('work-cards', newId(), { title: 'E', columnId: doing, order: -1 })]);
  expect(await board.titles('work-cards')).toEqual([...'ABCDE']);
});

test('checklist rows get ids, by which two people’s ticks are merged', async () => {
  const board = await newBoard(robin);
  const { id, checklist } = await board.addCard('Proof', 0, {
    checklist: [{ text: 'Prices' }, { text: 'Export' }],
  });
  await together(2, ticked =>
    robin.api('PATCH', `/work-cards/${id}`, {
      base: { checklist },
      checklist: checklist.map((row, at) => ({ ...row, done: at === ticked })),
    }),
  );
  expect(await board.list('work-cards')).toMatchObject([
    { checklist: [{ done: true }, { done: true }], replaced: [] },
  ]);
});

test('an update is signed by its writer, never changes, and goes with its card', async () => {
  const board = await newBoard(robin);
  const [card, other] = [await board.addCard('Proof'), await board.addCard('Sign')];
  await board.add('updates', { workCardId: other.id, text: 'Elsewhere' });
  const written = await board.add('updates', {
    workCardId: card.id,
    text: ' Sent ',
    authorId: newId(),
  });
  expect(written).toMatchObject({ text: 'Sent', authorId: robin.user.id });
  expect(await robin.api('GET', `/updates?workCardId=${card.id}`)).toEqual([written]);
  expect(await robin.call('PATCH', `/updates/${written.id}`, { text: 'No' })).toMatchObject(
    INVALID,
  );
  await robin.api('DELETE', `/work-cards/${card.id}`);
  expect((await robin.call('GET', `/updates/${written.id}`)).status).toBe(404);
});

test('only cards count toward the plan, and bad or oversized input is refused whole', async () => {
  const board = await newBoard(await server.person());
  const card = fields =>
    creation('work-cards', newId(), { title: 'Card', columnId: board.columnIds[0], ...fields });
  const { id: workCardId } = await board.addCard('First');
  for (const operations of [
    [card({ title: ' ' })],
    [card({ title: 'x'.repeat(201) })],
    [card({ dueAt: '2027-01-08T10:00' })],
    [card({ ownerIds: ['robin'] })],
    [creation('updates', newId(), { workCardId, text: 'x'.repeat(2001) })],
    [creation('columns', newId(), { title: 'Far', order: 2 ** 31 - 1 })],
    times(28, () => creation('columns', newId(), { title: 'More' })),
    times(101, at => creation('labels', newId(), { name: `Label ${at}` })),
  ])
    expect(await board.batch(operations)).toMatchObject(INVALID);
  expect((await board.batch(times(49, () => card()))).status).toBe(200);
  expect(await board.batch([card()])).toMatchObject(overLimit('elements'));
  await board.add('columns', { title: 'Review' });
  expect(await board.list('columns')).toHaveLength(4);
});
