import { RESOURCE_NAMES, RESOURCES, type ResourceName } from '../records/resources';
import type { Change } from '../records/tables';
import type { Operation } from './operation';

/** Stands where a project's id would, for the client records of one's own account. */
export const CLIENT_RECORDS = 'account';

/** One accepted write: the answer to a batch, and the payload of every socket event. */
export interface Commit {
  /** The project's id, or CLIENT_RECORDS. */
  projectId: string;
  /** The timestamp there before this write. A device that is elsewhere has missed something. */
  previous: number;
  timestamp: number;
  changes: Change[];
  /** Positions of the operations that were passed over because their target is deleted. */
  skipped: number[];
  /** The write's `Idempotency-Key`, by which its sender knows it. */
  key: string | null;
}

export interface ChangePage {
  changes: Change[];
  timestamp: number;
  more: boolean;
}

/**
 * The time between a database's last write and a start of the server. A timestamp from inside it
 * belongs to a write that the database has lost, as by a restore from a backup.
 */
export interface Gap {
  after: number;
  before: number;
}

export function liesIn({ after, before }: Gap, timestamp: number): boolean {
  return after < timestamp && timestamp < before;
}

export type JoinAnswer =
  { ok: true; timestamp: number } | { ok: false; code: string; message: string };

function eventName(resource: ResourceName, action: Operation['action']): string {
  const { noun, eventVerb = 'upsert' } = RESOURCES[resource];
  if (action === 'delete') return `${noun}:delete`;
  return `${noun}:${eventVerb}`;
}

export function eventNameFor(operations: readonly Operation[]): string {
  const [first] = operations;
  return first && operations.length === 1 ? eventName(first.resource, first.action) : 'batch';
}

export const COMMIT_EVENTS = [
  'batch',
  ...RESOURCE_NAMES.flatMap(resource => [
    eventName(resource, 'create'),
    eventName(resource, 'delete'),
  ]),
];
