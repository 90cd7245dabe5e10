import {
  EMPTY_TABLES,
  isEqual,
  resourcesIn,
  withChanges,
  type AnyRecord,
  type ResourceName,
} from '@corkloom/core';
import { CLIENT_RECORDS, type Scope } from './recordsSlice';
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

const PREFIX = `${CLIENT_RECORDS}/`;

function marksOf(shards: Shards): Head['marks'] {
  return Object.fromEntries(Object.entries(shards).map(([key, { mark }]) => [key, mark]));
}

/** A shard that has not changed keeps its identity, and so is not written again. */
function shardsOf(resource: ResourceName, all: AnyRecord[], known: Shards): [string, Shard][] {
  const groups: Record<string, AnyRecord[]> = {};
  for (const record of all) (groups[record.id.slice(-1)] ??= []).push(record);
  return Object.entries(groups).map(([digit, records]) => {
    const key = `${PREFIX}${resource}/${digit}`;
    const latest = records.reduce((most, { updatedAt }) => Math.max(most, updatedAt), 0);
    const mark = `${records.length}:${latest}`;
    return [key, known[key]?.mark === mark ? known[key] : { resource, records, mark }];
  });
}

/** Spreads client records, which can run to megabytes, over many values, so that an edit stores few. */
export class RecordsLayout implements Layout {
  private last: { scope?: Scope; head?: Head; shards: Shards } = { shards: {} };

  split(slice: Slice): Slice {
    const scope = slice[CLIENT_RECORDS] as Scope | undefined;
    const { scope: earlier, shards: known } = this.last;
    if (!scope) this.last = { shards: {} };
    else if (scope !== earlier) {
      const shards = Object.fromEntries(
        resourcesIn('account').flatMap(resource =>
          scope.tables[resource] === earlier?.tables[resource]
            ? Object.entries(known).filter(([, shard]) => shard.resource === resource)
            : shardsOf(resource, Object.values<AnyRecord>(scope.tables[resource]), known),
        ),
      );
      this.last = { scope, shards, head: { cursor: scope.cursor, marks: marksOf(shards) } };
    }
    return { ...slice, ...this.last.shards, [CLIENT_RECORDS]: this.last.head };
  }

  join(stored: Slice): Slice {
    const slice: Slice = {};
    const shards: Shards = {};
    for (const [key, value] of Object.entries(stored))
      (key.startsWith(PREFIX) ? shards : slice)[key] = value;
    const head = slice[CLIENT_RECORDS] as Head | undefined;
    if (!head && Object.keys(shards).length === 0) return slice;

    const changes = Object.values(shards).flatMap(({ resource, records }) =>
      records.map(record => ({ resource, id: record.id, record })),
    );
    // A shard may be unreadable, or come from a tab that lagged behind. All is then fetched afresh.
    const cursor = head && isEqual(head.marks, marksOf(shards)) ? head.cursor : 0;
    const scope = { cursor, tables: withChanges(EMPTY_TABLES, changes) };
    this.last = { scope, head, shards };
    return { ...slice, [CLIENT_RECORDS]: scope };
  }
}
