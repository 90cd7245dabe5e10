import { distance } from '@corkloom/core';
import type { Editor } from '../editor/Editor';
import { heldNode, hitTest, type Hit } from '../editor/hitTest';
import { dragging } from './dragging';
import { linking, reattaching } from './linking';
import { panning } from './panning';
import type { Pointers } from './Pointers';
import { resizing } from './resizing';
import { reachOf, type Pointer, type ToolState } from './state';
import { sectioning, selecting } from './sweeping';
import { openMenu, tap } from './tapping';

const SLOP = { touch: 8, mouse: 4 };
/** A finger that lifts after this long, without having moved, asks for the menu. */
const MENU_HOLD_MS = 500;

function hasMoved(from: Pointer, to: Pointer): boolean {
  return distance(from.at, to.at) > (from.isTouch ? SLOP.touch : SLOP.mouse);
}

/** What a press becomes once it moves. */
function dragFrom(editor: Editor, start: Pointer, hit: Hit): ToolState {
  const tool = editor.tool.get();
  const selection = editor.selection.get();
  const node = heldNode(hit);
  if (start.button === 'secondary') return panning(editor, start);
  if (tool === 'section') return sectioning(editor, start);
  if (hit.kind === 'link') return linking(editor, hit.node);
  if (hit.kind === 'arrowEnd') return reattaching(editor, hit.link, hit.end);
  if (hit.kind === 'resize')
    return tool === 'arrow'
      ? linking(editor, hit.node)
      : resizing(editor, start, hit.node, hit.grip);
  if (tool === 'arrow') return node ? linking(editor, node) : panning(editor, start);

  const isSelectedBody =
    hit.kind === 'section' && selection.has(hit.node.id) && !start.isTouch && !start.shift;
  const held = isSelectedBody ? hit.node : node;
  // A finger moves only what is selected, so panning across cards never disturbs one.
  if (held && !held.record.locked && (selection.has(held.id) || !start.isTouch)) {
    if (!selection.has(held.id)) editor.select(start.shift ? [...selection, held.id] : [held.id]);
    return dragging(editor, start);
  }
  return start.isTouch && tool !== 'selectMore' ? panning(editor, start) : selecting(editor, start);
}

/** A finger has rested: it now lifts what is under it, or sweeps a selection over empty canvas. */
function holding(editor: Editor, start: Pointer, hit: Hit): ToolState {
  const before = editor.selection.get();
  const node = heldNode(hit);
  const lifts = node && !node.record.locked;
  const cancel = (): void => editor.select(before);
  if (node && !before.has(node.id))
    editor.select(editor.tool.get() === 'selectMore' ? [...before, node.id] : [node.id]);
  editor.host.device.haptics.play('lift');
  return {
    name: 'holding',
    move: pointer =>
      hasMoved(start, pointer)
        ? { ...(lifts ? dragging : selecting)(editor, start), cancel }
        : undefined,
    up(pointer) {
      if (pointer.time - start.time >= MENU_HOLD_MS) openMenu(editor, pointer, hit);
    },
    cancel,
  };
}

/** Pressed, and not yet known to be a tap, a hold or a drag. */
export function pointing(pointers: Pointers, start: Pointer): ToolState {
  const { editor } = pointers;
  const hit = hitTest(editor, editor.camera.toWorld(start.at), reachOf(start));
  let isCaretGesture = false;
  return {
    name: 'pointing',
    move: pointer =>
      hasMoved(start, pointer) && !isCaretGesture ? dragFrom(editor, start, hit) : undefined,
    hold() {
      // In a field, a hold places the caret or selects words.
      isCaretGesture = pointers.claim?.by === 'input';
      const isSelecting = editor.tool.get() === 'select' || editor.tool.get() === 'selectMore';
      return isSelecting && !isCaretGesture && !('at' in hit)
        ? holding(editor, start, hit)
        : undefined;
    },
    up(pointer) {
      if (start.button === 'secondary') openMenu(editor, pointer, hit);
      else
        tap(editor, {
          pointer,
          hit,
          claim: pointers.claim,
          isSecond: pointers.isSecondTap(pointer),
        });
    },
  };
}
