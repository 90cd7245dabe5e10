import type { z } from 'zod';
import type { LimitName } from '../plans';
import type { ProjectKind } from './project';
import type { AnyRecord, RecordTypes, ResourceName } from './resources';
import type { Tables } from './tables';

export type Fields = Record<string, unknown>;
export type FindRecord = <R extends ResourceName>(
  resource: R,
  id: string,
) => RecordTypes[R] | undefined;

export interface Reference {
  field: string;
  to: ResourceName;
  /** What happens to the referring record when its target is deleted. */
  onDelete: 'cascade' | 'clear';
}

/** A record that a write has made or changed. */
export interface Written<Shape> {
  record: Shape;
  previous: Shape | undefined;
  /** What the writer sent, which tells a default from a choice. */
  given: Fields;
}

/** A write whose operations have all been applied. */
export interface Settling {
  userId: string;
  timestamp: number;
  before: Tables;
  all<R extends ResourceName>(resource: R): RecordTypes[R][];
}

/** All that the write rules, the API and sync know of a resource. */
export interface ResourceDefinition<Shape = AnyRecord> {
  /** Singular, as in the socket event `card:upsert`. */
  noun: string;
  /** In place of `upsert` in that event. */
  eventVerb?: string;
  /** Checks a whole set of writable fields and fills in the defaults. */
  schema: z.ZodType<Fields>;
  writable: string[];
  /** Fields that a body may hold, but that are never taken from it. */
  ignored?: string[];
  /** Fields that never change after creation. */
  fixed: string[];
  /** Fields that are merged, and kept on the record when an unseen value is overwritten. */
  guarded: string[];
  /** Numbers that an update with a `base` moves by the difference, so that changes add up. */
  summed?: string[];
  /** Sets of fields of which only one has a value. An update that sets one clears the others. */
  alternatives?: string[][];
  references: Reference[];
  /** Created and deleted, but never changed. */
  appendOnly?: boolean;
  /** Whether this record can no longer be changed, only deleted. */
  isSealed?(record: Shape): boolean;
  /** The paths of the uploaded files that these fields name. They may be only some fields, and unchecked. */
  filePaths?(fields: Fields): unknown[];
  countsToward?: LimitName;
  /** What holds these records: a kind of project, or an account's client records. */
  livesIn?: ProjectKind | 'account';
  /** The field by which the API lists them, where that is not the project. */
  listedBy?: string;
  /** Resources that the rules below may read beyond the record's own references. */
  reads?: ResourceName[];
  /** Those that they read only for some fields, given what has been found so far. */
  alsoReads?(fields: Fields, found: Tables): ResourceName[];
  /** Names a field whose value cannot stand beside the other records. */
  objection?(record: Shape, find: FindRecord): { field: string; message: string } | undefined;
  /** Says why a record has to stay. */
  objectionToDeleting?(record: Shape, before: Tables): string | undefined;
  /** Has the last word on a write: gives records of this resource as they must be stored, or refuses. */
  settle?(written: Written<Shape>[], write: Settling): Shape[];
}

export type Definitions<Types> = { [R in keyof Types]: ResourceDefinition<Types[R]> };
