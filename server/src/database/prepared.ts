import { digest } from '../digest';
import type { Queries } from './database';

const connections = new WeakMap<Queries, Queries>();
const statements = new WeakMap<Queries, Map<string, unknown>>();

/** Lets a transaction use the statements that its connection has prepared. */
export function runsOn<T extends Queries>(transaction: T, connection: Queries): T {
  connections.set(transaction, connection);
  return transaction;
}

/** Building and planning a query costs more than running it, so a frequent one is kept under its name. */
export function prepared<Statement>(
  queries: Queries,
  name: string,
  build: (queries: Queries) => { prepare(name: string): Statement },
): Statement {
  const connection = connections.get(queries) ?? queries;
  const kept = statements.get(connection) ?? new Map<string, unknown>();
  statements.set(connection, kept);
  // PostgreSQL cuts a name at 63 bytes.
  if (!kept.has(name)) kept.set(name, build(connection).prepare(digest(name).slice(0, 32)));
  return kept.get(name) as Statement;
}
