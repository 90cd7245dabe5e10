import type { Editor } from '../editor/Editor';
import type { Pointer, ToolState } from './state';

/** Only the last moments of a drag decide its speed, so stopping before lifting does not glide. */
const FLICK_WINDOW_MS = 90;
const LEAST_FLICK_SPEED = 0.25;
const MOST_FLICK_SPEED = 5;

export function panning({ camera }: Editor, start: Pointer, { glides = true } = {}): ToolState {
  let trail = [start];
  return {
    name: 'panning',
    move(pointer) {
      const last = trail.at(-1) ?? start;
      camera.panBy({ x: pointer.at.x - last.at.x, y: pointer.at.y - last.at.y });
      trail = [...trail.filter(({ time }) => pointer.time - time <= FLICK_WINDOW_MS), pointer];
    },
    up(pointer) {
      const first = trail.find(({ time }) => pointer.time - time <= FLICK_WINDOW_MS);
      if (!glides || !first || first.time === pointer.time) return;
      const [dx, dy] = [pointer.at.x - first.at.x, pointer.at.y - first.at.y];
      const length = Math.hypot(dx, dy);
      const speed = Math.min(MOST_FLICK_SPEED, length / (pointer.time - first.time));
      if (speed >= LEAST_FLICK_SPEED)
        camera.glide({ x: (dx / length) * speed, y: (dy / length) * speed });
    },
  };
}
