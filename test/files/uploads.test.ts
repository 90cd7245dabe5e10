import { CAPS, copyContents, creation, deletion, newId, PLAN_LIMITS, update } from '@corkloom/core';
import { selectNotSaved, selectUnsent } from '@corkloom/app/src/store/selectors';
import fc from 'fast-check';
import { Client } from '../memory/Client';
import { chosenFile, MemoryFileServer } from '../memory/MemoryFiles';
import { MemoryLink } from '../memory/MemoryLink';

let server, user, phone, projectId;
const cardsOnServer = (id = projectId) => server.projects.get(id).tables.cards;
const isUpload = ({ method, path }) => method === 'POST' && path === '/files';
const copies = () => [...phone.device.folders.files.values()];
const settle = () => new Promise(resolve => setTimeout(resolve));
const note = id => creation('cards', id, { content: { text: 'Note' } });

async function signIn() {
  const client = await Client.signIn(server, user);
  client.device.folders.link = client.link;
  return client;
}

async function begin() {
  server = new MemoryFileServer();
  server.plans = { ...PLAN_LIMITS, free: { ...PLAN_LIMITS.free, storage: 25, elements: 6 } };
  user = server.addUser();
  phone = await signIn();
  projectId = phone.createProject();
  await phone.sync();
}

async function attach(file = chosenFile(), { into = projectId, id = newId() } = {}) {
  let path;
  await phone.workspace.files.add({ projectId: into }, file, given => {
    const content = { path: (path = given), name: file.name };
    const operation = phone.tables(into).cards[id] ? update : creation;
    return phone.write(into, operation('cards', id, { kind: 'file', content })).ok;
  });
  await settle();
  return { id, path };
}

/** Uploads hang until the returned function is called. */
function slowUploads() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  phone.link.carry = async (request, handle) => {
    if (isUpload(request)) await released;
    return handle();
  };
  return () => settle(release());
}

beforeEach(begin);

it('shows a file at once, keeps it over a restart, and sends project, file and card in order', async () => {
  await phone.setOnline(false);
  const into = phone.createProject('Made offline');
  const { id, path } = await attach(chosenFile(), { into });
  await phone.restart();
  await phone.workspace.files.cache.loadPicture(path, 'thumbnail');
  expect(phone.workspace.files.cache.peek(path, 'thumbnail')).toBe('memory:Table plan');

  phone.link.requests.length = 0;
  await settle(await phone.setOnline(true));
  expect(
    phone.link.requests.filter(({ method }) => method === 'POST').map(sent => sent.path),
  ).toEqual(['/projects', '/files', `/projects/${into}/batch`]);
  expect(server.files.get(cardsOnServer(into)[id].content.path)).toBe('Table plan');
});

it('holds up only what depends on a slow upload, and shows its progress', async () => {
  const finish = slowUploads();
  const { id, path } = await attach();
  const [noteId, arrowId] = [newId(), newId()];
  phone.write(projectId, note(noteId));
  phone.write(projectId, creation('arrows', arrowId, { fromCardId: id, toCardId: noteId }));
  phone.write(projectId, update('cards', noteId, { x: 48 }));
  await settle();
  expect(Object.values(cardsOnServer())).toMatchObject([{ id: noteId, x: 48 }]);
  expect(phone.state.progress).toEqual({ [path]: 0.5 });

  await finish();
  expect(server.projects.get(projectId).tables.arrows[arrowId]).toBeDefined();
  expect([phone.state.queue, phone.state.progress]).toEqual([[], {}]);
});

it('goes on with other edits while an upload fails, and counts it once', async () => {
  phone.link.carry = async (request, handle) => {
    const answer = handle();
    if (isUpload(request)) throw new Error('The answer was lost');
    return answer;
  };
  const { id } = await attach();
  phone.write(projectId, note(newId()));
  await settle();
  expect(Object.keys(cardsOnServer())).toHaveLength(1);

  phone.link.carry = async (_request, handle) => handle();
  await settle(await phone.sync());
  expect(phone.link.requests.filter(isUpload)).toHaveLength(2);
  expect([id in cardsOnServer(), phone.state.session.user.usage.storage]).toEqual([true, 10]);
});

it('renews an expired token for an upload', async () => {
  server.tokens.clear();
  const { id } = await attach();
  expect(cardsOnServer()[id]).toBeDefined();
});

it('sends a file once from two tabs', async () => {
  const otherTab = await new Client(new MemoryLink(server), phone.device).start();
  const finish = slowUploads();
  const { id, path } = await attach();
  await otherTab.sync();
  expect(otherTab.state.progress[path]).toBe(0.5);
  await finish();
  expect(phone.link.requests.filter(isUpload)).toHaveLength(1);
  expect([id in cardsOnServer(), otherTab.state.queue]).toEqual([true, []]);
});

