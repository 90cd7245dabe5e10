import type { Size } from './geometry';

export const LABEL_WIDEST = 200;

const CHARACTER_WIDTH = 6.5;
const LINE_HEIGHT = 16;
const PADDING = { w: 20, h: 8 };

/** About how large an arrow's label is drawn. Nothing measures it, since viewing never does. */
export function labelSize(label: string): Size {
  const length = label.length * CHARACTER_WIDTH;
  const lines = Math.max(1, Math.ceil(length / (LABEL_WIDEST - PADDING.w)));
  return { w: Math.min(LABEL_WIDEST, length + PADDING.w), h: lines * LINE_HEIGHT + PADDING.h };
}
