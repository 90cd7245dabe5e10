import type { Point } from '@corkloom/core';
import { REACH } from '../editor/handles';

export interface Pointer {
  id: number;
  /** On the surface, in screen units. */
  at: Point;
  /** A stylus counts as a finger. */
  isTouch: boolean;
  button?: 'main' | 'middle' | 'secondary';
  shift?: boolean;
  /** Alt, which turns snapping off. */
  free?: boolean;
  time: number;
}

/** One state of the pointer's state machine. A handler may return the next state. */
export interface ToolState {
  name:
    | 'pointing'
    | 'holding'
    | 'panning'
    | 'dragging'
    | 'resizing'
    | 'linking'
    | 'selecting'
    | 'sectioning'
    | 'drawing'
    | 'erasing';
  /** The view pans when the pointer nears the screen's edge. */
  pansAtEdge?: boolean;
  move(pointer: Pointer): ToolState | void;
  /** A finger has rested where it came down. */
  hold?(): ToolState | void;
  up(pointer: Pointer): void;
  /** Puts back what the state changed. What it only drew is cleared for it. */
  cancel?(): void;
}

/** What a view inside a card says about the press that began on it. */
export type Claim = { by: 'control' } | { by: 'input' } | { by: 'words'; field?: string };

export function reachOf({ isTouch }: Pick<Pointer, 'isTouch'>): number {
  return isTouch ? REACH.touch : REACH.mouse;
}
