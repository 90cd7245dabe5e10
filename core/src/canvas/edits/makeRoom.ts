import { HORIZONTAL, pointOn, VERTICAL, type Axis } from '../axes';
import { CARD_GAP } from '../freeSpace';
import type { Rect } from '../geometry';
import type { SceneNode } from '../nodes';
import type { Edit } from './Edit';

interface Direction {
  axis: Axis;
  sign: 1 | -1;
}

const DIRECTIONS: Direction[] = [VERTICAL, HORIZONTAL].flatMap(axis => [
  { axis, sign: 1 } as const,
  { axis, sign: -1 } as const,
]);

/** From the leading edge of `from` to `to`. Negative when `to` begins before that edge. */
function gapAhead(from: Rect, to: Rect, { axis: { at, size }, sign }: Direction): number {
  return sign > 0 ? to[at] - from[at] - from[size] : from[at] - to[at] - to[size];
}

function shareLane(a: Rect, b: Rect, { crossAt, crossSize }: Axis): boolean {
  return a[crossAt] < b[crossAt] + b[crossSize] && b[crossAt] < a[crossAt] + a[crossSize];
}

/** Only what lay ahead before the edit is pushed, so a chain of pushes never comes back on itself. */
function pushAhead(
  edit: Edit,
  pusher: SceneNode,
  direction: Direction,
  neighbours: SceneNode[],
): void {
  for (const neighbour of neighbours) {
    const [from, to] = [edit.extentOf(pusher.id), edit.extentOf(neighbour.id)];
    const formerGap = gapAhead(pusher.extent, neighbour.extent, direction);
    const shortfall = Math.min(formerGap, CARD_GAP) - gapAhead(from, to, direction);
    if (formerGap < 0 || shortfall < 1 || !shareLane(from, to, direction.axis)) continue;
    edit.move(neighbour, pointOn(direction.axis, Math.round(shortfall) * direction.sign, 0));
    edit.file(neighbour, neighbour.parentId);
    pushAhead(edit, neighbour, direction, neighbours);
  }
}

/** Moves neighbours aside where a node, or a section round it, has grown into them during this edit. */
export function makeRoomFor(edit: Edit, id: string | null): void {
  const node = id === null ? undefined : edit.scene.nodes.get(id);
  if (!node) return;
  const neighbours = edit.scene
    .childrenOf(node.parentId)
    .filter(
      other => other !== node && !other.record.locked && edit.extentOf(other.id) === other.extent,
    );
  for (const direction of DIRECTIONS) pushAhead(edit, node, direction, neighbours);
  makeRoomFor(edit, node.parentId);
}
