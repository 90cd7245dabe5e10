import { clamp, type Point } from '../geometry';
import type { Port } from './gates';
import { advanced, aheadBy, dot, lengthBetween } from './vectors';

const LEAST_LOOP_HANDLE = 44;

export type Cubic = [Point, Point, Point, Point];

/** Straight pieces that stay within about a unit of the curve. */
export function flattened([a, p, q, b]: Cubic): Point[] {
  const bow = (before: Point, middle: Point, after: Point): number =>
    Math.abs(before.x - 2 * middle.x + after.x) + Math.abs(before.y - 2 * middle.y + after.y);
  const count = clamp(Math.ceil(Math.sqrt(Math.max(bow(a, p, q), bow(p, q, b)) * 0.75)), 2, 64);
  const points = [a];
  for (let step = 1; step < count; step++) {
    const t = step / count;
    const s = 1 - t;
    points.push({
      x: s * s * (s * a.x + 3 * t * p.x) + t * t * (3 * s * q.x + t * b.x),
      y: s * s * (s * a.y + 3 * t * p.y) + t * t * (3 * s * q.y + t * b.y),
    });
  }
  points.push(b);
  return points;
}

/** How far a curve of this length swings out to turn. A long one swings less for its size. */
export function swingOf(length: number): number {
  return Math.min(0.6 * length, 4 * Math.sqrt(length));
}

/** The one curve that joins two ports when nothing is in the way. It starts `lead` outside each. */
export function plainCurve(from: Port, to: Port, lead: number, isLoop: boolean): Cubic {
  const turn = dot(from.out, to.out);
  const gap = aheadBy(from, from.out, to);
  const isFacing = turn < 0 && gap >= 0;
  const straight = isFacing ? Math.min(lead, gap / 3) : lead;
  const a = advanced(from, from.out, straight);
  const b = advanced(to, to.out, straight);
  const length = lengthBetween(a, b);
  const swing = swingOf(length);

  const reachFor = (ahead: number): number => {
    if (isLoop) return Math.max(LEAST_LOOP_HANDLE, 1.2 * length);
    if (isFacing) return clamp(swing, ahead * 0.5, ahead * 0.8);
    return turn > 0 ? swing + Math.max(0, ahead) * 0.7 : Math.max(swing, ahead * 0.6);
  };
  return [
    a,
    advanced(a, from.out, reachFor(aheadBy(a, from.out, b))),
    advanced(b, to.out, reachFor(aheadBy(b, to.out, a))),
    b,
  ];
}
