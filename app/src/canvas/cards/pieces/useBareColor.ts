import type { TextStyle } from 'react-native';
import { tintOf, useTheme } from '../../../theme/theme';

/** A card without a frame shows its colour in its words. */
export function useBareColor(color: string | null): TextStyle | undefined {
  const theme = useTheme();
  return color ? { color: tintOf(theme, color).strong } : undefined;
}
