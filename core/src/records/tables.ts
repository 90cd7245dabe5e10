import type { Growth, LimitName } from '../plans';
import {
  RESOURCE_NAMES,
  RESOURCES,
  type AnyRecord,
  type RecordTypes,
  type ResourceName,
} from './resources';

/** Records by resource and id. Never changed in place, so identity tells what is new. */
export type Tables = { readonly [R in ResourceName]: Readonly<Record<string, RecordTypes[R]>> };

export interface Change {
  resource: ResourceName;
  id: string;
  /** Null after a deletion. */
  record: AnyRecord | null;
}

export const EMPTY_TABLES = Object.fromEntries(RESOURCE_NAMES.map(name => [name, {}])) as Tables;

type Table = Record<string, AnyRecord>;

// Listing a large table's keys costs more than copying it, and most writes leave them as they were.
const knownIds = new WeakMap<Table, readonly string[]>();

/** A cache that was stored before a resource existed has no table for it. */
export function idsOf(table: Table = {}): readonly string[] {
  const ids = knownIds.get(table) ?? Object.keys(table);
  knownIds.set(table, ids);
  return ids;
}

function copyOf(table: Table): Table {
  const copy: Table = {};
  const ids = idsOf(table);
  for (const id of ids) copy[id] = table[id] as AnyRecord;
  knownIds.set(copy, ids);
  return copy;
}

export function withChanges(tables: Tables, changes: readonly Change[]): Tables {
  if (changes.length === 0) return tables;
  const copies: Partial<Record<ResourceName, Table>> = {};
  for (const { resource, id, record } of changes) {
    const table = (copies[resource] ??= copyOf(tables[resource]));
    if (!record || !table[id]) knownIds.delete(table);
    if (record) table[id] = record;
    else delete table[id];
  }
  return { ...tables, ...copies } as Tables;
}

export function countToward(limit: LimitName, tables: Tables): number {
  return RESOURCE_NAMES.filter(name => RESOURCES[name].countsToward === limit).reduce(
    (count, name) => count + idsOf(tables[name]).length,
    0,
  );
}

export function growthToward(limit: LimitName, before: Tables, changes: readonly Change[]): Growth {
  const counted = changes.filter(({ resource }) => RESOURCES[resource].countsToward === limit);
  return {
    added: counted.filter(({ resource, id, record }) => record && !before[resource][id]).length,
    removed: counted.filter(({ resource, id, record }) => !record && before[resource][id]).length,
  };
}
