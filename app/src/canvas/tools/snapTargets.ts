import { centreOf, distance, inflate, overlaps, snap, type Rect, type Snap } from '@corkloom/core';
import type { Editor } from '../editor/Editor';
import type { Pointer } from './state';

const SNAP_REACH = 6;
const NEIGHBOURHOOD = 700;
/** With more than the nearest few, nearly every position would snap to something. */
const MOST_NEIGHBOURS = 16;

/** Snaps a moving rectangle to the nodes near it on screen, unless the pointer asks to move freely. */
export function snapToNeighbours(
  { camera, scene }: Editor,
  moving: Rect,
  movingIds: ReadonlySet<string>,
  pointer: Pointer,
): Snap {
  if (pointer.free) return { nudge: { x: 0, y: 0 }, guides: [] };
  const centre = centreOf(moving);
  const visible = camera.visible();
  const neighbours = scene
    .within(inflate(moving, NEIGHBOURHOOD))
    .filter(({ id, rect }) => !movingIds.has(id) && overlaps(rect, visible))
    .map(({ rect }) => ({ rect, away: distance(centreOf(rect), centre) }))
    .sort((a, b) => a.away - b.away)
    .slice(0, MOST_NEIGHBOURS);
  return snap(
    moving,
    neighbours.map(({ rect }) => rect),
    SNAP_REACH / camera.zoom,
  );
}