describe('the device refuses', () => {
  it.each([
    ['empty_file', 0],
    ['too_large', CAPS.fileBytes + 1],
    ['limit_reached', 26],
  ])('with %s, and keeps nothing', async (code, bytes) => {
    await expect(attach({ ...chosenFile(), bytes })).rejects.toMatchObject({ code });
    expect([phone.state.queue, copies()]).toEqual([[], []]);
  });

  it('past the quota, counting what is queued', async () => {
    await phone.setOnline(false);
    await attach();
    await attach();
    await expect(attach()).rejects.toMatchObject({ code: 'limit_reached' });
    expect(phone.state.status.limitHit).toMatchObject({ limit: 'storage' });
  });

  it('nothing on a count that is out of date', async () => {
    user.storageBytes = 25;
    await phone.sync();
    user.storageBytes = 0;
    const { id } = await attach();
    expect(cardsOnServer()[id]).toBeDefined();
  });

  it('a file that it cannot keep', async () => {
    phone.device.folders.isFull = true;
    await expect(attach()).rejects.toThrow('full');
    expect(phone.state.queue).toEqual([]);
  });

  it('the file too, when there is no room for its card', async () => {
    phone.write(projectId, ...Array.from({ length: 6 }, () => note(newId())));
    await attach();
    expect([server.files.size, copies()]).toEqual([0, []]);
  });
});

describe('an upload that the server refuses', () => {
  let id, path, noteId;

  beforeEach(async () => {
    await phone.setOnline(false);
    ({ id, path } = await attach());
    phone.write(projectId, note((noteId = newId())));
    phone.write(projectId, update('cards', id, { x: 96 }));
    user.storageBytes = 20;
    await settle(await phone.setOnline(true));
  });

  it('moves to Not saved with its writes, and goes through on Retry', async () => {
    expect(selectNotSaved(phone.state).map(group => group.length)).toEqual([3]);
    expect(Object.keys(cardsOnServer())).toEqual([noteId]);
    expect(phone.state.status.limitHit).toMatchObject({ limit: 'storage', by: 'server' });

    await phone.restart();
    user.plan = 'pro';
    await settle(phone.workspace.retry(path));
    expect(cardsOnServer()[id]).toMatchObject({ x: 96, content: { path } });
  });

  it('takes in a later write that names it', async () => {
    phone.write(projectId, creation('cards', newId(), { kind: 'file', content: { path } }));
    await settle();
    expect(selectNotSaved(phone.state).map(group => group.length)).toEqual([4]);
  });

  it('frees its copy on Discard', async () => {
    await settle(phone.workspace.discard(path));
    expect([phone.state.queue, copies()]).toEqual([[], []]);
  });
});

it('keeps a card whose later attachment is refused', async () => {
  await phone.setOnline(false);
  const id = newId();
  phone.write(projectId, creation('cards', id, { kind: 'file' }));
  await attach(chosenFile(), { id });
  user.storageBytes = 20;
  await settle(await phone.setOnline(true));
  expect(cardsOnServer()[id].content.path).toBeNull();
});

it('says so when the local copy has gone', async () => {
  await phone.setOnline(false);
  await attach();
  phone.device.folders.files.clear();
  await settle(await phone.setOnline(true));
  expect(selectNotSaved(phone.state)[0][0].refusal.code).toBe('empty_file');
});

describe('local copies', () => {
  it('are fetched once, and then serve offline', async () => {
    const { path } = await attach();
    const laptop = await signIn();
    const load = () => laptop.workspace.files.cache.loadPicture(path, 'thumbnail');
    await Promise.all([load(), load()]);
    await laptop.setOnline(false);
    await laptop.restart();
    await load();
    expect(laptop.link.requests.filter(sent => sent.path.includes(path))).toHaveLength(1);
  });

  it('stand in at the other size while offline', async () => {
    const { path } = await attach();
    const laptop = await signIn();
    await laptop.workspace.files.cache.loadPicture(path, 'thumbnail');
    await laptop.setOnline(false);
    await laptop.restart();
    await expect(laptop.workspace.files.cache.loadPicture(path, 'full')).rejects.toThrow();
    expect(laptop.workspace.files.cache.peek(path, 'full')).toBe('memory:Table plan');
  });

  it('are swept at the next start once nothing names them', async () => {
    await attach(chosenFile('Kept'));
    const { id } = await attach(chosenFile('Deleted'));
    phone.write(projectId, deletion('cards', id));
    await settle(await phone.sync());
    await settle(await phone.restart());
    expect(copies()).toEqual(['Kept']);
  });

  it('go at once with a project that is no longer listed', async () => {
    await attach();
    server.projects.delete(projectId);
    await settle(await phone.workspace.refresh());
    expect(copies()).toEqual([]);
  });

  it('go on signing out', async () => {
    await attach();
    await phone.workspace.signOut();
    expect(copies()).toEqual([]);
  });

  it('outlast an expired session, and unsent ones another account too', async () => {
    await attach(chosenFile('Sent'));
    server.tokens.clear();
    server.refreshTokens.clear();
    const { id } = await attach(chosenFile('Unsent'));
    expect([phone.state.session.expired, copies()]).toEqual([true, ['Sent', 'Unsent']]);

    await settle(await phone.workspace.signIn('signin', server.addUser()));
    expect([copies(), server.files.size]).toEqual([['Unsent'], 1]);
    await settle(await phone.workspace.signIn('signin', user));
    expect(cardsOnServer()[id]).toBeDefined();
  });
});

