import { Refusal } from '@corkloom/core';
import { useCallback } from 'react';
import { useAccountChange } from '../account/useAccountChange';
import type { Entitlement } from './billing';

/** Shows the server what the store has granted. Only the server can turn that into a plan. */
export function useRedeem(): (entitlement: Entitlement) => Promise<void> {
  const changeAccount = useAccountChange();
  return useCallback(
    async ({ receipt }) => {
      if (!receipt) throw new Refusal('receipt_refused', 'The store gave no receipt.');
      await changeAccount({ method: 'POST', url: '/me/receipts', data: { receipt } });
    },
    [changeAccount],
  );
}
