import type { Arrow } from '../records/arrow';
import type { Card } from '../records/card';
import type { Section } from '../records/section';
import type { Rect, Size } from './geometry';

export const SECTION_HEADER = 40;
export const SECTION_PADDING = 16;
export const LEAST_SIZE: Record<SceneNode['resource'], Size> = {
  cards: { w: 72, h: 40 },
  sections: { w: 160, h: 96 },
};

interface NodeBase {
  id: string;
  parentId: string | null;
  /** As drawn. */
  rect: Rect;
  /** The room that it takes when unfolded, which for a section includes every member. */
  extent: Rect;
}

export interface CardNode extends NodeBase {
  resource: 'cards';
  record: Card;
}

export interface SectionNode extends NodeBase {
  resource: 'sections';
  record: Section;
  isFolded: boolean;
}

export type SceneNode = CardNode | SectionNode;

/** An arrow as drawn. Several that end in a folded section are drawn as one. */
export interface Link extends Pick<
  Arrow,
  'id' | 'fromSide' | 'toSide' | 'route' | 'heads' | 'dash' | 'color' | 'label'
> {
  from: string;
  to: string;
  arrows: Arrow[];
}

/** The room that a section gives to a member: padding all round, and its header above. */
export function sectionAround({ x, y, w, h }: Rect): Rect {
  const above = SECTION_HEADER + SECTION_PADDING / 2;
  return {
    x: x - SECTION_PADDING,
    y: y - above,
    w: w + 2 * SECTION_PADDING,
    h: h + above + SECTION_PADDING,
  };
}

/** Moves out only the sides that a member crosses. Its header counts as outside. */
export function grownToHold(section: Rect, member: Rect): Rect {
  const wanted = sectionAround(member);
  const x = member.x < section.x ? wanted.x : section.x;
  const y = member.y < section.y + SECTION_HEADER ? member.y - SECTION_HEADER : section.y;
  const widens = member.x + member.w > section.x + section.w;
  const deepens = member.y + member.h > section.y + section.h;
  return {
    x,
    y,
    w: widens ? wanted.x + wanted.w - x : section.w + (section.x - x),
    h: deepens ? wanted.y + wanted.h - y : section.h + (section.y - y),
  };
}
