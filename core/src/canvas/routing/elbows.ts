import { HORIZONTAL, pointOn, VERTICAL, type Axis } from '../axes';
import { clamp, rectBetween, type Point } from '../geometry';
import type { Gate, Port, Slot } from './gates';
import { LEAST_GAP, type Both } from './pair';
import type { Terrain } from './Terrain';
import { advanced, aheadBy, dot, toEighths } from './vectors';

/** How far from a card a run likes to be: room for a corner and a head. */
const BERTH = 24;
const LANE_ROOM = { between: 72, atEnd: 8 };
const LANE_MARGIN = { card: 6, turn: 14 };

/** One straight piece of an elbow. It lies along `axis`, and its slot is across it. */
export interface Run extends Slot {
  axis: Axis;
  start: number;
  stop: number;
  /** Which way the line turns off at each end: -1, 1, or 0 where it ends. */
  startTurn: number;
  stopTurn: number;
}

/** Drops the points at which a line does not turn. */
export function cornersOnly(points: readonly Point[]): Point[] {
  const corners: Point[] = [];
  for (const { x, y } of points) {
    const a = corners[corners.length - 2];
    const b = corners[corners.length - 1];
    if (a && b && ((a.x === b.x && b.x === x) || (a.y === b.y && b.y === y))) corners.pop();
    corners.push({ x, y });
  }
  return corners;
}

/** The elbow that joins two ports when nothing is in the way. */
export function plainElbow(from: Port, to: Port): Point[] {
  const gap = aheadBy(from, from.out, to);
  const isOpposed = dot(from.out, to.out) < 0;
  if (dot(from.out, to.out) === 0 && Math.min(gap, aheadBy(to, to.out, from)) >= LEAST_GAP)
    return [from, advanced(from, from.out, gap), to];

  const lead = isOpposed && gap >= 0 ? toEighths(gap / 2) : BERTH;
  const a = advanced(from, from.out, lead);
  const b = advanced(to, to.out, isOpposed && gap >= 0 ? gap - lead : lead);
  const axis = from.out.x === 0 ? VERTICAL : HORIZONTAL;
  const { at, crossAt } = axis;

  const goesOnFirst =
    aheadBy(a, from.out, b) >= 0 && aheadBy(b, to.out, pointOn(axis, b[at], a[crossAt])) >= 0;
  const level = isOpposed
    ? toEighths((a[crossAt] + b[crossAt]) / 2)
    : (goesOnFirst ? a : b)[crossAt];
  const between = a[at] === b[at] ? [] : [pointOn(axis, a[at], level), pointOn(axis, b[at], level)];
  return cornersOnly([from, a, ...between, b, to]);
}

function axisOf(corners: readonly Point[], position: number): Axis {
  return corners[position]?.y === corners[position + 1]?.y ? HORIZONTAL : VERTICAL;
}

function slide(corners: Point[], position: number, axis: Axis, by: number): void {
  for (const at of [position, position + 1])
    corners[at] = advanced(corners[at] as Point, pointOn(axis, 0, 1), by);
}

/** The run that starts at a corner, with the room that it has within `reach` of where it lies. */
function runAt(
  corners: readonly Point[],
  position: number,
  terrain: Terrain,
  reach: number,
  margin = { card: 0, turn: 0 },
): Run {
  const axis = axisOf(corners, position);
  const around = [-1, 0, 1, 2].map(step => corners[position + step]);
  if ((around[1] as Point)[axis.at] > (around[2] as Point)[axis.at]) around.reverse();
  const [before, a, b, after] = around as [Point | undefined, Point, Point, Point | undefined];
  const at = a[axis.crossAt];
  const run = {
    axis,
    at,
    least: at - reach,
    most: at + reach,
    start: a[axis.at],
    stop: b[axis.at],
    startTurn: Math.sign((before ?? a)[axis.crossAt] - at),
    stopTurn: Math.sign((after ?? b)[axis.crossAt] - at),
  };

  const keepFrom = (wall: number, by: number): void => {
    if (wall < at) run.least = clamp(wall + by, run.least, at);
    else run.most = clamp(wall - by, at, run.most);
  };
  const overhang = terrain.clearance / 2;
  const swept = rectBetween(
    pointOn(axis, run.start - (before ? overhang : 0), run.least - margin.card),
    pointOn(axis, run.stop + (after ? overhang : 0), run.most + margin.card),
  );
  if (before) keepFrom(before[axis.crossAt], margin.turn);
  if (after) keepFrom(after[axis.crossAt], margin.turn);
  for (const card of terrain.within(swept))
    keepFrom(
      card[axis.crossAt] + (card[axis.crossAt] < at ? card[axis.crossSize] : 0),
      margin.card,
    );
  return run;
}

/** A way hugs the cards. This moves a step to the halfway point, and every run clear of the cards. */
export function centred(way: readonly Point[], terrain: Terrain): Point[] {
  const corners = way.slice();
  for (let position = 1; position < corners.length - 2; position++) {
    const axis = axisOf(corners, position);
    const levelAt = (step: number): number => (corners[position + step] as Point)[axis.crossAt];
    const at = levelAt(0);
    const isStep = levelAt(-1) < at === at < levelAt(2);
    const wish = isStep ? (levelAt(-1) + levelAt(2)) / 2 : at;
    const { least, most } = runAt(corners, position, terrain, Math.abs(wish - at) + 2 * BERTH);
    const berth = Math.min(BERTH, (most - least) / 2);
    slide(corners, position, axis, clamp(wish, least + berth, most - berth) - at);
  }
  return corners;
}

/** The first and last run can move only as far as their gates allow. */
export function runsOf(corners: readonly Point[], gates: Both<Gate>, terrain: Terrain): Run[] {
  const runs = corners.slice(1).map((_, position) => {
    const isAtEnd = position === 0 || position === corners.length - 2;
    return runAt(
      corners,
      position,
      terrain,
      isAtEnd ? LANE_ROOM.atEnd : LANE_ROOM.between,
      LANE_MARGIN,
    );
  });
  for (const [run, gate] of [
    [runs[0], gates.from],
    [runs[runs.length - 1], gates.to],
  ] as [Run, Gate][]) {
    run.least = clamp(gate.least, run.least, run.at);
    run.most = clamp(gate.most, run.at, run.most);
  }
  return runs;
}

/** Moves each run sideways into its lane. */
export function shifted(corners: readonly Point[], shifts: readonly number[]): Point[] {
  const moved = corners.slice();
  shifts.forEach((by, position) => slide(moved, position, axisOf(corners, position), by));
  return moved;
}
