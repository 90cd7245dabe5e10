import { Graph, layout } from '@dagrejs/dagre';
import { inArrowOrder, stepsAmong } from './arrowOrder';
import type { Moves } from './edits/moving';
import { ARROW_GAP, CARD_GAP } from './freeSpace';
import { boundsOf, centredOn, type Point, type Rect } from './geometry';
import { labelSize } from './labels';
import type { SceneNode } from './nodes';
import type { Scene } from './Scene';

export const TIDY_SHAPES = ['flowAcross', 'flowDown', 'row', 'column', 'grid'] as const;
export type TidyShape = (typeof TIDY_SHAPES)[number];

type Places = Map<SceneNode, Rect>;

/** Joined nodes stand further apart, and their rows turn back at each end, so that every arrow is short. */
function inColumns(
  nodes: SceneNode[],
  columns: number,
  areJoined: boolean,
  corner: Point = { x: 0, y: 0 },
): Places {
  const gap = areJoined ? ARROW_GAP : CARD_GAP;
  const cells = nodes.map((node, position) => {
    const [row, step] = [Math.floor(position / columns), position % columns];
    return { node, row, column: areJoined && row % 2 === 1 ? columns - 1 - step : step };
  });
  const widths: number[] = [];
  const heights: number[] = [];
  for (const { node, row, column } of cells) {
    widths[column] = Math.max(widths[column] ?? 0, node.extent.w);
    heights[row] = Math.max(heights[row] ?? 0, node.extent.h);
  }
  const startOf = (sizes: number[], index: number): number =>
    sizes.slice(0, index).reduce((sum, size) => sum + size + gap, 0);
  return new Map(
    cells.map(({ node, row, column }) => [
      node,
      {
        ...node.extent,
        x: corner.x + startOf(widths, column),
        y: corner.y + startOf(heights, row),
      },
    ]),
  );
}

function alongArrows(scene: Scene, nodes: SceneNode[], direction: 'LR' | 'TB'): Places {
  const steps = stepsAmong(scene, nodes);
  const joined = new Set(steps.flatMap(({ from, to }) => [from, to]));
  const graph = new Graph().setGraph({
    rankdir: direction,
    nodesep: CARD_GAP + 8,
    ranksep: ARROW_GAP,
  });
  for (const { id, extent } of joined) graph.setNode(id, { width: extent.w, height: extent.h });
  for (const { from, to, arrow } of steps) {
    const { w, h } = labelSize(arrow.label ?? '');
    graph.setEdge(from.id, to.id, arrow.label ? { width: w, height: h, labelpos: 'c' } : {});
  }
  layout(graph);

  const places: Places = new Map(
    [...joined].map(node => [node, centredOn(graph.node(node.id) as Point, node.extent)]),
  );
  const flow = boundsOf([...places.values()]);
  const loose = nodes.filter(node => !joined.has(node));
  const corner = flow && { x: flow.x, y: flow.y + flow.h + 2 * CARD_GAP };
  return new Map([
    ...places,
    ...inColumns(loose, Math.ceil(Math.sqrt(loose.length)), false, corner),
  ]);
}

/** Lays nodes out from the corner where they begin now. */
export function tidy(scene: Scene, unordered: readonly SceneNode[], shape: TidyShape): Moves {
  const nodes = inArrowOrder(scene, unordered);
  const areJoined = stepsAmong(scene, nodes).length > 0;
  const places =
    shape === 'flowAcross' || shape === 'flowDown'
      ? alongArrows(scene, nodes, shape === 'flowAcross' ? 'LR' : 'TB')
      : inColumns(
          nodes,
          { row: nodes.length, column: 1, grid: Math.ceil(Math.sqrt(nodes.length)) }[shape],
          areJoined,
        );

  const [before, after] = [
    boundsOf(nodes.map(({ extent }) => extent)),
    boundsOf([...places.values()]),
  ];
  if (!before || !after) return new Map();
  return new Map(
    [...places].map(([node, { x, y }]) => [
      node,
      {
        x: before.x + Math.round(x - after.x) - node.extent.x,
        y: before.y + Math.round(y - after.y) - node.extent.y,
      },
    ]),
  );
}
