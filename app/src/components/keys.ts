import type { ViewProps } from 'react-native';

// A phone's system moves the focus and presses controls for an attached keyboard.
export const SPACE_PRESSES: ViewProps = {};
export const MENU_KEYS: ViewProps = {};
export const CALENDAR_KEYS: ViewProps = {};
export const SKIPPED_BY_TAB: ViewProps = {};
