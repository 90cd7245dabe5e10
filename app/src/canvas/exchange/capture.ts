import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** In points. Each SVG layer of the picture is one bitmap of this size, times the screen's density. */
export const LONGEST_PICTURE_SIDE = 1_024;

/** A view as a PNG, in base 64. */
export function capture(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'base64' });
}
