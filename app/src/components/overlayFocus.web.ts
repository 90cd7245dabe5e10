import { useEffect, useRef, useState } from 'react';

/** Props for a field that has `autoFocus`, or the first item of a menu. */
export const FOCUSED_FIRST = { dataSet: { focusedFirst: true } };

const LAYER = '[aria-modal]';
const topLayer = (): Element | undefined => [...document.querySelectorAll(LAYER)].at(-1);

/**
 * Mends what a modal does with the focus. It gives it to a list that scrolls, loses it to a modal
 * beneath, and on closing mistakes a field that focused itself for the control that opened it.
 */
export function useOverlayFocus(): void {
  const [{ keyboardOpener, isOverAnother }] = useState(() => ({
    keyboardOpener: document.querySelector<HTMLElement>(':focus-visible'),
    isOverAnother: !!topLayer(),
  }));
  useEffect(() => {
    const timer = setTimeout(() => {
      const [layer, focused] = [topLayer(), document.activeElement];
      const first = layer?.querySelector<HTMLElement>('[data-focused-first]') ?? null;
      const isModalsChoice = focused?.contains(first) || focused === layer?.querySelector('button');
      if (isOverAnother || !layer?.contains(focused) || isModalsChoice) first?.focus();
    });
    return () => {
      clearTimeout(timer);
      setTimeout(() => {
        if (document.activeElement === document.body || topLayer()?.contains(keyboardOpener))
          keyboardOpener?.focus({ preventScroll: true });
      });
    };
  }, [keyboardOpener, isOverAnother]);

  // A control that goes while it has the focus, as Sign does, would leave the keyboard nowhere.
  const lastFocused = useRef<Element>(null);
  useEffect(() => {
    const note = (): void => void (lastFocused.current = document.activeElement);
    document.addEventListener('focusin', note);
    return () => document.removeEventListener('focusin', note);
  }, []);
  useEffect(() => {
    if (lastFocused.current?.isConnected === false && document.activeElement === document.body)
      topLayer()?.querySelector<HTMLElement>('button')?.focus();
  });
}
