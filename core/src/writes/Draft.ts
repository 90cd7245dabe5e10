import {
  fieldsOf,
  RESOURCE_NAMES,
  RESOURCES,
  type AnyRecord,
  type Fields,
  type RecordTypes,
  type ResourceName,
} from '../records/resources';
import type { Change, Tables } from '../records/tables';

/** The changes of one write, laid over the records that it started from. */
export class Draft {
  private readonly written = new Map<string, Change>();

  constructor(private readonly before: Tables) {}

  readonly find = <R extends ResourceName>(resource: R, id: string): RecordTypes[R] | undefined => {
    const change = this.written.get(`${resource}/${id}`);
    return (change ? (change.record ?? undefined) : this.before[resource][id]) as
      RecordTypes[R] | undefined;
  };

  put(resource: ResourceName, id: string, record: Fields | null): void {
    this.written.set(`${resource}/${id}`, { resource, id, record: record as AnyRecord | null });
  }

  hasDeleted(resource: ResourceName, id: unknown): boolean {
    return typeof id === 'string' && this.written.get(`${resource}/${id}`)?.record === null;
  }

  /** Deletes or detaches whatever refers to a record that this write deleted. */
  followDeletions(stamp: Fields): void {
    let gone = [...this.written.values()].filter(change => !change.record);
    while (gone.length > 0) {
      const ids = new Set<unknown>(gone.map(({ id }) => id));
      const emptied = new Set(gone.map(({ resource }) => resource));
      gone = [];
      for (const resource of RESOURCE_NAMES) {
        const references = RESOURCES[resource].references.filter(({ to }) => emptied.has(to));
        if (references.length === 0) continue;
        for (const record of this.all(resource)) {
          const fields = fieldsOf(record);
          const broken = references.filter(
            ({ field, to }) => ids.has(fields[field]) && this.hasDeleted(to, fields[field]),
          );
          if (broken.some(({ onDelete }) => onDelete === 'cascade')) {
            this.put(resource, record.id, null);
            gone.push({ resource, id: record.id, record: null });
          } else if (broken.length > 0) {
            const cleared = Object.fromEntries(broken.map(({ field }) => [field, null]));
            this.put(resource, record.id, { ...record, ...cleared, ...stamp });
          }
        }
      }
    }
  }

  changes(): Change[] {
    return [...this.written.values()].filter(
      ({ resource, id, record }) => record ?? this.before[resource][id],
    );
  }

  readonly all = <R extends ResourceName>(resource: R): RecordTypes[R][] => {
    const ids = new Set(Object.keys(this.before[resource]));
    for (const change of this.written.values())
      if (change.resource === resource) ids.add(change.id);
    return [...ids].map(id => this.find(resource, id)).filter(record => record !== undefined);
  };
}
