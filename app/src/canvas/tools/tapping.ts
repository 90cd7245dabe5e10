import { centredOn } from '@corkloom/core';
import { addCard, addSection, branch, connect } from '../actions/creating';
import { editInPlace, READABLE_ZOOM } from '../actions/navigating';
import type { Editor } from '../editor/Editor';
import { heldNode, type Hit } from '../editor/hitTest';
import type { Claim, Pointer } from './state';

interface Tap {
  pointer: Pointer;
  hit: Hit;
  claim?: Claim;
  isSecond: boolean;
}

/** Room for two rows of two notes. */
const TAPPED_SECTION = { w: 456, h: 264 };

function idOf(hit: Hit): string | undefined {
  if ('node' in hit) return hit.node.id;
  return 'link' in hit ? hit.link.id : undefined;
}

export function openMenu(editor: Editor, { at }: Pointer, hit: Hit): void {
  const id = idOf(hit);
  editor.typing.stop();
  if (!id || !editor.selection.get().has(id)) editor.select(id ? [id] : []);
  editor.host.device.haptics.play('menu');
  editor.panel.set({ name: 'menu', at });
}

function toggleSelected(editor: Editor, hit: Hit): void {
  const id = hit.kind === 'arrow' ? hit.link.id : heldNode(hit)?.id;
  const selection = new Set(editor.selection.get());
  if (!id) return;
  if (!selection.delete(id)) selection.add(id);
  editor.typing.stop();
  editor.select(selection);
}

/** With the arrow tool, one tap picks the start and the next the end. */
function tapToConnect(editor: Editor, hit: Hit): void {
  const [from, to] = [editor.soleNode, heldNode(hit)];
  if (from && to && from !== to) connect(editor, from, to);
  else editor.select(to ? [to.id] : []);
}

function tapToSelect(editor: Editor, { pointer, hit, claim, isSecond }: Tap): void {
  const id = idOf(hit);
  const wasSole =
    id !== undefined && editor.selection.get().size === 1 && editor.selection.get().has(id);
  if (hit.kind === 'link') return branch(editor, hit.node, hit.side);
  if (hit.kind === 'resize' || hit.kind === 'arrowEnd') return;
  if (hit.kind === 'section' && hit.part === 'fold')
    return editor.setFolded([hit.node.id], !hit.node.isFolded);

  if (hit.kind === 'empty' || (hit.kind === 'section' && hit.part === 'body')) {
    if (isSecond)
      return void addCard(editor, { kind: 'note', at: editor.camera.toWorld(pointer.at) });
    // Inside a section, the first tap lets go of what was selected, like a tap on bare canvas.
    return editor.select(id && editor.selection.get().size === 0 ? [id] : []);
  }

  const isOnWords = claim?.by === 'words' || (hit.kind === 'arrow' && hit.isOnLabel);
  const isEditable =
    hit.kind === 'arrow'
      ? hit.link.arrows.length === 1
      : hit.kind === 'card' || hit.part === 'title';
  const isLocked = hit.kind !== 'arrow' && hit.node.record.locked;
  const edits =
    isSecond ||
    (wasSole && hit.kind !== 'arrow') ||
    (isOnWords && !isLocked && editor.camera.zoom >= READABLE_ZOOM);
  editor.select(id ? [id] : []);
  if (id && isEditable && edits)
    editInPlace(editor, id, { field: claim?.by === 'words' ? claim.field : undefined });
}

export function tap(editor: Editor, tapped: Tap): void {
  const { pointer, hit, claim } = tapped;
  const tool = editor.tool.get();
  if (claim?.by === 'input' || (claim?.by === 'control' && tool === 'select')) return;
  if (tool === 'section')
    addSection(editor, centredOn(editor.camera.toWorld(pointer.at), TAPPED_SECTION));
  else if (tool === 'arrow' && hit.kind !== 'link') tapToConnect(editor, hit);
  else if (tool === 'selectMore' || pointer.shift) toggleSelected(editor, hit);
  else tapToSelect(editor, tapped);
}
