import { useLayoutEffect, useRef, type KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

/** Props for a side panel that takes the focus, closes on Escape and then gives the focus back. */
export function usePanelFocus(onClose: () => void): ViewProps {
  const ref = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    const [panel, opener] = [ref.current, document.activeElement as HTMLElement | null];
    panel?.focus();
    return () => void (panel?.contains(document.activeElement) && opener?.focus());
  }, []);
  const onKeyDownCapture = ({ key, target, nativeEvent }: KeyboardEvent): void => {
    // React also passes on the keys of dialogs that the panel has opened.
    if (key === 'Escape' && !nativeEvent.isComposing && ref.current?.contains(target as Node))
      onClose();
  };
  return { ref, tabIndex: -1, onKeyDownCapture } as ViewProps;
}
