import { chordOf, escape, pressChord } from '../../actions/keyboard';
import { isDialogOpen, isField, type WebInput } from './input';

/** These come as clipboard events, which need no permission. */
const CLIPBOARD_CHORDS = ['mod+c', 'mod+x', 'mod+v'];

export function listenToKeys({ surface, pointers, signal }: WebInput): void {
  const { editor } = pointers;

  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.isComposing || isDialogOpen()) return;
    const chord = chordOf(event);
    const isTyping = editor.typing.session.get() !== null;
    if (chord === 'escape' || (chord === 'mod+enter' && isTyping)) {
      event.preventDefault();
      event.stopPropagation();
      return escape(pointers);
    }
    const isOnControl = event.target !== surface && event.target !== document.body;
    if (
      isField(event.target) ||
      CLIPBOARD_CHORDS.includes(chord) ||
      (isTyping && !chord.startsWith('mod+')) ||
      (isOnControl && (chord === 'enter' || chord === ' '))
    )
      return;
    if (chord === ' ') {
      pointers.isPanKeyDown = true;
      if (pointers.activity.get() === 'idle') surface.style.cursor = 'grab';
    } else if (pointers.activity.get() === 'idle' && pressChord(editor, chord)) {
      event.preventDefault();
      event.stopPropagation();
    }
  };
  const endPanKey = (): void => {
    pointers.isPanKeyDown = false;
    surface.style.cursor = '';
  };

  // While capturing, because a field keeps its key presses from bubbling.
  window.addEventListener('keydown', onKeyDown, { signal, capture: true });
  window.addEventListener('keyup', event => event.key === ' ' && endPanKey(), { signal });
  window.addEventListener('blur', endPanKey, { signal });

  const takeFocusBack = (): void => {
    if (!editor.typing.session.get() && surface.contains(document.activeElement))
      surface.focus({ preventScroll: true });
  };
  signal.addEventListener('abort', editor.typing.session.subscribe(takeFocusBack));
}
