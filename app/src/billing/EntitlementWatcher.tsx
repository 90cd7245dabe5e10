import { withProUntil } from '@corkloom/core';
import { useEffect } from 'react';
import { useServices } from '../services';
import { useUser } from '../store/hooks';
import { useRedeem } from './useRedeem';

/** Passes on what the store knows and the server does not: a renewal, or a purchase cut off halfway. */
export function EntitlementWatcher(): null {
  const { billing, device } = useServices();
  const { plan, planEndsAt } = useUser();
  const redeem = useRedeem();

  useEffect(() => {
    if (!billing) return undefined;
    const compare = async (): Promise<void> => {
      const granted = await billing.entitlement();
      if (granted.plan === 'free' || !granted.receipt) return;
      const due = withProUntil({ plan, planEndsAt }, granted.endsAt ?? 0);
      if (due.plan !== plan || due.planEndsAt !== planEndsAt) await redeem(granted);
    };
    // Nobody asked, so a failure is not shown. Restore purchases tells why.
    const check = (): void => void compare().catch(() => undefined);
    check();
    return device.lifecycle.onWake(check);
  }, [billing, device, redeem, plan, planEndsAt]);

  return null;
}
