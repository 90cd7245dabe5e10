// A phone's system moves the focus into an overlay and back.
export const FOCUSED_FIRST = {};
export const useOverlayFocus = (): void => undefined;
