import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { useServices } from '../services';
import type { WordHold } from '../sync/Keeper';

/** Names the client or the card that the fields within belong to. */
export const SubjectContext = createContext('');

/** What a field's entry is called in Not saved. */
export function useKeptTitle(label: string): string {
  return [use(SubjectContext), label].filter(Boolean).join(' · ');
}

export interface UnsavedWords {
  words: string;
  /** Tells a form that closed by saving from one that was taken away. It must keep its identity. */
  isSaved?: () => boolean;
}

/**
 * Sends words to Not saved if their field goes away with them, as when its record is deleted, its
 * page is left or the app is closed. Gives the way to discard them.
 */
export function useKeptWords({ words, isSaved }: UnsavedWords, label = ''): () => void {
  const { workspace } = useServices();
  const title = useKeptTitle(label);
  const hold = useRef<WordHold>(undefined);
  const drop = useCallback(() => {
    hold.current?.drop();
    hold.current = undefined;
  }, []);

  useEffect(() => {
    if (words.trim()) (hold.current ??= workspace.keeper?.holdWords())?.keep(title, words);
    else drop();
  }, [workspace, title, words, drop]);
  useEffect(() => () => (isSaved?.() ? drop() : hold.current?.release()), [isSaved, drop]);
  return drop;
}

/** Keeps a sheet's words. Gives its `onClose`, which is called once the person has agreed to lose them. */
export function useSheetClosing(
  title: string,
  typed: UnsavedWords,
  onClose: () => void,
): () => void {
  const drop = useKeptWords(typed, title);
  return () => {
    drop();
    onClose();
  };
}
