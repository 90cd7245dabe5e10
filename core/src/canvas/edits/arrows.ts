import { CARD_KINDS } from '../../cards/kinds';
import { arrowEndFields, arrowEndId, type Arrow, type ArrowStyle } from '../../records/arrow';
import { freeSpotBeside } from '../freeSpace';
import type { Side } from '../geometry';
import type { SceneNode } from '../nodes';
import type { Edit, NodeKey } from './Edit';
import { makeRoomFor } from './makeRoom';

export function reverseArrow(edit: Edit, arrow: Arrow): void {
  edit.patch(
    { resource: 'arrows', id: arrow.id },
    {
      fromCardId: arrow.toCardId,
      fromSectionId: arrow.toSectionId,
      fromSide: arrow.toSide,
      toCardId: arrow.fromCardId,
      toSectionId: arrow.fromSectionId,
      toSide: arrow.fromSide,
    },
  );
}

/** Turns A → B into A → card → B. The label stays on the first part. */
export function insertOnArrow(edit: Edit, card: NodeKey, arrow: Arrow): void {
  const target = edit.scene.nodes.get(arrowEndId(arrow, 'to'));
  if (!target) return;
  const { route, heads, dash, color, toSide } = arrow;
  edit.patch(
    { resource: 'arrows', id: arrow.id },
    { ...arrowEndFields('to', card.resource, card.id), toSide: null },
  );
  edit.connect(card, target, { route, heads, dash, color, toSide });
}

/** Adds a note on one side of a node, joined to it. It shares the node's section. */
export function branchFrom(
  edit: Edit,
  node: SceneNode,
  side: Side,
  style: Partial<ArrowStyle>,
): NodeKey {
  const { scene } = edit;
  const isNote = node.resource === 'cards' && node.record.kind === 'note';
  const { size } = CARD_KINDS.note;
  const spot = freeSpotBeside(scene, node, side, isNote ? { ...size, w: node.rect.w } : size);
  const note = edit.add(
    'cards',
    spot,
    { kind: 'note', color: isNote ? node.record.color : null },
    node.parentId,
  );
  makeRoomFor(edit, node.parentId);
  edit.connect(node, note, style);
  return note;
}
