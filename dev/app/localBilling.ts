import type { Billing, Entitlement, KeyValueStorage } from '@corkloom/app';
import { newId, planInForce, TRIAL_DAYS } from '@corkloom/core';

const KEY = 'localBilling/entitlement';
const DAY = 86_400_000;
const PLAN = { id: 'pro-monthly', price: '£9.00', period: 'month', trialDays: TRIAL_DAYS } as const;

/** A store that charges nothing, and keeps its entitlement on the device. */
export function createLocalBilling(storage: KeyValueStorage): Billing {
  async function entitlement(): Promise<Entitlement> {
    const stored = (await storage.getMany([KEY]))[KEY];
    if (!stored) return { plan: 'free', endsAt: null, receipt: null };
    const granted = JSON.parse(stored) as Entitlement;
    return {
      ...granted,
      plan: planInForce({ plan: granted.plan, planEndsAt: granted.endsAt }, Date.now()),
    };
  }

  async function grant(days: number, isPaid: boolean): Promise<Entitlement> {
    const endsAt = Date.now() + days * DAY;
    const receipt = isPaid ? `local:${newId()}:${endsAt}` : null;
    const granted: Entitlement = { plan: 'pro', endsAt, receipt };
    await storage.setMany({ [KEY]: JSON.stringify(granted) });
    return granted;
  }

  return {
    getPlans: () => Promise.resolve([PLAN]),
    startTrial: () => grant(TRIAL_DAYS, false),
    purchase: () => grant(30, true),
    restore: entitlement,
    entitlement,
  };
}
