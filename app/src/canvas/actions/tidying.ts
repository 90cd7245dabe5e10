import { fitToContents, makeRoomFor, rearrange, tidy, type TidyShape } from '@corkloom/core';
import type { Editor } from '../editor/Editor';
import { editSliding, nodesToTidy } from './arranging';
import { bringIntoView } from './navigating';

export function tidySelection(editor: Editor, shape: TidyShape): void {
  const [first, second] = editor.movableNodes;
  editSliding(editor, edit => {
    rearrange(edit, tidy(edit.scene, nodesToTidy(editor), shape));
    if (second || first?.resource !== 'sections') return makeRoomFor(edit, first?.parentId ?? null);
    fitToContents(edit, first);
    makeRoomFor(edit, first.id);
  });
  bringIntoView(editor, editor.selection.get());
}
