import { CLIENT_RECORDS, creation, deletion, isEqual, newId, update } from '@corkloom/core';
import { preferred } from '@corkloom/app/src/store/preferencesSlice';
import { selectProjects } from '@corkloom/app/src/store/selectors';
import { draftChanged } from '@corkloom/app/src/store/draftsSlice';
import { Client } from '../memory/Client';
import { chosenFile } from '../memory/MemoryFiles';
import { MemoryLink } from '../memory/MemoryLink';
import { MemoryServer } from '../memory/MemoryServer';
import { fillAccount } from './fullAccount';

let server, user, client, storage, projectId;
const note = text => creation('cards', newId(), { content: { text } });
const textsIn = ({ cards }) => Object.values(cards).map(({ content }) => content.text);
const onServer = () => textsIn(server.projects.get(projectId).tables);
const pause = () => new Promise(setImmediate);
const signInAs = ({ email, password }) =>
  client.workspace.signIn('signin', { email, password }).then(() => client.sync());

beforeEach(async () => {
  server = new MemoryServer();
  user = server.addUser();
  client = await Client.signIn(server, user);
  ({ storage } = client.device);
  projectId = client.createProject('Private plan');
  await client.sync();
});

describe('the session', () => {
  it('renews an expired token unseen', async () => {
    server.tokens.clear();
    client.write(projectId, note('Still here'));
    await client.sync();
    expect(onServer()).toEqual(['Still here']);
  });

  it('keeps an expired account’s queue from another account, and sends it on return', async () => {
    server.tokens.clear();
    server.refreshTokens.clear();
    client.write(projectId, note('Waiting'));
    await client.sync();
    expect(client.state.session.expired).toBe(true);

    await signInAs(server.addUser());
    expect([client.state.queue, selectProjects(client.state), onServer()]).toEqual([[], [], []]);
    await client.workspace.signOut();
    await signInAs(user);
    expect(onServer()).toEqual(['Waiting']);
  });

  it('counts, before signing out, a file with its write, a photo that has none, and a draft', async () => {
    const { workspace } = client;
    await client.setOnline(false);
    const card = path => creation('cards', newId(), { kind: 'image', content: { path } });
    await workspace.files.add(
      { projectId },
      chosenFile('Plan'),
      path => client.write(projectId, card(path)).ok,
    );
    workspace.keeper.holdPicture('Door', { clientId: newId() }, chosenFile('Door')).release();
    workspace.store.dispatch(draftChanged({ key: `${projectId}/title`, text: 'Half a thought' }));
    await pause();
    expect([client.state.queue.length, await workspace.countUnsaved()]).toEqual([3, 3]);
  });

  it('leaves nothing of the account on the device after signing out', async () => {
    client.write(CLIENT_RECORDS, creation('firms', newId(), { name: 'Private firm' }));
    await client.sync();
    await client.workspace.flush();
    await client.setOnline(false);
    client.write(projectId, note('Private words'));
    await client.workspace.signOut();
    expect(JSON.stringify([...storage.values])).not.toMatch(/Private|example\.test/);
    expect(client.device.tokens).toBeNull();
  });
});

describe('an account that was deleted elsewhere', () => {
  const traces = () => JSON.stringify([...storage.values, ...client.device.folders.files]);
  beforeEach(async () => {
    await client.setOnline(false);
    await client.workspace.files.add(
      { projectId },
      chosenFile('Private file'),
      () => client.write(projectId, note('Private words')).ok,
    );
    server.tokens.clear();
    server.refreshTokens.clear();
  });

  it('is cleared when the device is next online', async () => {
    server.users.delete(user.id);
    await client.setOnline(true).then(pause);
    expect([client.state.session.user, client.device.tokens]).toEqual([null, null]);
    expect(traces()).not.toMatch(/Private|example\.test/);
  });

  it.each([
    ['its session had expired before', () => undefined],
    ['someone else has signed in since', () => signInAs(server.addUser())],
  ])('is cleared if %s', async (_case, meanwhile) => {
    await client.setOnline(true).then(pause);
    await meanwhile();
    expect(traces()).toMatch(/Private words.*Private file/);
    server.users.delete(user.id);
    client.device.emit('wake');
    await pause();
    expect(traces()).not.toMatch(/Private/);
    expect(client.state.session.user?.id).toBe([...server.users.keys()][0]);
  });
});

