import type { PaletteName } from '@corkloom/core';

export const LIGHT_COLORS = {
  page: '#f9fafb',
  plainPage: '#ffffff',
  drawer: '#ededef',
  drawerSelected: '#e1e1e4',
  card: '#ffffff',
  cardEdge: '#e5e7eb',
  well: '#f1f2f4',
  field: '#ffffff',
  text: '#111827',
  softText: '#374151',
  greyText: '#5f6673',
  line: '#dfe1e6',
  ink: '#0f172a',
  onInk: '#ffffff',
  red: '#c81e1e',
  redFill: '#fef2f2',
  redEdge: '#fecdd3',
  green: '#0a7b0a',
  blue: '#2563eb',
  onBlue: '#ffffff',
  hover: '#0f172a0d',
  pressed: '#0f172a1a',
  scrim: '#00000061',
  veil: '#ffffff99',
  dot: '#cfd1d7',
  arrow: '#868b96',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: '#101010',
  plainPage: '#101010',
  drawer: '#070708',
  drawerSelected: '#2c2c2e',
  card: '#1f1f1f',
  cardEdge: '#333336',
  well: '#2c2c2e',
  field: '#1c1c1e',
  text: '#f3f4f6',
  softText: '#d1d5db',
  greyText: '#9ca3af',
  line: '#3f3f46',
  ink: '#e2e8f0',
  onInk: '#0f172a',
  red: '#f87171',
  redFill: '#450a0a',
  redEdge: '#7f1d1d',
  green: '#4ade80',
  blue: '#60a5fa',
  onBlue: '#0f172a',
  hover: '#ffffff12',
  pressed: '#ffffff26',
  scrim: '#000000b8',
  veil: '#00000099',
  dot: '#303034',
  arrow: '#7d818b',
};

export interface Tint {
  fill: string;
  /** For text and edges on the fill. */
  strong: string;
}

export const LIGHT_PALETTE: Record<PaletteName, Tint> = {
  rose: { fill: '#ffe4e6', strong: '#b4233c' },
  peach: { fill: '#ffe6d1', strong: '#a1440b' },
  amber: { fill: '#fff3cd', strong: '#92540a' },
  mint: { fill: '#d9f5d6', strong: '#256f1f' },
  sky: { fill: '#e0ebff', strong: '#2a5fd6' },
  lilac: { fill: '#ece2fe', strong: '#6f34d4' },
};

export const DARK_PALETTE: Record<PaletteName, Tint> = {
  rose: { fill: '#3f1d25', strong: '#fb9aa8' },
  peach: { fill: '#412615', strong: '#fbab6e' },
  amber: { fill: '#3a3017', strong: '#e8b15c' },
  mint: { fill: '#1a321b', strong: '#7fd676' },
  sky: { fill: '#1a2945', strong: '#86b0ff' },
  lilac: { fill: '#2c2147', strong: '#bb9bff' },
};

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** `color` is six-digit hex. */
export function withAlpha(color: string, alpha: number): string {
  return color + toHexByte(alpha * 255);
}

/** Moves one six-digit hex colour toward another by `share`. */
export function blend(from: string, to: string, share: number): string {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  return `#${[1, 3, 5].map(at => toHexByte(channel(from, at) * (1 - share) + channel(to, at) * share)).join('')}`;
}
