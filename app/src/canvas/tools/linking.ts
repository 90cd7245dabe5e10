import {
  arrowEndFields,
  CARD_KINDS,
  centredOn,
  containsPoint,
  distance,
  inflate,
  OUTWARD,
  sideMidpoint,
  SIDES,
  type ArrowEnd,
  type Link,
  type Rect,
  type SceneNode,
  type Side,
} from '@corkloom/core';
import { addConnectedNote, connect } from '../actions/creating';
import type { Editor } from '../editor/Editor';
import { heldNode, nodeAt } from '../editor/hitTest';
import type { Hints } from '../editor/Live';
import { reachOf, type Pointer, type ToolState } from './state';

interface Target {
  node: SceneNode;
  /** Set when the pointer is on the dot in the middle of a side. */
  side: Side | null;
}

/** Letting go this near to where the arrow starts, on screen, makes nothing. */
const CANCEL_MARGIN = 24;

function targetAt(
  editor: Editor,
  pointer: Pointer,
  otherEndId: string,
  previous?: Target,
): Target | undefined {
  const point = editor.camera.toWorld(pointer.at);
  const node = heldNode(nodeAt(editor, point, reachOf(pointer)));
  // The way out of a section crosses its border, which must not catch the arrow.
  if (
    !node ||
    node.id === otherEndId ||
    editor.scene.ancestorsOf(otherEndId).some(({ id }) => id === node.id)
  )
    return undefined;
  if (node.id !== previous?.node.id) editor.host.device.haptics.play('tick');
  const reach = Math.min(12 / editor.camera.zoom, node.rect.h / 4);
  return {
    node,
    side: SIDES.find(side => distance(sideMidpoint(node.rect, side), point) <= reach) ?? null,
  };
}

function hintsFor(target: Target | undefined): Hints {
  return target
    ? { targetIds: [target.node.id], pins: { rect: target.node.rect, chosen: target.side } }
    : {};
}

/** Draws a new arrow. It ends on a node, or on a new note where there is none. */
export function linking(editor: Editor, from: SceneNode): ToolState {
  const { camera, live, router } = editor;
  const style = editor.arrowStyle;
  let target: Target | undefined;
  let note: Rect | undefined;

  editor.typing.stop();
  return {
    name: 'linking',
    pansAtEdge: true,
    move(pointer) {
      if (!editor.scene.nodes.has(from.id)) return;
      const point = camera.toWorld(pointer.at);
      target = targetAt(editor, pointer, from.id, target);
      note = undefined;
      if (!target && containsPoint(inflate(from.rect, CANCEL_MARGIN / camera.zoom), point))
        return live.hints.set({});

      const route = router.sketch({
        from: from.id,
        fromSide: null,
        to: target?.node.id ?? point,
        toSide: target?.side ?? null,
        route: style.route ?? 'curved',
      });
      const { size } = CARD_KINDS.note;
      const out = OUTWARD[route.to.side];
      if (!target)
        note = centredOn(
          { x: point.x - (out.x * size.w) / 2, y: point.y - (out.y * size.h) / 2 },
          size,
        );
      live.hints.set({
        ...hintsFor(target),
        sketch: { route, style },
        box: note && { rect: note, kind: 'card' },
      });
    },
    up() {
      if (!editor.scene.nodes.has(from.id)) return;
      if (target) connect(editor, from, target.node, target.side);
      else if (note) addConnectedNote(editor, from, note);
    },
  };
}

/** Moves one end of an arrow. Letting go over nothing leaves it where it was. */
export function reattaching(editor: Editor, link: Link, end: ArrowEnd): ToolState {
  const { camera, live, router } = editor;
  const fixedId = end === 'from' ? link.to : link.from;
  let target: Target | undefined;

  editor.typing.stop();
  return {
    name: 'linking',
    pansAtEdge: true,
    move(pointer) {
      if (!editor.scene.nodes.has(fixedId)) return;
      target = targetAt(editor, pointer, fixedId, target);
      const route = router.sketch({
        ...link,
        [end]: target?.node.id ?? camera.toWorld(pointer.at),
        [`${end}Side`]: target?.side ?? null,
      });
      live.lift([link.id]);
      live.hints.set({ ...hintsFor(target), sketch: { route, style: link } });
    },
    up() {
      if (!target) return;
      const { node, side } = target;
      // An end gathered on a folded section and let go there again still means the card inside.
      const attachment = node.id === link[end] ? {} : arrowEndFields(end, node.resource, node.id);
      editor.edit(edit =>
        edit.patch({ resource: 'arrows', id: link.id }, { ...attachment, [`${end}Side`]: side }),
      );
    },
  };
}
