import type { ViewStyle } from 'react-native';

/** For a view that is moved on every frame. A phone's views are all layers already. */
export const OWN_LAYER: ViewStyle = {};
export const CLIPPED: ViewStyle = { overflow: 'hidden' };
export const UNLAYERED: ViewStyle = {};
