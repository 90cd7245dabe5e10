import {
  batchSchema,
  newId,
  parseOrRefuse,
  Refusal,
  RESOURCES,
  startingColumns,
} from '@corkloom/core';
import { MemoryDatabase } from './MemoryDatabase';

export { PASSWORD } from './MemoryDatabase';

/** The API's routes, in memory. The contract tests hold them to the real server's. */
export class MemoryServer extends MemoryDatabase {
  config = { mapsKey: null };
  readonly tokens = new Map();
  readonly refreshTokens = new Map();
  readonly codes = new Map();

  handle(request) {
    try {
      const body = this.route(request);
      const isCreation = request.method === 'POST' && request.path.slice(1) in RESOURCES;
      return body === undefined
        ? { status: 204 }
        : { status: isCreation ? 201 : 200, body: JSON.parse(JSON.stringify(body)) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, body: error.body };
    }
  }

  private route({ method, path, query, body, token, key }) {
    const [resource, id, part] = path.slice(1).split('/');
    if (resource === 'config') return this.config;
    if (resource === 'deletions') return { isDeleted: !this.users.has(id) };
    if (resource === 'auth' && method === 'POST') return this.authenticate(id, body);
    const userId = this.tokens.get(token);
    if (!userId) throw new Refusal('unauthorized', 'The token is wrong or expired.');

    if (resource === 'auth') return void this.tokens.delete(token);
    if (resource === 'me') return this.describe(Object.assign(this.users.get(userId), body).id);
    if (resource === 'gaps') return [];
    const write = { key, fingerprint: JSON.stringify([method, path, body]) };
    if ((part ?? resource) === 'batch') {
      const { operations } = parseOrRefuse(batchSchema, body);
      return this.commit(userId, id ?? null, operations, { ...write, forgiving: true });
    }
    if ((part ?? resource) === 'changes') return this.feed(userId, id, Number(query.since ?? 0));
    if (part || !RESOURCES[resource]) throw new Refusal('not_found', 'There is no such route.');
    if (method !== 'GET') return this.writeOne(userId, method, resource, id, body, write);
    if (resource === 'projects') return id ? this.require(userId, id) : this.projectsOf(userId);
    return id ? this.find(userId, resource, id) : this.list(userId, resource, query);
  }

  private find(userId, resource, id) {
    const { tables, log } = this.holderOf(userId, this.locate(resource, id));
    if (tables[resource][id]) return tables[resource][id];
    const wasHere = log.get(id)?.change.resource === resource;
    throw new Refusal(wasHere ? 'deleted' : 'not_found', 'There is no such record.');
  }

  private list(userId, resource, query) {
    const { references, listedBy } = RESOURCES[resource];
    const by = references.filter(({ field }) => field === listedBy && query[field]);
    const { tables } = this.holderOf(userId, this.projectNamedIn(resource, query, by));
    const parent = by[0] && this.find(userId, by[0].to, query[listedBy]);
    return Object.values(tables[resource]).filter(
      record => !parent || record[listedBy] === parent.id,
    );
  }

  private writeOne(userId, method, resource, pathId, body, write) {
    const { id = pathId ?? newId(), base, basedOn, dismiss, ...fields } = body ?? {};
    const action = { POST: 'create', PATCH: 'update', DELETE: 'delete' }[method];
    const place = () =>
      pathId ? this.locate(resource, id) : this.projectNamedIn(resource, fields);
    const operation = { action, resource, id, fields, base, basedOn, dismiss };
    const [{ record }] = this.commit(userId, resource === 'projects' ? id : place(), [operation], {
      ...write,
      forgiving: false,
    }).changes;
    if (action === 'delete') return undefined;
    if (!record) throw new Refusal('deleted', 'The record has since been deleted.');
    if (record.kind !== 'board' || fields.blank || record.updatedAt > record.createdAt)
      return record;
    this.commit(userId, id, startingColumns(this.users.get(userId).locale));
    return this.require(userId, id);
  }

  private feed(userId, projectId, since) {
    const { record, log } = this.holderOf(userId, projectId);
    const changes = [...log.values()]
      .filter(({ change, timestamp }) => timestamp > since && (since > 0 || change.record))
      .map(({ change }) => change);
    return { changes, timestamp: record.updatedAt, more: false };
  }

  private authenticate(route, body) {
    if (route === 'code')
      return void this.codes.set(body.email, String(100_000 + Math.floor(Math.random() * 900_000)));
    let user = [...this.users.values()].find(({ email }) => email === body.email);
    if (route === 'refresh') {
      user = this.users.get(this.refreshTokens.get(body.refreshToken));
      if (!user) throw new Refusal('unauthorized', 'The token is wrong or expired.');
    } else if (route === 'signin') {
      if (user?.password !== body.password)
        throw new Refusal('wrong_credentials', 'The email or password is wrong.');
    } else {
      if (this.codes.get(body.email) !== body.code)
        throw new Refusal('wrong_code', 'That code is wrong or has expired.');
      if (route === 'signup' && user)
        throw new Refusal('email_taken', 'This address has an account already.');
      if (route === 'reset' && !user)
        throw new Refusal('no_account', 'This address has no account yet.');
      user = user ? Object.assign(user, { password: body.password }) : this.addUser(body);
    }
    const [token, refreshToken] = [newId(), newId()];
    this.tokens.set(token, user.id);
    this.refreshTokens.set(refreshToken, user.id);
    return { token, refreshToken, user: this.describe(user.id) };
  }

  private projectNamedIn(resource, fields, references = RESOURCES[resource].references) {
    if (RESOURCES[resource].livesIn === 'account') return null;
    const given = references.find(({ field }) => fields[field]);
    if (!fields.projectId && !given) throw new Refusal('invalid', 'projectId is missing.');
    return fields.projectId ?? this.locate(given.to, fields[given.field]);
  }

  private locate(resource, id) {
    if (RESOURCES[resource].livesIn === 'account') return null;
    const held = [...this.projects.values()].find(({ log }) => log.has(id));
    if (!held) throw new Refusal('not_found', 'There is no such record.');
    return held.record.id;
  }
}
