import type { Arrow } from '../../records/arrow';
import type { Point, Rect, Side } from '../geometry';

export interface RoutingNode {
  id: string;
  rect: Rect;
  /** Cards and folded sections are. An open section is only something to point at. */
  isObstacle: boolean;
}

export interface RoutingLink extends Pick<Arrow, 'id' | 'fromSide' | 'toSide' | 'route' | 'label'> {
  from: string;
  to: string;
}

/** An arrow that is being drawn. An end is a node's id, or the pointer. */
export interface SketchedLink extends Pick<Arrow, 'fromSide' | 'toSide' | 'route'> {
  from: string | Point;
  to: string | Point;
}

export interface RouteEnd extends Point {
  side: Side;
  /** The unit vector along which a head at this end points. */
  heading: Point;
}

export interface ArrowRoute {
  /** SVG path data in world coordinates, without heads. */
  path: string;
  /** The same line as straight pieces, for hit-testing. */
  points: Point[];
  from: RouteEnd;
  to: RouteEnd;
  labelAt: Point;
  bounds: Rect;
}

export type Routes = ReadonlyMap<string, ArrowRoute>;
