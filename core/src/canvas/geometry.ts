export interface Point {
  x: number;
  y: number;
}

export interface Size {
  w: number;
  h: number;
}

export interface Rect extends Point, Size {}

export const SIDES = ['top', 'right', 'bottom', 'left'] as const;
export type Side = (typeof SIDES)[number];

/** The direction that leads out of a rectangle through each side. */
export const OUTWARD: Record<Side, Point> = {
  top: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
};

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function rectOf({ x, y, w, h }: Rect): Rect {
  return { x, y, w, h };
}

export function centreOf(rect: Rect): Point {
  return { x: rect.x + rect.w / 2, y: rect.y + rect.h / 2 };
}

export function centredOn(centre: Point, { w, h }: Size): Rect {
  return { x: centre.x - w / 2, y: centre.y - h / 2, w, h };
}

export function sideMidpoint(rect: Rect, side: Side): Point {
  const { x, y } = OUTWARD[side];
  return { x: rect.x + (rect.w * (1 + x)) / 2, y: rect.y + (rect.h * (1 + y)) / 2 };
}

export function rectBetween(a: Point, b: Point): Rect {
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    w: Math.abs(a.x - b.x),
    h: Math.abs(a.y - b.y),
  };
}

export function inflate(rect: Rect, margin: number): Rect {
  return { x: rect.x - margin, y: rect.y - margin, w: rect.w + 2 * margin, h: rect.h + 2 * margin };
}

export function translate(rect: Rect, by: Point): Rect {
  return { x: rect.x + by.x, y: rect.y + by.y, w: rect.w, h: rect.h };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    containsPoint(outer, inner) &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}

export function overlaps(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

export function sameRect(a: Rect, b: Rect): boolean {
  return a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;
}

export function union(a: Rect, b: Rect): Rect {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return { x, y, w: Math.max(a.x + a.w, b.x + b.w) - x, h: Math.max(a.y + a.h, b.y + b.h) - y };
}

export function boundsOf(rects: readonly Rect[]): Rect | undefined {
  return rects[0] && rects.slice(1).reduce(union, rectOf(rects[0]));
}

/** A rectangle in the form that the spatial index takes. */
export function toBox({ x, y, w, h }: Rect): {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
} {
  return { minX: x, minY: y, maxX: x + w, maxY: y + h };
}

/** From a point to the nearest part of a line through `points`. */
export function distanceToLine(point: Point, points: readonly Point[]): number {
  return points.reduce((least, to, position) => {
    const from = points[position - 1] ?? to;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const share = clamp(
      ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1),
      0,
      1,
    );
    return Math.min(least, distance(point, { x: from.x + dx * share, y: from.y + dy * share }));
  }, Infinity);
}
