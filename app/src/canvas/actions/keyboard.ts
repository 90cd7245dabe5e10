import { centreOf, OUTWARD, type Side } from '@corkloom/core';
import type { Editor } from '../editor/Editor';
import type { Pointers } from '../tools/Pointers';
import { nudge, stretch } from './arranging';
import { COMMANDS, isAvailable, runCommand, type CommandName } from './commands';
import { branch } from './creating';
import { boundsOfIds, selectToward } from './navigating';

const ARROW_KEYS: Record<string, Side> = {
  arrowup: 'top',
  arrowright: 'right',
  arrowdown: 'bottom',
  arrowleft: 'left',
};
const STEP = { fine: 4, coarse: 24, pan: 80 };

export interface KeyPress {
  key: string;
  code: string;
  ctrlKey: boolean;
  metaKey: boolean;
  altKey: boolean;
  shiftKey: boolean;
}

const KEYS_BY_CODE: Record<string, string> = {
  BracketLeft: '[',
  BracketRight: ']',
  Comma: ',',
  Period: '.',
  Slash: '/',
};

/** Names a key press as in "mod+shift+z". On a keyboard without Latin letters, the key's place decides. */
export function chordOf({ key, code, ctrlKey, metaKey, altKey, shiftKey }: KeyPress): string {
  const byPlace =
    /^(?:Key|Digit)(.)$/.exec(code)?.[1] ??
    (code === 'Slash' && shiftKey ? '?' : KEYS_BY_CODE[code]);
  const name = (/^[\w+=?/,.[\]-]+$/.test(key) ? key : (byPlace ?? key)).toLowerCase();
  // A symbol may need Shift to be typed at all.
  return [
    (ctrlKey || metaKey) && 'mod',
    altKey && 'alt',
    shiftKey && /^\w/.test(name) && 'shift',
    name,
  ]
    .filter(Boolean)
    .join('+');
}

function pressArrow(editor: Editor, side: Side, modifiers: string): void {
  const { soleNode, camera } = editor;
  if (modifiers === 'alt') selectToward(editor, side);
  else if (modifiers === 'alt+shift') stretch(editor, side, STEP.coarse);
  else if (modifiers === 'mod' && soleNode) branch(editor, soleNode, side);
  else if (editor.movableNodes.length > 0)
    nudge(editor, side, modifiers === 'shift' ? STEP.coarse : STEP.fine);
  else camera.panBy({ x: -OUTWARD[side].x * STEP.pan, y: -OUTWARD[side].y * STEP.pan });
}

/** Backs out of one thing at a time. */
export function escape(pointers: Pointers): void {
  const { editor } = pointers;
  if (pointers.cancel()) return;
  if (editor.typing.session.get()) editor.typing.stop();
  else if (editor.panel.get()) editor.panel.set(null);
  else if (editor.tool.get() !== 'select') editor.tool.set('select');
  else editor.select([]);
}

/** Does what a chord asks, and tells whether it meant anything. */
export function pressChord(editor: Editor, chord: string): boolean {
  const [, modifiers = '', arrowKey = ''] = /^(?:(.*)\+)?(arrow\w+)$/.exec(chord) ?? [];
  const side = ARROW_KEYS[arrowKey];
  const bound = (Object.keys(COMMANDS) as CommandName[]).filter(name =>
    COMMANDS[name].keys?.includes(chord),
  );
  const command = bound.find(name => isAvailable(editor, name));
  const opensMenu = chord === 'contextmenu' || chord === 'shift+f10';

  if (side) pressArrow(editor, side, modifiers);
  else if (command) runCommand(editor, command);
  else if (opensMenu) {
    const bounds = boundsOfIds(editor, editor.selection.get());
    editor.panel.set({
      name: 'menu',
      at: centreOf(bounds ? editor.camera.toScreen(bounds) : editor.camera.clearing()),
    });
  }
  return side !== undefined || bound.length > 0 || opensMenu;
}
