import { creation, deletion, newId, update } from '@corkloom/core';
import {
  selectNotSaved,
  selectPendingIds,
  selectProjects,
} from '@corkloom/app/src/store/selectors';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';

let server, user, phone, laptop, projectId, cardId;
const note = (text, id = newId()) => creation('cards', id, { content: { text } });
const typed = (text, id = cardId) => update('cards', id, { content: { text } });
const onServer = () => server.projects.get(projectId).tables;
const writesOf = client => client.link.requests.filter(({ key }) => key);

beforeEach(async () => {
  server = new MemoryServer();
  user = server.addUser();
  phone = await Client.signIn(server, user);
  projectId = phone.createProject();
  phone.write(projectId, note('Start', (cardId = newId())));
  await phone.sync();
  laptop = await Client.signIn(server, user);
  phone.link.requests.length = 0;
});

describe('offline', () => {
  beforeEach(() => phone.setOnline(false));

  it('shows an edit as Pending, keeps it over a restart, and sends it on reconnecting', async () => {
    phone.write(projectId, typed('On the train'));
    await phone.restart();
    expect([
      phone.tables(projectId).cards[cardId].content.text,
      selectPendingIds(phone.state).has(cardId),
    ]).toEqual(['On the train', true]);
    await phone.setOnline(true);
    expect([
      laptop.tables(projectId).cards[cardId].content.text,
      selectPendingIds(phone.state).size,
    ]).toEqual(['On the train', 0]);
  });

  it('sends a run of typing as one write', async () => {
    for (const text of ['a', 'ab', 'abc']) phone.write(projectId, typed(text));
    await phone.setOnline(true);
    expect(writesOf(phone)).toHaveLength(1);
    expect(onServer().cards[cardId]).toMatchObject({ content: { text: 'abc' }, replaced: [] });
  });

  it('counts queued creations against the limits', () => {
    const results = [1, 2, 3]
      .map(() => newId())
      .map(id => phone.write(id, creation('projects', id, { name: 'More' })));
    expect(results.map(({ ok }) => ok)).toEqual([true, true, false]);
    expect(phone.state.status.limitHit).toMatchObject({ limit: 'projects', by: 'device' });
  });

  it('does not let a move revert someone’s typing', async () => {
    phone.write(projectId, update('cards', cardId, { x: 500 }));
    laptop.write(projectId, typed('Typed meanwhile'));
    await laptop.sync();
    await phone.setOnline(true);
    expect(onServer().cards[cardId]).toMatchObject({
      x: 500,
      content: { text: 'Typed meanwhile' },
      replaced: [],
    });
  });

  it('keeps the words that a later write replaces unseen', async () => {
    phone.write(projectId, typed('From the phone'));
    laptop.write(projectId, typed('From the laptop'));
    await laptop.sync();
    await phone.setOnline(true);
    expect(laptop.tables(projectId).cards[cardId]).toMatchObject({
      content: { text: 'From the phone' },
      replaced: [{ value: { text: 'From the laptop' } }],
    });
  });

  it('puts words typed into a deleted card in Not saved, where Retry brings the card back', async () => {
    phone.write(projectId, update('cards', cardId, { x: 40 }));
    phone.write(projectId, typed('Worth keeping'));
    laptop.write(projectId, deletion('cards', cardId));
    await laptop.sync();
    await phone.setOnline(true);
    const [[refused]] = selectNotSaved(phone.state);
    expect([refused.refusal.code, onServer().cards]).toEqual(['deleted', {}]);
    phone.workspace.retry(refused.refusal.groupId);
    await phone.sync();
    expect(onServer().cards[cardId]).toMatchObject({ x: 40, content: { text: 'Worth keeping' } });
  });

  it('keeps edits to a deleted project in Not saved, under its name', async () => {
    phone.write(projectId, note('Orphan'));
    laptop.write(projectId, deletion('projects', projectId));
    await laptop.sync();
    await phone.setOnline(true);
    expect(selectProjects(phone.state)).toEqual([]);
    expect(selectNotSaved(phone.state)).toMatchObject([
      [{ title: 'Plan', refusal: { code: 'not_found' } }],
    ]);
  });

  it('sets a 402 aside with what depends on it, sends the rest, and retries after an upgrade', async () => {
    const extra = note('One too many');
    phone.write(projectId, extra);
    phone.write(projectId, creation('arrows', newId(), { fromCardId: cardId, toCardId: extra.id }));
    phone.write(projectId, typed('Unrelated'));
    server.commit(
      user.id,
      projectId,
      Array.from({ length: 49 }, () => note('Filler')),
    );
    await phone.setOnline(true);
    const [group] = selectNotSaved(phone.state);
    expect([
      group.length,
      onServer().cards[cardId].content.text,
      phone.state.status.limitHit.by,
    ]).toEqual([2, 'Unrelated', 'server']);

    user.plan = 'pro';
    phone.workspace.retry(group[0].refusal.groupId);
    await phone.sync();
    expect([Object.keys(onServer().arrows).length, phone.state.queue]).toEqual([1, []]);
  });

  it('retries an arrow between two refused cards only after both', async () => {
    const [from, to] = [note('From'), note('To')];
    phone.write(projectId, from);
    phone.write(projectId, to);
    phone.write(projectId, creation('arrows', newId(), { fromCardId: from.id, toCardId: to.id }));
    server.commit(
      user.id,
      projectId,
      Array.from({ length: 49 }, () => note('Filler')),
    );
    await phone.setOnline(true);

    user.plan = 'pro';
    for (const [{ refusal }] of selectNotSaved(phone.state)) phone.workspace.retry(refusal.groupId);
    await phone.sync();
    expect([Object.keys(onServer().arrows).length, phone.state.queue]).toEqual([1, []]);
  });

  it('brings back a deleted section with the title that was typed into it', async () => {
    const id = newId();
    phone.write(projectId, creation('sections', id, { x: 40 }));
    await phone.setOnline(true);
    await phone.setOnline(false);
    phone.write(projectId, update('sections', id, { title: 'Venue' }));
    server.commit(user.id, projectId, [deletion('sections', id)]);
    await phone.setOnline(true);
    phone.workspace.retry(id);
    await phone.sync();
    expect(onServer().sections[id]).toMatchObject({ x: 40, title: 'Venue' });
  });
});

