import type { PaletteName } from '@corkloom/core';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  blend,
  DARK_COLORS,
  DARK_PALETTE,
  LIGHT_COLORS,
  LIGHT_PALETTE,
  withAlpha,
  type Colors,
  type Tint,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  palette: Record<PaletteName, Tint>;
  /** Values for `boxShadow`. */
  shadows: Record<'control' | 'card' | 'menu' | 'lifted', string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  palette: LIGHT_PALETTE,
  shadows: {
    control: '0 0 0 1px #0000000a, 0 1px 8px #00000014',
    card: '0 0 0 1px #0000000f, 0 1px 6px #0000000a',
    menu: '0 0 0 1px #0000000d, 0 6px 24px #00000021',
    lifted: '0 8px 18px #00000024',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  palette: DARK_PALETTE,
  shadows: {
    control: '0 0 0 1px #ffffff1f, 0 1px 8px #00000066',
    card: '0 0 0 1px #ffffff0d',
    menu: '0 0 0 1px #ffffff1f, 0 6px 24px #000000a6',
    lifted: '0 8px 18px #00000099',
  },
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A record's colour in this theme. A hex colour becomes a tint of itself, and null is grey. */
export function tintOf({ colors, palette }: Theme, color: string | null): Tint {
  if (!color) return { fill: colors.drawerSelected, strong: colors.softText };
  if (!color.startsWith('#')) return palette[color as PaletteName];
  return { fill: blend(colors.card, color, 0.16), strong: blend(colors.text, color, 0.35) };
}

/** For an arrow or a pen. A hex colour is drawn nearly as it is, moved toward the text's so that it shows. */
export function lineColor(theme: Theme, color: string): string {
  return color.startsWith('#')
    ? blend(theme.colors.text, color, 0.75)
    : tintOf(theme, color).strong;
}

export interface SectionLook {
  frame: { backgroundColor: string; borderColor: string };
  titleColor: string;
}

/** A folded section is solid, like a card. An open one lets the dots show through. */
export function sectionLook(theme: Theme, color: string | null, isFolded = false): SectionLook {
  const { fill, strong } = tintOf(theme, color);
  return {
    frame: {
      backgroundColor: isFolded ? fill : withAlpha(fill, 0.45),
      borderColor: withAlpha(strong, color ? 0.3 : 0.2),
    },
    titleColor: strong,
  };
}

/** Gives a hook for a stylesheet that is built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme) as T;
  };
}
