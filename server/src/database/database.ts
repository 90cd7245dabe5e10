import { userInfo } from 'node:os';
import { Logger } from '@nestjs/common';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { AnyPgColumn, PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { DatabaseError, defaults, Pool, type PoolClient } from 'pg';
import { MIGRATIONS_DIR } from '../paths';

export const DATABASE = Symbol('Database');
export type Database = Queries & {
  $client: Pool;
  transaction<T>(
    work: (transaction: Queries) => Promise<T>,
    mode?: Required<Pick<PgTransactionConfig, 'isolationLevel' | 'accessMode'>>,
  ): Promise<T>;
};
/** The database, or a transaction on it. */
export type Queries = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;

const CONFIG = { casing: 'snake_case' } as const;
const MIGRATION_LOCK = 7_201_001;
const logger = new Logger('Database');

// As psql does. The driver alone looks only at $USER, which services and containers often lack.
defaults.user ??= userInfo().username;

export async function openDatabase(url: string): Promise<Database> {
  const pool = new Pool({ connectionString: url, max: 20, connectionTimeoutMillis: 10_000 });
  const report = (error: Error): void => {
    if (!pool.ending) logger.warn(`Lost a connection: ${error.message}`);
  };
  pool.on('error', report);
  // A connection that is checked out, such as the socket adapter's, would otherwise end the process.
  pool.on('connect', client => client.on('error', report));

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot reach PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    client.release(true);
  }
  return Object.assign(drizzle(pool, CONFIG), { transaction: transactionsOn(pool) });
}

/**
 * Drizzle's own never returns a connection whose BEGIN fails, so each outage would shrink the pool.
 * These also keep one session for each connection, and with it the statements prepared there.
 */
function transactionsOn(pool: Pool): Database['transaction'] {
  const sessions = new WeakMap<PoolClient, Queries>();
  return async (work, mode) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle(client, CONFIG);
    sessions.set(client, session);
    try {
      await client.query(
        mode ? `begin isolation level ${mode.isolationLevel} ${mode.accessMode}` : 'begin',
      );
      const result = await work(session);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  };
}

/** Like `inArray`, with one parameter however many ids there are. */
export function isOneOf(column: AnyPgColumn, ids: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

export function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === '23505'
  );
}
