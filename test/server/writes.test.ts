import { creation, deletion, newId, update } from '@corkloom/core';
import { DATABASE } from '@corkloom/server';
import { Client } from 'pg';
import {
  DAY,
  INVALID,
  moveClock,
  overLimit,
  refusal,
  tally,
  times,
  together,
  until,
  useServer,
} from './harness';

const server = useServer({ pro: { elements: 5_000 } });
let robin;
beforeEach(async () => (robin = await server.person()));

const newCards = count => times(count, () => creation('cards', newId(), {}));
const keyed = () => ({ 'Idempotency-Key': newId() });

describe('a batch', () => {
  test('is all or nothing', async () => {
    const before = await robin.project();
    expect(
      await robin.batch([...newCards(2), creation('cards', newId(), { x: 'left' })]),
    ).toMatchObject(INVALID);
    expect(await robin.batch(newCards(51))).toMatchObject(overLimit('elements'));
    const { id } = await robin.add('cards', { projectId: await robin.newProject() });
    expect(
      (await robin.batch([creation('sections', newId(), {}), creation('cards', id, {})])).status,
    ).toBe(409);
    expect([await robin.project(), (await robin.pull()).changes]).toEqual([before, []]);
  });

  test('passes over what was deleted, and may refer ahead', async () => {
    const [gone, fresh] = newCards(2);
    await robin.batch([gone]);
    await robin.batch([deletion('cards', gone.id)]);
    const arrowTo = ({ id }) => creation('arrows', newId(), { fromCardId: fresh.id, toCardId: id });
    const { body } = await robin.batch([
      update('cards', gone.id, { x: 1 }),
      arrowTo(fresh),
      arrowTo(gone),
      fresh,
    ]);
    expect([body.skipped, (await robin.project()).elementCount]).toEqual([[0, 2], 2]);
  });
});

describe('an Idempotency-Key', () => {
  test('makes a write count once, however its retries overlap', async () => {
    const key = keyed();
    const answers = await together(6, () =>
      robin.call('POST', '/cards', { projectId: robin.projectId }, key),
    );
    expect(await robin.list('cards')).toEqual([answers[0].body]);
    for (const answer of answers)
      expect(answer).toMatchObject({ status: 201, body: answers[0].body });
    expect(await robin.batch(newCards(1), key)).toMatchObject(refusal(422, 'key_reused'));
  });

  test('keeps a replay from undoing what came after', async () => {
    const [{ id }, key] = [await robin.add('cards'), keyed()];
    const first = await robin.batch([update('cards', id, { x: 1 })], key);
    await robin.batch([update('cards', id, { x: 2 })]);
    const { body } = await robin.batch([update('cards', id, { x: 1 })], key);
    expect(body).toMatchObject({
      timestamp: first.body.timestamp,
      changes: [{ record: { x: 2 } }],
    });
  });

  test('lets a deletion be repeated, and a refused write run again', async () => {
    const [operations, key, deletionKey] = [newCards(51), keyed(), keyed()];
    expect((await robin.batch(operations, key)).status).toBe(402);
    await robin.setPlan('pro');
    expect((await robin.batch(operations, key)).status).toBe(200);
    const answers = await together(3, () =>
      robin.call('DELETE', `/projects/${robin.projectId}`, undefined, deletionKey),
    );
    expect(tally(answers)).toEqual({ 204: 3 });
  });
});

describe('limits', () => {
  test('hold in a race', async () => {
    const projects = await together(10, () => robin.call('POST', '/projects', { name: 'More' }));
    expect(tally(projects)).toEqual({ 201: 2, 402: 8 });
    expect(projects.find(({ status }) => status === 402)).toMatchObject(overLimit('projects'));
    const cards = await together(70, () =>
      robin.call('POST', '/cards', { projectId: robin.projectId }),
    );
    expect(tally(cards)).toEqual({ 201: 50, 402: 20 });
    expect([(await robin.list('cards')).length, (await robin.project()).elementCount]).toEqual([
      50, 50,
    ]);
  });

  test('refuse only creation once a plan has ended', async () => {
    await robin.setPlan('pro');
    const cards = newCards(60);
    await robin.batch(cards);
    await together(3, () => robin.newProject());
    await server.sql('update users set plan_ends_at = 1 where id = $1', [robin.user.id]);
    expect(
      (await robin.batch([update('cards', cards[0].id, { x: 1 }), deletion('cards', cards[1].id)]))
        .status,
    ).toBe(200);
    expect(
      (await robin.call('PATCH', `/projects/${robin.projectId}`, { name: 'Kept' })).status,
    ).toBe(200);
    expect(await robin.batch(newCards(1))).toMatchObject(overLimit('elements'));
    expect(await robin.call('POST', '/projects', { name: 'More' })).toMatchObject(
      overLimit('projects'),
    );
  });

  test('are the owner’s in a shared project', async () => {
    const guest = await server.person({ plan: 'pro' });
    await robin.shareWith(guest);
    const answer = await guest.call('POST', `/projects/${robin.projectId}/batch`, {
      operations: newCards(51),
    });
    expect(answer).toMatchObject(overLimit('elements'));
  });
});

