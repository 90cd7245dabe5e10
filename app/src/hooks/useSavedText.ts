import { useState } from 'react';
import { useKeptWords } from './useKeptWords';

interface SavedText {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * Props for a field that saves on every keystroke. While someone types, other people's edits do not
 * move their caret: `save` gets what they saw before, as the write's `base`. It tells whether it saved.
 */
export function useSavedText(
  stored: string,
  save: (text: string, base: string) => boolean,
): SavedText {
  const [draft, setDraft] = useState<{ text: string; saved: string } | null>(null);
  const base = draft?.saved ?? stored;
  useKeptWords({ words: draft && draft.text !== draft.saved ? draft.text : '' });
  return {
    value: draft?.text ?? stored,
    onChangeText: text => setDraft({ text, saved: save(text, base) ? text : base }),
    // Text that could not be saved stays, beside its error, to be put right.
    onBlur: () => setDraft(left => (left?.text === left?.saved ? null : left)),
  };
}
