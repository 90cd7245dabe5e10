import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { asDialled } from './dialled';

type PhoneProblem = 'notPhone' | 'needsCountryCode';

/** Gives E.164, or no text for none. A number without a country code is taken to be in `region`. */
export function parsePhone(
  typed: string,
  region = '',
): { value: string } | { problem: PhoneProblem } {
  const dialled = asDialled(typed);
  if (!dialled) return { value: '' };
  if (!/^\+?\d{4,20}$/.test(dialled)) return { problem: 'notPhone' };

  // A typed "00" may begin a longer prefix for calls abroad, such as Australia's 0011.
  const spellings = /[+＋]/.test(typed) ? [dialled] : [dialled, dialled.replace('+', '00')];
  const readings = spellings.flatMap(
    text => parsePhoneNumberFromString(text, isSupportedCountry(region) ? region : undefined) ?? [],
  );
  // New ranges open all the time, so with a country code the right length will do. Without one, the
  // number may be another country's, as is one with a zero left over.
  const hasCode = dialled.startsWith('+');
  const phone =
    readings.find(reading => reading.isValid()) ??
    readings.find(
      reading => hasCode && reading.isPossible() && !reading.nationalNumber.startsWith('0'),
    );
  if (phone) return { value: phone.number };
  return { problem: hasCode ? 'notPhone' : 'needsCountryCode' };
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
