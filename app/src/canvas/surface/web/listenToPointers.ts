import { REACH } from '../../editor/handles';
import { hitTest } from '../../editor/hitTest';
import type { Pointer } from '../../tools/state';
import { isField, locate, pointOn, type WebInput } from './input';

const BUTTONS = ['main', 'middle', 'secondary'] as const;

function restingCursor({ pointers, hoverAt }: WebInput): string {
  const { editor } = pointers;
  const tool = editor.tool.get();
  if (tool === 'hand' || pointers.isPanKeyDown) return 'grab';
  if (tool !== 'select' && tool !== 'selectMore') return 'crosshair';
  const hit = hoverAt && hitTest(editor, editor.camera.toWorld(hoverAt), REACH.mouse);
  if (hit?.kind === 'resize') {
    const { x, y } = hit.grip;
    if (x && y) return x === y ? 'nwse-resize' : 'nesw-resize';
    return x ? 'ew-resize' : 'ns-resize';
  }
  if (hit?.kind === 'link' || hit?.kind === 'arrowEnd') return 'crosshair';
  if (hit?.kind === 'section')
    return { fold: 'pointer', title: 'grab', border: 'grab', body: '' }[hit.part];
  return hit?.kind === 'arrow' ? 'pointer' : '';
}

export function listenToPointers(input: WebInput): void {
  const { surface, pointers, signal } = input;
  const { editor } = pointers;

  const pointerOf = (event: PointerEvent): Pointer => ({
    id: event.pointerId,
    at: pointOn(input, event),
    isTouch: event.pointerType !== 'mouse',
    // On a Mac, Control with a click is the other button.
    button:
      event.ctrlKey && navigator.userAgent.includes('Mac') ? 'secondary' : BUTTONS[event.button],
    shift: event.shiftKey || event.metaKey || event.ctrlKey,
    free: event.altKey,
    time: event.timeStamp,
  });
  const showCursor = (): void => {
    if (pointers.activity.get() === 'idle') surface.style.cursor = restingCursor(input);
  };

  const onDown = (event: PointerEvent): void => {
    locate(input);
    // A mouse in a field selects text. A finger there may still drag the card.
    if (event.pointerType === 'mouse' && (isField(event.target) || event.button > 2)) return;
    // The browser may have kept the release of an earlier finger to itself.
    if (event.isPrimary) pointers.cancel();
    if (!editor.typing.session.get()) surface.focus({ preventScroll: true });
    pointers.press(pointerOf(event));
  };
  const onMove = (event: PointerEvent): void => {
    const isDrawing = pointers.activity.get() === 'drawing';
    const steps = isDrawing && 'getCoalescedEvents' in event ? event.getCoalescedEvents() : [];
    for (const step of steps.length > 0 ? steps : [event]) pointers.move(pointerOf(step));
    input.hoverAt =
      event.pointerType === 'mouse' && surface.contains(event.target as Node)
        ? pointOn(input, event)
        : undefined;
    if (input.hoverAt) showCursor();
  };
  // A menu that a release has opened must not get the click, or the browser's menu, that follows that release.
  const guardMenu = (event: Event): void => {
    if (editor.panel.get()?.name === 'menu' && event.cancelable) event.preventDefault();
  };

  surface.addEventListener('pointerdown', onDown, { signal });
  window.addEventListener('pointermove', onMove, { signal });
  window.addEventListener('pointerup', event => pointers.release(pointerOf(event)), { signal });
  window.addEventListener('pointercancel', () => pointers.cancel(), { signal });
  window.addEventListener('blur', () => pointers.cancel(), { signal });
  surface.addEventListener('pointerenter', () => locate(input), { signal });
  surface.addEventListener('touchend', guardMenu, { signal });
  window.addEventListener('contextmenu', guardMenu, { signal });
  // By default a press takes the focus from the field that it has just opened, and starts dragging pictures.
  for (const type of ['mousedown', 'contextmenu', 'dragstart']) {
    surface.addEventListener(type, event => isField(event.target) || event.preventDefault(), {
      signal,
    });
  }
  for (const watched of [pointers.activity, editor.tool])
    signal.addEventListener('abort', watched.subscribe(showCursor));
}
