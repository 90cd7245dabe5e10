import type { KeyboardEvent } from 'react';

type KeyEvent = KeyboardEvent<HTMLElement>;

const isOwnSpace = ({ key, target, currentTarget }: KeyEvent): boolean =>
  key === ' ' && target === currentTarget;

/** In a browser, React Native answers the space bar only on plain buttons. */
export const SPACE_PRESSES = {
  onKeyDown(event: KeyEvent): void {
    if (isOwnSpace(event)) event.preventDefault();
  },
  onKeyUp(event: KeyEvent): void {
    if (isOwnSpace(event)) event.currentTarget.click();
  },
};

/** Gives the focus to the item that `moves` names for this key, given the place of the one that has it. */
function moveFocus(
  event: KeyEvent,
  role: string,
  moves: (at: number) => Record<string, number>,
): void {
  const items = [...event.currentTarget.querySelectorAll<HTMLElement>(`[role="${role}"]`)];
  const next = moves(items.indexOf(event.target as HTMLElement))[event.key];
  if (next === undefined) return;
  event.preventDefault();
  items.at(next % items.length)?.focus();
}

/** The arrows, Home and End move through a menu's items. */
export const MENU_KEYS = {
  onKeyDown: (event: KeyEvent): void =>
    moveFocus(event, 'menuitem', at => ({ ArrowDown: at + 1, ArrowUp: at - 1, Home: 0, End: -1 })),
};

/** The arrows move through a calendar's days, as they lie on screen. */
export const CALENDAR_KEYS = {
  onKeyDown(event: KeyEvent): void {
    const right = document.dir === 'rtl' ? -1 : 1;
    moveFocus(event, 'radio', at => ({
      ArrowRight: at + right,
      ArrowLeft: at - right,
      ArrowDown: at + 7,
      ArrowUp: at - 7,
    }));
  },
};

/** For an item that the arrows reach. */
export const SKIPPED_BY_TAB = { tabIndex: -1 };
