import type { WorkCard } from '@corkloom/core';
import { useEffect, useReducer } from 'react';

/** Timers stand still while a device sleeps, and "Today" turns into "Yesterday" unasked. */
const LONGEST_WAIT_MS = 30_000;

/** The time. The caller renders again the moment that one of these cards falls due. */
export function useDueClock(cards: readonly WorkCard[]): number {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  const nextDue = Math.min(
    ...cards.map(({ dueAt }) => (dueAt ? Date.parse(dueAt) : 0)).filter(due => due >= now),
  );
  useEffect(() => {
    const timer = setTimeout(tick, Math.min(nextDue + 1 - Date.now(), LONGEST_WAIT_MS));
    return () => clearTimeout(timer);
  }, [nextDue, ticks]);
  return now;
}
