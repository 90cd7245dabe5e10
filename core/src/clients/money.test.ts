import fc from 'fast-check';
import { LARGEST_AMOUNT, parseAmount } from './amounts';
import { CURRENCIES, currencyField, minorDigits } from './currencies';
import { amountAsText, formatMoney, totalsOf } from './money';

const holds = (values, check) =>
  fc.assert(
    fc.property(values, value => void check(value)),
    { seed: 6, numRuns: 500 },
  );
const money = fc.record({
  amount: fc.oneof(
    fc.integer({ min: 1, max: 2_000_000 }),
    fc.integer({ min: 1, max: LARGEST_AMOUNT }),
  ),
  currency: fc.oneof(fc.constantFrom('GBP', 'JPY', 'KWD', 'CLF'), fc.constantFrom(...CURRENCIES)),
});
const languages = fc.constantFrom('en', 'de', 'fr', 'es', 'pt', 'hi', 'tr', 'ja', 'ru', 'de-CH');

test('minor units follow ISO 4217, where Intl would not', () => {
  expect(['JPY', 'GBP', 'IDR', 'HUF', 'KWD', 'IQD', 'CLF'].map(minorDigits)).toEqual([
    0, 2, 2, 2, 3, 3, 4,
  ]);
  expect(currencyField.parse(' gbp ')).toBe('GBP');
  expect(currencyField.safeParse('ZZZ').error.issues[0].message).toMatch(/ISO 4217/);
});

test.each([
  ['1,234.50', 'GBP', 123450],
  ['1.234,50', 'EUR', 123450],
  ['١٢٣٤٫٥', 'AED', 123450],
  ['١٬٢٣٤٫٥٠', 'AED', 123450],
  ['١٫٢٥٠', 'KWD', 1250],
  ['1\u202f234,5 €', 'EUR', 123450],
  ["CHF 1'234.50", 'CHF', 123450],
  ['₹1,23,456', 'INR', 12345600],
  [' £1,500 ', 'GBP', 150000],
  ['$20', 'CAD', 2000],
  ['20 usd', 'USD', 2000],
  ['１２，０００', 'JPY', 12000],
  ['1.500.000', 'IDR', 150000000],
  ['19.99', 'USD', 1999],
  ['.5', 'USD', 50],
  ['0.250', 'KWD', 250],
  ['', 'GBP', 'notAmount'],
  ['1,23,4', 'GBP', 'notAmount'],
  ['2k', 'GBP', 'notAmount'],
  ['1e3', 'GBP', 'notAmount'],
  ['0.00', 'GBP', 'notPositive'],
  ['−5', 'GBP', 'notPositive'],
  ['0.125', 'GBP', 'tooPrecise'],
  ['100.5', 'JPY', 'tooPrecise'],
  ['€300', 'GBP', 'otherCurrency'],
  ['9'.repeat(14), 'GBP', 'tooLarge'],
])('“%s” in %s reads as %s', (typed, currency, expected) => {
  const read = parseAmount(typed, currency, 'en');
  expect(read.problem ?? read.value).toBe(expected);
});

test.each([
  ['1.500', 'GBP', 'en', [150000, 150]],
  ['1,500', 'EUR', 'de', [150000, 150]],
  ['1,234', 'KWD', 'en', [1234000, 1234]],
  ['1.234', 'KWD', 'en', [1234000, 1234]],
  ['1.234', 'GBP', 'en', [123400]],
])('“%s” in %s gets a question in %s', (typed, currency, language, readings) => {
  expect(parseAmount(typed, currency, language)).toEqual({ problem: 'unclear', readings });
});

test('an amount written in any language is never misread in another', () => {
  holds(fc.tuple(money, languages, languages), ([sum, writtenIn, readIn]) => {
    const shown = /\d(.*\d)?/.exec(formatMoney(sum, writtenIn))[0];
    for (const text of [shown, amountAsText(sum, writtenIn)]) {
      const read = parseAmount(text, sum.currency, readIn);
      expect(read.readings ?? [read.value]).toContain(sum.amount);
    }
  });
});

test.each([
  [215000, 'GBP', 'en', '£2,150.00'],
  [5, 'EUR', 'de', '0,05\u00a0€'],
  [1500, 'JPY', 'en', '¥1,500'],
  [150000, 'IDR', 'en', 'IDR\u00a01,500.00'],
  [1234567890123456789012345n, 'USD', 'en', '$12,345,678,901,234,567,890,123.45'],
])('%s of %s is written in %s as %s', (amount, currency, language, text) => {
  expect(formatMoney({ amount, currency }, language)).toBe(text);
});

test('totals are exact, never mix currencies, and ignore the order', () => {
  holds(fc.array(money, { maxLength: 60, size: 'max' }), amounts => {
    const sums = {};
    for (const { amount, currency } of amounts)
      sums[currency] = (sums[currency] ?? 0n) + BigInt(amount);
    const totals = totalsOf(amounts);
    expect(Object.fromEntries(totals.map(total => [total.currency, total.amount]))).toEqual(sums);
    expect(totalsOf(amounts.toReversed())).toEqual(totals);
  });
  const [total] = totalsOf(Array(11).fill({ amount: LARGEST_AMOUNT, currency: 'JPY' }));
  expect(formatMoney(total, 'en')).toBe('¥10,999,999,999,999,989');
});

test.each([
  ['₺1.234,50', 'TRY', 'tr'],
  ['US$ 1.234,50', 'USD', 'pt'],
  ['1 234,50 $US', 'USD', 'fr'],
  ['$1,234.50', 'SGD', 'en'],
  ['₦1234.5', 'NGN', 'en'],
  ['1234,50 zł', 'PLN', 'de'],
])('“%s” is an amount of %s in %s', (typed, currency, language) => {
  expect(parseAmount(typed, currency, language)).toEqual({ value: 123450 });
});
