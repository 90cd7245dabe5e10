import { createContext, useContext } from 'react';

export type Direction = 'ltr' | 'rtl';

export const DirectionContext = createContext<Direction>('ltr');

/** The direction of the chosen language. */
export function useDirection(): Direction {
  return useContext(DirectionContext);
}

const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The direction of a text's first letter. */
export function directionOfText(text: string, fallback: Direction): Direction {
  const letter = FIRST_LETTER.exec(text)?.[0];
  if (!letter) return fallback;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** Keeps someone's words in their own direction inside one of our sentences. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}
