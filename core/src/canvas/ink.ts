import simplify from 'simplify-js';
import { CAPS } from '../caps';
import type { StrokeFields } from '../records/stroke';
import {
  boundsOf,
  containsPoint,
  distance,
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
const ROUGH_TOLERANCE = 2;

function toward(from: Point, to: Point): string {
  const share = Math.min(0.5, ROUNDING_REACH / (distance(from, to) || 1));
  return `${tenths(from.x + (to.x - from.x) * share)} ${tenths(from.y + (to.y - from.y) * share)}`;
}

/** An SVG path that runs smoothly by the points. One point gives a dot. */
export function smoothPath(points: readonly Point[]): string {
  return points
    .map((point, position) => {
      const [before, after] = [points[position - 1], points[position + 1]];
      const here = `${tenths(point.x)} ${tenths(point.y)}`;
      if (!before) return after ? `M${here}` : `M${here}h0.01`;
      if (!after) return `L${here}`;
      // Between near points one rounding ends where the next begins.
      const straight =
        distance(point, before) > 2 * ROUNDING_REACH || position === 1
          ? `L${toward(point, before)}`
          : '';
      return `${straight}Q${here} ${toward(point, after)}`;
    })
    .join('');
}

/** A stroke never changes, so each thing that follows from it is worked out once. */
function oncePerStroke<Value>(
  make: (points: Rect[], width: number) => Value,
): (stroke: StrokeFields) => Value {
  const made = new WeakMap<StrokeFields['points'], Value>();
  return ({ points, width }) => {
    if (!made.has(points))
      made.set(
        points,
        make(
          points.map(([x, y]) => ({ x, y, w: 0, h: 0 })),
          width,
        ),
      );
    return made.get(points) as Value;
  };
}

export const strokeBounds = oncePerStroke((points, width) =>
  inflate(boundsOf(points) as Rect, width / 2),
);
export const strokePath = oncePerStroke(smoothPath);

/** Within a few units of the true line, which from far out looks the same and is much quicker to paint. */
export const roughStrokePath = oncePerStroke(
  points =>
    `M${simplify(points, ROUGH_TOLERANCE, true)
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}h0.01`,
);

export function strokeTouches(stroke: StrokeFields, point: Point, reach: number): boolean {
  if (!containsPoint(inflate(strokeBounds(stroke), reach), point)) return false;
  const points = stroke.points.map(([x, y]) => ({ x, y }));
  return distanceToLine(point, points) <= reach + stroke.width / 2;
}
