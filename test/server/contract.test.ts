// Holds the in-memory server, on which the app's tests rely, to the real one's behaviour.
import {
  arrowEndFields,
  CAPS,
  creation,
  deletion,
  newId,
  RESOURCE_NAMES,
  RESOURCES,
  update,
} from '@corkloom/core';
import { MemoryFileServer } from '../memory/MemoryFiles';
import { INVALID, NOT_FOUND, overLimit, refusal, times, together, useServer } from './harness';
import { sampleOf } from './samples';

const DELETED = refusal(404, 'deleted');
const keyed = () => ({ 'Idempotency-Key': newId() });
const memory = new MemoryFileServer();

function personInMemory(options) {
  const [user, token] = [memory.addUser(options), newId()];
  memory.tokens.set(token, user.id);
  const call = async (method, route, body = undefined, headers = {}) => {
    const [path, search] = route.split('?');
    const query = Object.fromEntries(new URLSearchParams(search));
    const key = headers['Idempotency-Key'];
    return memory.handle({ method, path, query, body, token: headers.Authorization ?? token, key });
  };
  return {
    user,
    call,
    upload: (contents, owner) => call('POST', '/files', { ...owner, id: newId(), contents }),
    async api(...request) {
      const { status, body } = await call(...request);
      if (status >= 400) throw new Error(body.message);
      return body;
    },
  };
}

