import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

interface GlyphProps extends TextProps {
  name: keyof typeof GLYPHS;
  size: number;
  color: string;
}

/** The library's own component would bring all of React Native into the web bundle. */
export function MaterialDesignIcons({
  name,
  size,
  color,
  style,
  ...props
}: GlyphProps): ReactElement {
  return (
    <Text {...props} style={[styles.glyph, { fontSize: size, color }, style]}>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: 'MaterialDesignIcons',
    fontWeight: 'normal',
    fontStyle: 'normal',
    userSelect: 'none',
  },
});
