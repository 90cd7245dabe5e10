import RBush from 'rbush';
import { arrowEndId, type Arrow } from '../records/arrow';
import type { Card } from '../records/card';
import type { Section } from '../records/section';
import type { Tables } from '../records/tables';
import { boundsOf, clamp, rectOf, sameRect, toBox, type Rect } from './geometry';
import { strokeBounds } from './ink';
import { gatherLinks } from './links';
import {
  grownToHold,
  SECTION_HEADER,
  type CardNode,
  type Link,
  type SceneNode,
  type SectionNode,
} from './nodes';
import { rewrittenCards } from './rewrittenCards';

const FOLDED_WIDTH = { least: 240, most: 340 };
const NOTHING_FOLDED: ReadonlySet<string> = new Set();

type IndexEntry = ReturnType<typeof toBox> & { id: string };

/** What follows from where things are, and not from what cards say. Its optional parts are made on first use. */
interface Layout {
  hiddenIn: Map<string, string>;
  ranks: Map<string, number>;
  index?: RBush<IndexEntry>;
  arrowsByEnd?: Map<string, Arrow[]>;
  bounds?: Rect;
}

function byStacking(a: Card | Section, b: Card | Section): number {
  return a.z - b.z || (a.id < b.id ? -1 : 1);
}

function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/**
 * A canvas as it is drawn: the tree of sections, what folding hides, and where everything is.
 * It never changes. Given the scene before it, it keeps the identity of whatever stayed the same.
 */
export class Scene {
  /** Every card and section, hidden or not. */
  readonly nodes = new Map<string, SceneNode>();
  /** Those that folding does not hide, in painting order: sections from the outside in, then cards. */
  readonly shown: SceneNode[];
  readonly links: ReadonlyMap<string, Link>;
  private readonly children = new Map<string | null, SceneNode[]>();
  private readonly layout: Layout = { hiddenIn: new Map(), ranks: new Map() };

  constructor(
    readonly tables: Tables,
    readonly foldedIds = NOTHING_FOLDED,
    previous?: Scene,
  ) {
    const rewritten = previous && rewrittenCards(previous, this);
    if (rewritten) {
      this.layout = previous.layout;
      this.links = previous.links;
      this.nodes = new Map(previous.nodes);
      this.children = new Map(previous.children);
      this.shown = previous.shown.slice();
      for (const node of rewritten) this.replace(node);
      return;
    }

    const cards = Object.values(tables.cards)
      .sort(byStacking)
      .map(card => this.addCard(card, previous));
    const sections = this.addSections(previous);
    this.shown = [...sections, ...cards].filter(({ id }) => !this.layout.hiddenIn.has(id));
    this.shown.forEach(({ id }, rank) => this.layout.ranks.set(id, rank));
    this.links = gatherLinks(
      Object.values(tables.arrows),
      id => this.shownAs(id)?.id,
      previous?.links,
    );

    const isUnmoved = ({ id, rect }: SceneNode): boolean => previous?.shownAs(id)?.rect === rect;
    if (previous?.shown.length === this.shown.length && this.shown.every(isUnmoved))
      this.layout.index = previous.layout.index;
  }

  /** True if the scenes differ only in what cards say, as they do after a keystroke. */
  isLaidOutAs(other: Scene): boolean {
    return this.layout === other.layout;
  }

  /** The node itself, or the outermost folded section that hides it. */
  shownAs(id: string): SceneNode | undefined {
    return this.nodes.get(this.layout.hiddenIn.get(id) ?? id);
  }

  section(id: string | null): SectionNode | undefined {
    const node = id === null ? undefined : this.nodes.get(id);
    return node?.resource === 'sections' ? node : undefined;
  }

  nodesOf(ids: Iterable<string>): SceneNode[] {
    return [...ids].flatMap(id => this.nodes.get(id) ?? []);
  }

  /** Null stands for the canvas itself. */
  childrenOf(id: string | null): readonly SceneNode[] {
    return this.children.get(id) ?? [];
  }

  descendantsOf(id: string | null): SceneNode[] {
    return this.childrenOf(id).flatMap(child => [child, ...this.descendantsOf(child.id)]);
  }

  /** From the nearest outward. */
  ancestorsOf(id: string): SectionNode[] {
    const parent = this.section(this.nodes.get(id)?.parentId ?? null);
    return parent ? [parent, ...this.ancestorsOf(parent.id)] : [];
  }

