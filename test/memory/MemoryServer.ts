import {
  applyOperations,
  batchSchema,
  countToward,
  EMPTY_TABLES,
  eventNameFor,
  growthToward,
  newId,
  parseOrRefuse,
  PLAN_LIMITS,
  PROJECT_CONTENTS,
  projectOwnership,
  Refusal,
  requireRoom,
  withChanges,
} from '@corkloom/core';

export const PASSWORD = 'a long test password';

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
    { key = null, forgiving = operations[0].resource !== 'projects' } = {},
  ) {
    const [{ resource, action }] = operations;
    const isOfList = resource === 'projects' && !forgiving;
    if (!isOfList) this.require(userId, projectId);
    if (this.receipts.has(userId + key)) return this.receipts.get(userId + key);

    const project =
      isOfList && action === 'create'
        ? this.projects.get(projectId)?.record
        : this.require(userId, projectId);
    if (isOfList && action !== 'create' && project.ownerId !== userId)
      throw new Refusal('owner_only', 'Only its owner can.');
    const held = this.projects.get(projectId) ?? { tables: EMPTY_TABLES, log: new Map() };
    const before = isOfList
      ? { ...EMPTY_TABLES, projects: project ? { [projectId]: project } : {} }
      : held.tables;
    const previous = project?.updatedAt ?? 0;
    const timestamp = Math.max(Date.now(), previous + 1);
    const inherited = isOfList
      ? projectOwnership(userId, this.limitsOf(userId).elements)
      : { projectId };
    const outcome = applyOperations(before, operations, {
      userId,
      timestamp,
      inherited,
      forgiving,
      wasDeleted: (_, id) => held.log.has(id),
    });

    if (isOfList) {
      requireRoom(
        'projects',
        this.limitsOf(userId).projects,
        this.describe(userId).usage.projects,
        growthToward('projects', before, outcome.changes),
      );
      const [{ record }] = outcome.changes;
      if (record) this.projects.set(projectId, { ...held, record });
      else this.projects.delete(projectId);
    } else {
      requireRoom(
        'elements',
        project.elementLimit,
        project.elementCount,
        growthToward('elements', before, outcome.changes),
      );
      held.tables = withChanges(before, outcome.changes);
      held.record = {
        ...project,
        updatedAt: timestamp,
        elementCount: countToward('elements', held.tables),
      };
      for (const change of outcome.changes) held.log.set(change.id, { change, timestamp });
    }

    const commit = { projectId, previous, timestamp, ...outcome, key };
    if (key) this.receipts.set(userId + key, commit);
    const audience = isOfList ? [userId, ...(project?.memberIds ?? [])] : [projectId];
    for (const socket of this.sockets) socket.announce(audience, eventNameFor(operations), commit);
    return commit;
  }

  private route({ method, path, query, body, token, key }) {
    const [resource, id, part] = path.slice(1).split('/');
    if (resource === 'config') return this.config;
    if (resource === 'auth' && method === 'POST') return this.authenticate(id, body);
    const userId = this.tokens.get(token);
    if (!userId) throw new Refusal('unauthorized', 'The token is wrong or expired.');

    if (resource === 'auth') return void this.tokens.delete(token);
    if (resource === 'me') return this.describe(Object.assign(this.users.get(userId), body).id);
    if (part === 'batch')
      return this.commit(userId, id, parseOrRefuse(batchSchema, body).operations, {
        key,
        forgiving: true,
      });
    if (part === 'changes') return this.feed(userId, id, Number(query.since ?? 0));
    if (resource !== 'projects' && !PROJECT_CONTENTS.includes(resource))
      throw new Refusal('not_found', 'There is no such route.');
    return method === 'GET'
      ? this.read(userId, resource, id, query)
      : this.writeOne(userId, method, resource, id, body, key);
  }

  private read(userId, resource, id, query) {
    if (resource === 'projects') return id ? this.require(userId, id) : this.projectsOf(userId);
    const table = this.projects.get(this.require(userId, id ? this.locate(id) : query.projectId).id)
      .tables[resource];
    if (id && !table[id]) throw new Refusal('deleted', 'It has been deleted.');
    return id ? table[id] : Object.values(table);
  }

  private writeOne(userId, method, resource, pathId, body, key) {
    const { id = pathId ?? newId(), base, basedOn, dismiss, ...fields } = body ?? {};
    const action = { POST: 'create', PATCH: 'update', DELETE: 'delete' }[method];
    const projectId = resource === 'projects' ? id : pathId ? this.locate(id) : fields.projectId;
    const operation = { action, resource, id, fields, base, basedOn, dismiss };
    return (
      this.commit(userId, projectId, [operation], { key, forgiving: false }).changes[0].record ??
      undefined
    );
  }

  private feed(userId, projectId, since) {
    const { updatedAt } = this.require(userId, projectId);
    const entries = [...this.projects.get(projectId).log.values()];
    const changes = entries
      .filter(({ change, timestamp }) => timestamp > since && (since > 0 || change.record))
      .map(({ change }) => change);
    return { changes, timestamp: updatedAt, more: false };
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

  private locate(id) {
    return [...this.projects.values()].find(({ log }) => log.has(id))?.record.id;
  }

  private require(userId, projectId) {
    const project = this.projectsOf(userId).find(({ id }) => id === projectId);
    if (!project) throw new Refusal('not_found', 'There is no such project.');
    return project;
  }
}
