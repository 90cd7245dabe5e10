import type { ClientPromise } from '../records/client';
import { earliestFirst } from './ordering';

/** An open promise is missed once its time has passed, with no write needed. */
export function promiseState(
  { state, dueAt }: Pick<ClientPromise, 'state' | 'dueAt'>,
  now: number,
): ClientPromise['state'] {
  return state === 'open' && Date.parse(dueAt) < now ? 'missed' : state;
}

/** What is still to do, soonest first, and then what was kept, latest first. */
export function promisesInOrder(promises: readonly ClientPromise[]): ClientPromise[] {
  const inTime = earliestFirst(promises, ({ dueAt }) => dueAt);
  return [
    ...inTime.filter(({ state }) => state !== 'kept'),
    ...inTime.filter(({ state }) => state === 'kept').reverse(),
  ];
}
