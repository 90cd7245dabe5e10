import type { Point } from '@corkloom/core';
import type { Pointers } from '../../tools/Pointers';

export interface WebInput {
  surface: HTMLElement;
  /** Lies over the surface's contents, when it is shown. */
  cover: HTMLElement;
  pointers: Pointers;
  /** Removes the listeners. */
  signal: AbortSignal;
  /** Where the mouse is on the surface, while it is over it. */
  hoverAt?: Point;
}

export function pointOn({ pointers }: WebInput, { clientX, clientY }: MouseEvent): Point {
  const { origin } = pointers.editor.camera;
  return { x: clientX - origin.x, y: clientY - origin.y };
}

/** The surface can move without changing size. Reading its place forces a layout, so it is read once a gesture. */
export function locate({ surface, pointers }: WebInput): void {
  const { x, y } = surface.getBoundingClientRect();
  pointers.editor.camera.origin = { x, y };
}

export function isField(target: EventTarget | null): boolean {
  return target instanceof HTMLElement && target.matches('input, textarea, select');
}

export function isDialogOpen(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null;
}
