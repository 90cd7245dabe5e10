import { newId } from '../ids';
import type { Payment } from '../records/client';
import { creation, update, type Operation } from '../writes/operation';
import { totalsOf, type Money } from './money';
import { earliestFirst } from './ordering';

type PaymentState = 'due' | 'overdue' | 'paid';

export function paymentState(
  { dueAt, paidAt }: Pick<Payment, 'dueAt' | 'paidAt'>,
  today: string,
): PaymentState {
  if (paidAt) return 'paid';
  return dueAt < today ? 'overdue' : 'due';
}

export interface Balance {
  owed: Money[];
  overdue: Money[];
  overdueCount: number;
}

export function balanceOf(payments: readonly Payment[], today: string): Balance {
  const unpaid = payments.filter(({ paidAt }) => !paidAt);
  const overdue = unpaid.filter(payment => paymentState(payment, today) === 'overdue');
  return { owed: totalsOf(unpaid), overdue: totalsOf(overdue), overdueCount: overdue.length };
}

/** What is owed, soonest first, and then what was paid, latest first. */
export function paymentsInOrder(payments: readonly Payment[]): Payment[] {
  const inTime = earliestFirst(payments, ({ paidAt, dueAt }) => paidAt ?? dueAt);
  return [
    ...inTime.filter(({ paidAt }) => !paidAt),
    ...inTime.filter(({ paidAt }) => paidAt).reverse(),
  ];
}

/** One write: the part becomes a paid payment of its own, and the rest stays owed. */
export function partPayment(payment: Payment, part: number, paidAt: string): Operation[] {
  const { id, clientId, description, amount, currency, dueAt } = payment;
  const base = { amount, currency };
  if (part === amount) return [{ ...update('payments', id, { paidAt }), base }];
  return [
    { ...update('payments', id, { amount: amount - part }), base },
    creation('payments', newId(), { clientId, description, amount: part, currency, dueAt, paidAt }),
  ];
}

/** The currencies in use, that of the newest payment first. */
export function recentCurrencies(payments: readonly Payment[]): string[] {
  const lastUsed = new Map<string, number>();
  for (const { currency, createdAt } of payments)
    lastUsed.set(currency, Math.max(createdAt, lastUsed.get(currency) ?? 0));
  return [...lastUsed].sort(([, a], [, b]) => b - a).map(([currency]) => currency);
}
