import {
  fieldsOf,
  pickFields,
  RESOURCE_NAMES,
  RESOURCES,
  writableFields,
  type AnyRecord,
  type Fields,
  type ResourceName,
} from '../records/resources';
import type { Guarded } from '../records/stamps';
import type { Change, Tables } from '../records/tables';
import { parseOrRefuse, Refusal } from '../refusal';
import { Draft } from './Draft';
import { guardWords } from './guardWords';
import { update, type CreateOperation, type Operation, type UpdateOperation } from './operation';
import { sumsAfter } from './sums';

export interface WriteContext {
  userId: string;
  timestamp: number;
  /** What a new record gets from the place that holds it, such as `projectId`. */
  inherited: Fields;
  /** Tells a record that was deleted from one that was never here. */
  wasDeleted(resource: ResourceName, id: string): boolean;
  /** Pass over what a concurrent write has made impossible, where otherwise the write is refused. */
  forgiving: boolean;
}

export interface Outcome {
  changes: Change[];
  skipped: number[];
}

/** Ignored in a body, so that a record read from the API can be sent back as it is. */
const SERVER_FIELDS = new Set([
  'id',
  'createdAt',
  'updatedAt',
  'updatedBy',
  'replaced',
  'editedAt',
]);

/**
 * The rules of every write. The server runs them to commit, and the device runs them to show what
 * is still queued, so the two agree. Throws a Refusal, and then nothing has changed.
 */
export function applyOperations(
  before: Tables,
  operations: readonly Operation[],
  context: WriteContext,
): Outcome {
  return new Write(before, operations, context).run();
}

class Write {
  private readonly draft: Draft;
  private readonly stamp: Fields;
  /** Lets a record refer to one that the same write creates further on. */
  private readonly promised: Set<string>;
  /** Values that met an objection which the rest of the write may lift, as when two sections swap places. */
  private readonly postponed = new Map<string, UpdateOperation>();
  private readonly given = new Map<string, Fields>();

  constructor(
    private readonly before: Tables,
    private readonly operations: readonly Operation[],
    private readonly context: WriteContext,
  ) {
    this.draft = new Draft(before);
    this.stamp = { updatedAt: context.timestamp, updatedBy: context.userId };
    this.promised = new Set(
      operations
        .filter(({ action }) => action === 'create')
        .map(({ resource, id }) => `${resource}/${id}`),
    );
  }

  run(): Outcome {
    const skipped = this.operations.flatMap((operation, position) =>
      this.apply(operation) ? [] : [position],
    );
    this.retryPostponed();
    this.draft.followDeletions(this.stamp);
    this.settle();
    return { changes: this.draft.changes(), skipped };
  }

  private settle(): void {
    const { before, draft } = this;
    const changes = draft.changes();
    const write = { ...this.context, before, all: draft.all };
    for (const resource of RESOURCE_NAMES) {
      const definition = RESOURCES[resource];
      if (!definition.settle) continue;
      const written = changes
        .filter(change => change.resource === resource)
        .flatMap(({ id, record }) => {
          const given = this.given.get(`${resource}/${id}`) ?? {};
          return record ? { record, previous: before[resource][id], given } : [];
        });
      if (written.length === 0) continue;
      for (const record of definition.settle(written, write))
        draft.put(resource, record.id, { ...record, ...this.stamp });
    }
  }

  private retryPostponed(): void {
    for (let waiting = Infinity; this.postponed.size < waiting;) {
      waiting = this.postponed.size;
      for (const operation of [...this.postponed.values()]) this.apply(operation);
    }
  }

  private apply(operation: Operation): boolean {
    const { resource, id } = operation;
    if (operation.action === 'create') return this.create(operation);
    const current = this.draft.find(resource, id);
    if (!current) {
      this.requireForgivableAbsence(resource, id);
      return false;
    }
    if (operation.action === 'update') return this.update(operation, current);
    const objection = RESOURCES[resource].objectionToDeleting?.(current, this.before);
    if (objection) throw new Refusal('invalid', objection);
    this.draft.put(resource, id, null);
    return true;
  }

