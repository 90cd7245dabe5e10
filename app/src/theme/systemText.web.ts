import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import type { ScaledText } from './textScale';

const USUAL_FONT_SIZE = 16;
const CHOSEN = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function chosenTextScale(): number {
  return CHOSEN;
}

/** Sizes in pixels ignore the browser's setting, so they are multiplied here as a phone would. */
export function scaledText(style: StyleProp<TextStyle>, most: number): ScaledText {
  const scale = Math.min(CHOSEN, most);
  if (scale <= 1) return { style };
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const grown = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { style: [style, grown] };
}
