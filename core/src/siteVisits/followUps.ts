/** The same time on the clock, a day later. One that is overdue moves to tomorrow. */
export function postponed(followUpAt: string, now: number): string {
  const due = new Date(followUpAt);
  const from = new Date(Math.max(due.getTime(), now));
  return new Date(
    from.getFullYear(),
    from.getMonth(),
    from.getDate() + 1,
    due.getHours(),
    due.getMinutes(),
  ).toISOString();
}
