import { arrowEndId, type Arrow } from '../records/arrow';
import type { SceneNode } from './nodes';
import type { Scene } from './Scene';

export interface Step {
  from: SceneNode;
  to: SceneNode;
  arrow: Arrow;
}

/** Where an arrow leads from and to. One with its only head at its start leads backward. */
export function arrowCourse(arrow: Arrow): [from: string, to: string] {
  const [from, to] = [arrowEndId(arrow, 'from'), arrowEndId(arrow, 'to')];
  return arrow.heads === 'start' ? [to, from] : [from, to];
}

/** The arrows that lead from one of these nodes to another. What is inside a section counts as the section. */
export function stepsAmong(scene: Scene, nodes: readonly SceneNode[]): Step[] {
  const owners = new Map(
    nodes.flatMap(node =>
      [node, ...scene.descendantsOf(node.id)].map(({ id }) => [id, node] as const),
    ),
  );
  return [...owners].flatMap(([id, from]) =>
    scene.arrowsOf(id).flatMap(arrow => {
      const [start, end] = arrowCourse(arrow);
      const to = owners.get(end);
      return start === id && to && to !== from ? [{ from, to, arrow }] : [];
    }),
  );
}

/** In rows from the top. A node is in a row if it starts above the middle of the row's first. */
function inReadingOrder(nodes: readonly SceneNode[]): SceneNode[] {
  const rows: SceneNode[][] = [];
  for (const node of [...nodes].sort((a, b) => a.rect.y - b.rect.y)) {
    const row = rows.at(-1);
    if (row?.[0] && node.rect.y < row[0].rect.y + Math.min(row[0].rect.h, node.rect.h) / 2)
      row.push(node);
    else rows.push([node]);
  }
  return rows.flatMap(row => row.sort((a, b) => a.rect.x - b.rect.x));
}

/** Each node after those that lead to it, following one chain at a time. Reading order settles the rest. */
export function inArrowOrder(scene: Scene, nodes: readonly SceneNode[]): SceneNode[] {
  const reading = inReadingOrder(nodes);
  const entries = new Map(
    reading.map((node, rank) => [node, { rank, from: [] as SceneNode[], to: [] as SceneNode[] }]),
  );
  for (const { from, to } of stepsAmong(scene, nodes)) {
    entries.get(from)?.to.push(to);
    entries.get(to)?.from.push(from);
  }

  const ordered = new Set<SceneNode>();
  const awaited = (node: SceneNode): SceneNode | undefined =>
    entries.get(node)?.from.find(earlier => !ordered.has(earlier));
  const follow = (first: SceneNode): void => {
    const stack = [first];
    for (let node = stack.pop(); node; node = stack.pop()) {
      ordered.add(node);
      const ready =
        entries.get(node)?.to.filter(next => !ordered.has(next) && !awaited(next)) ?? [];
      stack.push(
        ...new Set(ready.sort((a, b) => (entries.get(b)?.rank ?? 0) - (entries.get(a)?.rank ?? 0))),
      );
    }
  };
  for (const node of reading) if (!ordered.has(node) && !awaited(node)) follow(node);
  // What is left is on a loop, or after one. Walk back until the loop closes, and begin there.
  for (const node of reading) {
    while (!ordered.has(node)) {
      const walked = new Set<SceneNode>();
      let onLoop = node;
      for (; !walked.has(onLoop); onLoop = awaited(onLoop) ?? onLoop) walked.add(onLoop);
      follow(onLoop);
    }
  }
  return [...ordered];
}
