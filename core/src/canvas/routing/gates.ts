import { HORIZONTAL, pointOn, VERTICAL, type Axis } from '../axes';
import { clamp, OUTWARD, rectBetween, sideMidpoint, type Point, type Side } from '../geometry';
import type { End, Pair } from './pair';
import type { Terrain } from './Terrain';
import { advanced, reversed } from './vectors';

/** Ends keep off a card's rounded corners where they can. */
const CORNER = 12;

/** A place along a side, and how far it may slide. */
export interface Slot {
  at: number;
  least: number;
  most: number;
}

/** A free stretch of one side, through which an arrow can leave or arrive. */
export interface Gate extends Slot {
  side: Side;
  /** Where the side lies on the other axis. */
  level: number;
  out: Point;
}

export interface Port extends Point {
  side: Side;
  out: Point;
}

export function axisAlong(side: Side): Axis {
  return side === 'top' || side === 'bottom' ? HORIZONTAL : VERTICAL;
}

export function runsClockwise(side: Side): boolean {
  return side === 'top' || side === 'right';
}

export function portOf({ side, out, at, level }: Gate): Port {
  const { x, y } = pointOn(axisAlong(side), at, level);
  return { x, y, side, out };
}

export function withSlot(
  { side, level, out }: Gate,
  at: number,
  least: number,
  most: number,
): Gate {
  return { side, level, out, at: clamp(at, least, most), least, most };
}

export function slidTo(gate: Gate, at: number): Gate {
  return withSlot(gate, at, gate.least, gate.most);
}

function wholeSide(pair: Pair, end: End, side: Side): Gate {
  const rect = pair[end];
  const { at, size, crossAt } = axisAlong(side);
  const middle = sideMidpoint(rect, side);
  return {
    side,
    level: middle[crossAt],
    out: rect === pair.outer ? reversed(OUTWARD[side]) : OUTWARD[side],
    at: middle[at],
    least: rect[at],
    most: rect[at] + rect[size],
  };
}

function partOf(whole: Gate, start: number, stop: number): Gate {
  const corner = Math.min(CORNER, (whole.most - whole.least) / 4);
  const least = clamp(whole.least + corner, start, stop);
  const most = clamp(whole.most - corner, start, stop);
  return withSlot(whole, (least + most) / 2, least, most);
}

/** The side as if no card stood before it. */
export function openGate(pair: Pair, end: End, side: Side): Gate {
  const whole = wholeSide(pair, end, side);
  return partOf(whole, whole.least, whole.most);
}

/** The parts of a side that no card stands close before. A direct line does not mind its own target. */
export function freeGates(terrain: Terrain, end: End, side: Side, isDirect = false): Gate[] {
  const { pair, clearance } = terrain;
  const whole = wholeSide(pair, end, side);
  const axis = axisAlong(side);
  const porch = rectBetween(
    pointOn(axis, whole.least - clearance, whole.level),
    advanced(pointOn(axis, whole.most + clearance, whole.level), whole.out, 2 * clearance),
  );
  const blockers = terrain
    .within(porch)
    .filter(card => !(isDirect && terrain.isOwn(card)))
    .sort((a, b) => a[axis.at] - b[axis.at]);

  const gates: Gate[] = [];
  let start = whole.least;
  for (const card of blockers) {
    const stop = card[axis.at] - clearance;
    if (stop >= start) gates.push(partOf(whole, start, stop));
    start = Math.max(start, card[axis.at] + card[axis.size] + clearance);
  }
  if (start <= whole.most) gates.push(partOf(whole, start, whole.most));
  return gates;
}
