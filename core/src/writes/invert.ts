import isEqual from 'fast-deep-equal';
import { fieldsOf, pickFields, RESOURCES, writableFields } from '../records/resources';
import type { Change, Tables } from '../records/tables';
import type { Operation } from './operation';

/** The operations that take back `changes`, touching only the fields that they changed. */
export function invertChanges(before: Tables, changes: readonly Change[]): Operation[] {
  return changes.flatMap(({ resource, id, record }): Operation[] => {
    const earlier = before[resource][id];
    if (!earlier) return [{ action: 'delete', resource, id }];
    const fields = writableFields(resource, earlier);
    if (!record) return [{ action: 'create', resource, id, fields }];

    const later = fieldsOf(record);
    const changed = Object.keys(fields).filter(name => !isEqual(fields[name], later[name]));
    if (changed.length === 0) return [];
    const base = pickFields(
      later,
      RESOURCES[resource].guarded.filter(name => changed.includes(name)),
    );
    return [{ action: 'update', resource, id, fields: pickFields(fields, changed), base }];
  });
}
