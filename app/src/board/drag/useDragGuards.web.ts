import { useEffect } from 'react';
import type { CardDrag } from './CardDrag';

/** Keeps the browser from taking the finger that holds a card, and lets Escape put the card back. */
export function useDragGuards(drag: CardDrag): void {
  useEffect(() => {
    const closing = new AbortController();
    const options = { passive: false, capture: true, signal: closing.signal };
    const keepFinger = (event: Event): void =>
      void (drag.isCarrying && event.cancelable && event.preventDefault());
    document.addEventListener('touchmove', keepFinger, options);
    document.addEventListener('contextmenu', keepFinger, options);
    document.addEventListener('keydown', ({ key }) => key === 'Escape' && drag.cancel(), options);
    return () => {
      closing.abort();
      drag.cancel();
    };
  }, [drag]);
}
