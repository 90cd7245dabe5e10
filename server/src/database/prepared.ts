import { digest } from '../digest';
import type { Queries } from './database';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

export interface Preparable<Result> {
  prepare(name: string): Statement<Result>;
}

const statements = new WeakMap<Queries, Map<string, Statement<unknown>>>();

/** Building and planning a query costs more than running it, so a frequent one is kept under its name. */
export function prepared<Result>(
  queries: Queries,
  name: string,
  build: (queries: Queries) => Preparable<Result>,
): Statement<Result> {
  const kept = statements.get(queries) ?? new Map<string, Statement<unknown>>();
  statements.set(queries, kept);
  // PostgreSQL cuts a name at 63 bytes.
  if (!kept.has(name)) kept.set(name, build(queries).prepare(digest(name).slice(0, 32)));
  return kept.get(name) as Statement<Result>;
}
