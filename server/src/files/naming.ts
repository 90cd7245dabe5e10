import {
  fieldsOf,
  filesNamedIn,
  type AnyRecord,
  type Change,
  type ResourceName,
  type Tables,
} from '@corkloom/core';

/** The paths that some record of a write began to name, and those that one ceased to. */
export interface NamingChange {
  gained: string[];
  lost: string[];
}

/** A value that is kept for Restore holds on to its file too. */
export function filesNamedBy(resource: ResourceName, record?: AnyRecord | null): string[] {
  if (!record) return [];
  const kept = 'replaced' in record ? record.replaced : [];
  return [fieldsOf(record), ...kept.map(({ field, value }) => ({ [field]: value }))].flatMap(
    fields => filesNamedIn(resource, fields),
  );
}

/** Undefined for a write that touches no file. */
export function namingChange(before: Tables, changes: Change[]): NamingChange | undefined {
  const gained: string[] = [];
  const lost: string[] = [];
  for (const { resource, id, record } of changes) {
    const earlier = filesNamedBy(resource, before[resource][id]);
    const later = filesNamedBy(resource, record);
    gained.push(...later.filter(path => !earlier.includes(path)));
    lost.push(...earlier.filter(path => !later.includes(path)));
  }
  return gained.length + lost.length > 0 ? { gained, lost } : undefined;
}
