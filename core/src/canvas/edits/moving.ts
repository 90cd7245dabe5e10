import type { Patch } from '../../writes/operation';
import { freeSpotInside } from '../freeSpace';
import { containsRect, translate, type Point, type Rect, type Size } from '../geometry';
import { openSections, sectionUnder, smallestHolder } from '../membership';
import type { SceneNode } from '../nodes';
import type { Edit, NodeKey } from './Edit';
import { makeRoomFor } from './makeRoom';

export type Moves = ReadonlyMap<SceneNode, Point>;

/** Moves nodes, none of which is inside another, and files each in the section where it lands. */
export function drop(edit: Edit, moves: Moves): void {
  const movingIds = new Set(
    edit.scene.withContents([...moves.keys()].map(({ id }) => id)).map(({ id }) => id),
  );
  for (const [node, by] of moves) {
    if (by.x === 0 && by.y === 0) continue;
    edit.move(node, by);
    edit.file(
      node,
      sectionUnder(edit.scene, { ...node, rect: translate(node.rect, by) }, movingIds)?.id ?? null,
    );
  }
}

/** Moves nodes without changing their sections, which grow to keep them. */
export function rearrange(edit: Edit, moves: Moves): void {
  for (const [node, by] of moves) {
    edit.move(node, by);
    edit.file(node, node.parentId);
  }
}

/** Puts nodes into free space in a section. With null, they go beside the sections that they were in. */
export function moveToSection(
  edit: Edit,
  nodes: readonly SceneNode[],
  sectionId: string | null,
): void {
  const { scene } = edit;
  const enclosing =
    sectionId === null ? [] : [sectionId, ...scene.ancestorsOf(sectionId).map(({ id }) => id)];
  const taken = scene.childrenOf(sectionId).map(({ extent }) => extent);
  for (const node of nodes) {
    if (node.parentId === sectionId || enclosing.includes(node.id)) continue;
    const left = scene.ancestorsOf(node.id).at(-1)?.extent ?? node.extent;
    const room =
      sectionId === null
        ? { x: left.x + left.w + 32, y: left.y, w: 0, h: 0 }
        : edit.extentOf(sectionId);
    const spot = freeSpotInside(
      room,
      taken.filter(({ y, h }) => y + h > room.y),
      node.extent,
    );
    taken.push(spot);
    edit.move(node, { x: spot.x - node.extent.x, y: spot.y - node.extent.y });
    edit.file(node, sectionId);
  }
  makeRoomFor(edit, sectionId);
}

/** A resized section lets go of what it no longer contains, and takes in neighbours that it now does. */
export function resize(edit: Edit, node: SceneNode, rect: Rect): void {
  const { scene } = edit;
  edit.reshape(node, rect);
  if (node.resource === 'sections') {
    const outer = openSections(scene.ancestorsOf(node.id));
    for (const member of scene.childrenOf(node.id)) {
      if (!containsRect(rect, member.rect))
        edit.file(member, smallestHolder(outer, member.rect)?.id ?? null);
    }
    for (const neighbour of scene.childrenOf(node.parentId)) {
      if (neighbour !== node && containsRect(rect, neighbour.rect)) edit.file(neighbour, node.id);
    }
  }
  edit.file(node, node.parentId);
}

export function restack(edit: Edit, nodes: readonly SceneNode[], place: 'front' | 'back'): void {
  const lowest = [...edit.scene.nodes.values()].reduce(
    (least, { record }) => Math.min(least, record.z),
    0,
  );
  [...nodes]
    .sort((a, b) => a.record.z - b.record.z)
    .forEach((node, position) =>
      edit.patch(node, { z: place === 'front' ? edit.nextZ() : lowest - nodes.length + position }),
    );
}

/** Adds a card in the first free place of a section. */
export function addToSection(
  edit: Edit,
  section: SceneNode,
  size: Size,
  fields: Patch<'cards'>,
): NodeKey {
  const taken = edit.scene.childrenOf(section.id).map(({ extent }) => extent);
  const card = edit.add('cards', freeSpotInside(section.extent, taken, size), fields, section.id);
  makeRoomFor(edit, section.id);
  return card;
}
