import { useSyncExternalStore } from 'react';

// Reading the viewport forces a layout, so it is read only when it changes.
let height = 0;
visualViewport?.addEventListener('resize', function measure() {
  height = Math.max(0, Math.round(innerHeight - this.height * this.scale));
});

function subscribe(listener: () => void): () => void {
  visualViewport?.addEventListener('resize', listener);
  return () => visualViewport?.removeEventListener('resize', listener);
}

/** Zero where the browser shrinks the page for the keyboard. Safari covers the page with it. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, () => height);
}
