import { creation, newId, NO_ACTIVITY, RESOURCE_NAMES, RESOURCES } from '@corkloom/core';
import { RealtimeGateway } from '@corkloom/server/src/realtime/realtime.gateway';
import { callerAt, together, useServer } from './harness';
import { connect } from './sockets';

const server = useServer({ pro: { projects: 99, firms: 99, clients: 99, collaborators: 99 } });

// What the owner, a collaborator, a removed member, a stranger and someone signed out each get.
const ROLES = ['owner', 'collaborator', 'removed', 'stranger', 'signedOut'];
const OK = 'ok';
const TEAM = [OK, OK, 404, 404, 401];
const OWNER_ONLY = [OK, 403, 404, 404, 401];
const PRIVATE = [OK, 404, 404, 404, 401];
const EACH_THEIR_OWN = [OK, OK, OK, OK, 401];

/** Routes that name nothing but the caller's account need no row. They are closed unless listed as public. */
const OF_THE_ACCOUNT = /^\w+ \/(auth|me|billing|gaps)(\/|$)/;
const PUBLIC = [
  'GET /config',
  'GET /deletions/:userId',
  'GET /health',
  ...['attempts', 'code', 'refresh', 'reset', 'signin', 'signup'].map(name => `POST /auth/${name}`),
];

const people = { signedOut: { token: '' } };
const projectIds = {};
const newAddress = () => `${newId()}@example.test`;

async function asOwner(...request) {
  const { status, body } = await people.owner.call(...request);
  if (status >= 300) throw new Error(`${request[1]} answered ${status}: ${body.message}`);
  return body;
}

async function sharedProject(kind = 'canvas') {
  const { collaborator, removed } = people;
  const id = await people.owner.newProject(kind);
  for (const { email } of [collaborator, removed])
    await asOwner('POST', `/projects/${id}/members`, { email });
  await asOwner('DELETE', `/projects/${id}/members/${removed.user.id}`);
  return id;
}

function uploadTo(owner) {
  const form = new FormData();
  for (const [field, id] of Object.entries(owner)) form.set(field, id);
  form.set('file', new Blob(['Notes']), 'notes.txt');
  return form;
}

const uploaded = async owner => (await asOwner('POST', '/files', uploadTo(owner))).path;

/** What a new record needs, besides its project and its first reference. */
const FIELDS = {
  cards: () => ({}),
  sections: () => ({}),
  arrows: async () => ({ toCardId: await made('cards') }),
  strokes: () => ({ points: [[0, 0]] }),
  columns: () => ({ title: 'Next' }),
  labels: () => ({ name: newId().slice(0, 8), color: 'mint' }),
  'work-cards': () => ({ title: 'Proof' }),
  updates: () => ({ text: 'Sent' }),
  firms: () => ({ name: 'Studio' }),
  clients: () => ({ name: 'Hana' }),
  promises: () => ({ text: 'Call', dueAt: '2030-01-01T10:00:00Z' }),
  payments: () => ({ amount: 100, currency: 'GBP', dueAt: '2030-01-01' }),
  visits: () => ({}),
  'photo-pairs': async ({ clientId }) => ({ beforePath: await uploaded({ clientId }) }),
  agreements: () => ({ title: 'Terms' }),
};

const shared = {};
const oneOf = resource => (shared[resource] ??= made(resource));

async function fieldsFor(resource) {
  const { livesIn, references } = RESOURCES[resource];
  const parent = references.find(({ to }) => to !== resource);
  const place = {
    ...(projectIds[livesIn] && { projectId: projectIds[livesIn] }),
    ...(parent && { [parent.field]: await oneOf(parent.to) }),
  };
  return { ...place, ...(await FIELDS[resource](place)) };
}

async function made(resource) {
  return (await asOwner('POST', `/${resource}`, await fieldsFor(resource))).id;
}

function rowsFor(resource) {
  const { livesIn, listedBy = livesIn !== 'account' && 'projectId' } = RESOURCES[resource];
  const rule = livesIn === 'account' ? PRIVATE : TEAM;
  const changing = RESOURCES[resource].appendOnly ? rule.map(is => (is === OK ? 400 : is)) : rule;
  const fresh = async () => ({ id: await made(resource) });
  const listing = async () => ({ query: `?${listedBy}=${(await fieldsFor(resource))[listedBy]}` });
  return [
    listedBy ? [`GET /${resource}`, rule, listing] : [`GET /${resource}`, EACH_THEIR_OWN],
    [
      `POST /${resource}`,
      resource === 'firms' ? EACH_THEIR_OWN : rule,
      async () => ({ body: await fieldsFor(resource) }),
    ],
    [`GET /${resource}/:id`, rule, fresh],
    [`PATCH /${resource}/:id`, changing, async () => ({ ...(await fresh()), body: {} })],
    [`DELETE /${resource}/:id`, rule, fresh],
  ];
}

const batchOf = async resource => ({
  body: { operations: [creation(resource, newId(), await fieldsFor(resource))] },
});
const ofProject = () => ({ projectId: projectIds.canvas });
const ofClient = async () => ({ clientId: await oneOf('clients') });

