import { inflate, type Point } from '../geometry';
import { flattened, swingOf, type Cubic } from './curves';
import type { Way, Waypoint } from './search';
import type { Terrain } from './Terrain';
import { advanced, aheadBy, asideBy, dot, headingOf, lengthBetween, reversed } from './vectors';

/** How much wider than it must a curve takes a corner, where there is room. */
const SLACK = 16;
const SLACK_STEP = 2;
const SWINGING_ROOM = 80;

/** Shares of their natural length for a curve's two handles, best first. */
type Tensions = readonly (readonly [number, number])[];
// prettier-ignore
const EASY: Tensions = [
  [1, 1], [1.15, 0.85], [0.85, 1.15], [0.8, 0.8], [1.2, 1.2], [1.35, 0.65], [0.65, 1.35], [1.45, 1.45],
];
// prettier-ignore
const ANY: Tensions = [
  ...EASY, [0.6, 0.6], [1, 0.4], [0.4, 1], [0.4, 0.4], [0.7, 0.2], [0.2, 0.7], [0.25, 0.25], [0.12, 0.12],
];

/** One sweep is not tried past more corners than this. */
const MOST_SKIPPED = 4;

/** A point that the curve passes through. Its position on the way may lie between two corners. */
interface Knot {
  position: number;
  at: Point;
  heading: Point;
  /** Keeps the top of an arch as broad as the card under it. */
  leastHandle?: number;
}

/** Moves each turning point off its corner, but no further than the middle of a gap. */
function slackened(way: readonly Waypoint[], terrain: Terrain): Point[] {
  const points: Point[] = way.slice();
  way.forEach((corner, at) => {
    for (let slack = SLACK; corner.away && slack > 0; slack -= SLACK_STEP) {
      const { x, y } = advanced(corner, corner.away, slack);
      const room = inflate({ x, y, w: 0, h: 0 }, terrain.clearance + slack - 1);
      const around = [points[at - 1], { x, y }, points[at + 1]] as Point[];
      if (terrain.within(room).length > 0 || !terrain.isClear(around, terrain.clearance * 0.9))
        continue;
      points[at] = { x, y };
      return;
    }
  });
  return points;
}

/** A heading at `b` between those of the two stretches, and nearer that of the shorter. */
function headingThrough(a: Point, b: Point, c: Point): Point {
  const arriving = headingOf(a, b, { x: 1, y: 0 });
  const leaving = headingOf(b, c, arriving);
  const ahead = advanced(
    advanced(b, arriving, Math.sqrt(lengthBetween(b, c))),
    leaving,
    Math.sqrt(lengthBetween(a, b)),
  );
  return headingOf(b, ahead, leaving);
}

function curveBetween(start: Knot, stop: Knot, leaving: number, arriving: number): Cubic {
  return [
    start.at,
    advanced(start.at, start.heading, leaving),
    advanced(stop.at, stop.heading, -arriving),
    stop.at,
  ];
}

/** The handle of a circular arc, held back where a long one would swing far out. */
function handleFor({ heading, leastHandle = 0 }: Knot, a: Point, b: Point): number {
  const length = lengthBetween(a, b);
  const roundness = 2 / (3 * (1 + Math.max(0, dot(heading, headingOf(a, b, heading)))));
  const restraint = (0.8 * swingOf(length)) / (asideBy(a, heading, b) || 1);
  return Math.max(leastHandle, length * Math.min(roundness, restraint));
}

function handlesBetween(start: Knot, stop: Knot): [number, number] {
  const [a, b] = [start.at, stop.at];
  const leanOf = ({ heading }: Knot): number => (b.x - a.x) * heading.y - (b.y - a.y) * heading.x;
  // An S with long handles would curl back on itself.
  const longest = leanOf(start) * leanOf(stop) > 0 ? lengthBetween(a, b) * 0.38 : Infinity;
  return [Math.min(longest, handleFor(start, a, b)), Math.min(longest, handleFor(stop, a, b))];
}

class Sweep {
  constructor(
    private readonly points: readonly Point[],
    private readonly terrain: Terrain,
  ) {}

