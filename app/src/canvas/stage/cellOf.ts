import type { Point } from '@corkloom/core';

/** On screen. */
const CELL_SIZE = 200;

/** Shapes share a path only with those near them, since painting any part of a path costs all of it. */
export function cellOf({ x, y }: Point, detail: number): string {
  return `${Math.floor((x * detail) / CELL_SIZE)} ${Math.floor((y * detail) / CELL_SIZE)}`;
}
