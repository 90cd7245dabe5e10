import { translate, type Point } from '../geometry';
import { flattened, type Cubic } from './curves';
import type { Port } from './gates';
import type { Line } from './lines';
import type { ArrowRoute, RouteEnd } from './types';
import {
  advanced,
  asideBy,
  boundsOfPoints,
  headingOf,
  lengthBetween,
  reversed,
  toEighths,
} from './vectors';

const CORNER_RADIUS = 12;
const HEAD_ROOM = 10;
/** The share of its radius by which a quarter circle's handles stop short of the corner. */
const ARC_INSET = 0.4477;

/** A route measured from its arrow's origin. Its path has only the steps that follow the start. */
export type Shape = Omit<ArrowRoute, 'labelAt'>;

function roundedCorners(corners: readonly Point[]): Cubic[] {
  return corners.slice(1, -1).map((corner, position) => {
    const roomToward = (at: number): number => {
      const length = lengthBetween(corner, corners[at] as Point);
      const isEnd = at === 0 || at === corners.length - 1;
      return isEnd ? Math.max(length - HEAD_ROOM, length / 4) : length / 2;
    };
    const radius = Math.min(CORNER_RADIUS, roomToward(position), roomToward(position + 2));
    const toward = (at: number, share: number): Point =>
      advanced(corner, headingOf(corner, corners[at] as Point, { x: 0, y: 0 }), radius * share);
    return [
      toward(position, 1),
      toward(position, ARC_INSET),
      toward(position + 2, ARC_INSET),
      toward(position + 2, 1),
    ];
  });
}

export function shapeOf({ from, to, curves, corners }: Line): Shape {
  const isBent = curves.some(curve => curve.some(point => asideBy(from, from.out, point) > 0));
  const points: Point[] = [from];
  let pen: Point = from;
  let path = '';
  const stepTo = ({ x, y }: Point): string =>
    `${toEighths(x) - toEighths(pen.x)} ${toEighths(y) - toEighths(pen.y)}`;
  const lineTo = (point: Point): void => {
    path += `l${stepTo(point)}`;
    points.push((pen = point));
  };
  for (const curve of isBent ? curves : roundedCorners(corners)) {
    if (lengthBetween(pen, curve[0]) > 0) lineTo(curve[0]);
    path += `c${stepTo(curve[1])} ${stepTo(curve[2])} ${stepTo(curve[3])}`;
    points.push(...flattened(curve).slice(1));
    pen = curve[3];
  }
  lineTo(to);

  const endAt = (port: Port, other: Port): RouteEnd => ({
    x: port.x,
    y: port.y,
    side: port.side,
    heading: points.length === 2 ? headingOf(other, port, reversed(port.out)) : reversed(port.out),
  });
  return {
    path,
    points,
    from: endAt(from, to),
    to: endAt(to, from),
    bounds: boundsOfPoints(points),
  };
}

export function placed(shape: Shape, labelAt: Point, origin: Point): ArrowRoute {
  const moved = ({ x, y }: Point): Point => ({ x: x + origin.x, y: y + origin.y });
  const movedEnd = ({ x, y, side, heading }: RouteEnd): RouteEnd => ({
    x: x + origin.x,
    y: y + origin.y,
    side,
    heading,
  });
  const from = movedEnd(shape.from);
  return {
    path: `M${toEighths(from.x)} ${toEighths(from.y)}${shape.path}`,
    points: shape.points.map(moved),
    from,
    to: movedEnd(shape.to),
    labelAt: moved(labelAt),
    bounds: translate(shape.bounds, origin),
  };
}
