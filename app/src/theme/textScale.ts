import { createContext, useContext } from 'react';
import type { StyleProp, TextProps, TextStyle } from 'react-native';
import { chosenTextScale, scaledText } from './systemText';

/** How far text may grow with the size that the person chose for their phone or browser. */
export const TEXT_GROWTH = {
  /** In a picture, or on the canvas, where sizes are shared and there is a zoom. */
  none: 1,
  /** In what cannot scroll, such as a header, and for text that is large already. */
  slight: 1.3,
  full: 2,
};

export const TextGrowthContext = createContext(TEXT_GROWTH.full);

export type ScaledText = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Props for a text or a field in this style. */
export function useScaledText(style: StyleProp<TextStyle>, most = TEXT_GROWTH.full): ScaledText {
  return scaledText(style, Math.min(most, useContext(TextGrowthContext)));
}

/** Whether the text here has grown so far that what stands side by side must be stacked. */
export function useIsTextLarge(): boolean {
  return Math.min(chosenTextScale(), useContext(TextGrowthContext)) > TEXT_GROWTH.slight;
}
