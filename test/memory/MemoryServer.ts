import {
  applyOperations,
  batchSchema,
  CLIENT_RECORDS,
  countToward,
  EMPTY_TABLES,
  eventNameFor,
  growthOfFirms,
  growthToward,
  newId,
  parseOrRefuse,
  PLAN_LIMITS,
  projectOwnership,
  Refusal,
  requireRoom,
  RESOURCES,
  withChanges,
} from '@corkloom/core';

export const PASSWORD = 'a long test password';

const holding = record => ({ record, tables: EMPTY_TABLES, log: new Map() });

/** The API's routes over plain maps. It shares the write rules with the real server, through `core`. */
export class MemoryServer {
  plans = PLAN_LIMITS;
  config = { mapsKey: null };
  readonly users = new Map();
  readonly tokens = new Map();
  readonly refreshTokens = new Map();
  readonly codes = new Map();
  /** Each holds the project's record, its tables, and the last change of every record that it ever had. */
  readonly projects = new Map();
  /** The same for each user's client records, whose project is null. */
  readonly accounts = new Map();
  readonly sockets = [];
  private readonly receipts = new Map();

  addUser({
    email = `${newId()}@example.test`,
    displayName = 'Robin Vale',
    plan = 'free',
    password = PASSWORD,
    locale = 'en',
  } = {}) {
    const user = {
      id: newId(),
      email,
      displayName,
      plan,
      password,
      locale,
      theme: 'system',
      planEndsAt: null,
      trialUsed: false,
      storageBytes: 0,
    };
    this.users.set(user.id, user);
    this.accounts.set(user.id, holding({ kind: 'account', updatedAt: 0 }));
    return user;
  }

  projectsOf(userId) {
    return [...this.projects.values()]
      .filter(({ record }) => record.ownerId === userId || record.memberIds.includes(userId))
      .map(({ record }) => ({ ...record, elementLimit: this.limitsOf(record.ownerId).elements }));
  }

  handle(request) {
    try {
      const body = this.route(request);
      return body === undefined
        ? { status: 204 }
        : { status: 200, body: JSON.parse(JSON.stringify(body)) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, body: error.body };
    }
  }

  /** The one write path. Tests also call it to act as someone on another device. */
  commit(
    userId,
    projectId,
    operations,
    { key = null, fingerprint = '', forgiving = operations[0].resource !== 'projects' } = {},
  ) {
    const isOfList = operations[0].resource === 'projects' && !forgiving;
    const scope = isOfList
      ? this.listScope(userId, projectId, operations[0].action)
      : this.contentsScope(userId, projectId, operations);
    const receipt = this.receipts.get(userId + key);
    if (receipt && receipt.fingerprint !== fingerprint)
      throw new Refusal('key_reused', 'This key was used for a different request.');
    if (receipt) {
      const changes = receipt.commit.changes.map(({ resource, id }) => ({
        resource,
        id,
        record: scope.before[resource][id] ?? null,
      }));
      return { ...receipt.commit, changes };
    }

    const { before, previous, audience, save, ...known } = scope;
    const timestamp = Math.max(Date.now(), previous + 1);
    const outcome = applyOperations(before, operations, { ...known, userId, timestamp, forgiving });
    save(outcome.changes, timestamp);

    const commit = { projectId: projectId ?? CLIENT_RECORDS, previous, timestamp, ...outcome, key };
    if (key) this.receipts.set(userId + key, { commit, fingerprint });
    for (const socket of this.sockets) socket.announce(audience, eventNameFor(operations), commit);
    return commit;
  }

  private listScope(userId, projectId, action) {
    const held = this.projects.get(projectId);
    const project = action === 'create' ? held?.record : this.require(userId, projectId);
    if (action !== 'create' && project.ownerId !== userId)
      throw new Refusal('owner_only', 'Only its owner can.');
    const { limits, usage } = this.describe(userId);
    const before = { ...EMPTY_TABLES, projects: project ? { [projectId]: project } : {} };
    return {
      before,
      previous: project?.updatedAt ?? 0,
      audience: [userId, ...(project?.memberIds ?? [])],
      inherited: projectOwnership(userId, limits.elements),
      wasDeleted: () => false,
      save: changes => {
        const growth = growthToward('projects', before, changes);
        requireRoom('projects', limits.projects, usage.projects, growth);
        const [{ record }] = changes;
        if (record) this.projects.set(projectId, { ...(held ?? holding(record)), record });
        else this.projects.delete(projectId);
      },
    };
  }

  private contentsScope(userId, projectId, operations) {
    const held = this.holderOf(userId, projectId);
    const { record, tables: before, log } = held;
    if (operations.some(({ resource }) => RESOURCES[resource].livesIn !== record.kind))
      throw new Refusal('invalid', 'That record belongs elsewhere.');
    const limits = this.limitsOf(record.ownerId ?? userId);
    return {
      before,
      previous: record.updatedAt,
      audience: [projectId ?? userId],
      inherited: projectId ? { projectId } : { ownerId: userId },
      wasDeleted: (resource, id) => log.get(id)?.change.resource === resource,
      save: (changes, timestamp) => {
        for (const limit of ['elements', 'firms']) {
          const growth = growthToward(limit, before, changes);
          requireRoom(limit, limits[limit], countToward(limit, before), growth);
        }
        for (const [id, growth] of growthOfFirms(before, changes)) {
          const inFirm = Object.values(before.clients).filter(({ firmId }) => firmId === id);
          requireRoom('clients', limits.clients, inFirm.length, growth);
        }
        held.tables = withChanges(before, changes);
        const elementCount = countToward('elements', held.tables);
        held.record = { ...record, updatedAt: timestamp, elementCount };
        for (const change of changes) log.set(change.id, { change, timestamp });
      },
    };
  }

  private route({ method, path, query, body, token, key }) {
    const [resource, id, part] = path.slice(1).split('/');
    if (resource === 'config') return this.config;
    if (resource === 'auth' && method === 'POST') return this.authenticate(id, body);
    const userId = this.tokens.get(token);
    if (!userId) throw new Refusal('unauthorized', 'The token is wrong or expired.');

    if (resource === 'auth') return void this.tokens.delete(token);
    if (resource === 'me') return this.describe(Object.assign(this.users.get(userId), body).id);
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
    return record;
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

  private describe(userId) {
    const user = this.users.get(userId);
    const projects = this.projectsOf(userId).filter(({ ownerId }) => ownerId === userId).length;
    return {
      ...user,
      password: undefined,
      limits: this.limitsOf(userId),
      usage: { projects, storage: user.storageBytes },
    };
  }

  private limitsOf(userId) {
    return this.plans[this.users.get(userId).plan];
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

  private holderOf(userId, projectId) {
    return projectId
      ? this.projects.get(this.require(userId, projectId).id)
      : this.accounts.get(userId);
  }

  private require(userId, projectId) {
    const project = this.projectsOf(userId).find(({ id }) => id === projectId);
    if (!project) throw new Refusal('not_found', 'There is no such project.');
    return project;
  }
}
