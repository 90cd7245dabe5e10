import { createContext, useContext } from 'react';

export const ToggleMenuContext = createContext<() => void>(() => undefined);

/** Opens or closes the drawer, or the sidebar on a wide screen. */
export function useToggleMenu(): () => void {
  return useContext(ToggleMenuContext);
}
