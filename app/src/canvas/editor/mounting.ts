import { containsRect, inflate, type Rect } from '@corkloom/core';

export type Motion = 'rest' | 'pan' | 'zoom';

/** What is mounted, and how finely. It changes far less often than the view. */
export interface Mounted {
  area: Rect;
  /** The zoom for which it is drawn. Only in the middle of a zoom does that differ from the view's. */
  scale: number;
  /** The scale rounded down to a power of √2, and at most 1. */
  detail: number;
}

interface Sight {
  visible: Rect;
  zoom: number;
  motion: Motion;
  isZoomingOut: boolean;
}

/** Below this, a card's text is under five pixels high and cannot be read. */
export const UNREADABLE_DETAIL = 0.3;

/** On screen. */
const MARGIN = 280;
/** A zoom draws for this much further on, so that one drawing serves it for longer. */
const LEAD = 4 / 3;
/** How far a zoom may shrink or stretch a drawing. */
const STRETCH = { least: 0.5, most: 1.7 };

/** What the view needs mounted. That is `now`, for as long as it will do. */
export function mountedFor(now: Mounted | null, sight: Sight): Mounted {
  const { visible, zoom, motion, isZoomingOut } = sight;
  const around = inflate(visible, MARGIN / zoom);
  if (!now || motion === 'rest') {
    const wanted = drawnFor(zoom, around);
    if (
      now?.detail !== wanted.detail ||
      !containsRect(now.area, inflate(visible, MARGIN / zoom / 2))
    )
      return wanted;
    return now.scale === zoom ? now : { ...now, scale: zoom };
  }

  const isCovered = containsRect(now.area, visible);
  if (zoom < now.scale * STRETCH.least || (isZoomingOut && !isCovered))
    return drawnFor(zoom / LEAD, doubled(visible));
  const hasBecomeReadable =
    now.detail < UNREADABLE_DETAIL && detailAt(zoom / LEAD) > UNREADABLE_DETAIL;
  if (zoom > now.scale * STRETCH.most || hasBecomeReadable) return drawnFor(zoom * LEAD, visible);
  return isCovered ? now : { ...now, area: around };
}

function drawnFor(scale: number, area: Rect): Mounted {
  return { area, scale, detail: detailAt(scale) };
}

function detailAt(scale: number): number {
  return Math.min(1, 2 ** (Math.floor(2 * Math.log2(scale) + 1e-6) / 2));
}

function doubled({ x, y, w, h }: Rect): Rect {
  return { x: x - w / 2, y: y - h / 2, w: w * 2, h: h * 2 };
}
