import { Refusal, type Commit } from '@corkloom/core';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { writeReceipts } from '../database/schema';
import { inserting, type Step } from '../database/steps';
import type { Scope } from './scope';
import type { Writer } from './writer';

/** The answer to a write that was committed before, with its records as they are now. */
export async function replay(
  transaction: Queries,
  { userId, idempotency }: Writer,
  scope: Scope,
): Promise<Commit | undefined> {
  if (!idempotency) return undefined;
  const [found] = await transaction
    .select()
    .from(writeReceipts)
    .where(and(eq(writeReceipts.userId, userId), eq(writeReceipts.key, idempotency.key)));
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

/** A key has one receipt, so this step makes a write that comes again fail as a whole. */
export function keepingReceipt(
  transaction: Queries,
  { userId, idempotency }: Writer,
  commit: Commit,
): Step[] {
  if (!idempotency) return [];
  const receipt = {
    ...commit,
    changes: commit.changes.map(({ resource, id }) => ({ resource, id })),
  };
  const row = { userId, receipt, createdAt: commit.timestamp, ...idempotency };
  return [inserting(transaction, writeReceipts, [row])];
}
