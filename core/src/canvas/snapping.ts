import { HORIZONTAL, pointOn, VERTICAL, type Axis } from './axes';
import { translate, type Point, type Rect } from './geometry';

export interface Guide {
  /** A line through edges or centres, or the measure of one of several equal gaps. */
  kind: 'line' | 'gap';
  from: Point;
  to: Point;
}

export interface Snap {
  /** What to add to the moving rectangle's position. */
  nudge: Point;
  guides: Guide[];
}

interface Gap {
  start: number;
  size: number;
  across: number;
}

const SAME = 0.51;

/** Shares of the two sizes that can meet: edges meet edges, and centres meet centres. */
const MEETINGS = [
  { own: 0, theirs: 0 },
  { own: 0, theirs: 1 },
  { own: 0.5, theirs: 0.5 },
  { own: 1, theirs: 0 },
  { own: 1, theirs: 1 },
];

function marksWithin(
  reach: number,
  moving: Rect,
  other: Rect,
  { at, size }: Axis,
): { mark: number; offset: number }[] {
  const near = [];
  for (const { own, theirs } of MEETINGS) {
    const mark = other[at] + other[size] * theirs;
    const offset = mark - (moving[at] + moving[size] * own);
    if (Math.abs(offset) <= reach) near.push({ mark, offset });
  }
  return near;
}

function inLaneOf(moving: Rect, others: readonly Rect[], { crossAt, crossSize }: Axis): Rect[] {
  return others.filter(
    other =>
      other[crossAt] < moving[crossAt] + moving[crossSize] &&
      moving[crossAt] < other[crossAt] + other[crossSize],
  );
}

function gapsBetween(rects: Rect[], { at, size, crossAt, crossSize }: Axis): Gap[] {
  return rects
    .sort((a, b) => a[at] - b[at])
    .flatMap((rect, position) => {
      const start = rect[at] + rect[size];
      const next = rects[position + 1];
      if (!next || next[at] <= start) return [];
      const shared = [
        Math.max(rect[crossAt], next[crossAt]),
        Math.min(rect[crossAt] + rect[crossSize], next[crossAt] + next[crossSize]),
      ] as const;
      return { start, size: next[at] - start, across: (shared[0] + shared[1]) / 2 };
    });
}

function offsetsToEqualGaps(moving: Rect, others: readonly Rect[], axis: Axis): number[] {
  const { at, size } = axis;
  const lane = inLaneOf(moving, others, axis);
  const middle = moving[at] + moving[size] / 2;
  const before = Math.max(...lane.map(rect => rect[at] + rect[size]).filter(end => end <= middle));
  const after = Math.min(...lane.map(rect => rect[at]).filter(start => start >= middle));
  const repeats = gapsBetween(lane, axis).flatMap(gap => [
    before + gap.size,
    after - gap.size - moving[size],
  ]);
  return [(before + after - moving[size]) / 2, ...repeats]
    .filter(Number.isFinite)
    .map(start => start - moving[at]);
}

function nudgeAlong(moving: Rect, others: readonly Rect[], axis: Axis, reach: number): number {
  const toMarks = others.flatMap(other =>
    marksWithin(reach, moving, other, axis).map(({ offset }) => offset),
  );
  const offsets = [...toMarks, ...offsetsToEqualGaps(moving, others, axis)].filter(
    offset => Math.abs(offset) <= reach,
  );
  return offsets.reduce(
    (best, offset) => (Math.abs(offset) < Math.abs(best) ? offset : best),
    offsets[0] ?? 0,
  );
}

function lineGuides(placed: Rect, others: readonly Rect[], axis: Axis): Guide[] {
  const { crossAt, crossSize } = axis;
  const spans = new Map<number, [number, number]>();
  for (const other of others) {
    const met = marksWithin(SAME, placed, other, axis);
    // Between two of one size, the line through their centres says it all.
    for (const { mark } of met.length === 3 ? met.slice(1, 2) : met) {
      const [from, to] = spans.get(mark) ?? [placed[crossAt], placed[crossAt] + placed[crossSize]];
      spans.set(mark, [
        Math.min(from, other[crossAt]),
        Math.max(to, other[crossAt] + other[crossSize]),
      ]);
    }
  }
  return [...spans].map(([mark, [from, to]]) => ({
    kind: 'line',
    from: pointOn(axis, mark, from),
    to: pointOn(axis, mark, to),
  }));
}

function gapGuides(placed: Rect, others: readonly Rect[], axis: Axis): Guide[] {
  const gaps = gapsBetween([placed, ...inLaneOf(placed, others, axis)], axis);
  const [start, end] = [placed[axis.at], placed[axis.at] + placed[axis.size]];
  const own = gaps.filter(
    gap => Math.abs(gap.start - end) < SAME || Math.abs(gap.start + gap.size - start) < SAME,
  );
  const equals = own
    .map(({ size }) => gaps.filter(gap => Math.abs(gap.size - size) < SAME))
    .filter(alike => alike.length > 1);
  return [...new Set(equals.flat())].map(gap => ({
    kind: 'gap',
    from: pointOn(axis, gap.start, gap.across),
    to: pointOn(axis, gap.start + gap.size, gap.across),
  }));
}

/** Draws a rectangle to the edges, centres and equal gaps of others that lie within `reach`. */
export function snap(moving: Rect, others: readonly Rect[], reach: number): Snap {
  const nudge = {
    x: nudgeAlong(moving, others, HORIZONTAL, reach),
    y: nudgeAlong(moving, others, VERTICAL, reach),
  };
  const placed = translate(moving, nudge);
  const guides = [HORIZONTAL, VERTICAL].flatMap(axis => [
    ...lineGuides(placed, others, axis),
    ...gapGuides(placed, others, axis),
  ]);
  return { nudge, guides };
}
