import { useSyncExternalStore } from 'react';

function subscribe(listener: () => void): () => void {
  visualViewport?.addEventListener('resize', listener);
  return () => visualViewport?.removeEventListener('resize', listener);
}

/** Zero where the browser shrinks the page for the keyboard. Safari covers the page with it. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, () =>
    visualViewport
      ? Math.max(0, Math.round(innerHeight - visualViewport.height * visualViewport.scale))
      : 0,
  );
}
