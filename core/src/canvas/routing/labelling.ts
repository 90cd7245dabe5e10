import { centredOn, inflate, type Point, type Rect } from '../geometry';
import { labelSize } from '../labels';
import { advanced, headingOf, lengthBetween, toEighths } from './vectors';

const MARGIN = 2;
const HEAD = { w: 20, h: 20 };
/** A label is tried at this many places on each side of the middle. */
const TRIES = 20;
const FURTHEST_SHARE = 0.38;

function pointAlong(points: readonly Point[], lengths: readonly number[], distance: number): Point {
  let left = distance;
  let at = 0;
  while (at < lengths.length - 1 && left > (lengths[at] as number)) left -= lengths[at++] as number;
  const from = points[at] as Point;
  const { x, y } = advanced(from, headingOf(from, points[at + 1] as Point, { x: 0, y: 0 }), left);
  return { x: toEighths(x), y: toEighths(y) };
}

function sharedArea(a: Rect, b: Rect): number {
  const w = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const h = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return Math.max(0, w) * Math.max(0, h);
}

/** The place nearest the middle of a line at which a label covers least of solids, heads and `taken`. */
export function labelPlace(
  points: readonly Point[],
  label: string | null,
  solidsIn: (area: Rect) => Rect[],
  taken: readonly Rect[],
): Point {
  const lengths = points.slice(1).map((point, at) => lengthBetween(points[at] as Point, point));
  const whole = lengths.reduce((sum, length) => sum + length, 0);
  let best = pointAlong(points, lengths, whole / 2);
  if (!label) return best;

  const size = labelSize(label);
  const heads = [points[0], points[points.length - 1]].map(end => centredOn(end as Point, HEAD));
  let leastCovered = Infinity;
  for (let attempt = 0; attempt <= 2 * TRIES && leastCovered > 0; attempt++) {
    const offset = (Math.ceil(attempt / 2) / TRIES) * FURTHEST_SHARE * (attempt % 2 ? -1 : 1);
    const place = pointAlong(points, lengths, whole * (0.5 + offset));
    const box = inflate(centredOn(place, size), MARGIN);
    const covered = taken
      .concat(heads, solidsIn(box))
      .reduce((sum, rect) => sum + sharedArea(box, rect), 0);
    if (covered >= leastCovered) continue;
    leastCovered = covered;
    best = place;
  }
  return best;
}
