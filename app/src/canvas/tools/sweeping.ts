import { caughtBy, containsPoint, containsRect, rectBetween, type Rect } from '@corkloom/core';
import { addSection } from '../actions/creating';
import type { Editor } from '../editor/Editor';
import type { Pointer, ToolState } from './state';

/** Cards that the box touches, and sections that it encloses. Where it has neither, arrows whose middle it holds. */
function idsSweptBy({ scene, routes }: Editor, box: Rect): string[] {
  const nodes = scene
    .within(box)
    .filter(node => node.resource === 'cards' || node.isFolded || containsRect(box, node.rect));
  if (nodes.length > 0) return nodes.map(({ id }) => id);
  return [...routes].filter(([, { labelAt }]) => containsPoint(box, labelAt)).map(([id]) => id);
}

/** The marquee. */
export function selecting(editor: Editor, start: Pointer): ToolState {
  const origin = editor.camera.toWorld(start.at);
  const before = editor.selection.get();
  const kept = start.shift || editor.tool.get() === 'selectMore' ? before : [];

  editor.typing.stop();
  return {
    name: 'selecting',
    pansAtEdge: true,
    move(pointer) {
      const rect = rectBetween(origin, editor.camera.toWorld(pointer.at));
      editor.live.hints.set({ box: { rect, kind: 'marquee' } });
      editor.select([...kept, ...idsSweptBy(editor, rect)]);
    },
    up: () => undefined,
    cancel: () => editor.select(before),
  };
}

/** Draws a section, lighting up what it will take in. */
export function sectioning(editor: Editor, start: Pointer): ToolState {
  const origin = editor.camera.toWorld(start.at);
  const rectTo = (pointer: Pointer): Rect => rectBetween(origin, editor.camera.toWorld(pointer.at));
  return {
    name: 'sectioning',
    pansAtEdge: true,
    move(pointer) {
      const rect = rectTo(pointer);
      editor.live.hints.set({
        box: { rect, kind: 'section' },
        targetIds: caughtBy(editor.scene, rect).map(({ id }) => id),
      });
    },
    up: pointer => addSection(editor, rectTo(pointer)),
  };
}
