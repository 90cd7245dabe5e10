import { containsRect, sameRect, type Rect, type Side } from '../geometry';
import type { Obstacle } from './Survey';
import type { RoutingLink, RoutingNode } from './types';

/** Between cards that are closer than this, there is no room to see a head. */
export const LEAST_GAP = 12;

export const ENDS = ['from', 'to'] as const;
export type End = (typeof ENDS)[number];
export type Both<Value> = Record<End, Value>;
export const OTHER_END: Both<End> = { from: 'to', to: 'from' };

/** An arrow's two ends, measured from the corner of the first. */
export interface Pair extends Both<Obstacle> {
  pins: Both<Side | null>;
  style: RoutingLink['route'];
  isLoop: boolean;
  /** The end that holds the other, and so is reached from inside. */
  outer: Obstacle | undefined;
}

/** The side of `a` that looks at `b`, and the room between them, which is negative if they overlap. */
export function sideToward(a: Rect, b: Rect): { side: Side; gap: number } {
  const across = Math.max(b.x - a.x - a.w, a.x - b.x - b.w);
  const down = Math.max(b.y - a.y - a.h, a.y - b.y - b.h);
  return across >= down
    ? { side: b.x > a.x ? 'right' : 'left', gap: across }
    : { side: b.y > a.y ? 'bottom' : 'top', gap: down };
}

export function pairOf(
  link: Pick<RoutingLink, 'fromSide' | 'toSide' | 'route'>,
  fromNode: RoutingNode,
  toNode: RoutingNode,
): Pair {
  const measured = ({ id, rect }: RoutingNode): Obstacle => ({
    x: rect.x - fromNode.rect.x,
    y: rect.y - fromNode.rect.y,
    w: rect.w,
    h: rect.h,
    id,
  });
  const from = measured(fromNode);
  const to = measured(toNode);
  const isLoop = sameRect(from, to);
  const holder = containsRect(from, to) ? from : containsRect(to, from) ? to : undefined;
  const outer = isLoop ? undefined : holder;
  // A straight line between cards that touch would be hidden under them.
  const mustBend = link.route === 'straight' && !outer && sideToward(from, to).gap < LEAST_GAP;
  return {
    from,
    to,
    pins: { from: link.fromSide, to: link.toSide },
    style: mustBend ? 'curved' : link.route,
    isLoop,
    outer,
  };
}
