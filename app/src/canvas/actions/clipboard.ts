import {
  CARD_GAP,
  cardFromText,
  centredOn,
  clipBounds,
  containsRect,
  copyClip,
  freeSpotInside,
  freeSpotNear,
  outlineMarkdown,
  outlineOfNodes,
  pasteClip,
  sectionUnder,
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
  // A cut leaves what is locked where it is.
  const ids = (action === 'cut' ? editor.movableNodes : editor.selectedNodes).map(({ id }) => id);
  if (ids.length === 0) {
    if (editor.selectedNodes.length > 0) editor.notice.set({ name: 'locked' });
    return undefined;
  }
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

function placeClip(
  editor: Editor,
  clip: Clip,
  choose: (bounds: Rect) => Rect,
  sectionId?: string,
): void {
  const bounds = clipBounds(clip);
  if (!bounds) return;
  const spot = choose(bounds);
  const ids = editor.edit(edit =>
    pasteClip(
      edit,
      clip,
      { x: Math.round(spot.x - bounds.x), y: Math.round(spot.y - bounds.y) },
      sectionId,
    ),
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

/** The copy of what is in one section stays in it, even if that is full or folded. */
export function duplicateSelection(editor: Editor): void {
  const { scene } = editor;
  const originals = scene.outermostOf(editor.selection.get());
  const ownSections = new Set(
    originals.flatMap(({ id }) => scene.ancestorsOf(id)).map(({ id }) => id),
  );
  const [parentId = null, ...otherParentIds] = new Set(originals.map(node => node.parentId));
  const home = otherParentIds.length === 0 ? scene.section(parentId) : undefined;

  const choose = (bounds: Rect): Rect => {
    const near = freeSpotNear(scene, translate(bounds, { x: 0, y: CARD_GAP }), ownSections);
    if (
      !home ||
      (sectionUnder(scene, { resource: 'cards', rect: near }) === home &&
        containsRect(home.rect, near))
    )
      return near;
    return freeSpotInside(
      home.extent,
      scene.childrenOf(home.id).map(({ extent }) => extent),
      bounds,
    );
  };
  placeClip(editor, copyClip(scene, editor.selection.get()), choose, home?.id);
}
