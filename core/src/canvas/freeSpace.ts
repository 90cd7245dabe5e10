import {
  containsRect,
  distance,
  inflate,
  OUTWARD,
  overlaps,
  sideMidpoint,
  translate,
  type Rect,
  type Side,
  type Size,
} from './geometry';
import { SECTION_HEADER, SECTION_PADDING, type SceneNode } from './nodes';
import type { Scene } from './Scene';

export const CARD_GAP = 24;
/** Long enough for an arrow to read as one. */
export const ARROW_GAP = 64;
const MOST_TRIES = 400;

/** Across a section's edge or header is in the way. Well inside it is not, unless it is folded. */
function isInTheWay(node: SceneNode, rect: Rect): boolean {
  if (!overlaps(inflate(node.extent, CARD_GAP / 2), rect)) return false;
  if (node.resource === 'cards' || node.isFolded) return true;
  return !containsRect(
    { ...node.rect, y: node.rect.y + SECTION_HEADER, h: node.rect.h - SECTION_HEADER },
    rect,
  );
}

/** The place nearest to `wanted` where nothing else is. */
export function freeSpotNear(
  scene: Scene,
  wanted: Rect,
  passableIds: ReadonlySet<string> = new Set(),
): Rect {
  // The index holds only their headers.
  const folded = scene.nodesOf(scene.foldedIds).filter(node => scene.shownAs(node.id) === node);
  const waiting = [wanted];
  const tried = new Set<string>();
  for (let spot = waiting.pop(); spot && tried.size < MOST_TRIES; spot = waiting.pop()) {
    const here = spot;
    if (tried.has(`${here.x},${here.y}`)) continue;
    tried.add(`${here.x},${here.y}`);
    const blocker = scene
      .within(inflate(here, CARD_GAP))
      .concat(folded)
      .find(node => !passableIds.has(node.id) && isInTheWay(node, here));
    if (!blocker) return here;
    const { x, y, w, h } = inflate(blocker.extent, CARD_GAP);
    waiting.push(
      { ...here, x: x - here.w },
      { ...here, y: y - here.h },
      { ...here, x: x + w },
      { ...here, y: y + h },
    );
    waiting.sort((a, b) => distance(b, wanted) - distance(a, wanted));
  }
  const all = scene.bounds() ?? wanted;
  return { ...wanted, x: all.x + all.w + ARROW_GAP };
}

/** A free place on one side of a node. Further ones fan out sideways, like branches. */
export function freeSpotBeside(scene: Scene, node: SceneNode, side: Side, { w, h }: Size): Rect {
  const out = OUTWARD[side];
  const edge = sideMidpoint(node.rect, side);
  const first = {
    x: edge.x + out.x * (ARROW_GAP + w / 2) - w / 2,
    y: edge.y + out.y * (ARROW_GAP + h / 2) - h / 2,
    w,
    h,
  };
  const ownSections = new Set(scene.ancestorsOf(node.id).map(({ id }) => id));
  // Only its own neighbours count: what lies outside its section is moved aside as the section grows.
  const isFree = (rect: Rect): boolean =>
    scene
      .childrenOf(node.parentId)
      .every(other => !overlaps(inflate(other.extent, CARD_GAP / 2), rect));
  const fan = [0, 1, -1, 2, -2, 3, -3].map(step =>
    translate(first, {
      x: Math.abs(out.y) * step * (w + CARD_GAP),
      y: Math.abs(out.x) * step * (h + CARD_GAP),
    }),
  );
  return fan.find(isFree) ?? freeSpotNear(scene, first, ownSections);
}

/** The first free place in a section, reading from its top. It may lie below the section's end. */
export function freeSpotInside(section: Rect, taken: readonly Rect[], { w, h }: Size): Rect {
  const left = section.x + SECTION_PADDING;
  const top = section.y + SECTION_HEADER + SECTION_PADDING / 2;
  const xs = [
    left,
    ...taken.map(rect => rect.x + rect.w + CARD_GAP).filter(x => x + w <= section.x + section.w),
  ];
  const ys = [top, ...taken.map(rect => rect.y + rect.h + CARD_GAP)];
  for (const y of ys.sort((a, b) => a - b)) {
    const x = xs
      .sort((a, b) => a - b)
      .find(at => !taken.some(rect => overlaps(inflate(rect, CARD_GAP / 2), { x: at, y, w, h })));
    if (x !== undefined) return { x, y, w, h };
  }
  return { x: left, y: Math.max(...ys), w, h };
}
