import { clamp } from '@corkloom/core';
import { locate, pointOn, type WebInput } from './input';

const LINE_PIXELS = 20;
/** A pinch on a trackpad sends small steps. One notch of a wheel is a hundred, which would be a leap. */
const MOST_ZOOM_STEP = 24;

export function listenToWheel(input: WebInput): void {
  const { surface, pointers, signal } = input;
  const { camera } = pointers.editor;
  let pinchStartZoom = 1;

  const zoomAt = (event: MouseEvent, zoom: number): void => {
    const at = pointOn(input, event);
    camera.jumpTo(camera.pinning(camera.toWorld(at), at, zoom));
  };
  const onWheel = (event: WheelEvent): void => {
    event.preventDefault();
    if (camera.motion.get() === 'rest') locate(input);
    camera.stop();
    const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_PIXELS;
    const [dx, dy] = [event.deltaX * unit, event.deltaY * unit];
    if (event.ctrlKey || event.metaKey)
      zoomAt(event, camera.zoom * Math.exp(-clamp(dy, -MOST_ZOOM_STEP, MOST_ZOOM_STEP) / 100));
    else camera.panBy(event.shiftKey && dx === 0 ? { x: -dy, y: 0 } : { x: -dx, y: -dy });
    pointers.follow();
  };
  // Safari tells of a trackpad pinch with events of its own.
  const onSafariPinch = (event: Event): void => {
    event.preventDefault();
    const pinch = event as MouseEvent & { scale: number };
    if (event.type === 'gesturestart') pinchStartZoom = camera.zoom;
    else if (pointers.activity.get() === 'idle') zoomAt(pinch, pinchStartZoom * pinch.scale);
  };

  // On the parent, so that a toolbar floating under the pointer does not stop a pan.
  surface.parentElement?.addEventListener('wheel', onWheel, { signal, passive: false });
  for (const type of ['gesturestart', 'gesturechange'])
    surface.addEventListener(type, onSafariPinch, { signal });
}
