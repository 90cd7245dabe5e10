import { I18nManager, Platform } from 'react-native';

// A phone takes one family for each text, and restarts when its direction changes.
export const FONTS = {
  sans: I18nManager.isRTL ? 'IBM Plex Sans Arabic' : 'Inter',
  serif: 'Noto Serif',
  mono: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
};