describe.each([
  ['the real server', useServer().person],
  ['the in-memory server', personInMemory],
])('%s', (_name, person) => {
  describe.each(RESOURCE_NAMES)('%s', resource => {
    const { listedBy, references } = RESOURCES[resource];
    const key = keyed();
    let robin, stranger, fields, change, base, record, route, lists;
    beforeAll(async () => {
      [robin, stranger] = await together(2, () => person());
      ({ fields, change, base } = await sampleOf(robin, resource));
      lists = [fields.projectId ? `projectId=${fields.projectId}` : '']
        .concat(listedBy ? `${listedBy}=${fields[listedBy]}` : [])
        .map(query => `/${resource}?${query}`);
      // A record that refers to another is in the same project, without saying so.
      if (references.some(({ field }) => fields[field])) delete fields.projectId;
      fields.id = newId();
      route = `/${resource}/${fields.id}`;
      record = (await robin.call('POST', `/${resource}`, fields, key)).body;
    });

    test('are created once, listed and read', async () => {
      expect(record).toMatchObject({ ...fields, updatedBy: robin.user.id });
      expect(await robin.call('POST', `/${resource}`, fields, key)).toMatchObject({
        status: 201,
        body: record,
      });
      expect(await robin.call('POST', `/${resource}`, fields)).toMatchObject(
        refusal(409, 'already_exists'),
      );
      expect(await robin.call('DELETE', route, undefined, key)).toMatchObject(
        refusal(422, 'key_reused'),
      );
      expect(await robin.call('PATCH', route, { unknown: 1 })).toMatchObject(INVALID);
      for (const list of lists) expect(await robin.api('GET', list)).toContainEqual(record);
      expect(await robin.api('GET', route)).toEqual(record);
    });

    test('are hidden from other people', async () => {
      for (const [method, body] of [['GET'], ['PATCH', {}], ['DELETE']])
        expect(await stranger.call(method, route, body)).toMatchObject(NOT_FOUND);
      for (const list of lists) {
        const answer = await stranger.call('GET', list);
        if (list.includes('=')) expect(answer).toMatchObject(NOT_FOUND);
        else expect(answer.body).not.toContainEqual(record);
      }
      const { status } = await stranger.call('POST', `/${resource}`, { ...fields, id: newId() });
      expect(status).toBe(['projects', 'firms'].includes(resource) ? 201 : 404);
      expect((await robin.call('GET', route, undefined, { Authorization: '' })).status).toBe(401);
    });

    test('are changed and deleted, as the feed tells', async () => {
      const expectInFeed = async (since, now) => {
        if (resource === 'projects') return;
        expect(await robin.api('GET', `${base}/changes?since=${since}`)).toMatchObject({
          changes: expect.arrayContaining([{ resource, id: record.id, record: now }]),
          more: false,
        });
      };
      const changed = await robin.call('PATCH', route, { ...record, ...change });
      expect(changed).toMatchObject(change ? { body: { ...fields, ...change } } : INVALID);
      await expectInFeed(0, change ? changed.body : record);
      const again = keyed();
      const remove = async () => (await robin.call('DELETE', route, undefined, again)).status;
      expect([await remove(), await remove()]).toEqual([204, 204]);
      expect(await robin.call('GET', route)).toMatchObject(
        resource === 'projects' ? NOT_FOUND : DELETED,
      );
      await expectInFeed(record.updatedAt, null);
    });
  });

  describe.each([
    ['sections', 'firms', 'elements', 50],
    ['firms', 'sections', 'firms', 3],
    ['clients', 'projects', 'clients', 10],
  ])('a batch of %s', (resource, foreign, limit, allowed) => {
    let batch, fresh, change, pull;
    beforeEach(async () => {
      const robin = await person();
      const { fields, base, ...sample } = await sampleOf(robin, resource);
      ({ change } = sample);
      fresh = () => creation(resource, newId(), fields);
      batch = (operations, key) => robin.call('POST', `${base}/batch`, { operations }, key);
      pull = (since = 0) => robin.api('GET', `${base}/changes?since=${since}`);
    });

    test('is all or nothing, and stops at the limit', async () => {
      const before = await pull();
      expect(await batch([fresh(), creation(foreign, newId(), {})])).toMatchObject(INVALID);
      expect(await batch([fresh(), deletion(resource, newId())])).toMatchObject(NOT_FOUND);
      expect(await batch(times(allowed + 1, fresh))).toMatchObject(overLimit(limit));
      expect(await pull()).toEqual(before);
      const { changes } = (await batch(times(allowed, fresh))).body;
      expect(await batch([fresh()])).toMatchObject(overLimit(limit));
      expect((await batch([fresh(), deletion(resource, changes[0].id)])).status).toBe(200);
    });

    test('follows the last, passes over what was deleted, and counts once', async () => {
      const [gone, kept, key] = [fresh(), fresh(), keyed()];
      const first = (await batch([gone, kept], key)).body;
      const second = (await batch([deletion(resource, gone.id)])).body;
      const third = (await batch([gone, kept].map(({ id }) => update(resource, id, change)))).body;
      expect(third).toMatchObject({ previous: second.timestamp, skipped: [0], key: null });
      const changes = [...second.changes, ...third.changes];
      expect((await batch([gone, kept], key)).body).toEqual({ ...first, changes });
      expect(await pull(first.timestamp)).toEqual({
        changes,
        timestamp: third.timestamp,
        more: false,
      });
      expect((await pull()).changes).not.toContainEqual(second.changes[0]);
    });
  });

  test('gives a new board its columns, unless it is asked for blank', async () => {
    const { api } = await person();
    for (const blank of [false, true]) {
      const { id } = await api('POST', '/projects', { name: 'Gala', kind: 'board', blank });
      expect(await api('GET', `/columns?projectId=${id}`)).toHaveLength(blank ? 0 : 3);
    }
  });

  test('lets the later of two moves of an arrow’s end win, and passes over an arrow that was never made', async () => {
    const { api } = await person();
    const project = await api('POST', '/projects', { name: 'Gala' });
    const batch = (...operations) => api('POST', `/projects/${project.id}/batch`, { operations });
    const [tent, band, gone] = times(3, () => creation('cards', newId(), {}));
    const venue = creation('sections', newId(), {});
    const [arrow, late] = [venue, gone].map(({ resource, id }) =>
      creation('arrows', newId(), { fromCardId: tent.id, ...arrowEndFields('to', resource, id) }),
    );
    await batch(tent, band, gone, venue, arrow);
    await batch(deletion('cards', gone.id));
    expect([await batch(late), await batch(late)]).toMatchObject([
      { skipped: [0] },
      { skipped: [0] },
    ]);
    const { skipped, changes } = await batch(
      update('arrows', late.id, { label: 'then' }),
      update('arrows', arrow.id, { toCardId: band.id }),
    );
    expect([skipped, changes]).toMatchObject([
      [0],
      [{ record: { toCardId: band.id, toSectionId: null } }],
    ]);
  });

  test('refuses sections that nest past the limit, and keeps contacts that share an id', async () => {
    const { api, call } = await person();
    const project = await api('POST', '/projects', { name: 'Gala' });
    const ids = times(CAPS.sectionDepth + 1, () => newId());
    const operations = ids.map((id, at) => creation('sections', id, { parentId: ids[at - 1] }));
    expect(await call('POST', `/projects/${project.id}/batch`, { operations })).toMatchObject(
      INVALID,
    );

    const firm = await api('POST', '/firms', { name: 'Studio' });
    const contacts = ['Ann', 'Bob'].map(name => ({ id: '1', name }));
    const client = await api('POST', '/clients', { firmId: firm.id, name: 'Café', contacts });
    expect(new Set(client.contacts.map(({ id }) => id)).size).toBe(2);
  });

  test('refuses a fourth project, and a client’s move to a full firm', async () => {
    const { api, call } = await person();
    const answers = await together(4, () => call('POST', '/projects', { name: 'More' }));
    expect(answers.find(({ status }) => status !== 201)).toMatchObject(overLimit('projects'));
    expect(await api('GET', '/projects')).toHaveLength(3);

    const [full, other] = times(2, () => creation('firms', newId(), { name: 'Firm' }));
    const [outsider, ...members] = times(11, n =>
      creation('clients', newId(), { firmId: (n ? full : other).id, name: 'Ada' }),
    );
    await api('POST', '/batch', { operations: [outsider, ...members, full, other] });
    const move = ({ id }, firm) => call('PATCH', `/clients/${id}`, { firmId: firm.id });
    expect(await move(outsider, full)).toMatchObject(overLimit('clients'));
    expect((await move(members[0], other)).status).toBe(200);
    expect((await move(outsider, full)).status).toBe(200);
  });
});
