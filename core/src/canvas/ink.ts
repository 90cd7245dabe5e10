import simplify from 'simplify-js';
import { CAPS } from '../caps';
import type { StrokeFields } from '../records/stroke';
import {
  boundsOf,
  containsPoint,
  distanceToLine,
  inflate,
  type Point,
  type Rect,
} from './geometry';

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** Drops the points that do not change the line by more than `tolerance`, and more if it is too long to store. */
export function simplifyStroke(points: Point[], tolerance: number): StrokeFields['points'] {
  const kept = simplify(points, tolerance, true);
  return kept.length > CAPS.strokePoints
    ? simplifyStroke(kept, tolerance * 2)
    : kept.map(({ x, y }) => [tenths(x), tenths(y)]);
}

/** How far from a point its rounding may begin. Without a bound, a drawn box would come out as a blob. */
const ROUNDING_REACH = 10;

function toward(from: Point, to: Point): string {
  const share = Math.min(0.5, ROUNDING_REACH / (Math.hypot(to.x - from.x, to.y - from.y) || 1));
  return `${tenths(from.x + (to.x - from.x) * share)} ${tenths(from.y + (to.y - from.y) * share)}`;
}

/** An SVG path that runs smoothly by the points. One point gives a dot. */
export function smoothPath(points: readonly Point[]): string {
  return points
    .map((point, position) => {
      const [before, after] = [points[position - 1], points[position + 1]];
      const here = `${tenths(point.x)} ${tenths(point.y)}`;
      if (!before) return after ? `M${here}` : `M${here}h0.01`;
      return after ? `L${toward(point, before)}Q${here} ${toward(point, after)}` : `L${here}`;
    })
    .join('');
}

export interface StrokeShape {
  path: string;
  bounds: Rect;
}

const shapes = new WeakMap<StrokeFields['points'], StrokeShape>();

export function strokeShape({ points: pairs, width }: StrokeFields): StrokeShape {
  let shape = shapes.get(pairs);
  if (!shape) {
    const points = pairs.map(([x, y]) => ({ x, y, w: 0, h: 0 }));
    shape = {
      path: smoothPath(points),
      bounds: inflate(boundsOf(points) as Rect, width / 2),
    };
    shapes.set(pairs, shape);
  }
  return shape;
}

export function strokeTouches(stroke: StrokeFields, point: Point, reach: number): boolean {
  if (!containsPoint(inflate(strokeShape(stroke).bounds, reach), point)) return false;
  const points = stroke.points.map(([x, y]) => ({ x, y }));
  return distanceToLine(point, points) <= reach + stroke.width / 2;
}
