import type { ReceiptVerifier } from '@corkloom/server';

/** Believes the receipts of the local Billing, which are `local:ID:END`. */
export const localVerifier: ReceiptVerifier = {
  verify(receipt) {
    const [, id, endsAt] = /^(local:[\w-]{1,64}):(\d{1,15})$/.exec(receipt) ?? [];
    return Promise.resolve(id ? { id, endsAt: Number(endsAt) } : null);
  },
};
