import { asAscii, type Parsed } from './parsed';

export const LARGEST_NUMBER = 999_999_999_999;

const GROUPED = /^[+-]?[1-9]\d{0,2}([,. '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
const PLAIN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
/** "1,250" is over a thousand to some people, and one and a quarter to others. */
const UNCLEAR = /^[+-]?[1-9]\d{0,2}([,.])\d{3}$/;

/** `mark` is the decimal mark of the typist's language. */
export function parseNumber(typed: string, mark: string): Parsed<number> {
  const text = asAscii(typed);
  const lone = UNCLEAR.exec(text)?.[1] ?? mark;
  if (lone === ',' && mark !== ',') return { problem: 'unclearComma' };
  const separator = lone === mark && PLAIN.test(text) ? '' : GROUPED.exec(text)?.[1];
  if (separator === undefined) return { problem: 'notNumber' };
  const value = Number(text.replaceAll(separator, '').replace(',', '.')) || 0;
  return Math.abs(value) > LARGEST_NUMBER ? { problem: 'numberTooLarge' } : { value };
}

export function parsePositiveNumber(typed: string, mark: string): Parsed<number> {
  const parsed = parseNumber(typed, mark);
  return 'value' in parsed && parsed.value <= 0 ? { problem: 'notPositive' } : parsed;
}
