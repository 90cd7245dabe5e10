import {
  CARD_GAP,
  cardFromText,
  centredOn,
  clipBounds,
  copyClip,
  freeSpotNear,
  outlineMarkdown,
  outlineOfNodes,
  pasteClip,
  translate,
  type Clip,
  type Point,
  type Rect,
} from '@corkloom/core';
import type { Editor } from '../editor/Editor';
import { deleteSelection } from './arranging';
import { addCard } from './creating';
import { bringIntoView } from './navigating';

export interface Copied {
  /** What other apps get. */
  text: string;
  clip: Clip;
}

// A phone's clipboard holds only text. While that text is still there, it stands for this clip.
let lastCopied: (Copied & { userId?: string }) | undefined;

function userIdOf(editor: Editor): string | undefined {
  return editor.host.workspace.store.getState().session.user?.id;
}

function rememberedCopy(editor: Editor): Copied | undefined {
  return lastCopied?.userId === userIdOf(editor) ? lastCopied : undefined;
}

/** Takes the selection, and deletes it for a cut. The caller puts the text on the clipboard. */
export function takeSelection(editor: Editor, action: 'copy' | 'cut'): Copied | undefined {
  const ids = editor.selectedNodes.map(({ id }) => id);
  if (ids.length === 0) return undefined;
  const text =
    outlineMarkdown(
      outlineOfNodes(editor.scene, ids).map(entry => ({ ...entry, leadsTo: [] })),
      { untitled: '' },
    ) || ' ';
  lastCopied = { text, clip: copyClip(editor.scene, ids), userId: userIdOf(editor) };
  if (action === 'cut') deleteSelection(editor, { withContents: true });
  return lastCopied;
}

export function copyToClipboard(editor: Editor, action: 'copy' | 'cut'): void {
  const copied = takeSelection(editor, action);
  if (copied)
    editor.host.device.clipboard
      .writeText(copied.text)
      .catch(() => editor.notice.set({ name: 'clipboardRefused' }));
}

function placeClip(editor: Editor, clip: Clip, choose: (bounds: Rect) => Rect): void {
  const bounds = clipBounds(clip);
  if (!bounds) return;
  const spot = choose(bounds);
  const ids = editor.edit(edit =>
    pasteClip(edit, clip, { x: Math.round(spot.x - bounds.x), y: Math.round(spot.y - bounds.y) }),
  );
  if (!ids) return;
  editor.select(ids);
  bringIntoView(editor, ids);
}

/** Pastes cards that were copied here, or makes the card that suits any other text. */
export function paste(
  editor: Editor,
  { text, clip }: { text: string; clip?: Clip },
  at?: Point,
): void {
  const remembered = rememberedCopy(editor);
  const known =
    clip ??
    (remembered?.text.replace(/\r/g, '') === text.replace(/\r/g, '') ? remembered.clip : undefined);
  if (known)
    placeClip(editor, known, bounds =>
      freeSpotNear(editor.scene, centredOn(at ?? editor.camera.centre(), bounds)),
    );
  else if (text.trim()) addCard(editor, { ...cardFromText(text), at, avoidsOthers: true });
  else editor.notice.set({ name: 'nothingToPaste' });
}

export function pasteFromClipboard(editor: Editor, at?: Point): void {
  const remembered = rememberedCopy(editor);
  editor.host.device.clipboard.readText().then(
    text => paste(editor, { text }, at),
    () =>
      remembered ? paste(editor, remembered, at) : editor.notice.set({ name: 'clipboardRefused' }),
  );
}

export function duplicateSelection(editor: Editor): void {
  const { scene } = editor;
  const ownSections = new Set(
    scene
      .outermostOf(editor.selection.get())
      .flatMap(({ id }) => scene.ancestorsOf(id))
      .map(({ id }) => id),
  );
  placeClip(editor, copyClip(scene, editor.selection.get()), bounds =>
    freeSpotNear(scene, translate(bounds, { x: 0, y: CARD_GAP }), ownSections),
  );
}
