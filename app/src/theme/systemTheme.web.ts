import type { ThemeChoice } from '@corkloom/core';

/** Makes the page's ground, scroll bars and the browser's pickers match. */
export function applySystemTheme(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
}
