import {
  addToSection,
  branchFrom,
  CARD_KINDS,
  centredOn,
  drawSection,
  freeSpotNear,
  wrapInSection,
  type CardKindName,
  type Edit,
  type NodeKey,
  type Point,
  type Rect,
  type SceneNode,
  type Side,
  type Size,
} from '@corkloom/core';
import type { Editor } from '../editor/Editor';
import { bringIntoView, editInPlace } from './navigating';

export interface NewCard {
  kind: CardKindName;
  /** A card that comes with content is left alone. An empty one is ready to type in. */
  content?: object;
  /** Its middle. Without it the card goes into the selected section, or into free space on screen. */
  at?: Point;
  /** Moves it aside if something is already at `at`. */
  avoidsOthers?: boolean;
  size?: Size;
}

/** Makes a node and puts the caret in it. The making and the typing are one undo step. */
function createAndEdit(
  editor: Editor,
  build: (edit: Edit) => NodeKey | undefined,
): string | undefined {
  const group = {};
  const id = editor.edit(build, { group })?.id;
  editor.tool.set('select');
  if (id) editInPlace(editor, id, { group });
  return id;
}

export function addCard(
  editor: Editor,
  { kind, content, at, avoidsOthers = !at, size = CARD_KINDS[kind].size }: NewCard,
): string | undefined {
  const { scene, camera, soleNode } = editor;
  const section =
    !at && soleNode?.resource === 'sections' && !soleNode.isFolded ? soleNode : undefined;
  const wanted = centredOn(at ?? camera.centre(), size);
  const fields = { kind, content: content ?? {} };
  const build = (edit: Edit): NodeKey =>
    section
      ? addToSection(edit, section, size, fields)
      : edit.add('cards', avoidsOthers ? freeSpotNear(scene, wanted) : wanted, fields);
  if (!content) return createAndEdit(editor, build);

  const group = {};
  const id = editor.edit(build, { group })?.id;
  if (id) {
    editor.select([id]);
    editor.typing.measure(id, group);
    bringIntoView(editor, [id]);
  }
  return id;
}

export function branch(editor: Editor, from: SceneNode, side: Side): void {
  createAndEdit(editor, edit => branchFrom(edit, from, side, editor.arrowStyle));
}

export function addConnectedNote(editor: Editor, from: SceneNode, rect: Rect): void {
  createAndEdit(editor, edit => {
    const note = edit.add('cards', rect, { kind: 'note' });
    edit.connect(from, note, editor.arrowStyle);
    return note;
  });
}

export function connect(
  editor: Editor,
  from: NodeKey,
  to: NodeKey,
  toSide: Side | null = null,
): void {
  const id = editor.edit(edit => edit.connect(from, to, { ...editor.arrowStyle, toSide }));
  editor.tool.set('select');
  if (!id) return;
  editor.host.device.haptics.play('drop');
  if (editor.scene.links.has(id)) editor.select([id]);
}

export function addSection(editor: Editor, rect: Rect): void {
  createAndEdit(editor, edit => drawSection(edit, rect));
}

export function wrapSelection(editor: Editor): void {
  const id = createAndEdit(editor, edit =>
    wrapInSection(edit, editor.scene.outermostOf(editor.selection.get())),
  );
  if (id) bringIntoView(editor, [id]);
}

/** The height that a card must have at this width, if it keeps its proportions. */
export function heightFor(node: SceneNode, w: number): number | undefined {
  if (node.resource !== 'cards' || node.record.kind !== 'image' || !node.record.content.path)
    return undefined;
  const { aspectRatio } = node.record.content;
  const captionHeight = Math.max(0, node.rect.h - node.rect.w / aspectRatio);
  return Math.max(1, Math.round(w / aspectRatio + captionHeight));
}
