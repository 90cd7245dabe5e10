import type { Change, Fields, Operation, ResourceName, Tables } from '@corkloom/core';

export type RecordKey = Omit<Change, 'record'>;

/** What the write rules need to know before they run. */
export interface WorkingSet {
  tables: Tables;
  /** The timestamp of the last write here. */
  timestamp: number;
  inherited: Fields;
  wasDeleted: (resource: ResourceName, id: string) => boolean;
  /** The socket rooms that hear of the write. */
  audience: string[];
}

/** A locked part of the database, whose writes happen one at a time. */
export interface Scope {
  load(operations: readonly Operation[]): Promise<WorkingSet>;
  /** Checks the plan's limits, then stores the changes. */
  save(before: Tables, changes: Change[], timestamp: number): Promise<void>;
  /** The records as they are now: those with these keys, and all of the `whole` resources. */
  current(keys: RecordKey[], whole?: ResourceName[]): Promise<Tables>;
}
