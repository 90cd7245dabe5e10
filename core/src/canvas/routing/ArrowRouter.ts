import { boundsOf, centreOf, clamp, translate, type Point, type Rect } from '../geometry';
import { BoxIndex, boxOf, type OwnedBox } from './BoxIndex';
import { differences, isSameLink, isSameNode } from './differences';
import { LabelSettler } from './LabelSettler';
import type { Track } from './lanes';
import { ENDS, OTHER_END, type End } from './pair';
import { Revision, type Routed, type World } from './Revision';
import type { ArrowRoute, Routes, RoutingLink, RoutingNode, SketchedLink } from './types';
import { toEighths } from './vectors';

const FURTHEST = 1e9;
const SKETCH_ID = 'sketch';

function tidied({ id, rect, isObstacle }: RoutingNode): RoutingNode {
  const tidy = (value: number, least = -FURTHEST): number =>
    toEighths(clamp(value || 0, least, FURTHEST));
  return {
    id,
    isObstacle,
    rect: { x: tidy(rect.x), y: tidy(rect.y), w: tidy(rect.w, 0), h: tidy(rect.h, 0) },
  };
}

function obstacleBoxes(
  nodes: ReadonlyMap<string, RoutingNode | undefined>,
): Map<string, OwnedBox[]> {
  const boxes = new Map<string, OwnedBox[]>();
  nodes.forEach((node, id) => boxes.set(id, node?.isObstacle ? [boxOf(id, node.rect)] : []));
  return boxes;
}

/** Finds the line of every arrow on a canvas. The result depends on the canvas, never on its past. */
export class ArrowRouter {
  private given: { nodes: readonly RoutingNode[]; links: readonly RoutingLink[] } = {
    nodes: [],
    links: [],
  };
  private routes: Routes = new Map();
  private readonly nodes = new Map<string, RoutingNode>();
  private readonly links = new Map<string, RoutingLink>();
  private readonly linkIds = new Map<string, Set<string>>();
  private readonly routed = new Map<string, Routed>();
  private readonly obstacles = new BoxIndex();
  /** The areas that each arrow looked at. Only a card that touches one can change its route. */
  private readonly watched = new BoxIndex();
  private readonly labels = new LabelSettler();
  private readonly world: World = {
    nodeOf: id => this.nodes.get(id),
    obstacles: this.obstacles.within,
    links: this.links,
    linkIdsAt: id => this.linkIds.get(id) ?? [],
    routed: this.routed,
    tracks: new BoxIndex<Track>(),
  };

  /** Routes the canvas as it now is. A route that did not change keeps its identity. */
  update(nodes: readonly RoutingNode[], links: readonly RoutingLink[]): Routes {
    const changedNodes = differences(this.given.nodes, nodes, isSameNode);
    const changedLinks = differences(this.given.links, links, isSameLink);
    this.given = { nodes: nodes.slice(), links: links.slice() };

    changedNodes.forEach((node, id) => changedNodes.set(id, node && tidied(node)));
    const { staleIds, area } = this.effectOf(changedNodes);
    changedNodes.forEach((node, id) => (node ? this.nodes.set(id, node) : this.nodes.delete(id)));
    this.obstacles.replace(obstacleBoxes(changedNodes));
    changedLinks.forEach((link, id) => {
      this.setLink(id, link);
      staleIds.add(id);
    });
    if (staleIds.size === 0 && this.labels.slid.size === 0) return this.routes;
    const revision = new Revision(this.world, staleIds, area);
    this.labels.settle(revision.routed, this.obstacles.within, area).keep();
    this.keep(revision);
    return this.routes;
  }

