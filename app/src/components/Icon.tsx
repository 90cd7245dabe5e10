import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDirection } from '../i18n/direction';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { MaterialDesignIcons } from './glyphs';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from the palette, in place of a named one. */
  tint?: string;
}

const DIRECTIONAL =
  /^(chevron-(double-)?(left|right)|arrow-(left|right)$|undo|redo|logout|send|format-list|subdirectory)/;

export function Icon({ name, size = 22, color = 'softText', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
