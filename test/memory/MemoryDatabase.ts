import {
  applyOperations,
  CLIENT_RECORDS,
  countToward,
  EMPTY_TABLES,
  eventNameFor,
  growthOfFirms,
  growthToward,
  newId,
  PLAN_LIMITS,
  projectOwnership,
  Refusal,
  requireRoom,
  RESOURCES,
  skippedCreations,
  withChanges,
} from '@corkloom/core';

export const PASSWORD = 'a long test password';

const holding = record => ({ record, tables: EMPTY_TABLES, log: new Map() });

/** Accounts and records in plain maps. It shares the write rules with the real server, through `core`. */
export class MemoryDatabase {
  plans = PLAN_LIMITS;
  readonly users = new Map();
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
      hasPassword: true,
      localeChosen: false,
      profileVersion: 0,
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

  /** The one write path. Tests also call it to act as someone on another device. */
  commit(
    userId,
    projectId,
    operations,
    { key = null, fingerprint = '', forgiving = operations[0].resource !== 'projects' } = {},
  ) {
    const receipt = this.receipts.get(userId + key);
    const isOfList = operations[0].resource === 'projects' && !forgiving;
    const scope = isOfList
      ? this.listScope(userId, projectId, !receipt && operations[0].action !== 'create')
      : this.contentsScope(userId, projectId, operations);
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
    save(outcome.changes, timestamp, skippedCreations(operations, outcome.skipped));

    const commit = { projectId: projectId ?? CLIENT_RECORDS, previous, timestamp, ...outcome, key };
    if (key) this.receipts.set(userId + key, { commit, fingerprint });
    for (const socket of this.sockets) socket.announce(audience, eventNameFor(operations), commit);
    return commit;
  }

  private listScope(userId, projectId, mustExist) {
    const held = this.projects.get(projectId);
    const project = mustExist ? this.require(userId, projectId) : held?.record;
    if (mustExist && project.ownerId !== userId)
      throw new Refusal('owner_only', 'Only its owner can.');
    const { limits, usage, displayName, email } = this.describe(userId);
    const before = { ...EMPTY_TABLES, projects: project ? { [projectId]: project } : {} };
    return {
      before,
      previous: project?.updatedAt ?? 0,
      audience: [userId, ...(project?.memberIds ?? [])],
      inherited: {
        ...projectOwnership(userId, limits.elements),
        people: [{ id: userId, displayName, email }],
      },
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
      save: (changes, timestamp, unborn) => {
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
        for (const { resource, id } of unborn)
          if (!log.has(id)) log.set(id, { change: { resource, id, record: null }, timestamp });
        for (const change of changes) log.set(change.id, { change, timestamp });
      },
    };
  }

  protected describe(userId) {
    const user = this.users.get(userId);
    const projects = this.projectsOf(userId).filter(({ ownerId }) => ownerId === userId).length;
    return {
      ...user,
      password: undefined,
      limits: this.limitsOf(userId),
      usage: { projects, storage: user.storageBytes },
    };
  }

  protected limitsOf(userId) {
    return this.plans[this.users.get(userId).plan];
  }

  protected holderOf(userId, projectId) {
    return projectId
      ? this.projects.get(this.require(userId, projectId).id)
      : this.accounts.get(userId);
  }

  protected require(userId, projectId) {
    const project = this.projectsOf(userId).find(({ id }) => id === projectId);
    if (!project) throw new Refusal('not_found', 'There is no such project.');
    return project;
  }
}
