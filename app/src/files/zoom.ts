import { clamp, type Point, type Size } from '@corkloom/core';

/** A picture's shift from the middle of its frame, and its scale, where 1 just fits. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED: Zoom = { x: 0, y: 0, scale: 1 };
const MOST_SCALE = 8;

/** Scales about a point, given from the frame's middle, so that what is under it stays there. */
export function scaledAbout(zoom: Zoom, factor: number, { x, y }: Point): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MOST_SCALE);
  const growth = scale / zoom.scale;
  return { scale, x: x + (zoom.x - x) * growth, y: y + (zoom.y - y) * growth };
}

/** Lets the picture move only as far as it overhangs its frame. */
export function keptInFrame({ x, y, scale }: Zoom, frame: Size, aspectRatio: number): Zoom {
  const width = Math.min(frame.w, frame.h * aspectRatio) * scale;
  const spareX = Math.max(0, width - frame.w) / 2;
  const spareY = Math.max(0, width / aspectRatio - frame.h) / 2;
  return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
}
