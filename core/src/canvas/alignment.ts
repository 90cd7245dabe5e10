import { HORIZONTAL, pointOn, VERTICAL, type Axis } from './axes';
import type { Moves } from './edits/moving';
import { boundsOf } from './geometry';
import type { SceneNode } from './nodes';

const ALIGNMENTS = {
  left: [HORIZONTAL, 0],
  centre: [HORIZONTAL, 0.5],
  right: [HORIZONTAL, 1],
  top: [VERTICAL, 0],
  middle: [VERTICAL, 0.5],
  bottom: [VERTICAL, 1],
} as const;

export type Alignment = keyof typeof ALIGNMENTS;

export function align(nodes: readonly SceneNode[], alignment: Alignment): Moves {
  const [axis, share] = ALIGNMENTS[alignment];
  const { at, size } = axis;
  const all = boundsOf(nodes.map(({ rect }) => rect));
  const line = all ? all[at] + all[size] * share : 0;
  return new Map(
    nodes.map(node => [node, pointOn(axis, line - node.rect[at] - node.rect[size] * share, 0)]),
  );
}

/** Makes the gaps equal, within the room that the nodes take now. */
export function distribute(nodes: readonly SceneNode[], axis: Axis): Moves {
  const { at, size } = axis;
  const all = boundsOf(nodes.map(({ rect }) => rect));
  if (!all || nodes.length < 3) return new Map();
  const gap =
    (all[size] - nodes.reduce((sum, { rect }) => sum + rect[size], 0)) / (nodes.length - 1);
  const moves = new Map<SceneNode, ReturnType<typeof pointOn>>();
  let next = all[at];
  for (const node of [...nodes].sort((a, b) => a.rect[at] - b.rect[at])) {
    moves.set(node, pointOn(axis, next - node.rect[at], 0));
    next += node.rect[size] + gap;
  }
  return moves;
}
