import type { PlanName } from '@corkloom/core';

export interface BillingPlan {
  id: string;
  /** As the store words it, with its currency. */
  price: string;
  period: 'month';
  trialDays: number;
}

export interface Entitlement {
  plan: PlanName;
  endsAt: number | null;
  /** The store's proof, for the server to check. */
  receipt: string | null;
}

/**
 * An app store's subscriptions. An entry point hands one in. Someone who backs out of a trial or a
 * purchase gets the entitlement that they had, and no error.
 */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  startTrial(): Promise<Entitlement>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}
