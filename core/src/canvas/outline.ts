import { cardMarkdown } from '../cards/kinds';
import { escapeMarkdown } from '../markdown';
import { arrowCourse, inArrowOrder } from './arrowOrder';
import type { SceneNode } from './nodes';
import type { Scene } from './Scene';
import { nameOf } from './words';

export interface OutlineEntry {
  node: SceneNode;
  depth: number;
  leadsTo: { arrowId: string; node: SceneNode; label: string | null }[];
}

function entriesFor(scene: Scene, node: SceneNode, depth: number): OutlineEntry[] {
  const leadsTo = scene.arrowsOf(node.id).flatMap(arrow => {
    const [from, to] = arrowCourse(arrow);
    if (from !== node.id && arrow.heads !== 'both') return [];
    return scene
      .nodesOf([from === node.id ? to : from])
      .map(target => ({ arrowId: arrow.id, node: target, label: arrow.label }));
  });
  return [{ node, depth, leadsTo }, ...entriesIn(scene, node.id, depth + 1)];
}

/** Cards come before inner sections, or they would seem to stand under those sections' headings. */
function entriesIn(scene: Scene, sectionId: string | null, depth: number): OutlineEntry[] {
  const children = scene.childrenOf(sectionId);
  if (children.length === 0) return [];
  const ordered = inArrowOrder(scene, children);
  return [
    ...ordered.filter(({ resource }) => resource === 'cards'),
    ...ordered.filter(({ resource }) => resource === 'sections'),
  ].flatMap(node => entriesFor(scene, node, depth));
}

/** The canvas, or one section, as a list: sections as headings, and cards in the order of their arrows. */
export function outlineOf(scene: Scene, sectionId: string | null = null): OutlineEntry[] {
  const section = scene.section(sectionId);
  return section ? entriesFor(scene, section, 0) : entriesIn(scene, null, 0);
}

export function outlineOfNodes(scene: Scene, ids: Iterable<string>): OutlineEntry[] {
  return inArrowOrder(scene, scene.outermostOf(ids)).flatMap(node => entriesFor(scene, node, 0));
}

export interface OutlineWording {
  untitled: string;
  title?: string;
}

export function outlineMarkdown(
  entries: readonly OutlineEntry[],
  { title, untitled }: OutlineWording,
): string {
  const heading = (level: number, text: string): string =>
    `${'#'.repeat(Math.min(6, level))} ${escapeMarkdown(text)}`;
  const blocks = entries.flatMap(({ node, depth, leadsTo }) => [
    node.resource === 'cards'
      ? cardMarkdown(node.record).trimEnd()
      : heading(depth + (title ? 2 : 1), node.record.title || untitled),
    ...leadsTo.map(
      ({ node: target, label }) =>
        `→ ${escapeMarkdown((label ? `${label}: ` : '') + (nameOf(target) || untitled))}`,
    ),
  ]);
  return [title && heading(1, title), ...blocks].filter(Boolean).join('\n\n');
}
