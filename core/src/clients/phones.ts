import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { asDialled } from './dialled';

export type PhoneProblem = 'notPhone' | 'needsCountryCode';

/** Gives E.164, or no text for none. A number without a country code is taken to be in `region`. */
export function parsePhone(
  typed: string,
  region = '',
): { value: string } | { problem: PhoneProblem } {
  const dialled = asDialled(typed);
  if (!dialled) return { value: '' };
  if (!/^\+?\d{4,20}$/.test(dialled)) return { problem: 'notPhone' };
  const phone = parsePhoneNumberFromString(
    dialled,
    isSupportedCountry(region) ? region : undefined,
  );
  // The right length is enough, since new ranges open all the time. A zero left over is a foreign trunk prefix.
  if (phone?.isValid() || (phone?.isPossible() && !phone.nationalNumber.startsWith('0')))
    return { value: phone.number };
  return { problem: dialled.startsWith('+') ? 'notPhone' : 'needsCountryCode' };
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