it('applies a write once when its answer is lost', async () => {
  phone.link.realtime.carry = () => undefined;
  phone.link.onNextWrite(async (_request, handle) => {
    handle();
    throw new Error('The answer was lost');
  });
  const made = note('Once');
  phone.write(projectId, made);
  await phone.sync();
  phone.write(projectId, typed('Once, then more', made.id));
  await phone.sync();
  const [first, again] = writesOf(phone);
  expect(again).toEqual(first);
  expect([onServer().cards[made.id].content.text, phone.state.queue]).toEqual([
    'Once, then more',
    [],
  ]);
});

it('pulls when an event shows that an earlier one was missed', async () => {
  const { carry } = laptop.link.realtime;
  laptop.link.realtime.carry = () => (laptop.link.realtime.carry = carry);
  server.commit(user.id, projectId, [note('Missed')]);
  server.commit(user.id, projectId, [note('Heard')]);
  await new Promise(setImmediate);
  expect(laptop.tables(projectId).cards).toEqual(onServer().cards);
});

it('waits longer after each failure, and never takes one for a sign-out', async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  const { carry } = phone.link;
  phone.link.carry = async () => ({ status: 502, body: 'Bad gateway' });
  phone.write(projectId, typed('Patient'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.link.requests.filter(({ path }) => path === '/me').length).toBeLessThan(12);
  expect([phone.state.session.expired, phone.state.status.connection]).toEqual([false, 'offline']);
  phone.link.carry = carry;
  await jest.advanceTimersByTimeAsync(20_000);
  jest.useRealTimers();
  expect(onServer().cards[cardId].content.text).toBe('Patient');
});

it('sets aside a write that the server keeps failing on', async () => {
  const failure = { status: 500, body: { code: 'server_error', message: 'Failed' } };
  phone.link.carry = async (request, handle) =>
    JSON.stringify(request).includes('Poison') ? failure : handle();
  phone.write(projectId, note('Poison'));
  phone.write(projectId, typed('Behind it'));
  for (let attempt = 0; attempt < 8; attempt += 1) await phone.sync();
  expect([selectNotSaved(phone.state).length, onServer().cards[cardId].content.text]).toEqual([
    1,
    'Behind it',
  ]);
});

it('retries an arrow to a deleted card together with its later label', async () => {
  const [otherId, arrowId] = [newId(), newId()];
  laptop.write(projectId, note('Other', otherId));
  await laptop.sync();
  await phone.sync();
  await phone.setOnline(false);
  phone.write(projectId, creation('arrows', arrowId, { fromCardId: cardId, toCardId: otherId }));
  phone.write(projectId, update('cards', cardId, { x: 50 }));
  phone.write(projectId, update('arrows', arrowId, { label: 'then' }));
  server.commit(user.id, projectId, [deletion('cards', otherId)]);
  await phone.setOnline(true);
  server.commit(user.id, projectId, [note('Other', otherId)]);
  await phone.sync();
  phone.workspace.retry(arrowId);
  await phone.sync();
  expect([onServer().arrows[arrowId].label, phone.state.queue]).toEqual(['then', []]);
});
