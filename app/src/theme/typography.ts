import { StyleSheet, type TextStyle } from 'react-native';
import { FONTS } from './fonts';

function sans(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
): TextStyle {
  return { fontFamily: FONTS.sans, fontSize, lineHeight, fontWeight };
}

export const TYPE = StyleSheet.create({
  wordmark: {
    fontFamily: FONTS.serif,
    fontSize: 28,
    lineHeight: 38,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  display: sans(28, 36, '700'),
  title: sans(18, 26, '700'),
  heading: sans(16, 22, '600'),
  body: sans(16, 22, '400'),
  label: sans(14, 20, '600'),
  small: sans(14, 20, '400'),
  caption: sans(13, 18, '400'),
  captionStrong: sans(13, 18, '600'),
  tiny: sans(12, 16, '500'),
  badge: sans(11, 16, '600'),
});

export type TypeName = keyof typeof TYPE;
