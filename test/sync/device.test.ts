import { creation, newId, update } from '@corkloom/core';
import { selectProjects } from '@corkloom/app/src/store/selectors';
import { Client } from '../memory/Client';
import { MemoryLink } from '../memory/MemoryLink';
import { MemoryServer } from '../memory/MemoryServer';

let server, user, client, storage, projectId;
const note = text => creation('cards', newId(), { content: { text } });
const textsIn = ({ cards }) => Object.values(cards).map(({ content }) => content.text);
const onServer = () => textsIn(server.projects.get(projectId).tables);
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

  it('leaves nothing of the account on the device after signing out', async () => {
    await client.setOnline(false);
    client.write(projectId, note('Private words'));
    await client.workspace.signOut();
    expect(JSON.stringify([...storage.values])).not.toMatch(/Private|example\.test/);
    expect(client.device.tokens).toBeNull();
  });
});

describe('storage', () => {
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

  it('sign out together', async () => {
    await client.workspace.signOut();
    await new Promise(setImmediate);
    expect([other.state.session.user, selectProjects(other.state)]).toEqual([null, []]);
  });
});
