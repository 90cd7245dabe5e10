import { SECTION_HEADER, type Rect, type Scene, type SectionNode } from '@corkloom/core';

export interface HeaderLayout {
  rect: Rect;
  /** How much its words are enlarged, to stay readable when zoomed out. */
  scale: number;
  /** Far out there is room for the title alone, and it rises out of the header. */
  isTitleOnly: boolean;
  foldWidth: number;
}

const LINE_HEIGHT = 20;
const MOST_SCALE_INSIDE = 2.3;
/** Below this, even the largest title that fits in the header is too small to read. */
const LEAST_DETAIL_INSIDE = 0.24;

/** How tall a section's title can be without reaching the title of the section round it. */
export function titleRoom(scene: Scene, { rect, parentId }: SectionNode): number {
  const parent = scene.section(parentId);
  if (!parent) return Infinity;
  return rect.y - parent.rect.y + (parent.parentId ? 0 : SECTION_HEADER);
}

export function headerLayout(
  { rect, isFolded }: Pick<SectionNode, 'rect' | 'isFolded'>,
  detail: number,
  room: number,
): HeaderLayout {
  const wanted = Math.max(1, 0.72 / detail);
  if (detail >= LEAST_DETAIL_INSIDE || isFolded) {
    const scale = Math.min(wanted, MOST_SCALE_INSIDE);
    return {
      rect: { ...rect, h: SECTION_HEADER },
      scale,
      isTitleOnly: false,
      foldWidth: 18 + LINE_HEIGHT * scale,
    };
  }
  const h = Math.min(wanted * LINE_HEIGHT, room);
  // An outermost title stands on its section, which leaves the header to the titles inside.
  const bottom = rect.y + (room === Infinity ? 0 : SECTION_HEADER);
  return {
    rect: { ...rect, y: bottom - h, h },
    scale: h / LINE_HEIGHT,
    isTitleOnly: true,
    foldWidth: 0,
  };
}
