import { once } from 'node:events';
import { deletion, newId, NO_ACTIVITY, RESOURCES, update } from '@corkloom/core';
import { io } from 'socket.io-client';
import { ALL_ROUTES } from '../../dev/openapi/routes';
import { runSql } from '../../dev/server/databases';
import { apiAt, createAccount, lastCodeFor, PASSWORD } from './accounts';
import { boardContents, canvasContents, fillAccount, firmContents, photoForm } from './fillAccount';

const ofResource = (records, wanted) => records.filter(({ resource }) => resource === wanted);

/** The routes that none of these stops is named after. */
export function routesLeftOut(stops) {
  const visited = stops.map(stop => stop.split(',')[0]);
  return ALL_ROUTES.map(([route]) => route).filter(route => !visited.includes(route));
}

/**
 * Calls every route and every event of the socket, for an account of some size. Each call is handed
 * to `measure`, under the name of its route and, after a comma, of its case.
 */
export class Tour {
  constructor(
    private readonly server,
    private readonly size,
    private readonly measure,
  ) {}

  async run(rounds) {
    this.owner = await createAccount(this.server, { plan: 'pro' });
    const { api } = this.owner;
    const { canvas, board, firm } = await fillAccount(api, this.size);
    // Each round makes and deletes three of its own in their place.
    for (const address of [`/projects/${canvas}`, `/projects/${board}`, `/firms/${firm}`])
      await api('DELETE', address);

    for (let round = 0; round < rounds; round++) {
      const guest = await this.arrival();
      const { id } = await this.visit('POST /projects', { body: { name: 'Canvas' } });
      await this.canvas(id);
      await this.board();
      await this.firm(await this.visit('POST /files', { body: await photoForm(id) }));
      await this.sharing(id, guest);
      await this.visit('DELETE /projects/{id}', { id });
      await this.account(guest);
    }
    await this.visit('DELETE /me', { body: { password: PASSWORD } });
  }

  private visit(
    stop,
    {
      by = this.owner,
      body = undefined,
      query = '',
      key = newId(),
      refusal = undefined,
      ...ids
    } = {},
  ) {
    const [method, route] = stop.split(/[ ,]/);
    const address = route.replace(/{(\w+)}/g, (_, name) => ids[name]) + query;
    return this.measure(stop, () =>
      apiAt(this.server.url, by.token)(method, address, body, { 'Idempotency-Key': key }).catch(
        error => {
          if (!error.message.includes(`"code":"${refusal}"`)) throw error;
        },
      ),
    );
  }

  /** Someone signs up who has been invited to all the owner's projects, past what a day's mail allows. */
  private async arrival() {
    const email = `${newId()}@example.test`;
    await runSql(
      this.server.databaseUrl,
      'insert into invites (project_id, email, created_at) select id, $1, 0 from projects where owner_id = $2',
      [email, this.owner.user.id],
    );
    await this.visit('GET /health');
    await this.visit('GET /config');
    await this.visit('POST /auth/attempts', { body: { provider: 'studio', platform: 'web' } });
    await this.visit('POST /auth/code', { body: { email } });
    const code = lastCodeFor(this.server, email);
    return this.visit('POST /auth/signup', {
      body: { email, code, displayName: 'Noor', password: PASSWORD },
    });
  }

  private async account({ user: { id: userId, email }, refreshToken }) {
    await this.visit('GET /me');
    await this.visit('PATCH /me', { body: { theme: 'dark' } });
    await this.visit('GET /gaps', { query: `?at=${Date.now()}` });

    const password = PASSWORD;
    let by = await this.visit('POST /auth/refresh', { body: { refreshToken } });
    await this.visit('POST /me/trial', { by });
    // Only a server with a store's verifier takes it.
    const receipt = `local:${newId()}:${Date.now() + 60_000}`;
    await this.visit('POST /me/receipts', { by, body: { receipt }, refusal: 'receipt_refused' });
    await this.visit('DELETE /auth/session', { by });

    const signInElsewhere = () =>
      runSql(
        this.server.databaseUrl,
        `insert into sessions (user_id, token_hash, refresh_hash, token_expires_at, expires_at)
         select $1, gen_random_uuid(), gen_random_uuid(), 0, 0 from generate_series(1, $2)`,
        [userId, this.size.projects],
      );
    by = await this.visit('POST /auth/signin', { body: { email, password } });
    await signInElsewhere();
    await this.visit('POST /me/password', { by, body: { password, newPassword: password } });
    await signInElsewhere();
    await this.owner.api('POST', '/auth/code', { email });
    by = await this.visit('POST /auth/reset', {
      body: { email, password, code: lastCodeFor(this.server, email) },
    });
    await signInElsewhere();
    await this.visit('DELETE /me, a member of every project', { by, body: { password } });
    await this.visit('GET /deletions/{userId}', { userId });
  }