describe('storage', () => {
  it('takes the first change at once, and the last of a run soon after', async () => {
    await client.close();
    jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
    await client.start();
    await jest.advanceTimersByTimeAsync(1_000);
    const storedAfter = async (ms, theme) => {
      client.workspace.store.dispatch(preferred({ theme }));
      await jest.advanceTimersByTimeAsync(ms);
      return JSON.parse(storage.values.get('preferences/theme')).value;
    };
    const stored = [
      await storedAfter(10, 'dark'),
      await storedAfter(10, 'light'),
      await storedAfter(100, 'system'),
    ];
    jest.useRealTimers();
    expect(stored).toEqual(['dark', 'dark', 'system']);
  });

  it('stores little of a large project for an edit, and none of it once it has shrunk', async () => {
    server.plans = { free: { ...server.plans.free, elements: 3_000 } };
    const [first, ...others] = Array.from({ length: 3_000 }, () => note('Filler'));
    const commit = async operations => {
      server.commit(user.id, projectId, operations);
      await client.setOnline(true);
      await client.setOnline(false);
      await client.restart();
      const { record, tables } = server.projects.get(projectId);
      expect(isEqual(client.state.records[projectId], { cursor: record.updatedAt, tables })).toBe(
        true,
      );
      return new Set(storage.values.values());
    };
    const before = await commit([first, ...others]);
    const after = await commit([update('cards', first.id, { content: { text: 'Edited' } })]);
    expect([...after].filter(value => !before.has(value)).join().length).toBeLessThan(
      [...before].join().length / 10,
    );
    const shrunk = await commit(others.map(({ id }) => deletion('cards', id)));
    expect([...shrunk].join()).not.toContain('Filler');
  });

  it('says when it is full, and stores the write once there is room', async () => {
    await client.setOnline(false);
    storage.isFull = true;
    client.write(projectId, note('Tight'));
    await client.sync();
    expect(client.state.status.storageFault).toBe('write');
    storage.isFull = false;
    await client.restart();
    expect(textsIn(client.tables(projectId))).toEqual(['Tight']);
  });

  it('writes nothing over what it could not read', async () => {
    await client.setOnline(false);
    client.write(projectId, note('Unsent'));
    await client.close();
    const before = new Map(storage.values);
    storage.unreadable = /^(queue|records)/;
    await client.start();
    expect(client.state.status.storageFault).toBe('read');
    await client.close();
    expect(storage.values).toEqual(before);
  });

  it('keeps every value below 1 MB, and reads large ones back whole', async () => {
    const text = 'نص😀'.repeat(12_000);
    client.write(projectId, ...Array.from({ length: 20 }, () => note(text)));
    await client.sync();
    await client.setOnline(false);
    client.write(projectId, ...Array.from({ length: 20 }, () => note(text)));
    await client.restart();
    expect(
      [...storage.values.values()].filter(
        value => Buffer.byteLength(value) > 1_000_000 || !value.isWellFormed(),
      ),
    ).toEqual([]);
    expect(textsIn(client.tables(projectId)).filter(stored => stored === text)).toHaveLength(40);
  });
});

