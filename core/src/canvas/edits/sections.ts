import { PALETTE_NAMES, type PaletteName } from '../../records/fields';
import { boundsOf, type Rect } from '../geometry';
import { sectionUnder, takesIn } from '../membership';
import { LEAST_SIZE, sectionAround, type SceneNode, type SectionNode } from '../nodes';
import type { Scene } from '../Scene';
import type { Edit, NodeKey } from './Edit';

/** Cool colours first, since rose reads as a warning. */
const COLOR_TURNS = [4, 3, 5, 2, 1, 0].map(position => PALETTE_NAMES[position] as PaletteName);

function leastUsedColor(scene: Scene): PaletteName {
  const uses = (name: PaletteName): number =>
    Object.values(scene.tables.sections).filter(({ color }) => color === name).length;
  return COLOR_TURNS.reduce((best, name) => (uses(name) < uses(best) ? name : best));
}

function largeEnough(rect: Rect): Rect {
  return {
    ...rect,
    w: Math.max(rect.w, LEAST_SIZE.sections.w),
    h: Math.max(rect.h, LEAST_SIZE.sections.h),
  };
}

function addSection(
  edit: Edit,
  rect: Rect,
  parentId: string | null,
  members: readonly SceneNode[],
): NodeKey {
  const section = edit.add(
    'sections',
    largeEnough(rect),
    { color: leastUsedColor(edit.scene) },
    parentId,
  );
  for (const member of members) edit.file(member, section.id);
  return section;
}

/** What a section drawn here would take in. */
export function caughtBy(scene: Scene, rect: Rect): SceneNode[] {
  const parentId = sectionUnder(scene, { resource: 'sections', rect })?.id ?? null;
  return scene.childrenOf(parentId).filter(node => takesIn(rect, node));
}

export function drawSection(edit: Edit, rect: Rect): NodeKey {
  const parentId = sectionUnder(edit.scene, { resource: 'sections', rect })?.id ?? null;
  return addSection(edit, rect, parentId, caughtBy(edit.scene, rect));
}

/** Puts a section round nodes, inside the nearest section that they share. */
export function wrapInSection(edit: Edit, nodes: readonly SceneNode[]): NodeKey | undefined {
  const bounds = boundsOf(nodes.map(({ extent }) => extent));
  if (!bounds) return undefined;
  const [first = [], ...others] = nodes.map(({ id }) => edit.scene.ancestorsOf(id));
  const shared = first.find(section => others.every(ancestors => ancestors.includes(section)));
  return addSection(edit, sectionAround(bounds), shared?.id ?? null, nodes);
}

export function fitToContents(edit: Edit, section: SectionNode): void {
  const bounds = boundsOf(edit.scene.childrenOf(section.id).map(({ id }) => edit.extentOf(id)));
  if (!bounds) return;
  edit.reshape(section, largeEnough(sectionAround(bounds)));
  edit.file(section, section.parentId);
}

/** Deletes nodes. Members that stay go to the nearest section that stays. Arrows go with their ends. */
export function deleteNodes(edit: Edit, nodes: readonly SceneNode[]): void {
  const doomed = new Set(nodes);
  for (const node of doomed) {
    edit.delete(node);
    const heir = edit.scene.ancestorsOf(node.id).find(section => !doomed.has(section));
    for (const member of edit.scene.childrenOf(node.id)) {
      if (!doomed.has(member)) edit.file(member, heir?.id ?? null);
    }
  }
}
