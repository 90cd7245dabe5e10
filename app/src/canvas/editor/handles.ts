import {
  OUTWARD,
  sideMidpoint,
  SIDES,
  type ArrowEnd,
  type Link,
  type Point,
  type SceneNode,
  type Side,
} from '@corkloom/core';
import type { Editor } from './Editor';

/** Which edges a resize moves: -1 the left or top, 1 the right or bottom, 0 neither. */
export type Grip = Point;

export type Handle = { at: Point } & (
  | { kind: 'resize'; node: SceneNode; grip: Grip }
  | { kind: 'link'; node: SceneNode; side: Side }
  | { kind: 'arrowEnd'; link: Link; end: ArrowEnd }
);

/** From a handle's centre to the edge of its target, on screen. */
export const REACH = { touch: 22, mouse: 9 };

const LINK_HANDLE_GAP = 14;
const CORNERS: Grip[] = [
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
];

/** The selection's handles. Those whose targets would overlap are left out: the toolbar does their job. */
export function handlesOf(editor: Editor, zoom: number, reach: number): Handle[] {
  const { soleNode: node, soleLink: link } = editor;
  const route = link && editor.routes.get(link.id);
  if (route)
    return (['to', 'from'] as const).map(end => ({ kind: 'arrowEnd', link, end, at: route[end] }));
  if (!node || editor.scene.shownAs(node.id) !== node) return [];

  const rect = editor.typing.drawnRect(node);
  const { x, y, w, h } = rect;
  const fits = (length: number): boolean => length * zoom >= 2 * reach;
  const isResizable = !node.record.locked && !(node.resource === 'sections' && node.isFolded);
  const cornerCount = fits(Math.min(w, h)) ? 4 : Number(fits(Math.max(w, h)));
  const corners = CORNERS.slice(0, isResizable ? cornerCount : 0).map((grip): Handle => ({
    kind: 'resize',
    node,
    grip,
    at: { x: x + (w * (1 + grip.x)) / 2, y: y + (h * (1 + grip.y)) / 2 },
  }));
  const gap = LINK_HANDLE_GAP / zoom;
  const sides = SIDES.filter(side => fits(Math.hypot((OUTWARD[side].x ? h : w) / 2, gap))).map(
    (side): Handle => {
      const edge = sideMidpoint(rect, side);
      return {
        kind: 'link',
        node,
        side,
        at: { x: edge.x + OUTWARD[side].x * gap, y: edge.y + OUTWARD[side].y * gap },
      };
    },
  );
  return [...corners, ...sides];
}
