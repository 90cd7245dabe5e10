const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The day on the calendar, as `YYYY-MM-DD`, in a zone that is the device's unless one is given. */
export function localDay(
  now: number,
  minutesAheadOfUtc = -new Date(now).getTimezoneOffset(),
): string {
  return new Date(now + minutesAheadOfUtc * MINUTE_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlierDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / DAY_MS;
}
