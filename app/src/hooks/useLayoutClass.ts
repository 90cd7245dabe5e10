import { useWindowDimensions } from 'react-native';

export interface LayoutClass {
  /** Sheets become dialogs, and pages use columns. */
  isWide: boolean;
  /** The drawer becomes a sidebar. */
  hasSidebar: boolean;
}

export function useLayoutClass(): LayoutClass {
  const { width, height } = useWindowDimensions();
  const isWide = width >= 700 && height >= 500;
  return { isWide, hasSidebar: isWide && width >= 1000 && width > height };
}
