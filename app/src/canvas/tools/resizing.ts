import { LEAST_SIZE, resize, type Point, type Rect, type SceneNode } from '@corkloom/core';
import { heightFor } from '../actions/creating';
import type { Editor } from '../editor/Editor';
import type { Grip } from '../editor/handles';
import { snapToNeighbours } from './snapTargets';
import type { Pointer, ToolState } from './state';

function stretched(node: SceneNode, grip: Grip, by: Point): Rect {
  const { rect } = node;
  const least = LEAST_SIZE[node.resource];
  const w = grip.x ? Math.max(least.w, Math.round(rect.w + by.x * grip.x)) : rect.w;
  const pulled = grip.y ? Math.max(least.h, Math.round(rect.h + by.y * grip.y)) : rect.h;
  const h = heightFor(node, w) ?? pulled;
  return {
    x: grip.x < 0 ? rect.x + rect.w - w : rect.x,
    y: grip.y < 0 ? rect.y + rect.h - h : rect.y,
    w,
    h,
  };
}

export function resizing(editor: Editor, start: Pointer, node: SceneNode, grip: Grip): ToolState {
  const { camera, live } = editor;
  const origin = camera.toWorld(start.at);
  const corner = {
    x: node.rect.x + (node.rect.w * (1 + grip.x)) / 2,
    y: node.rect.y + (node.rect.h * (1 + grip.y)) / 2,
  };
  const ownIds = new Set(editor.scene.withContents([node.id]).map(({ id }) => id));
  let { rect } = node;

  editor.typing.stop();
  return {
    name: 'resizing',
    pansAtEdge: true,
    move(pointer) {
      const world = camera.toWorld(pointer.at);
      const by = {
        x: (world.x - origin.x) * Math.abs(grip.x),
        y: (world.y - origin.y) * Math.abs(grip.y),
      };
      const { nudge, guides } = snapToNeighbours(
        editor,
        { x: corner.x + by.x, y: corner.y + by.y, w: 0, h: 0 },
        ownIds,
        pointer,
      );
      rect = stretched(node, grip, { x: by.x + nudge.x, y: by.y + nudge.y });
      const rects = new Map([[node.id, rect]]);
      live.lift([node.id]);
      live.rects.set(rects);
      live.hints.set({
        guides: guides.filter(
          ({ kind, from, to }) => kind === 'line' && (from.x === to.x ? grip.x : grip.y),
        ),
      });
      editor.previewRoutes(rects);
    },
    up() {
      const current = editor.scene.nodes.get(node.id);
      if (current) editor.edit(edit => resize(edit, current, rect));
    },
  };
}
