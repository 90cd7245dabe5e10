import type { Tables } from '../records/tables';
import { sameRect } from './geometry';
import type { CardNode, SceneNode } from './nodes';

interface Contents {
  tables: Tables;
  foldedIds: ReadonlySet<string>;
}

/** New nodes for the cards that changed, or undefined if anything has moved, come, gone or been folded. */
export function rewrittenCards(
  before: Contents & { nodes: ReadonlyMap<string, SceneNode> },
  { tables, foldedIds }: Contents,
): CardNode[] | undefined {
  const isRestAlike =
    (['sections', 'arrows', 'strokes'] as const).every(
      name => tables[name] === before.tables[name],
    ) &&
    foldedIds.size === before.foldedIds.size &&
    [...foldedIds].every(id => before.foldedIds.has(id));
  if (!isRestAlike) return undefined;

  const rewritten: CardNode[] = [];
  let count = 0;
  for (const node of before.nodes.values()) {
    if (node.resource !== 'cards') continue;
    count += 1;
    const record = tables.cards[node.id];
    if (record === node.record) continue;
    const isInPlace =
      record?.z === node.record.z &&
      record.sectionId === node.record.sectionId &&
      sameRect(record, node.rect);
    if (!isInPlace) return undefined;
    rewritten.push({ ...node, record });
  }
  return count === Object.keys(tables.cards).length ? rewritten : undefined;
}
