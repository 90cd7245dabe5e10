import type { Change, Fields, Operation, ResourceName, Tables } from '@corkloom/core';
import type { Step } from '../database/steps';

export type RecordKey = Omit<Change, 'record'>;

export function idsAmong(keys: RecordKey[], resource: ResourceName): string[] {
  return keys.filter(key => key.resource === resource).map(({ id }) => id);
}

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
  /** Checks the plan's limits. */
  requireRoom(before: Tables, changes: Change[]): Promise<void> | void;
  stepsToSave(before: Tables, changes: Change[], timestamp: number, unborn: RecordKey[]): Step[];
  /** The records as they are now: those with these keys, and all of the `whole` resources. */
  current(keys: RecordKey[], whole?: ResourceName[]): Promise<Tables>;
}
