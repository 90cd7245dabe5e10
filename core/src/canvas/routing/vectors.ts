import type { Point, Rect } from '../geometry';

/** Not `Math.hypot`: engines round it differently, and every device must break a tie the same way. */
export function lengthOf(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

export function lengthBetween(a: Point, b: Point): number {
  return lengthOf(b.x - a.x, b.y - a.y);
}

export function headingOf(from: Point, to: Point, otherwise: Point): Point {
  const length = lengthBetween(from, to);
  return length === 0 ? otherwise : { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function advanced(from: Point, heading: Point, by: number): Point {
  return { x: from.x + heading.x * by, y: from.y + heading.y * by };
}

export function reversed({ x, y }: Point): Point {
  return { x: 0 - x, y: 0 - y };
}

export function dot(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

/** How far `to` lies in front of someone who stands at `from`. */
export function aheadBy(from: Point, heading: Point, to: Point): number {
  return (to.x - from.x) * heading.x + (to.y - from.y) * heading.y;
}

export function asideBy(from: Point, heading: Point, to: Point): number {
  return Math.abs((to.x - from.x) * heading.y - (to.y - from.y) * heading.x);
}

/** Sums of eighths are exact, so a group has the very same routes wherever it is moved. */
export function toEighths(value: number): number {
  return Math.round(value * 8) / 8 + 0;
}

export function boundsOfPoints(points: readonly Point[]): Rect {
  let x = Infinity;
  let y = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const point of points) {
    x = Math.min(x, point.x);
    y = Math.min(y, point.y);
    right = Math.max(right, point.x);
    bottom = Math.max(bottom, point.y);
  }
  return { x, y, w: right - x, h: bottom - y };
}

/** The share of the way from `a` to `b` at which it comes within `margin` of `rect`, or Infinity. */
export function entryInto(rect: Rect, margin: number, a: Point, b: Point): number {
  const left = rect.x - margin - a.x;
  const right = rect.x + rect.w + margin - a.x;
  const dx = b.x - a.x;
  if (Math.max(0, dx) <= left || Math.min(0, dx) >= right) return Infinity;
  const top = rect.y - margin - a.y;
  const bottom = rect.y + rect.h + margin - a.y;
  const dy = b.y - a.y;
  if (Math.max(0, dy) <= top || Math.min(0, dy) >= bottom) return Infinity;

  const enters = Math.max(
    0,
    dx && (dx > 0 ? left : right) / dx,
    dy && (dy > 0 ? top : bottom) / dy,
  );
  const leaves = Math.min(
    dx ? (dx > 0 ? right : left) / dx : 1,
    dy ? (dy > 0 ? bottom : top) / dy : 1,
  );
  return enters < leaves ? enters : Infinity;
}

export function passesWithin(points: readonly Point[], margin: number, rect: Rect): boolean {
  for (let at = 1; at < points.length; at++) {
    if (entryInto(rect, margin, points[at - 1] as Point, points[at] as Point) < Infinity)
      return true;
  }
  return false;
}
