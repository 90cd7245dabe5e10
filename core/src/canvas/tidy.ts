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

function inColumns(
  nodes: SceneNode[],
  columns: number,
  gap: number,
  corner: Point = { x: 0, y: 0 },
): Places {
  const widths = Array.from({ length: columns }, (_, column) =>
    Math.max(
      0,
      ...nodes
        .filter((_node, position) => position % columns === column)
        .map(({ extent }) => extent.w),
    ),
  );
  const places: Places = new Map();
  for (let start = 0, { y } = corner; start < nodes.length; start += columns) {
    const row = nodes.slice(start, start + columns);
    let { x } = corner;
    row.forEach((node, column) => {
      places.set(node, { ...node.extent, x, y });
      x += (widths[column] ?? 0) + gap;
    });
    y += Math.max(...row.map(({ extent }) => extent.h)) + gap;
  }
  return places;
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
    ...inColumns(loose, Math.ceil(Math.sqrt(loose.length)), CARD_GAP, corner),
  ]);
}

/** Lays nodes out from the corner where they begin now. */
export function tidy(scene: Scene, unordered: readonly SceneNode[], shape: TidyShape): Moves {
  const nodes = inArrowOrder(scene, unordered);
  const gap = stepsAmong(scene, nodes).length > 0 ? ARROW_GAP : CARD_GAP;
  const places =
    shape === 'flowAcross' || shape === 'flowDown'
      ? alongArrows(scene, nodes, shape === 'flowAcross' ? 'LR' : 'TB')
      : inColumns(
          nodes,
          { row: nodes.length, column: 1, grid: Math.ceil(Math.sqrt(nodes.length)) }[shape],
          gap,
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
