import {
  boundsOf,
  centreOf,
  drop,
  insertOnArrow,
  isEqual,
  overlaps,
  restack,
  sectionUnder,
  translate,
  type Link,
  type Point,
  type Rect,
  type Scene,
  type SceneNode,
  type SectionNode,
} from '@corkloom/core';
import { fileInSection } from '../actions/arranging';
import type { Editor } from '../editor/Editor';
import { arrowAt } from '../editor/hitTest';
import { snapToNeighbours } from './snapTargets';
import type { Pointer, ToolState } from './state';

interface Load {
  scene: Scene;
  held: SceneNode[];
  /** The held nodes, and what is shown inside them. */
  carried: SceneNode[];
  carriedIds: ReadonlySet<string>;
}

function loadOf(scene: Scene, heldIds: string[]): Load {
  const carried = scene.withContents(heldIds).filter(node => scene.shownAs(node.id) === node);
  return {
    scene,
    held: scene.outermostOf(heldIds),
    carried,
    carriedIds: new Set(carried.map(({ id }) => id)),
  };
}

/** The arrow that a lone, unconnected card would be put into. */
function arrowUnder(
  editor: Editor,
  [node, ...others]: SceneNode[],
  offset: Point,
): Link | undefined {
  if (node?.resource !== 'cards' || others.length > 0 || editor.scene.arrowsOf(node.id).length > 0)
    return undefined;
  const link = arrowAt(
    editor,
    centreOf(translate(node.rect, offset)),
    Math.min(node.rect.w, node.rect.h, 100) * 0.3,
  )?.link;
  return link?.arrows.length === 1 ? link : undefined;
}

function foldedSectionAt({ scene, carriedIds }: Load, point: Point): SectionNode | undefined {
  return scene
    .within({ ...point, w: 0, h: 0 })
    .find(
      (node): node is SectionNode =>
        node.resource === 'sections' && node.isFolded && !carriedIds.has(node.id),
    );
}

function wouldLandBeneath({ scene, carriedIds }: Load, card: SceneNode, offset: Point): boolean {
  const rect = translate(card.rect, offset);
  return scene
    .within(rect)
    .some(
      other =>
        other.resource === 'cards' &&
        other.record.z >= card.record.z &&
        !carriedIds.has(other.id) &&
        overlaps(other.rect, rect),
    );
}

/** Moves the selection. The store hears of it once, on release. */
export function dragging(editor: Editor, start: Pointer): ToolState {
  const { camera, live, host } = editor;
  const origin = camera.toWorld(start.at);
  const heldIds = editor.movableNodes.map(({ id }) => id);
  let known = loadOf(editor.scene, heldIds);
  let offset: Point = { x: 0, y: 0 };
  let arrow: Link | undefined;
  let folded: SectionNode | undefined;
  // Someone else may change the canvas in the middle of a drag.
  const currentLoad = (): Load =>
    (known = known.scene === editor.scene ? known : loadOf(editor.scene, heldIds));

  editor.typing.stop();
  return {
    name: 'dragging',
    pansAtEdge: true,
    move(pointer) {
      const load = currentLoad();
      const { scene, held, carried, carriedIds } = load;
      if (held.length === 0) return;

      const world = camera.toWorld(pointer.at);
      const free = { x: Math.round(world.x - origin.x), y: Math.round(world.y - origin.y) };
      const { nudge, guides } = snapToNeighbours(
        editor,
        translate(boundsOf(held.map(({ rect }) => rect)) as Rect, free),
        carriedIds,
        pointer,
      );
      offset = { x: free.x + nudge.x, y: free.y + nudge.y };
      folded = foldedSectionAt(load, world);
      arrow = folded ? undefined : arrowUnder(editor, held, offset);

      const sections = folded
        ? [folded]
        : held.map(node =>
            sectionUnder(scene, { ...node, rect: translate(node.rect, offset) }, carriedIds),
          );
      const targetIds = [...new Set([...sections, arrow].flatMap(target => target?.id ?? []))];
      const before = live.hints.get().targetIds;
      if (before && targetIds.some(id => !before.includes(id))) host.device.haptics.play('tick');

      live.lift(carriedIds);
      live.offset.set(offset);
      if (!isEqual(live.hints.get(), { guides, targetIds })) live.hints.set({ guides, targetIds });
      // An arrow that is about to take the card in holds still, where otherwise it would go round it.
      editor.previewRoutes(
        new Map(arrow ? [] : carried.map(({ id, rect }) => [id, translate(rect, offset)])),
      );
    },
    up() {
      const load = currentLoad();
      const { held } = load;
      host.device.haptics.play('drop');
      if (folded) return fileInSection(editor, held, folded.id);
      editor.edit(edit => {
        drop(edit, new Map(held.map(node => [node, offset])));
        // A card is carried above the others, so it must not land beneath one.
        const cards = held.filter(({ resource }) => resource === 'cards');
        if (cards.some(card => wouldLandBeneath(load, card, offset))) restack(edit, cards, 'front');
        if (held[0] && arrow?.arrows[0]) insertOnArrow(edit, held[0], arrow.arrows[0]);
      });
    },
  };
}
