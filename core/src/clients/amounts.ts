import { asAscii } from '../cards/typed/parsed';
import { minorDigits } from './currencies';
import { decimalMark } from './money';

/** In minor units. JSON carries every whole number up to this exactly. */
export const LARGEST_AMOUNT = 999_999_999_999_999;

type AmountProblem =
  'notAmount' | 'notPositive' | 'tooPrecise' | 'tooLarge' | 'otherCurrency' | 'unclear';

/** An unclear amount comes with what it could mean. */
type ParsedAmount = { value: number } | { problem: AmountProblem; readings?: number[] };

const LONGEST_TEXT = 60;
const SIGN_AND_NUMBER = /^([\p{L}\p{Sc}]*) ?(-?[\d.,'’ ]*?) ?([\p{L}\p{Sc}]*)$/u;
const LOOKS_LIKE_CURRENCY = /\p{Sc}|^[A-Z]{3}$/u;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or in India of two before the last. */
const GROUPED = /^([1-9]\d{0,2}([,. '’])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;

function inMinorUnits(whole: string, fraction: string, currency: string): ParsedAmount {
  const digits = minorDigits(currency);
  if (/[1-9]/.test(fraction.slice(digits))) return { problem: 'tooPrecise' };
  const units = BigInt(whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'));
  if (units === 0n) return { problem: 'notPositive' };
  return units > LARGEST_AMOUNT ? { problem: 'tooLarge' } : { value: Number(units) };
}

/** In capitals: "US$" and "$US" as languages print them, the "$" or "zł" used at home, and the code. */
function signsOf(currency: string, language: string): string[] {
  const printed = ['en', language].flatMap(locale =>
    (['symbol', 'narrowSymbol'] as const).map(currencyDisplay =>
      new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay }).format(0),
    ),
  );
  const signs = printed.map(text =>
    asAscii(text)
      .toUpperCase()
      .replace(/[^\p{L}\p{Sc}]/gu, ''),
  );
  return [currency, ...signs, ...signs.map(sign => sign.replace(/[A-Z]/g, ''))];
}

/** Reads an amount as people write it in any country, into the currency's minor unit. */
export function parseAmount(typed: string, currency: string, language: string): ParsedAmount {
  const text = asAscii(typed).toUpperCase();
  if (text.length > LONGEST_TEXT) return { problem: 'tooLarge' };
  const [, before = '', number = '', after = ''] = SIGN_AND_NUMBER.exec(text) ?? [];
  if (!/\d/.test(number)) return { problem: 'notAmount' };
  if (number.startsWith('-')) return { problem: 'notPositive' };

  const stray = [before, after].find(sign => sign && !signsOf(currency, language).includes(sign));
  if (stray) return { problem: LOOKS_LIKE_CURRENCY.test(stray) ? 'otherCurrency' : 'notAmount' };

  const plain = PLAIN.exec(number);
  const grouped = GROUPED.exec(number);
  const asPlain = plain && inMinorUnits(plain[1] ?? '', plain[2] ?? '', currency);
  const asGrouped = grouped && inMinorUnits(grouped[1] ?? '', grouped[3] ?? '', currency);
  // Arabic's own two marks have one meaning each.
  if (!asPlain || !asGrouped || /[٫٬]/.test(typed))
    return asPlain ?? asGrouped ?? { problem: 'notAmount' };

  // "1,250" is thousands where the language groups so and the currency has no third decimal.
  if (grouped[2] !== decimalMark(language) && minorDigits(currency) < 3) return asGrouped;
  const readings = [asGrouped, asPlain].flatMap(read => ('value' in read ? read.value : []));
  return { problem: 'unclear', readings };
}