/** A route or event, who gets what, and its parameters. `:id` is the shared canvas unless given. */
const TABLE = [
  ...RESOURCE_NAMES.filter(name => name !== 'projects').flatMap(rowsFor),
  ['GET /projects', EACH_THEIR_OWN],
  ['POST /projects', EACH_THEIR_OWN, () => ({ body: { name: 'Mine' } })],
  ['GET /projects/:id', TEAM],
  ['PATCH /projects/:id', OWNER_ONLY, () => ({ body: { name: 'Renamed' } })],
  ['DELETE /projects/:id', OWNER_ONLY, async () => ({ id: await sharedProject() })],
  ['POST /projects/:id/batch', TEAM, () => batchOf('cards')],
  ['GET /projects/:id/changes', TEAM],
  ['GET /projects/:id/jsoncanvas', TEAM],
  [
    'POST /projects/:id/jsoncanvas',
    TEAM,
    () => ({
      body: { nodes: [{ id: 'a', type: 'text', text: 'Hi', x: 0, y: 0, width: 99, height: 99 }] },
    }),
  ],
  ['GET /projects/:id/members', TEAM],
  ['POST /projects/:id/members', OWNER_ONLY, () => ({ body: { email: newAddress() } })],
  [
    'DELETE /projects/:id/members/:userId',
    OWNER_ONLY,
    async () => {
      const [id, { email, user }] = [await sharedProject(), people.colleague];
      await asOwner('POST', `/projects/${id}/members`, { email });
      return { id, userId: user.id };
    },
  ],
  [
    'DELETE /projects/:id/invites/:inviteId',
    OWNER_ONLY,
    async () => {
      const route = `/projects/${projectIds.canvas}/members`;
      return { inviteId: (await asOwner('POST', route, { email: newAddress() })).invites[0].id };
    },
  ],
  ['POST /batch', PRIVATE, () => batchOf('visits')],
  ['GET /changes', EACH_THEIR_OWN],
  ['POST /files', TEAM, () => ({ body: uploadTo(ofProject()) })],
  ['POST /files', PRIVATE, async () => ({ body: uploadTo(await ofClient()) })],
  ['GET /files/:path', TEAM, async () => ({ path: await uploaded(ofProject()) })],
  ['GET /files/:path', PRIVATE, async () => ({ path: await uploaded(await ofClient()) })],
  ['EMIT project:join', TEAM, () => ({ body: ofProject() })],
  ['EMIT presence:enter', TEAM, () => ({ body: ofProject() })],
  ['EMIT presence:act', TEAM, () => ({ body: NO_ACTIVITY })],
  ['EMIT presence:leave', TEAM, () => ({ body: {} })],
];

/** Gets as far into the canvas as it can, sends the event, and gives the answer as a status. */
async function emit(token, event, body) {
  const { socket, message } = await connect(server.url, token).catch(error => error);
  if (message === 'unauthorized') return { status: 401 };
  for (const step of ['project:join', 'presence:enter'])
    await socket.emitWithAck(step, ofProject());
  return { status: (await socket.emitWithAck(event, body)).ok ? 200 : 404 };
}

function send({ token }, entry, { body = undefined, query = '', ...values }) {
  const [method, pattern] = entry.split(' ');
  if (method === 'EMIT') return emit(token, pattern, body);
  const route = pattern.replace(/:(\w+)/g, (_match, name) => values[name] ?? projectIds.canvas);
  return callerAt(server.url, token)(method, route + query, body);
}

async function registered() {
  const routes = server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) => route ?? [])
    .flatMap(({ path, methods }) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path.replace('/api', '')}`),
    );
  const { socket } = await connect(server.url, people.owner.token);
  const events = server.app
    .get(RealtimeGateway)
    .server.sockets.sockets.get(socket.id)
    .eventNames()
    .filter(event => !['error', 'disconnect'].includes(event));
  return [...routes, ...events.map(event => `EMIT ${event}`)];
}

/** It moves with every write to anything of the owner's. */
const ownersState = async () => [
  await asOwner('GET', '/projects'),
  (await asOwner('GET', '/changes')).timestamp,
];

beforeAll(async () => {
  const [owner, collaborator, removed, stranger, colleague] = await together(5, () =>
    server.person({ plan: 'pro' }),
  );
  Object.assign(people, { owner, collaborator, removed, stranger, colleague });
  for (const kind of ['canvas', 'board']) projectIds[kind] = await sharedProject(kind);
  await asOwner('POST', '/columns', { projectId: projectIds.board, title: 'Done', order: 9 });
  await oneOf('clients');
});

test.each(TABLE.map(([entry, rule, prepare = () => ({})]) => ({ entry, rule, prepare })))(
  '$entry answers $rule',
  async ({ entry, rule, prepare }) => {
    for (const [position, role] of ROLES.entries()) {
      const [parameters, before] = [await prepare(), await ownersState()];
      const { status, body = '' } = await send(people[role], entry, parameters);
      expect({ role, is: status < 300 ? OK : status, body }).toEqual({
        role,
        is: rule[position],
        body,
      });

      if (status >= 300) expect(await ownersState()).toEqual(before);
      else if (role !== 'owner') {
        expect(JSON.stringify(body)).not.toContain(await oneOf('firms'));
        if (role !== 'collaborator')
          expect(JSON.stringify(body)).not.toContain(people.owner.user.id);
      }
    }
  },
);

test('the table has every route and event that the server registers', async () => {
  const needsRow = entry => !PUBLIC.includes(entry) && !OF_THE_ACCOUNT.test(entry);
  expect(new Set((await registered()).filter(needsRow))).toEqual(
    new Set(TABLE.map(([entry]) => entry)),
  );
});

test('only the public routes answer someone who is signed out', async () => {
  const open = [];
  for (const entry of await registered())
    if ((await send(people.signedOut, entry, {})).status !== 401) open.push(entry);
  expect(open.sort()).toEqual([...PUBLIC].sort());
});
