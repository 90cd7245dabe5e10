import { minorDigits } from './currencies';

export interface Money {
  /** In the currency's minor unit. A total is a bigint, so that no sum can lose a digit. */
  amount: number | bigint;
  currency: string;
}

const ANY_DIGIT = /\p{Nd}/gu;
const formats = new Map<string, Intl.NumberFormat>();

function formatOf(currency: string, language: string): Intl.NumberFormat {
  const digits = minorDigits(currency);
  const format =
    formats.get(currency + language) ??
    new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(currency + language, format);
  return format;
}

function digitsOf({ amount, currency }: Money): { whole: string; fraction: string } {
  const digits = String(amount).padStart(minorDigits(currency) + 1, '0');
  const point = digits.length - minorDigits(currency);
  return { whole: digits.slice(0, point), fraction: digits.slice(point) };
}

/** Intl lays out a power of ten of the same length, and the exact digits then take its places. */
export function formatMoney(money: Money, language: string): string {
  const { whole, fraction } = digitsOf(money);
  let place = 0;
  return formatOf(money.currency, language)
    .format(Number(`1e${whole.length - 1}`))
    .replace(ANY_DIGIT, () => (whole + fraction).charAt(place++));
}

export function decimalMark(language: string): '.' | ',' {
  return formatMoney({ amount: 0, currency: 'EUR' }, language).includes(',') ? ',' : '.';
}

/** The amount as someone would type it. */
export function amountAsText(money: Money, language: string): string {
  const { whole, fraction } = digitsOf(money);
  return fraction ? whole + decimalMark(language) + fraction : whole;
}

/** One total for each currency, the most used first. */
export function totalsOf(amounts: readonly Money[]): Money[] {
  const totals = new Map<string, { sum: bigint; uses: number }>();
  for (const { amount, currency } of amounts) {
    const { sum, uses } = totals.get(currency) ?? { sum: 0n, uses: 0 };
    totals.set(currency, { sum: sum + BigInt(amount), uses: uses + 1 });
  }
  return [...totals]
    .sort(([a, ofA], [b, ofB]) => ofB.uses - ofA.uses || (a < b ? -1 : 1))
    .map(([currency, { sum }]) => ({ currency, amount: sum }));
}
