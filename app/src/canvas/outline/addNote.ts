import {
  addToSection,
  boundsOf,
  branchFrom,
  CARD_GAP,
  CARD_KINDS,
  type Edit,
  type NodeKey,
  type SceneNode,
} from '@corkloom/core';
import type { Editor } from '../editor/Editor';

function addAndEdit(editor: Editor, build: (edit: Edit) => NodeKey): void {
  const group = {};
  const note = editor.edit(build, { group });
  if (note) editor.typing.start(note.id, { place: 'outline', group });
}

/** Adds a note in free space in a section, or with null, below the cards that are in none. */
export function addNoteIn(editor: Editor, sectionId: string | null): void {
  const { scene } = editor;
  const { size } = CARD_KINDS.note;
  const section = scene.section(sectionId);
  if (section)
    return addAndEdit(editor, edit => addToSection(edit, section, size, { kind: 'note' }));
  const all = boundsOf(scene.childrenOf(null).map(({ extent }) => extent)) ?? {
    ...editor.camera.centre(),
    w: 0,
    h: 0,
  };
  addAndEdit(editor, edit =>
    edit.add('cards', { x: all.x, y: all.y + all.h + CARD_GAP, ...size }, { kind: 'note' }, null),
  );
}

export function addNoteAfter(editor: Editor, node: SceneNode): void {
  addAndEdit(editor, edit => branchFrom(edit, node, 'bottom', editor.arrowStyle));
}
