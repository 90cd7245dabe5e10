import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export interface BitmapProps {
  uri: string;
  label: string;
  fit: 'cover' | 'contain';
}

/** A local picture that fills its parent. */
export function Bitmap({ uri, label, fit }: BitmapProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      alt={label}
      resizeMode={fit}
      // Android would decode a whole picture no larger than the screen, which blurs it when zoomed.
      resizeMethod={fit === 'contain' ? 'scale' : 'resize'}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}