  /** Those of the nodes that are not inside another of them. */
  outermostOf(ids: Iterable<string>): SceneNode[] {
    const all = new Set(ids);
    return this.nodesOf(all).filter(
      node => !this.ancestorsOf(node.id).some(({ id }) => all.has(id)),
    );
  }

  withContents(ids: Iterable<string>): SceneNode[] {
    return this.outermostOf(ids).flatMap(node => [node, ...this.descendantsOf(node.id)]);
  }

  arrowsOf(id: string): readonly Arrow[] {
    if (!this.layout.arrowsByEnd) {
      this.layout.arrowsByEnd = new Map();
      for (const arrow of Object.values(this.tables.arrows)) {
        for (const end of new Set([arrowEndId(arrow, 'from'), arrowEndId(arrow, 'to')]))
          append(this.layout.arrowsByEnd, end, arrow);
      }
    }
    return this.layout.arrowsByEnd.get(id) ?? [];
  }

  /** The shown nodes that touch an area, in painting order. */
  within(area: Rect): SceneNode[] {
    this.layout.index ??= new RBush<IndexEntry>().load(
      this.shown.map(({ id, rect }) => ({ id, ...toBox(rect) })),
    );
    const ranks = this.layout.index
      .search(toBox(area))
      .map(({ id }) => this.layout.ranks.get(id) as number);
    return ranks.sort((a, b) => a - b).map(rank => this.shown[rank] as SceneNode);
  }

  bounds(): Rect | undefined {
    return (this.layout.bounds ??= boundsOf([
      ...this.childrenOf(null).map(({ rect }) => rect),
      ...Object.values(this.tables.strokes).map(stroke => strokeBounds(stroke)),
    ]));
  }

  /** A reference can dangle for a moment between two pages of a pull. */
  private knownSection(id: string | null): string | null {
    return id !== null && this.tables.sections[id] ? id : null;
  }

  private addCard(record: Card, previous?: Scene): CardNode {
    const before = previous?.nodes.get(record.id);
    const parentId = this.knownSection(record.sectionId);
    if (before?.record === record && before.parentId === parentId)
      return this.add(before as CardNode);
    const rect = before && sameRect(before.rect, record) ? before.rect : rectOf(record);
    return this.add({ resource: 'cards', id: record.id, record, parentId, rect, extent: rect });
  }

  private addSections(previous?: Scene): SceneNode[] {
    const nested = new Map<string | null, Section[]>();
    for (const section of Object.values(this.tables.sections).sort(byStacking)) {
      append(nested, this.knownSection(section.parentId), section);
    }
    const painted: string[] = [];
    const visit = (record: Section, parentId: string | null, hider?: string): void => {
      const { id } = record;
      const isFolded = this.foldedIds.has(id);
      const innerHider = hider ?? (isFolded ? id : undefined);
      painted.push(id);
      for (const inner of nested.get(id) ?? []) visit(inner, id, innerHider);
      if (innerHider)
        for (const child of this.childrenOf(id)) this.layout.hiddenIn.set(child.id, innerHider);

      const extent = this.childrenOf(id).reduce(
        (rect, child) => grownToHold(rect, child.extent),
        rectOf(record),
      );
      const drawn = isFolded
        ? {
            ...extent,
            w: clamp(extent.w, FOLDED_WIDTH.least, FOLDED_WIDTH.most),
            h: SECTION_HEADER,
          }
        : extent;
      const before = previous?.section(id);
      const rect = before && sameRect(before.rect, drawn) ? before.rect : drawn;
      const isSame =
        before?.record === record &&
        before.parentId === parentId &&
        before.isFolded === isFolded &&
        sameRect(before.extent, extent);
      this.add(
        isSame ? before : { resource: 'sections', id, record, parentId, rect, extent, isFolded },
      );
    };
    for (const outermost of nested.get(null) ?? []) visit(outermost, null);
    return this.nodesOf(painted);
  }

  private replace(node: CardNode): void {
    const { id, parentId } = node;
    const rank = this.layout.ranks.get(id);
    if (rank !== undefined) this.shown[rank] = node;
    this.nodes.set(id, node);
    this.children.set(
      parentId,
      this.childrenOf(parentId).map(child => (child.id === id ? node : child)),
    );
  }

  private add<Node extends SceneNode>(node: Node): Node {
    this.nodes.set(node.id, node);
    append(this.children, node.parentId, node);
    return node;
  }
}
