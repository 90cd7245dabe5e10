import type { ThemeChoice } from '@corkloom/core';
import { Appearance } from 'react-native';

/** Makes the keyboard and the system's pickers match. */
export function applySystemTheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
