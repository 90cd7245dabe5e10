import {
  EMPTY_TABLES,
  idsOf,
  isEqual,
  RESOURCE_NAMES,
  type AnyRecord,
  type ResourceName,
  type Tables,
} from '@corkloom/core';
import { CLIENT_RECORDS, type RecordsState, type Scope } from './recordsSlice';
import type { Layout, Slice } from './SliceStorage';

/** The records of one resource whose ids end alike. */
interface Shard {
  resource: ResourceName;
  records: AnyRecord[];
  /** Their number and their latest timestamp. Any change to them changes one of the two. */
  mark: string;
}
type Shards = Record<string, Shard>;

interface Head {
  cursor: number;
  marks: Record<string, string>;
}

/** A scope, and the values that it is stored as. */
interface Spread {
  scope: Scope;
  head?: Head;
  shards: Shards;
}

const MOST_IN_ONE_VALUE = 500;
/** A stroke is about as long as this many other records. */
const STROKE_WEIGHT = 10;

function isLarge({ tables }: Scope): boolean {
  const weight = RESOURCE_NAMES.reduce(
    (sum, name) => sum + idsOf(tables[name]).length * (name === 'strokes' ? STROKE_WEIGHT : 1),
    0,
  );
  return weight > MOST_IN_ONE_VALUE;
}

function marksOf(shards: Shards): Head['marks'] {
  return Object.fromEntries(Object.entries(shards).map(([key, { mark }]) => [key, mark]));
}

/** A shard that has not changed keeps its identity, and so is not written again. */
function spreadOf(scopeId: string, scope: Scope, earlier?: Spread): Spread {
  if (scope === earlier?.scope) return earlier;
  const known = earlier?.shards ?? {};
  const shardsOf = (resource: ResourceName): [string, Shard][] => {
    const table = scope.tables[resource];
    if (table === earlier?.scope.tables[resource])
      return Object.entries(known).filter(([, shard]) => shard.resource === resource);
    const groups: Record<string, AnyRecord[]> = {};
    for (const id of idsOf(table)) (groups[id.slice(-1)] ??= []).push(table[id] as AnyRecord);
    return Object.entries(groups).map(([digit, records]) => {
      const key = `${scopeId}/${resource}/${digit}`;
      const latest = records.reduce((most, { updatedAt }) => Math.max(most, updatedAt), 0);
      const mark = `${records.length}:${latest}`;
      return [key, known[key]?.mark === mark ? known[key] : { resource, records, mark }];
    });
  };
  const shards = Object.fromEntries(RESOURCE_NAMES.flatMap(shardsOf));
  return { scope, shards, head: { cursor: scope.cursor, marks: marksOf(shards) } };
}

function scopeOf(head: Head | undefined, shards: Shards): Scope {
  const tables: Partial<Record<ResourceName, Record<string, AnyRecord>>> = {};
  for (const { resource, records } of Object.values(shards)) {
    const table = (tables[resource] ??= {});
    for (const record of records) table[record.id] = record;
  }
  // A shard may be unreadable, or come from a tab that lagged behind. All is then fetched afresh.
  const cursor = head && isEqual(head.marks, marksOf(shards)) ? head.cursor : 0;
  return { cursor, tables: { ...EMPTY_TABLES, ...tables } as Tables };
}

/** Spreads client records and large projects over many values, so that an edit stores few. */
export class RecordsLayout implements Layout {
  private spreads = new Map<string, Spread>();

  split(slice: Slice): Slice {
    const values = { ...slice };
    const earlier = this.spreads;
    this.spreads = new Map();
    for (const [scopeId, scope] of Object.entries(slice as RecordsState)) {
      if (scopeId !== CLIENT_RECORDS && !isLarge(scope)) continue;
      const spread = spreadOf(scopeId, scope, earlier.get(scopeId));
      this.spreads.set(scopeId, spread);
      Object.assign(values, spread.shards, { [scopeId]: spread.head });
    }
    return values;
  }

  join(stored: Slice): Slice {
    const shardsByScope: Record<string, Shards> = {};
    for (const [key, value] of Object.entries(stored)) {
      const [scopeId = key] = key.split('/');
      const shards = (shardsByScope[scopeId] ??= {});
      if (key !== scopeId) shards[key] = value as Shard;
    }
    const scopes = Object.entries(shardsByScope).map(([scopeId, shards]): [string, Scope] => {
      const head = stored[scopeId] as Scope | Head | undefined;
      if (head && 'tables' in head) return [scopeId, head];
      const scope = scopeOf(head, shards);
      this.spreads.set(scopeId, { scope, head, shards });
      return [scopeId, scope];
    });
    return Object.fromEntries(scopes);
  }
}
