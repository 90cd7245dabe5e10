import { deletion, distance, simplifyStroke, strokeTouches, type Point } from '@corkloom/core';
import { hasRoomToDraw } from '../actions/choosingTool';
import type { Editor } from '../editor/Editor';
import { panning } from './panning';
import { reachOf, type Pointer, type ToolState } from './state';

/** On screen. Detail finer than this is the hand's tremor. */
const INK_TOLERANCE = 0.6;

export function drawing(editor: Editor, start: Pointer): ToolState {
  const { camera, live } = editor;
  if (!hasRoomToDraw(editor)) return panning(editor, start);
  const points = [camera.toWorld(start.at)];
  live.hints.set({ ink: [...points] });
  return {
    name: 'drawing',
    move(pointer) {
      points.push(camera.toWorld(pointer.at));
      live.hints.set({ ink: [...points] });
    },
    up() {
      editor.edit(edit =>
        edit.create('strokes', {
          ...editor.pen.get(),
          points: simplifyStroke(points, INK_TOLERANCE / camera.zoom),
        }),
      );
    },
  };
}

/** Takes out whole strokes. They vanish as they are touched, and are deleted together on release. */
export function erasing(editor: Editor, start: Pointer): ToolState {
  const { camera, live } = editor;
  const reach = (reachOf(start) * 0.7) / camera.zoom;
  let last = camera.toWorld(start.at);

  const sweepTo = (to: Point): void => {
    // A fast hand jumps between events, so the way between them is swept too.
    const steps = Math.max(1, Math.ceil(distance(last, to) / reach));
    const way = Array.from({ length: steps }, (_, step) => ({
      x: to.x + ((last.x - to.x) * step) / steps,
      y: to.y + ((last.y - to.y) * step) / steps,
    }));
    const touched = Object.values(editor.scene.tables.strokes).filter(stroke =>
      way.some(point => strokeTouches(stroke, point, reach)),
    );
    live.lift(touched.map(({ id }) => id));
    last = to;
  };

  sweepTo(last);
  return {
    name: 'erasing',
    move: pointer => sweepTo(camera.toWorld(pointer.at)),
    up: () => void editor.commit([...live.lifted.get()].map(id => deletion('strokes', id))),
  };
}