  private async canvas(id) {
    const contents = canvasContents(this.size.elements);
    await this.batchAndFeed('/projects/{id}', id, contents, 'cards', { y: 1 });
    const file = await this.visit('GET /projects/{id}/jsoncanvas', { id });
    await this.records(contents, id);

    const { changes } = await this.owner.api('GET', `/projects/${id}/changes`);
    const operations = changes
      .filter(({ resource }) => resource !== 'arrows')
      .map(change => deletion(change.resource, change.id));
    await this.visit('POST /projects/{id}/batch, deleting many', { id, body: { operations } });
    await this.visit('POST /projects/{id}/jsoncanvas', { id, body: file });
    await this.visit('GET /projects/{id}', { id });
    await this.visit('PATCH /projects/{id}', { id, body: { name: 'Plan' } });
  }

  private async board() {
    const { api } = this.owner;
    const { id } = await api('POST', '/projects', { name: 'Board', kind: 'board', blank: true });
    const operations = boardContents(this.size.elements);
    await this.visit('POST /projects/{id}/batch, copying a board', { id, body: { operations } });
    await this.visit('GET /projects');
    await this.records(operations, id);
    await api('DELETE', `/projects/${id}`);
  }

  private async firm({ path }) {
    await this.visit('GET /files/{path}', { path });
    const { id } = await this.visit('POST /firms', { body: { name: 'Firm' } });
    const contents = firmContents(id, this.size.clients, path);
    await this.batchAndFeed('', id, contents, 'promises', { state: 'kept' });
    await this.visit('GET /firms/{id}', { id });
    await this.visit('PATCH /firms/{id}', { id, body: { name: 'Joinery' } });

    const firms = await this.visit('GET /firms');
    const clients = await this.owner.api('GET', '/clients');
    const movedOn = by => ({
      operations: firms.map((firm, at) =>
        update('clients', clients.find(({ firmId }) => firmId === firm.id).id, {
          firmId: firms[(at + by) % firms.length].id,
        }),
      ),
    });
    await this.visit('POST /batch, moving a client from each firm', { body: movedOn(1) });
    await this.owner.api('POST', '/batch', movedOn(0));

    const operations = ofResource(contents, 'photo-pairs')
      .slice(1)
      .map(pair => deletion(pair.resource, pair.id));
    await this.visit('POST /batch, deleting many', { body: { operations } });
    await this.records(contents);
    await this.visit('DELETE /firms/{id}', { id });
  }

  private async batchAndFeed(base, id, contents, resource, fields) {
    const write = (kind, operations, key = undefined) =>
      this.visit(`POST ${base}/batch, ${kind}`, { id, key, body: { operations } });
    const changes = ofResource(contents, resource).map(record =>
      update(resource, record.id, fields),
    );
    const { timestamp } = await write('creating many', contents);
    await write('changing one', changes.slice(0, 1), id);
    await write('repeating one', changes.slice(0, 1), id);
    await write('changing many', changes);
    await this.visit(`GET ${base}/changes`, { id });
    await this.visit(`GET ${base}/changes, since those changes`, {
      id,
      query: `?since=${timestamp}`,
    });
  }

  /** The five routes of each resource, on its first record. What is referred to goes last. */
  private async records(contents, projectId = undefined) {
    for (const resource of new Set(contents.map(record => record.resource).reverse())) {
      const [{ id, fields }] = ofResource(contents, resource);
      const { appendOnly, listedBy } = RESOURCES[resource];
      const query = listedBy ? `?${listedBy}=${fields[listedBy]}` : `?projectId=${projectId}`;
      await this.visit(`GET /${resource}`, { query });
      await this.visit(`GET /${resource}/{id}`, { id });
      await this.visit(`PATCH /${resource}/{id}`, {
        id,
        body: fields,
        refusal: appendOnly && 'invalid',
      });
      await this.visit(`DELETE /${resource}/{id}`, { id });
      await this.visit(`POST /${resource}`, { body: { projectId, ...fields } });
    }
  }

  private async sharing(id, guest) {
    const { invites } = await this.visit('POST /projects/{id}/members, a new address', {
      id,
      body: { email: `${newId()}@example.test` },
    });
    await this.visit('POST /projects/{id}/members', { id, body: { email: guest.user.email } });
    await this.visit('GET /projects/{id}/members', { id });
    await this.socket(id, guest);
    await this.visit('DELETE /projects/{id}/invites/{inviteId}', { id, inviteId: invites[0].id });
    await this.visit('DELETE /projects/{id}/members/{userId}', { id, userId: guest.user.id });
  }

  private async socket(projectId, { token }) {
    const socket = io(this.server.url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
    });
    const events = {
      'project:join': { projectId },
      'presence:enter': { projectId },
      'presence:act': { ...NO_ACTIVITY, cursor: { x: 1, y: 2 } },
      'presence:leave': {},
    };
    try {
      await this.measure('socket connect', () => once(socket.connect(), 'connect'));
      for (const [event, body] of Object.entries(events)) {
        const { ok } = await this.measure(`socket ${event}`, () => socket.emitWithAck(event, body));
        if (!ok) throw new Error(`${event} was refused`);
      }
    } finally {
      socket.close();
    }
  }
}
