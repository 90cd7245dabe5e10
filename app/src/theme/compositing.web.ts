import type { ViewStyle } from 'react-native';

/** Moved without being painted again. It is not sharp at a new scale, so it is dropped at rest. */
export const OWN_LAYER = { willChange: 'transform' } as ViewStyle;
/** `hidden` would make a scroll container of every card, which the browser tends on each frame. */
export const CLIPPED = { overflow: 'clip' } as unknown as ViewStyle;
/** Each view and text is otherwise a layer of its own, which the browser also tends on each frame. */
export const UNLAYERED = { position: 'static', zIndex: 'auto' } as unknown as ViewStyle;