it('ends with what the device showed, whichever edits overtake an upload', async () => {
  const pick = (table, at) => Object.keys(table)[at % Object.keys(table).length];
  const steps = {
    note: () => [note(newId())],
    section: () => [creation('sections', newId(), { w: 300, h: 300 })],
    move: (a, b, x) => [update('cards', a, { x }), ...(a === b ? [] : [update('cards', b, { x })])],
    file: (a, _b, _x, sectionId) => (sectionId ? [update('cards', a, { sectionId })] : []),
    link: (a, b) => [creation('arrows', newId(), { fromCardId: a, toCardId: b })],
    remove: a => [deletion('cards', a)],
    unwrap: (_a, _b, _x, sectionId) => (sectionId ? [deletion('sections', sectionId)] : []),
  };
  const step = fc.tuple(fc.constantFrom('attach', ...Object.keys(steps)), fc.nat(99), fc.nat(99));
  const essence = ({ cards, arrows, sections }) => [
    Object.fromEntries(
      Object.values(cards).map(({ id, x, sectionId, content }) => [id, [x, sectionId, content]]),
    ),
    Object.keys({ ...arrows, ...sections }).sort(),
  ];

  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 30 }), async all => {
    await phone.close();
    await begin();
    const finish = slowUploads();
    await attach(chosenFile('x'));
    for (const [name, a, b] of all) {
      const { cards, sections } = phone.tables(projectId);
      if (name === 'attach' || !pick(cards, a)) await attach(chosenFile('x'));
      else
        phone.write(
          projectId,
          ...steps[name](pick(cards, a), pick(cards, b), b, pick(sections, b)),
        );
      await phone.sync();
    }
    const shown = essence(phone.tables(projectId));
    await finish();
    expect([selectNotSaved(phone.state), selectUnsent(phone.state)]).toEqual([[], []]);
    expect(essence(server.projects.get(projectId).tables)).toEqual(shown);
  });
  await fc.assert(property, { seed: 4, numRuns: 150 });
});

it('fetches a picture again once its copy has been swept', async () => {
  const { id, path } = await attach();
  const { files } = phone.workspace;
  await files.cache.loadPicture(path, 'full');
  phone.write(projectId, deletion('cards', id));
  await phone.sync();
  await files.sweep();
  expect(files.cache.peek(path, 'full')).toBeUndefined();
  await files.cache.loadPicture(path, 'full');
  expect(copies()).toEqual(['Table plan']);
});

it('finds out before a copy is made whether its files fit, queued ones too', async () => {
  const copyFits = () =>
    phone.workspace.files.hasRoomToCopy(projectId, copyContents(phone.tables(projectId), user.id));
  await attach();
  phone.link.carry = async (request, handle) => {
    if (isUpload(request)) throw new Error('No answer');
    return { ...(await handle()), headers: { 'content-length': '10' } };
  };
  expect(await copyFits()).toBe(true);
  await attach(chosenFile('Map'));
  expect(await copyFits()).toBe(false);
  expect(phone.state.status.limitHit).toMatchObject({ limit: 'storage' });
});

it('offline, makes a copy only if its files are sure to fit, and counts none where it has none', async () => {
  const { files } = phone.workspace;
  const copyFits = async () => {
    await phone.sync();
    await phone.setOnline(false);
    return files
      .hasRoomToCopy(projectId, copyContents(phone.tables(projectId), user.id))
      .finally(() => phone.setOnline(true));
  };
  await attach();
  expect(await copyFits()).toBe(true);
  await attach();
  await expect(copyFits()).rejects.toThrow('unknown');
  server.plans.free.storage = 5;
  await phone.sync();
  expect([await files.hasRoomToCopy(projectId, []), phone.state.status.limitHit]).toEqual([
    true,
    null,
  ]);
});
