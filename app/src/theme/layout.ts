import type { Rect } from '@corkloom/core';
import type { ViewStyle } from 'react-native';

export const TOUCH_TARGET = 44;
export const PAGE_MARGIN = 16;
export const READING_WIDTH = 720;
export const SIDEBAR_WIDTH = 300;
/** Below the top inset: the margin, the row of circles, and the gap under it. */
export const HEADER_HEIGHT = 76;
/** Left free at the end of a list that has controls floating over it. */
export const FLOATING_CLEARANCE = 100;

/** Places an absolute view on a surface that never mirrors, such as the canvas. */
export function placedAt({ x, y, w, h }: Rect): ViewStyle {
  return { left: x, top: y, width: w, height: h };
}
