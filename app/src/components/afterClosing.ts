import { Platform } from 'react-native';

/**
 * Runs an action once the overlay that chose it has gone. Until then a browser would take the focus
 * back, and iOS would refuse to present anything else.
 */
export function afterClosing(action: () => void): void {
  setTimeout(action, Platform.OS === 'ios' ? 120 : 0);
}
