import { lateWork } from '../board/lateness';
import type { WorkCard } from '../board/records';
import type { ClientPromise, Payment } from '../records/client';
import type { Visit } from '../records/siteVisit';
import type { Tables } from '../records/tables';
import { DAY_MS, localDay } from './days';
import { earliestFirst } from './ordering';
import { paymentState } from './payments';

/** A promise is on the agenda for this long before its deadline, and if missed, for as long after. */
const PROMISE_WINDOW_MS = 7 * DAY_MS;

type AwaitingVisit = Visit & { followUpAt: string };

export interface Agenda {
  followUps: AwaitingVisit[];
  payments: Payment[];
  promises: ClientPromise[];
  work: WorkCard[];
  /** How many of all these are past their time. */
  lateCount: number;
}

export function awaitingFollowUp(visits: readonly Visit[]): AwaitingVisit[] {
  return earliestFirst(
    visits.filter((visit): visit is AwaitingVisit => !!visit.followUpAt && !visit.followedUp),
    ({ followUpAt }) => followUpAt,
  );
}

/** What needs attention across every firm and board, each kind with its oldest first. */
export function agendaOf(
  records: Pick<Tables, 'visits' | 'payments' | 'promises'>,
  boards: readonly Tables[],
  now: number,
): Agenda {
  const today = localDay(now);
  const after = (ms: number): string => new Date(now + ms).toISOString();
  const [from, present, until] = [after(-PROMISE_WINDOW_MS), after(0), after(PROMISE_WINDOW_MS)];
  const deadline = ({ dueAt }: { dueAt: string | null }): string | null => dueAt;

  const followUps = awaitingFollowUp(Object.values(records.visits)).filter(
    ({ followUpAt }) => localDay(Date.parse(followUpAt)) <= today,
  );
  const payments = Object.values(records.payments).filter(
    payment => paymentState(payment, today) === 'overdue',
  );
  const promises = Object.values(records.promises).filter(
    ({ state, dueAt }) => state === 'open' && dueAt >= from && dueAt <= until,
  );
  const work = boards.flatMap(board => lateWork(board, now));
  return {
    followUps,
    payments: earliestFirst(payments, deadline),
    promises: earliestFirst(promises, deadline),
    work: earliestFirst(work, deadline),
    lateCount:
      followUps.filter(({ followUpAt }) => followUpAt < present).length +
      payments.length +
      promises.filter(({ dueAt }) => dueAt < present).length +
      work.length,
  };
}
