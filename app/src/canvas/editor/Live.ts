import type { ArrowRoute, ArrowStyle, Guide, Point, Rect, Routes, Side } from '@corkloom/core';
import { Signal } from './Signal';

/** Marks that a gesture draws over the canvas. */
export interface Hints {
  guides?: Guide[];
  /** Cards, sections or arrows that letting go would act on. */
  targetIds?: string[];
  box?: { rect: Rect; kind: 'marquee' | 'section' | 'card' };
  sketch?: { route: ArrowRoute; style: Partial<ArrowStyle> };
  /** The four places on a node where an end can be pinned. */
  pins?: { rect: Rect; chosen: Side | null };
  ink?: Point[];
}

const NO_IDS: ReadonlySet<string> = new Set();
const NO_ENTRIES = new Map<string, never>();
const NO_HINTS: Hints = {};
const STILL: Point = { x: 0, y: 0 };

/** A gesture in progress, as drawn. Nothing here reaches the store. */
export class Live {
  /** Nodes, arrows and strokes that the resting layers leave out. */
  readonly lifted = new Signal(NO_IDS);
  /** How far lifted nodes have moved together. */
  readonly offset = new Signal(STILL);
  /** Lifted nodes that have a shape of their own. */
  readonly rects = new Signal<ReadonlyMap<string, Rect>>(NO_ENTRIES);
  readonly routes = new Signal<Routes>(NO_ENTRIES);
  readonly hints = new Signal(NO_HINTS);

  lift(ids: Iterable<string>): void {
    const lifted = this.lifted.get();
    const more = [...ids].filter(id => !lifted.has(id));
    if (more.length > 0) this.lifted.set(new Set([...lifted, ...more]));
  }

  /** An arrow stays lifted once it has been, so that the resting layers are drawn again only rarely. */
  reroute(changed: Routes, resting: Routes): void {
    const routes = new Map(changed);
    for (const id of this.routes.get().keys()) {
      const route = changed.get(id) ?? resting.get(id);
      if (route) routes.set(id, route);
    }
    this.lift(changed.keys());
    if (routes.size > 0) this.routes.set(routes);
  }

  clear(): void {
    this.lifted.set(NO_IDS);
    this.rects.set(NO_ENTRIES);
    this.routes.set(NO_ENTRIES);
    this.hints.set(NO_HINTS);
    this.offset.set(STILL);
  }
}
