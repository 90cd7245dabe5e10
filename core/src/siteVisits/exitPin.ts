import { z } from 'zod';
import { toAsciiDigits } from '../account';

export const PIN_DIGITS = { least: 4, most: 12 } as const;
export const FREE_PIN_TRIES = 5;

const FIRST_WAIT_MS = 5 * 60_000;
const LONGEST_WAIT_MS = 60 * 60_000;

const pinField = z
  .string()
  .overwrite(text => toAsciiDigits(text.normalize('NFKC')).replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${PIN_DIGITS.least},${PIN_DIGITS.most}}$`));

export const pinSchema = z.object({ pin: pinField });
export const newPinSchema = pinSchema
  .extend({ repeated: pinField })
  .refine(({ pin, repeated }) => pin === repeated, { path: ['repeated'] });

/** How long to wait after so many wrong PINs. The wait always ends, so a client cannot shut the owner out. */
export function pinWaitMs(wrongTries: number): number {
  return wrongTries < FREE_PIN_TRIES
    ? 0
    : Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (wrongTries - FREE_PIN_TRIES));
}
