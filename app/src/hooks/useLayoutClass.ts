import { useWindowDimensions } from 'react-native';

export interface LayoutClass {
  /** Sheets become dialogs, and pages use columns. */
  isWide: boolean;
  /** The drawer becomes a sidebar. */
  hasSidebar: boolean;
}

/** A keyboard shortens a browser's window, and a new layout would take away the field that called it up. */
let tallestAtWidth = { width: 0, height: 0 };

export function useLayoutClass(): LayoutClass {
  const size = useWindowDimensions();
  if (size.width !== tallestAtWidth.width || size.height > tallestAtWidth.height)
    tallestAtWidth = size;
  const { width, height } = tallestAtWidth;
  const isWide = width >= 700 && height >= 500;
  return { isWide, hasSidebar: isWide && width >= 1000 && width > height };
}
