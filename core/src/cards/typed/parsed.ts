import { toAsciiDigits } from '../../account';

export type TypingProblem =
  | 'notNumber'
  | 'unclearComma'
  | 'numberTooLarge'
  | 'notPositive'
  | 'notDuration'
  | 'durationOutOfRange'
  | 'notColor'
  | 'notCoordinates'
  | 'coordinatesOutOfRange'
  | 'addressWithoutCoordinates';

export type Parsed<Value> = { value: Value } | { problem: TypingProblem };

/** Text copied from a right-to-left page carries marks that nobody sees. */
export function withoutUnseenMarks(text: string): string {
  return text.replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim();
}

/** Turns any keyboard's digits, signs and spaces into the ASCII ones. */
export function asAscii(typed: string): string {
  return toAsciiDigits(withoutUnseenMarks(typed).normalize('NFKC'))
    .replace(/[−–—]/g, '-')
    .replace(/٫/g, '.')
    .replace(/٬/g, '')
    .replace(/،/g, ',')
    .replace(/\s+/g, ' ');
}
