import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** The address of a database on the PostgreSQL server at `DATABASE_URL`. Without a name, the development one. */
export function databaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = name ?? (url.pathname.slice(1) || 'corkloom_dev');
  return url.href;
}

export async function runSql(url: string, sql: string, values?: unknown[]): Promise<unknown[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows as unknown[];
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await runSql(databaseUrl('postgres'), `create database ${escapeIdentifier(name)}`).catch(
    (error: NodeJS.ErrnoException) => {
      const { host } = new URL(databaseUrl());
      throw new Error(
        `Cannot use PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL to a server where you may create databases.`,
      );
    },
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql(
    databaseUrl('postgres'),
    `drop database if exists ${escapeIdentifier(name)} with (force)`,
  );
}
