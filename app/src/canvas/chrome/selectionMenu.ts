import type { CommandName } from '../actions/commands';
import type { Editor } from '../editor/Editor';

/** What a menu offers for the selection, or for bare canvas. Commands that cannot run are left out later. */
export function menuCommands({ selection, selectedNodes }: Editor): CommandName[][] {
  if (selection.get().size === 0)
    return [
      ['addNote', 'paste'],
      ['selectAll', 'selectMore', 'fitAll'],
    ];
  if (selectedNodes.length === 0)
    return [
      ['edit', 'reverse', 'changeStart', 'changeEnd'],
      ['goToStart', 'goToEnd', 'selectMore'],
      ['delete'],
    ];
  return [
    ['edit', 'connect', 'connections', 'moveToSection', 'wrap', 'fitToContents', 'shareSection'],
    ['copy', 'cut', 'paste', 'duplicate', 'selectMore'],
    ['toFront', 'toBack', 'lock', 'unlock', 'fitSelection'],
    ['delete', 'deleteWithContents'],
  ];
}
