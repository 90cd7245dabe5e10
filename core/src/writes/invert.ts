import isEqual from 'fast-deep-equal';
import {
  fieldsOf,
  pickFields,
  RESOURCES,
  writableFields,
  type AnyRecord,
  type ResourceName,
} from '../records/resources';
import type { Guarded } from '../records/stamps';
import type { Change, Tables } from '../records/tables';
import type { Operation } from './operation';

/** No value equals this base, so the one that an update writes over is kept as another version. */
const UNSEEN = null;

export function keptIn(record: AnyRecord): Guarded['replaced'] {
  return 'replaced' in record ? record.replaced : [];
}

/** Its other versions come back with it, by being written and then written over. */
function recreation(resource: ResourceName, record: AnyRecord): Operation[] {
  const { id } = record;
  const fields = writableFields(resource, record);
  if (RESOURCES[resource].isSealed?.(record)) return [{ action: 'create', resource, id, fields }];
  const first = { ...fields };
  const overwrites = RESOURCES[resource].guarded.flatMap(field => {
    const kept = keptIn(record)
      .filter(version => version.field === field)
      .map(({ value }) => value)
      .filter(value => RESOURCES[resource].schema.safeParse({ ...fields, [field]: value }).success);
    const [oldest, ...later] = [...kept, fields[field]];
    first[field] = oldest;
    return later.map((value): Operation => ({
      action: 'update',
      resource,
      id,
      fields: { [field]: value },
      base: { [field]: UNSEEN },
    }));
  });
  return [{ action: 'create', resource, id, fields: first }, ...overwrites];
}

/** The operations that take back `changes`, touching only the fields that they changed. */
export function invertChanges(before: Tables, changes: readonly Change[]): Operation[] {
  return changes.flatMap(({ resource, id, record }): Operation[] => {
    const earlier = before[resource][id];
    if (!earlier) return [{ action: 'delete', resource, id }];
    if (!record) return recreation(resource, earlier);

    const [fields, later] = [writableFields(resource, earlier), fieldsOf(record)];
    const changed = Object.keys(fields).filter(name => !isEqual(fields[name], later[name]));
    if (changed.length === 0) return [];
    const base = pickFields(
      later,
      RESOURCES[resource].guarded.filter(name => changed.includes(name)),
    );
    // A version that was restored is offered again.
    for (const { field, value } of keptIn(earlier))
      if (isEqual(value, base[field])) base[field] = UNSEEN;
    return [{ action: 'update', resource, id, fields: pickFields(fields, changed), base }];
  });
}