  /** One curve if it stays off the cards, else an arch of two, else a split at the furthest corner. */
  between(start: Knot, stop: Knot, plain?: Cubic): Cubic[] {
    const skipped = this.points.slice(start.position + 1, stop.position);
    if (skipped.length === 0) {
      // Handles this short cannot stray out of the room that the way itself has.
      const short = Math.min(this.terrain.clearance * 0.8, lengthBetween(start.at, stop.at) / 3);
      return [this.clearCurve(start, stop, ANY, plain) ?? curveBetween(start, stop, short, short)];
    }
    const isShort = skipped.length <= MOST_SKIPPED;
    const single = isShort && this.clearCurve(start, stop, EASY, plain);
    if (single) return [single];

    const chord = headingOf(start.at, stop.at, start.heading);
    const offsets = skipped.map(point => asideBy(start.at, chord, point));
    const position = start.position + 1 + offsets.indexOf(Math.max(...offsets));
    for (const crown of isShort ? this.crownsNear(position, start, stop) : []) {
      const rise = this.clearCurve(start, crown, EASY);
      const fall = rise && this.clearCurve(crown, stop, EASY);
      if (fall) return [rise, fall];
    }
    return this.splitAt(position, start, stop);
  }

  /** A curve has no room to swing in a narrow gap, so it runs straight there and turns outside. */
  private splitAt(position: number, start: Knot, stop: Knot): Cubic[] {
    const [before, at, after] = this.points.slice(position - 1) as [Point, Point, Point];
    const arriving = headingOf(before, at, start.heading);
    const leaving = headingOf(at, after, arriving);
    const outward = Math.sign(arriving.x * leaving.y - arriving.y * leaving.x) * SLACK;
    const isNarrow = (other: Point, { x, y }: Point): boolean => {
      const outside = [other, at].map(point => advanced(point, { x: y, y: -x }, outward));
      return !this.terrain.isClear(outside, this.terrain.clearance * 0.6);
    };
    const comesFromGap = isNarrow(before, arriving);
    const goesIntoGap = isNarrow(after, leaving);

    const canSwing = (other: Point, isInGap: boolean): boolean =>
      !isInGap && lengthBetween(at, other) > SWINGING_ROOM;
    if (
      (comesFromGap || goesIntoGap) &&
      !canSwing(before, comesFromGap) &&
      !canSwing(after, goesIntoGap)
    ) {
      const radius = Math.min(
        this.terrain.clearance * 2,
        lengthBetween(before, at) * 0.45,
        lengthBetween(at, after) * 0.45,
      );
      const first = { position, at: advanced(at, arriving, -radius), heading: arriving };
      const second = { position, at: advanced(at, leaving, radius), heading: leaving };
      const bend = curveBetween(first, second, radius * 0.6, radius * 0.6);
      return [...this.between(start, first), bend, ...this.between(second, stop)];
    }
    const heading = comesFromGap
      ? arriving
      : goesIntoGap
        ? leaving
        : headingThrough(before, at, after);
    const corner = { position, at, heading };
    return [...this.between(start, corner), ...this.between(corner, stop)];
  }

  /** Where the top of an arch could be: over the middle of a card's side, or at its corner. */
  private crownsNear(position: number, start: Knot, stop: Knot): Knot[] {
    const at = this.points[position] as Point;
    const overSides = [position - 1, position]
      .filter(first => first > start.position && first + 1 < stop.position)
      .flatMap(first => {
        const [before, a, b, after] = this.points.slice(first - 1) as [Point, Point, Point, Point];
        const heading = headingOf(a, b, start.heading);
        const normal = { x: -heading.y, y: heading.x };
        if (aheadBy(before, normal, a) * aheadBy(after, normal, b) < 0) return [];
        const length = lengthBetween(a, b);
        return {
          position: first + 0.5,
          at: advanced(a, heading, length / 2),
          heading,
          leastHandle: length * 0.7,
        };
      });
    return [...overSides, { position, at, heading: headingThrough(start.at, at, stop.at) }];
  }

  private clearCurve(
    start: Knot,
    stop: Knot,
    tensions: Tensions,
    plain?: Cubic,
  ): Cubic | undefined {
    const [leaving, arriving] = plain
      ? [lengthBetween(plain[0], plain[1]), lengthBetween(plain[3], plain[2])]
      : handlesBetween(start, stop);
    const margin = this.terrain.clearance * (tensions === EASY ? 0.9 : 0.6);
    for (const tension of tensions) {
      const curve = curveBetween(start, stop, leaving * tension[0], arriving * tension[1]);
      if (this.terrain.isClear(flattened(curve), margin)) return curve;
    }
    return undefined;
  }
}

/** Turns a way into as few smooth curves as stay off the cards, as like the plain one as can be. */
export function sweepAlong(way: Way, plain: Cubic, terrain: Terrain): Cubic[] {
  const points = slackened(way.points, terrain);
  const knotAt = (position: number, heading: Point): Knot => ({
    position,
    at: points[position] as Point,
    heading,
  });
  return new Sweep(points, terrain).between(
    knotAt(0, way.gates.from.out),
    knotAt(points.length - 1, reversed(way.gates.to.out)),
    plain,
  );
}
