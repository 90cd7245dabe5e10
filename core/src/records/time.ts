import { z } from 'zod';

const YEARS = /^(19|2\d)\d\d-/;
const OUT_OF_RANGE = 'Expected a year from 1900 to 2999';
const LATEST_MS = Date.UTC(2999, 11, 31);

/** A day on the calendar. It never passes through a time zone. */
export const dayField = z.iso.date('Expected a date such as 2027-06-12').regex(YEARS, OUT_OF_RANGE);

/** A moment that a person chose, kept as ISO 8601 in UTC so that two compare as text. */
export const instantField = z
  .union(
    [z.iso.datetime({ offset: true }), z.int().min(0).max(LATEST_MS)],
    'Expected a time with its zone, such as 2027-06-12T18:00:00Z',
  )
  .transform(value => new Date(value).toISOString())
  .pipe(z.string().regex(YEARS, OUT_OF_RANGE));
