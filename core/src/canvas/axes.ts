/** Lets one piece of code serve both directions. */
export interface Axis {
  at: 'x' | 'y';
  size: 'w' | 'h';
  crossAt: 'x' | 'y';
  crossSize: 'w' | 'h';
}

export const HORIZONTAL: Axis = { at: 'x', size: 'w', crossAt: 'y', crossSize: 'h' };
export const VERTICAL: Axis = { at: 'y', size: 'h', crossAt: 'x', crossSize: 'w' };

export function pointOn(axis: Axis, along: number, across: number): { x: number; y: number } {
  return axis === HORIZONTAL ? { x: along, y: across } : { x: across, y: along };
}
