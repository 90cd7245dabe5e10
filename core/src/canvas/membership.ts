import { centreOf, containsRect, type Rect } from './geometry';
import type { SceneNode, SectionNode } from './nodes';
import type { Scene } from './Scene';

const areaOf = ({ w, h }: Rect): number => w * h;

/** The one rule of membership: a thing belongs to the smallest section that wholly contains it. */
export function smallestHolder<Holder extends { rect: Rect }>(
  sections: readonly Holder[],
  thing: Rect,
): Holder | undefined {
  let holder: Holder | undefined;
  for (const section of sections) {
    if (
      containsRect(section.rect, thing) &&
      (!holder || areaOf(section.rect) <= areaOf(holder.rect))
    )
      holder = section;
  }
  return holder;
}

export function openSections(nodes: readonly SceneNode[]): SectionNode[] {
  return nodes.filter(
    (node): node is SectionNode => node.resource === 'sections' && !node.isFolded,
  );
}

/**
 * Whether a section takes in something that is put down on it. Covering its middle is enough, because
 * the section then grows until it wholly contains it. A section never takes in a larger one.
 */
export function takesIn(
  section: Rect,
  { resource, rect }: Pick<SceneNode, 'resource' | 'rect'>,
): boolean {
  return (
    containsRect(section, middleOf(rect)) &&
    (resource === 'cards' || areaOf(rect) < areaOf(section))
  );
}

/** The section that something would join if it were put down here. */
export function sectionUnder(
  scene: Scene,
  thing: Pick<SceneNode, 'resource' | 'rect'>,
  movingIds?: ReadonlySet<string>,
): SectionNode | undefined {
  const middle = middleOf(thing.rect);
  const takers = openSections(scene.within(middle)).filter(
    ({ id, rect }) => !movingIds?.has(id) && takesIn(rect, thing),
  );
  return smallestHolder(takers, middle);
}

function middleOf(rect: Rect): Rect {
  return { ...centreOf(rect), w: 0, h: 0 };
}
