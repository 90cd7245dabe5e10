import {
  deleteNodes,
  drop,
  LEAST_SIZE,
  moveToSection,
  OUTWARD,
  rearrange,
  resize,
  sameRect,
  type ArrowStyle,
  type Edit,
  type Rect,
  type SceneNode,
  type Side,
} from '@corkloom/core';
import { preferred } from '../../store/preferencesSlice';
import type { Editor } from '../editor/Editor';
import { heightFor } from './creating';
import { bringIntoView } from './navigating';

const SLIDE_MS = 280;
const MOST_SLIDING = 150;

/** Commits an edit at once, then shows what it moved sliding into place. */
export function editSliding(editor: Editor, build: (edit: Edit) => void): void {
  const before = editor.scene;
  editor.typing.stop();
  editor.edit(build);
  const slides = editor.scene.shown.flatMap(({ id, rect: to }) => {
    const from = before.nodes.get(id)?.rect;
    return from && !sameRect(from, to) ? { id, from, to } : [];
  });
  if (editor.host.reducedMotion || slides.length === 0 || slides.length > MOST_SLIDING) return;

  const draw = (progress: number): void => {
    const rects = new Map(
      slides.map(({ id, from, to }) => {
        const mix = (key: keyof Rect): number => from[key] + (to[key] - from[key]) * progress;
        return [id, { x: mix('x'), y: mix('y'), w: mix('w'), h: mix('h') }];
      }),
    );
    editor.live.rects.set(rects);
    editor.previewRoutes(rects);
  };
  editor.live.clear();
  editor.live.lift(slides.map(({ id }) => id));
  draw(0);
  editor.sliding.ease(SLIDE_MS, draw, () => editor.live.clear());
}

/** A lone section stands for its members. */
export function nodesToTidy(editor: Editor): SceneNode[] {
  const nodes = editor.movableNodes;
  const [first] = nodes;
  if (nodes.length !== 1 || first?.resource !== 'sections') return nodes;
  return editor.scene.childrenOf(first.id).filter(({ record }) => !record.locked);
}

export function fileInSection(editor: Editor, nodes: SceneNode[], sectionId: string | null): void {
  editSliding(editor, edit => moveToSection(edit, nodes, sectionId));
  bringIntoView(
    editor,
    nodes.map(({ id }) => id),
  );
}

/** Steps in a row on one selection are one undo step. */
export function nudge(editor: Editor, side: Side, step: number): void {
  const by = { x: OUTWARD[side].x * step, y: OUTWARD[side].y * step };
  const { scene, movableNodes } = editor;
  // No section is under a card that folding hides, and it must not leave its own for that.
  const move = movableNodes.some(node => scene.shownAs(node.id) !== node) ? rearrange : drop;
  editor.edit(edit => move(edit, new Map(movableNodes.map(node => [node, by]))), {
    group: editor.selection.get(),
    unhurried: true,
  });
}

export function stretch(editor: Editor, side: Side, step: number): void {
  editor.edit(
    edit => {
      for (const node of editor.movableNodes.filter(({ rect, extent }) => sameRect(rect, extent))) {
        const least = LEAST_SIZE[node.resource];
        const w = Math.max(least.w, node.rect.w + OUTWARD[side].x * step);
        resize(edit, node, {
          ...node.rect,
          w,
          h: heightFor(node, w) ?? Math.max(least.h, node.rect.h + OUTWARD[side].y * step),
        });
      }
    },
    { group: editor.selection.get(), unhurried: true },
  );
}

/** Colours the selection, or styles its arrows. An arrow's style becomes that of the next one drawn. */
export function restyle(editor: Editor, style: Partial<ArrowStyle>): void {
  const arrows = editor.selectedLinks.flatMap(link => link.arrows);
  editor.edit(edit => {
    for (const { id } of arrows) edit.patch({ resource: 'arrows', id }, style);
    if (style.color !== undefined)
      for (const node of editor.selectedNodes) edit.patch(node, { color: style.color });
  });
  if (arrows.length > 0)
    editor.host.workspace.store.dispatch(
      preferred({ arrowStyle: { ...editor.arrowStyle, ...style } }),
    );
}

export function setLocked(editor: Editor, locked: boolean): void {
  editor.edit(edit => editor.selectedNodes.forEach(node => edit.patch(node, { locked })));
}

/** What is locked stays, unless it goes as the contents of a section that is not. */
export function deleteSelection(editor: Editor, { withContents = false } = {}): void {
  const unlocked = editor.selectedNodes.filter(({ record }) => !record.locked);
  if (unlocked.length < editor.selectedNodes.length) editor.notice.set({ name: 'locked' });
  editor.edit(edit => {
    for (const { id } of editor.selectedLinks.flatMap(({ arrows }) => arrows))
      edit.delete({ resource: 'arrows', id });
    deleteNodes(
      edit,
      withContents ? editor.scene.withContents(unlocked.map(({ id }) => id)) : unlocked,
    );
  });
}

/** Undoes or redoes, then selects and shows what that changed. */
export function travel(editor: Editor, direction: 'undo' | 'redo'): void {
  editor.sliding.stop();
  const changedIds = editor.history[direction]()?.changes.map(({ id }) => id);
  if (!changedIds) return;
  const { scene } = editor;
  const nodeIds = scene
    .outermostOf(changedIds.flatMap(id => scene.shownAs(id)?.id ?? []))
    .map(({ id }) => id);
  editor.select(nodeIds.length > 0 ? nodeIds : changedIds.filter(id => scene.links.has(id)));
  const onScreen = new Set(scene.within(editor.camera.visible()).map(({ id }) => id));
  if (!nodeIds.some(id => onScreen.has(id))) bringIntoView(editor, editor.selection.get());
}