  private create({ resource, id, fields }: CreateOperation): boolean {
    const { noun, schema, guarded } = RESOURCES[resource];
    if (this.draft.find(resource, id))
      throw new Refusal('already_exists', `A ${noun} with the id ${id} exists already.`);
    const record = this.fit(resource, undefined, {
      id,
      ...this.context.inherited,
      ...parseOrRefuse(schema, this.takeGiven(resource, id, fields)),
      ...(guarded.length > 0 && { replaced: [], editedAt: {} }),
      createdAt: this.context.timestamp,
      ...this.stamp,
    });
    this.draft.put(resource, id, record);
    return record !== null;
  }

  private update(operation: UpdateOperation, stored: AnyRecord): boolean {
    const { resource, id, fields } = operation;
    const { noun, schema, fixed, guarded, appendOnly, alternatives = [] } = RESOURCES[resource];
    if (appendOnly) throw new Refusal('invalid', `A ${noun} cannot be changed, only deleted.`);
    if (RESOURCES[resource].isSealed?.(stored))
      throw new Refusal('sealed', `This ${noun} is signed. It can only be deleted.`);
    const current = fieldsOf(stored);
    const moved = fixed.find(
      field => fields[field] !== undefined && fields[field] !== current[field],
    );
    if (moved) throw new Refusal('invalid', `${moved} cannot change.`);

    const wanted = { ...this.takeGiven(resource, id, fields), ...sumsAfter(operation, current) };
    for (const set of alternatives)
      if (set.some(field => wanted[field])) for (const field of set) wanted[field] ??= null;
    const parsed = parseOrRefuse(schema, { ...writableFields(resource, stored), ...wanted });
    const { values, ...kept } = guarded.length
      ? guardWords(
          current as Fields & Guarded,
          { ...operation, fields: pickFields(parsed, Object.keys(wanted)) },
          guarded,
          this.context.timestamp,
          (field, value) => schema.safeParse({ ...parsed, [field]: value }).data?.[field],
        )
      : { values: {} };
    // Untouched content keeps its identity, so that a move does not redraw the words.
    const untouched = 'kind' in wanted ? [] : guarded.filter(field => !(field in wanted));
    for (const field of Object.keys(wanted)) this.postponed.delete(`${resource}/${id}/${field}`);
    const next = {
      ...current,
      ...parsed,
      ...pickFields(current, untouched),
      ...values,
      ...kept,
      ...this.stamp,
    };
    const record = this.fit(resource, current, next);
    if (record) this.draft.put(resource, id, record);
    return record !== null;
  }

  /** Fits a record to the others, or gives null when something that it cannot do without is gone. */
  private fit(resource: ResourceName, previous: Fields | undefined, record: Fields): Fields | null {
    const definition = RESOURCES[resource];
    for (const { field, to, onDelete } of definition.references) {
      const id = record[field];
      if (typeof id !== 'string' || id === previous?.[field]) continue;
      if (this.draft.find(to, id) || this.promised.has(`${to}/${id}`)) continue;
      this.requireForgivableAbsence(to, id);
      if (onDelete === 'cascade') return null;
      record[field] = null;
    }
    const objection = definition.objection?.(record as unknown as AnyRecord, this.draft.find);
    if (!objection) return record;
    const { field, message } = objection;
    if (!this.context.forgiving) throw new Refusal('invalid', `${field}: ${message}`);
    const id = record.id as string;
    this.postponed.set(
      `${resource}/${id}/${field}`,
      update(resource, id, pickFields(record, [field])),
    );
    return { ...record, [field]: previous?.[field] ?? null };
  }

  private requireForgivableAbsence(resource: ResourceName, id: string): void {
    const { noun } = RESOURCES[resource];
    if (!this.draft.hasDeleted(resource, id) && !this.context.wasDeleted(resource, id)) {
      throw new Refusal('not_found', `There is no ${noun} with the id ${id}.`);
    }
    if (!this.context.forgiving)
      throw new Refusal('deleted', `The ${noun} ${id} has been deleted.`);
  }

  /** The fields that are the writer's to set. They are remembered for `settle`. */
  private takeGiven(resource: ResourceName, id: string, fields: Fields): Fields {
    const sent = Object.entries(fields).filter(
      ([name, value]) =>
        value !== undefined &&
        !SERVER_FIELDS.has(name) &&
        !RESOURCES[resource].ignored?.includes(name) &&
        !Object.hasOwn(this.context.inherited, name),
    );
    const given = Object.fromEntries(sent);
    const key = `${resource}/${id}`;
    this.given.set(key, { ...this.given.get(key), ...given });
    return given;
  }
}
