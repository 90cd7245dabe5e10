import type { WebInput } from './input';

const CURSORS: Record<string, string> = {
  panning: 'grabbing',
  dragging: 'grabbing',
  linking: 'crosshair',
};

/**
 * Lays an empty element over the canvas during a gesture. The browser then need not search the cards for
 * what is under the pointer on each frame, nor restyle them all for the gesture's cursor.
 */
export function coverWhileBusy({ surface, cover, pointers, signal }: WebInput): void {
  let isWheeling = false;
  const update = (): void => {
    const activity = pointers.activity.get();
    cover.hidden = !isWheeling && ['idle', 'pointing', 'holding'].includes(activity);
    cover.style.cursor = CURSORS[activity] ?? '';
  };
  const setWheeling = (value: boolean): void => {
    if (isWheeling === value) return;
    isWheeling = value;
    update();
  };

  const onMove = ({ pointerId, buttons }: PointerEvent): void => {
    setWheeling(false);
    // Nor is there any search for a captured pointer, and it wakes no toolbar that it passes.
    if (buttons && !cover.hidden) cover.setPointerCapture(pointerId);
  };

  surface.addEventListener('wheel', () => setWheeling(true), { signal, passive: true });
  cover.addEventListener('pointermove', onMove, { signal });
  for (const stop of [
    pointers.activity.subscribe(update),
    pointers.editor.camera.resting.subscribe(() => setWheeling(false)),
    () => (cover.hidden = true),
  ])
    signal.addEventListener('abort', stop);
}
