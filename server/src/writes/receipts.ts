import { Refusal, type Commit } from '@corkloom/core';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { writeReceipts, type Receipt } from '../database/schema';
import type { Writer } from './writer';

export async function findReceipt(
  transaction: Queries,
  { userId, idempotency }: Writer,
): Promise<Receipt | undefined> {
  if (!idempotency) return undefined;
  const [found] = await transaction
    .select()
    .from(writeReceipts)
    .where(and(eq(writeReceipts.userId, userId), eq(writeReceipts.key, idempotency.key)));
  if (found && found.fingerprint !== idempotency.fingerprint) {
    throw new Refusal('key_reused', 'This Idempotency-Key was used for a different request.');
  }
  return found?.receipt;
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
  await transaction
    .insert(writeReceipts)
    .values({ userId, ...idempotency, receipt, createdAt: Date.now() });
}