describe('the feed', () => {
  test('comes in pages that split no write, whatever the clock does', async () => {
    await robin.setPlan('pro');
    let page = { timestamp: (await robin.project()).updatedAt, more: true };
    moveClock(-DAY);
    for (const count of [700, 700, 1_000, 5]) await robin.batch(newCards(count));
    const sizes = [];
    while (page.more) sizes.push((page = await robin.pull(page.timestamp)).changes.length);
    expect(sizes).toEqual([1_400, 1_000, 5]);
  });

  test('misses no write that was still open during a pull', async () => {
    const blocker = new Client(server.databaseUrl);
    await blocker.connect();
    // A write stores its receipt last, so this holds it open with its rows written and stamped.
    await blocker.query('begin; lock write_receipts in share mode');
    const waiting = count =>
      until(async () => {
        const rows = await server.sql(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        return rows.length === count;
      });
    const cards = newCards(2);
    const slow = robin.batch([cards[0]], keyed());
    await waiting(1);
    const next = robin.batch([cards[1]]);
    await waiting(2);
    const during = await robin.pull();
    await Promise.all([blocker.end(), slow, next]);
    expect(during.changes).toEqual([]);
    expect((await robin.pull(during.timestamp)).changes).toMatchObject(
      cards.map(({ id }) => ({ id })),
    );
  });
});

test('a transaction that cannot begin gives its connection back', async () => {
  const database = server.app.get(DATABASE);
  const released = jest.fn();
  await until(() => database.$client.totalCount - database.$client.idleCount === 1);
  database.$client.once('release', released);
  jest.spyOn(Client.prototype, 'query').mockRejectedValueOnce(new Error('Connection terminated'));
  await expect(database.transaction(async () => {})).rejects.toThrow('terminated');
  expect(released).toHaveBeenCalled();
});

describe('queries', () => {
  async function queriesOf(operations) {
    const spy = jest.spyOn(Client.prototype, 'query');
    expect((await robin.batch(operations)).status).toBe(200);
    const texts = spy.mock.calls.map(([query]) => query.text ?? query);
    spy.mockRestore();
    return texts.filter(text => !/pg_notify|socket_io/.test(text));
  }

  test('are as many for 600 records as for two', async () => {
    await robin.setPlan('pro');
    const countsFor = async cards => [
      (
        await queriesOf(
          cards.flatMap(card => [
            card,
            creation('arrows', newId(), { fromCardId: card.id, toCardId: card.id }),
          ]),
        )
      ).length,
      (await queriesOf(cards.map(({ id }) => update('cards', id, { x: 1 })))).length,
      (await queriesOf(cards.map(({ id }) => deletion('cards', id)))).length,
      (await queriesOf(cards)).length,
    ];
    expect(await countsFor(newCards(300))).toEqual(await countsFor(newCards(1)));
  });

  test('leave files alone when a card keeps its file', async () => {
    const { path } = (await robin.upload('words')).body;
    const [file, note] = [
      await robin.add('cards', { kind: 'file', content: { path } }),
      await robin.add('cards'),
    ];
    const forNote = await queriesOf([update('cards', note.id, { x: 1 })]);
    expect(forNote).toContain('commit');
    expect(
      await queriesOf([update('cards', file.id, { x: 1, content: { path, name: 'New' } })]),
    ).toEqual(forNote);
  });
});

test('a write that was under way when another process started is not taken for lost', async () => {
  const { api, batch } = await server.person();
  const { timestamp } = (
    await batch([creation('cards', newId(), {})], { 'Idempotency-Key': newId() })
  ).body;
  const gap = { after: timestamp - 1, before: timestamp + 2 };
  await server.sql('insert into gaps values ($1, $2)', [gap.after, gap.before]);
  expect(await api('GET', `/gaps?at=${timestamp}`)).toEqual([]);
  expect(await api('GET', `/gaps?at=${timestamp + 1}`)).toEqual([gap]);
});
