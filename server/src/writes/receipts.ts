import { Refusal, type Commit } from '@corkloom/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import { writeReceipts } from '../database/schema';
import type { Scope } from './scope';
import type { Writer } from './writer';

const GIVEN = {
  userId: sql.placeholder('userId'),
  key: sql.placeholder('key'),
  fingerprint: sql.placeholder('fingerprint'),
  receipt: sql.placeholder('receipt'),
  createdAt: sql.placeholder('createdAt'),
};

/** The answer to a write that was committed before, with its records as they are now. */
export async function replay(
  transaction: Queries,
  { userId, idempotency }: Writer,
  scope: Scope,
): Promise<Commit | undefined> {
  if (!idempotency) return undefined;
  const [found] = await prepared(transaction, 'find receipt', queries =>
    queries
      .select()
      .from(writeReceipts)
      .where(and(eq(writeReceipts.userId, GIVEN.userId), eq(writeReceipts.key, GIVEN.key))),
  ).execute({ userId, ...idempotency });
  if (!found) return undefined;
  if (found.fingerprint !== idempotency.fingerprint) {
    throw new Refusal('key_reused', 'This Idempotency-Key was used for a different request.');
  }
  const { receipt } = found;
  const now = await scope.current(receipt.changes);
  const changes = receipt.changes.map(key => ({
    ...key,
    record: now[key.resource][key.id] ?? null,
  }));
  return { ...receipt, changes };
}

export async function keepReceipt(
  transaction: Queries,
  { userId, idempotency }: Writer,
  commit: Commit,
): Promise<void> {
  if (!idempotency) return;
  const receipt = {
    ...commit,
    changes: commit.changes.map(({ resource, id }) => ({ resource, id })),
  };
  await prepared(transaction, 'keep receipt', queries =>
    queries.insert(writeReceipts).values(GIVEN),
  ).execute({ userId, ...idempotency, receipt, createdAt: Date.now() });
}
