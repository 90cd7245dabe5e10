import { clamp, type Point } from '../geometry';
import { flattened, plainCurve, type Cubic } from './curves';
import { cornersOnly, plainElbow, shifted } from './elbows';
import { portOf, type Gate, type Port } from './gates';
import type { Both } from './pair';
import type { Way } from './search';
import { sweepAlong } from './sweeps';
import type { Terrain } from './Terrain';
import { lengthBetween } from './vectors';

/** An arrow's course. A curved one has curves, and the others have corners, their ends included. */
export interface Line extends Both<Port> {
  curves: Cubic[];
  corners: Point[];
}

/** The line between two gates when nothing is in the way. */
export function plainLine({ pair, clearance }: Terrain, gates: Both<Gate>): Line {
  const from = portOf(gates.from);
  const to = portOf(gates.to);
  return pair.style === 'curved'
    ? { from, to, curves: [plainCurve(from, to, clearance, pair.isLoop)], corners: [] }
    : { from, to, curves: [], corners: pair.style === 'elbow' ? plainElbow(from, to) : [from, to] };
}

export function clearPlainLine(terrain: Terrain, gates: Both<Gate>): Line | undefined {
  const line = plainLine(terrain, gates);
  const margin = terrain.clearance * 0.9;
  const curve = line.curves[0];
  const isClear = curve
    ? terrain.isClear(
        flattened(curve),
        margin,
        clamp(lengthBetween(line.from, curve[0]) - 1, 0, margin),
      )
    : terrain.isClear(line.corners, margin, 0) && terrain.isClear(line.corners.slice(1, -1), 1);
  return isClear ? line : undefined;
}

export function inLanes(line: Line, shifts: readonly number[]): Line {
  if (shifts.every(shift => shift === 0)) return line;
  const corners = shifted(line.corners, shifts);
  return {
    from: { ...line.from, ...corners[0] },
    to: { ...line.to, ...corners[corners.length - 1] },
    curves: [],
    corners,
  };
}

export function lineAlong(terrain: Terrain, way: Way): Line {
  const { from, to, curves } = plainLine(terrain, way.gates);
  return curves[0]
    ? { from, to, curves: sweepAlong(way, curves[0], terrain), corners: [] }
    : { from, to, curves, corners: cornersOnly([from, ...way.points, to]) };
}
