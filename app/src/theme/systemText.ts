import { PixelRatio, type StyleProp, type TextStyle } from 'react-native';
import type { ScaledText } from './textScale';

export function chosenTextScale(): number {
  return PixelRatio.getFontScale();
}

export function scaledText(style: StyleProp<TextStyle>, most: number): ScaledText {
  return { style, allowFontScaling: most > 1, maxFontSizeMultiplier: most };
}
