import { centreOf, clamp, sameRect, toBox, translate, type Point, type Rect } from '../geometry';
import { BoxIndex, type OwnedBox } from './BoxIndex';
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

function boxOf(id: string, rect: Rect): OwnedBox {
  const { minX, minY, maxX, maxY } = toBox(rect);
  return { minX, minY, maxX, maxY, id };
}

function obstacleBoxes(
  nodes: ReadonlyMap<string, RoutingNode | undefined>,
): Map<string, OwnedBox[]> {
  const boxes = new Map<string, OwnedBox[]>();
  nodes.forEach((node, id) => boxes.set(id, node?.isObstacle ? [boxOf(id, node.rect)] : []));
  return boxes;
}

function isSameNode(a: RoutingNode, b: RoutingNode): boolean {
  return a.isObstacle === b.isObstacle && (a.rect === b.rect || sameRect(a.rect, b.rect));
}

function isSameLink(a: RoutingLink, b: RoutingLink): boolean {
  const fields = ['from', 'to', 'fromSide', 'toSide', 'route', 'label'] as const;
  return a === b || fields.every(field => a[field] === b[field]);
}

/** What is new, changed or (as undefined) gone. Lists mostly keep their order, which makes it quick. */
function differences<Item extends { id: string }>(
  before: readonly Item[],
  after: readonly Item[],
  isSame: (a: Item, b: Item) => boolean,
): Map<string, Item | undefined> {
  const changes = new Map<string, Item | undefined>();
  const displaced: Item[] = [];
  for (let at = 0; at < before.length || at < after.length; at++) {
    const old = before[at];
    const item = after[at];
    if (old && old.id === item?.id && isSame(old, item)) continue;
    if (old) displaced.push(old);
    if (item) changes.set(item.id, item);
  }
  for (const old of displaced) {
    const item = changes.get(old.id);
    if (item && isSame(old, item)) changes.delete(old.id);
    else changes.set(old.id, item);
  }
  return changes;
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
    const staleIds = this.linksAffectedBy(changedNodes);
    changedNodes.forEach((node, id) => (node ? this.nodes.set(id, node) : this.nodes.delete(id)));
    this.obstacles.replace(obstacleBoxes(changedNodes));
    changedLinks.forEach((link, id) => {
      this.setLink(id, link);
      staleIds.add(id);
    });
    if (staleIds.size > 0) this.keep(new Revision(this.world, staleIds));
    return this.routes;
  }

  /** Only the routes that would differ if these nodes were here. Called on every frame of a drag. */
  preview(moved: ReadonlyMap<string, Rect>): Routes {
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
    new Revision(world, this.linksAffectedBy(nodes)).routed.forEach((arrow, id) => {
      if (arrow?.route && arrow.route !== this.routes.get(id)) routes.set(id, arrow.route);
    });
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

  private linksAffectedBy(changes: ReadonlyMap<string, RoutingNode | undefined>): Set<string> {
    const ids = new Set<string>();
    for (const nodeId of changes.keys()) this.linkIds.get(nodeId)?.forEach(id => ids.add(id));
    if (ids.size === this.links.size) return ids;
    changes.forEach((after, nodeId) => {
      for (const node of [this.nodes.get(nodeId), after]) {
        if (node?.isObstacle) for (const { id } of this.watched.within(node.rect)) ids.add(id);
      }
    });
    return ids;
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
      const route = this.routed.get(id)?.route;
      if (route) routes.set(id, route);
    }
    this.routes = routes;
  }
}
