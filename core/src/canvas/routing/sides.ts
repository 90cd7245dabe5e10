import { centreOf, clamp, OUTWARD, sideMidpoint, SIDES, type Side } from '../geometry';
import { axisAlong, runsClockwise, slidTo, type Gate } from './gates';
import { sideToward, type Both, type End, type Pair } from './pair';
import { aheadBy, dot } from './vectors';

/** Ends that are out of line by no more than this slide into line. */
const JOG = 24;
/** A gap that is narrower has no room for a bend. */
export const BENDING_GAP = 36;
/** A smaller end, such as the pointer, draws the other end aside only as a card of this size would. */
const LEAST_PULL = 60;
const LOOP_FROM_CORNER = 28;
const LOOP_WIDTH = 44;

const OPPOSITE: Record<Side, Side> = { top: 'bottom', right: 'left', bottom: 'top', left: 'right' };
const LOOPS: Both<Side>[] = [
  { from: 'right', to: 'top' },
  { from: 'bottom', to: 'right' },
  { from: 'top', to: 'left' },
  { from: 'left', to: 'bottom' },
];

/** The nearest border with room for an arrow comes first, and the top, where a title is, late. */
function sidesWithin({ from, to }: Pair): Both<Side>[] {
  const costOf = (side: Side): number => {
    const gap = Math.abs(aheadBy(sideMidpoint(from, side), OUTWARD[side], sideMidpoint(to, side)));
    return gap < BENDING_GAP ? Number.MAX_SAFE_INTEGER - gap : gap * (side === 'top' ? 4 : 1);
  };
  return [...SIDES].sort((a, b) => costOf(a) - costOf(b)).map(side => ({ from: side, to: side }));
}

/** The sides that someone would join if no other card were there, best first. */
export function naturalSides(pair: Pair): Both<Side>[] {
  const { from, to } = pair.pins;
  if (from && to) return [{ from, to }];
  const { side } = sideToward(pair.from, pair.to);
  const facing = [{ from: side, to: OPPOSITE[side] }];
  return (pair.isLoop ? LOOPS : pair.outer ? sidesWithin(pair) : facing).filter(
    sides => sides.from === (from ?? sides.from) && sides.to === (to ?? sides.to),
  );
}

/** The sides for a line that avoids nothing: a free end looks at the pinned one. */
export function bluntSides(pair: Pair): Both<Side> {
  const sideOf = (end: keyof Both<Side>, other: keyof Both<Side>): Side =>
    pair.pins[end] ??
    sideToward(pair[end], { ...sideMidpoint(pair[other], pair.pins[other] as Side), w: 0, h: 0 })
      .side;
  return naturalSides(pair)[0] ?? { from: sideOf('from', 'to'), to: sideOf('to', 'from') };
}

/** The room between gates that look in opposite directions. */
export function gapBetween({ from, to }: Both<Gate>): number | undefined {
  return dot(from.out, to.out) < 0
    ? (to.level - from.level) * (from.out.x + from.out.y)
    : undefined;
}

/** Slides gates that face each other, and are nearly in line, into line. */
export function straightened(gates: Both<Gate>): Both<Gate> {
  const { from, to } = gates;
  const gap = gapBetween(gates) ?? -1;
  const least = Math.max(from.least, to.least);
  const most = Math.min(from.most, to.most);
  if (gap < 0 || least > most || (gap >= BENDING_GAP && Math.abs(from.at - to.at) > JOG))
    return gates;
  const at = clamp((from.at + to.at) / 2, least, most);
  return { from: slidTo(from, at), to: slidTo(to, at) };
}

/** Keeps the two ends of a loop apart when they share a gate. */
export function parted(gate: Gate, end: End): Gate {
  return slidTo(
    gate,
    gate.at + (LOOP_WIDTH / 2) * (runsClockwise(gate.side) === (end === 'from') ? 1 : -1),
  );
}

/** Puts each end where it looks best in its gate, were it alone there. */
export function settled(pair: Pair, gates: Both<Gate>): Both<Gate> {
  const { from, to } = gates;
  if (pair.isLoop && from.side === to.side)
    return { from: parted(from, 'from'), to: parted(to, 'to') };
  if (pair.isLoop && dot(from.out, to.out) === 0) {
    const nearCorner = ({ level, out }: Gate): number => level - (out.x + out.y) * LOOP_FROM_CORNER;
    return { from: slidTo(from, nearCorner(to)), to: slidTo(to, nearCorner(from)) };
  }
  if (gapBetween(gates) === undefined) return gates;

  // The end on the longer side goes to meet the other, by as much as that side is longer.
  const { at, size } = axisAlong(from.side);
  const meeting = (gate: Gate, own: Pair['from'], other: Pair['to']): Gate => {
    const play = Math.max(0, own[size] - Math.max(other[size], LEAST_PULL)) / 2;
    return slidTo(gate, clamp(centreOf(other)[at], gate.at - play, gate.at + play));
  };
  return straightened({
    from: meeting(from, pair.from, pair.to),
    to: meeting(to, pair.to, pair.from),
  });
}