  /**
   * Only the routes that would differ if these nodes were here. Called on every frame of a drag, so
   * other nodes' arrows are left as they are if more than `mostPassing` come near.
   */
  preview(moved: ReadonlyMap<string, Rect>, mostPassing = Infinity): Routes {
    const nodes = new Map<string, RoutingNode>();
    moved.forEach((rect, id) => {
      const node = this.nodes.get(id);
      if (node) nodes.set(id, tidied({ id, rect, isObstacle: node.isObstacle }));
    });
    const world: World = {
      ...this.world,
      nodeOf: id => nodes.get(id) ?? this.nodes.get(id),
      obstacles: this.obstacles.supposing(obstacleBoxes(nodes)),
    };
    const routes = new Map<string, ArrowRoute>();
    const { staleIds, area } = this.effectOf(nodes);
    const ownIds = new Set([...nodes.keys()].flatMap(id => [...world.linkIdsAt(id)]));
    const plannedIds = staleIds.size - ownIds.size > mostPassing ? ownIds : staleIds;
    const { routed } = new Revision(world, plannedIds, area);
    const { slid } = this.labels.settle(routed, world.obstacles, area);
    for (const id of [...routed.keys(), ...slid.keys(), ...this.labels.slid.keys()]) {
      const route = slid.get(id) ?? (routed.get(id) ?? this.routed.get(id))?.route;
      if (route && route !== this.routes.get(id)) routes.set(id, route);
    }
    return routes;
  }

  /** The route of an arrow that is being drawn. It goes round cards, and pays no heed to other arrows. */
  sketch(sketched: SketchedLink): ArrowRoute {
    const pointAt = (end: End, { x, y }: Point): RoutingNode =>
      tidied({ id: `${SKETCH_ID} ${end}`, rect: { x, y, w: 0, h: 0 }, isObstacle: false });
    const knownAt = (end: End): RoutingNode | undefined => {
      const place = sketched[end];
      return typeof place === 'string' ? this.nodes.get(place) : pointAt(end, place);
    };
    // An end that has just been deleted shrinks into the other.
    const [from, to] = ENDS.map(
      end =>
        knownAt(end) ??
        pointAt(end, centreOf(knownAt(OTHER_END[end])?.rect ?? { x: 0, y: 0, w: 0, h: 0 })),
    ) as [RoutingNode, RoutingNode];
    const link = { ...sketched, id: SKETCH_ID, from: from.id, to: to.id, label: null };
    const world: World = {
      nodeOf: id => (id === from.id ? from : to),
      obstacles: this.obstacles.within,
      links: new Map([[SKETCH_ID, link]]),
      linkIdsAt: () => [SKETCH_ID],
      routed: new Map(),
      tracks: new BoxIndex(),
    };
    return new Revision(world, [SKETCH_ID]).routed.get(SKETCH_ID)?.route as ArrowRoute;
  }

  /** The arrows that may have to change with these nodes, and the area in which cards come or go. */
  private effectOf(changes: ReadonlyMap<string, RoutingNode | undefined>): {
    staleIds: Set<string>;
    area: Rect | undefined;
  } {
    const staleIds = new Set<string>();
    const rects: Rect[] = [];
    changes.forEach((after, nodeId) => {
      this.linkIds.get(nodeId)?.forEach(id => staleIds.add(id));
      const before = this.nodes.get(nodeId);
      if (before?.isObstacle) rects.push(before.rect);
      if (after?.isObstacle) rects.push(after.rect);
    });
    if (staleIds.size < this.links.size) {
      for (const rect of rects) for (const { id } of this.watched.within(rect)) staleIds.add(id);
    }
    return { staleIds, area: boundsOf(rects) };
  }

  private setLink(id: string, link: RoutingLink | undefined): void {
    const before = this.links.get(id);
    this.links.delete(id);
    for (const nodeId of before ? [before.from, before.to] : []) {
      const ids = this.linkIds.get(nodeId);
      if (ids?.delete(id) && ids.size === 0) this.linkIds.delete(nodeId);
    }
    if (!link) return;
    this.links.set(id, link);
    for (const end of ENDS)
      this.linkIds.set(link[end], (this.linkIds.get(link[end]) ?? new Set<string>()).add(id));
  }

  private keep(revision: Revision): void {
    const watched = new Map<string, OwnedBox[]>();
    revision.routed.forEach((arrow, id) => {
      watched.set(
        id,
        arrow?.drawn?.notes.probes.map(({ area }) => boxOf(id, translate(area, arrow.origin))) ??
          [],
      );
      if (arrow) this.routed.set(id, arrow);
      else this.routed.delete(id);
    });
    this.watched.replace(watched);
    this.world.tracks.replace(revision.tracks);

    const routes = new Map<string, ArrowRoute>();
    for (const { id } of this.given.links) {
      const route = this.labels.slid.get(id) ?? this.routed.get(id)?.route;
      if (route) routes.set(id, route);
    }
    this.routes = routes;
  }
}
