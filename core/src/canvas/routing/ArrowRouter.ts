import {
  boundsOf,
  centreOf,
  distance,
  OUTWARD,
  sideMidpoint,
  type Point,
  type Rect,
  type Side,
} from '../geometry';
import type { ArrowRoute, RouteEnd, Routes, RoutingLink, RoutingNode, SketchedLink } from './types';

function endOn(rect: Rect, other: Rect, pinned: Side | null): RouteEnd {
  const [own, theirs] = [centreOf(rect), centreOf(other)];
  const [dx, dy] = [theirs.x - own.x, theirs.y - own.y];
  const isBeside = Math.abs(dx) - (rect.w + other.w) / 2 > Math.abs(dy) - (rect.h + other.h) / 2;
  const side = pinned ?? (isBeside ? (dx > 0 ? 'right' : 'left') : dy > 0 ? 'bottom' : 'top');
  return {
    ...sideMidpoint(rect, side),
    side,
    heading: { x: -OUTWARD[side].x, y: -OUTWARD[side].y },
  };
}

function curveBetween(
  a: Rect,
  b: Rect,
  link: Pick<RoutingLink, 'fromSide' | 'toSide'>,
): ArrowRoute {
  const [from, to] = [endOn(a, b, link.fromSide), endOn(b, a, link.toSide)];
  const reach = distance(from, to) * 0.4;
  const handle = ({ x, y, heading }: RouteEnd): Point => ({
    x: x - heading.x * reach,
    y: y - heading.y * reach,
  });
  const [p, q] = [handle(from), handle(to)];
  const at = (t: number): Point => {
    const mix = (key: 'x' | 'y'): number =>
      (1 - t) ** 3 * from[key] +
      3 * t * (1 - t) * ((1 - t) * p[key] + t * q[key]) +
      t ** 3 * to[key];
    return { x: mix('x'), y: mix('y') };
  };
  const points = Array.from({ length: 17 }, (_, step) => at(step / 16));
  const bounds = boundsOf(points.map(point => ({ ...point, w: 0, h: 0 }))) as Rect;
  return {
    path: `M${from.x} ${from.y}C${p.x} ${p.y} ${q.x} ${q.y} ${to.x} ${to.y}`,
    points,
    from,
    to,
    labelAt: at(0.5),
    bounds,
  };
}

/** Finds the line of every arrow on a canvas. */
export class ArrowRouter {
  private rects = new Map<string, Rect>();
  private links: readonly RoutingLink[] = [];

  /** Routes the canvas as it now is. A route that did not change keeps its identity. */
  update(nodes: readonly RoutingNode[], links: readonly RoutingLink[]): Routes {
    this.rects = new Map(nodes.map(({ id, rect }) => [id, rect]));
    this.links = links;
    return new Map(links.map(link => [link.id, this.sketch(link)]));
  }

  /** Only the routes that would differ if these nodes were here. Called on every frame of a drag. */
  preview(moved: ReadonlyMap<string, Rect>): Routes {
    const rectOf = (id: string): Rect => moved.get(id) ?? (this.rects.get(id) as Rect);
    const affected = this.links.filter(({ from, to }) => moved.has(from) || moved.has(to));
    return new Map(
      affected.map(link => [link.id, curveBetween(rectOf(link.from), rectOf(link.to), link)]),
    );
  }

  sketch(link: SketchedLink): ArrowRoute {
    const rectOf = (end: string | Point): Rect =>
      typeof end === 'string' ? (this.rects.get(end) as Rect) : { ...end, w: 0, h: 0 };
    return curveBetween(rectOf(link.from), rectOf(link.to), link);
  }
}
