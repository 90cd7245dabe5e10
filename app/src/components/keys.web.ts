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

/** The arrows, Home and End move through a menu's items. */
export const MENU_KEYS = {
  onKeyDown(event: KeyEvent): void {
    const items = [...event.currentTarget.querySelectorAll<HTMLElement>('[role="menuitem"]')];
    const at = items.indexOf(event.target as HTMLElement);
    const next = { ArrowDown: at + 1, ArrowUp: at - 1, Home: 0, End: -1 }[event.key];
    if (next === undefined) return;
    event.preventDefault();
    items.at(next % items.length)?.focus();
  },
};
