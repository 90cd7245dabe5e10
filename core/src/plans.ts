import { z } from 'zod';
import { Refusal } from './refusal';

export const PLAN_NAMES = ['free', 'pro'] as const;
export type PlanName = (typeof PLAN_NAMES)[number];

export type LimitName = 'projects' | 'elements' | 'firms' | 'clients' | 'collaborators' | 'storage';
export type Limits = Record<LimitName, number>;
export type PlanLimits = Record<PlanName, Limits>;

const MEGABYTE = 1024 * 1024;

export const PLAN_LIMITS: PlanLimits = {
  free: {
    projects: 3,
    elements: 50,
    firms: 3,
    clients: 10,
    collaborators: 0,
    storage: 100 * MEGABYTE,
  },
  pro: {
    projects: 25,
    elements: 300,
    firms: 15,
    clients: 50,
    collaborators: 3,
    storage: 2048 * MEGABYTE,
  },
};

export const TRIAL_DAYS = 14;

export const receiptSchema = z.object({ receipt: z.string().min(1).max(200_000) });

export interface PlanHolder {
  plan: PlanName;
  planEndsAt: number | null;
}

export function planInForce(holder: PlanHolder, now: number): PlanName {
  return holder.planEndsAt !== null && holder.planEndsAt <= now ? 'free' : holder.plan;
}

/** Pro until at least `endsAt`. A plan that runs longer, or has no end, stays as it is. */
export function withProUntil({ plan, planEndsAt }: PlanHolder, endsAt: number): PlanHolder {
  if (plan === 'free') return { plan: 'pro', planEndsAt: endsAt };
  return { plan, planEndsAt: planEndsAt === null ? null : Math.max(planEndsAt, endsAt) };
}

export interface Growth {
  added: number;
  removed: number;
}

/** Only creation is refused, so an account above its limit can still edit and delete. */
export function requireRoom(limit: LimitName, allowed: number, used: number, growth: Growth): void {
  if (growth.added === 0 || used + growth.added - growth.removed <= allowed) return;
  const unit = limit === 'storage' ? 'bytes of storage' : limit;
  throw new Refusal(
    'limit_reached',
    `The plan allows ${allowed} ${unit}. There are ${used}, and this would add ${growth.added}.`,
    { limit, details: { allowed, used, added: growth.added } },
  );
}