describe('stored client records', () => {
  const firm = name => creation('firms', newId(), { name });
  const names = ({ firms } = client.tables(CLIENT_RECORDS)) =>
    Object.values(firms)
      .map(({ name }) => name)
      .sort();

  it('of a full Pro account reload whole from a store that refuses values over 2 MB', async () => {
    let written = 0;
    const setMany = storage.setMany.bind(storage);
    storage.setMany = async entries => {
      const sizes = Object.values(entries).map(value => Buffer.byteLength(value));
      if (Math.max(...sizes) > 2_000_000) throw new Error('Row too big');
      written += sizes.reduce((sum, size) => sum + size);
      await setMany(entries);
    };
    await client.setOnline(false);
    user.plan = 'pro';
    server.projects.clear();
    fillAccount(server, user.id);
    await client.setOnline(true);
    await client.workspace.flush();

    written = 0;
    const [id] = Object.keys(client.tables(CLIENT_RECORDS).clients);
    client.write(CLIENT_RECORDS, update('clients', id, { notes: 'One more word' }));
    await client.sync();
    await client.setOnline(false);
    const { records } = client.state;
    await client.restart();
    expect(written).toBeLessThan(100_000);
    expect(client.state.status.storageFault).toBeNull();
    expect(Object.keys(client.tables(CLIENT_RECORDS).payments)).toHaveLength(6_000);
    expect(isEqual(client.state.records, records)).toBe(true);
  });

  it('are fetched afresh when a part of them cannot be read', async () => {
    const [kept, dropped] = [firm('Kept'), firm('Dropped')];
    client.write(
      CLIENT_RECORDS,
      kept,
      dropped,
      creation('clients', newId(), { firmId: kept.id, name: 'Ada' }),
    );
    await client.sync();
    await client.close();
    server.commit(user.id, null, [deletion('firms', dropped.id)]);
    storage.unreadable = /account\/clients/;
    await client.start();
    await client.sync();
    expect(client.tables(CLIENT_RECORDS)).toEqual(server.accounts.get(user.id).tables);
  });

  it('lose nothing when a tab that lags behind stores over a newer one', async () => {
    const [first, second] = ['0', '1'].map(end => ({
      ...firm('Old'),
      id: newId().slice(0, -1) + end,
    }));
    await client.workspace.flush();
    const lagging = await new Client(new MemoryLink(server), client.device).start();
    await lagging.sync();
    const held = [];
    lagging.link.realtime.carry = deliver => held.push(deliver);
    const elsewhere = async operation => {
      server.commit(user.id, null, [operation]);
      await client.sync();
      await client.workspace.flush();
    };
    await elsewhere(first);
    await elsewhere(update('firms', first.id, { name: 'New' }));
    held[0]();
    await lagging.close();
    await elsewhere(second);
    await client.restart();
    await client.sync();
    expect(names()).toEqual(['New', 'Old']);
  });
});

describe('two tabs', () => {
  let other;
  beforeEach(async () => {
    await client.workspace.flush();
    other = await new Client(new MemoryLink(server), client.device).start();
    await Promise.all([client.setOnline(false), other.setOnline(false)]);
  });

  it('share one queue, which is sent once', async () => {
    const made = note('From one');
    client.write(projectId, made);
    await client.sync();
    other.write(projectId, update('cards', made.id, { content: { text: 'From both' } }));
    other.write(projectId, note('From the other'));
    await Promise.all([client.setOnline(true), other.setOnline(true)]);
    expect(onServer()).toEqual(['From both', 'From the other']);
    expect([client, other].map(tab => [textsIn(tab.tables(projectId)), tab.state.queue])).toEqual([
      [onServer(), []],
      [onServer(), []],
    ]);
  });

  it('send what a closed tab left behind', async () => {
    other.write(projectId, note('Left behind'));
    await other.close();
    await client.setOnline(true);
    expect(onServer()).toEqual(['Left behind']);
  });

  it('put words in Not saved only once the tab that held them has let go', async () => {
    const [dropped, left] = [
      other.workspace.keeper.holdWords(),
      other.workspace.keeper.holdWords(),
    ];
    dropped.keep('New firm', 'Saved after all');
    left.keep('New visit', 'Oak');
    left.keep('New visit', 'Oak, not ash');
    await pause();
    expect([client, other].map(tab => tab.notSavedWords)).toEqual([[], []]);
    dropped.drop();
    await other.close();
    left.release();
    await pause();
    expect(client.notSavedWords).toEqual([['New visit', 'Oak, not ash']]);
  });

  it('keep a form’s photo once its tab has let go, and no copy of one that was saved', async () => {
    const [dropped, left] = ['Saved after all', 'Front door'].map(name =>
      other.workspace.keeper.holdPicture(name, { clientId: newId() }, chosenFile(name)),
    );
    dropped.drop();
    await pause();
    expect(client.notSavedWords).toEqual([]);
    await other.close();
    left.release();
    await pause();
    await client.restart();
    await client.workspace.files.sweep();
    expect(client.notSavedWords).toEqual([['Front door', '']]);
    expect([...client.device.folders.files.values()]).toEqual([chosenFile('Front door').uri]);
  });

  it('keep each other’s drafts', async () => {
    const drafts = { [`${projectId}/title`]: 'Proof', [`${projectId}/column`]: 'Review' };
    for (const [at, [key, text]] of Object.entries(drafts).entries())
      [client, other][at].workspace.store.dispatch(draftChanged({ key, text }));
    await other.close();
    await client.restart();
    expect(client.state.drafts).toMatchObject(drafts);
  });

  it('sign out together', async () => {
    await client.workspace.signOut();
    await new Promise(setImmediate);
    expect([other.state.session.user, selectProjects(other.state)]).toEqual([null, []]);
  });
});
