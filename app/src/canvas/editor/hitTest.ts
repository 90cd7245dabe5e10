import {
  centredOn,
  containsPoint,
  distance,
  distanceToLine,
  inflate,
  labelSize,
  SECTION_HEADER,
  type CardNode,
  type Link,
  type Point,
  type SectionNode,
} from '@corkloom/core';
import type { Editor } from './Editor';
import { handlesOf, REACH, type Handle } from './handles';
import { headerLayout, titleRoom } from './headerLayout';

export type NodeHit =
  | { kind: 'card'; node: CardNode }
  | { kind: 'section'; node: SectionNode; part: 'fold' | 'title' | 'border' | 'body' };
export type ArrowHit = { kind: 'arrow'; link: Link; isOnLabel: boolean };
export type Hit = Handle | NodeHit | ArrowHit | { kind: 'empty' };

/** How far into a card, on screen, its handles still win. A small card must stay easy to take hold of. */
const HANDLE_INTRUSION = 8;
const EDGE_GRIP = 4;

function handleAt(editor: Editor, point: Point, reach: number): Handle | undefined {
  const { zoom } = editor.camera;
  const node = editor.soleNode;
  if (
    node &&
    containsPoint(inflate(editor.typing.drawnRect(node), -HANDLE_INTRUSION / zoom), point)
  )
    return undefined;
  const handles = handlesOf(editor, zoom, reach);
  const [nearest] = handles
    .filter(({ at }) => distance(at, point) <= reach / zoom)
    .sort((a, b) => distance(a.at, point) - distance(b.at, point));
  if (nearest || !node || reach !== REACH.mouse || !handles.some(({ kind }) => kind === 'resize'))
    return nearest;

  // A mouse is exact enough to take a whole edge.
  const { x, y, w, h } = node.rect;
  const isAt = (edge: number, value: number): number =>
    Number(Math.abs(edge - value) <= EDGE_GRIP / zoom);
  const grip = {
    x: isAt(x + w, point.x) - isAt(x, point.x),
    y: isAt(y + h, point.y) - isAt(y, point.y),
  };
  return (grip.x || grip.y) && containsPoint(inflate(node.rect, EDGE_GRIP / zoom), point)
    ? { kind: 'resize', node, grip, at: point }
    : undefined;
}

/** A card beats the section behind it, and a section's title or border beats any section's body. */
export function nodeAt(editor: Editor, point: Point, reach: number): NodeHit | undefined {
  const { zoom } = editor.camera;
  const detail = editor.camera.mounted.get()?.detail ?? 1;
  const border = reach / 2 / zoom;
  const { soleNode, typing } = editor;
  // The card with the caret lies over the others.
  if (
    typing.session.get() &&
    soleNode?.resource === 'cards' &&
    containsPoint(typing.drawnRect(soleNode), point)
  )
    return { kind: 'card', node: soleNode };
  const near = editor.scene.within(inflate({ ...point, w: 0, h: 0 }, 24 / zoom)).reverse();
  let body: NodeHit | undefined;
  for (const node of near) {
    const isInside = containsPoint(node.rect, point);
    if (node.resource === 'cards') {
      if (isInside) return { kind: 'card', node };
      continue;
    }
    const header = headerLayout(node, detail, titleRoom(editor.scene, node));
    if (
      containsPoint(header.rect, point) ||
      (isInside && point.y <= node.rect.y + SECTION_HEADER)
    ) {
      const foldWidth =
        header.foldWidth &&
        Math.min(node.rect.w / 3, Math.max(header.foldWidth, (2 * reach) / zoom));
      return { kind: 'section', node, part: point.x < node.rect.x + foldWidth ? 'fold' : 'title' };
    }
    if (
      containsPoint(inflate(node.rect, border), point) &&
      !containsPoint(inflate(node.rect, -border), point)
    ) {
      return { kind: 'section', node, part: 'border' };
    }
    if (isInside) body ??= { kind: 'section', node, part: 'body' };
  }
  return body;
}

/** The nearest arrow within `tolerance`, in world units. */
export function arrowAt(editor: Editor, point: Point, tolerance: number): ArrowHit | undefined {
  let nearest: ArrowHit | undefined;
  let least = tolerance;
  for (const link of editor.scene.links.values()) {
    const route = editor.routes.get(link.id);
    if (!route) continue;
    if (link.label && containsPoint(centredOn(route.labelAt, labelSize(link.label)), point))
      return { kind: 'arrow', link, isOnLabel: true };
    const away = containsPoint(inflate(route.bounds, tolerance), point)
      ? distanceToLine(point, route.points)
      : Infinity;
    if (away <= least) [nearest, least] = [{ kind: 'arrow', link, isOnLabel: false }, away];
  }
  return nearest;
}

export function hitTest(editor: Editor, point: Point, reach: number): Hit {
  const tool = editor.tool.get();
  const handle = tool === 'select' || tool === 'arrow' ? handleAt(editor, point, reach) : undefined;
  if (handle) return handle;
  const node = nodeAt(editor, point, reach);
  if (node?.kind === 'card' || node?.part === 'fold') return node;
  // Over a header an arrow must be hit squarely, or the section could not be taken hold of there.
  const tolerance = (node?.part === 'title' ? 4 : reach * 0.8) / editor.camera.zoom;
  return arrowAt(editor, point, tolerance) ?? node ?? { kind: 'empty' };
}

/** The node that a hit takes hold of. A section's body is just canvas. */
export function heldNode(hit: Hit | undefined): NodeHit['node'] | undefined {
  return hit?.kind === 'card' || (hit?.kind === 'section' && hit.part !== 'body')
    ? hit.node
    : undefined;
}
