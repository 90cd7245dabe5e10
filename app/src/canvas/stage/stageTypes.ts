import type { Rect } from '@corkloom/core';
import type { PropsWithChildren } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { View } from '../editor/Camera';

export interface StageProps extends PropsWithChildren {
  view: SharedValue<View>;
  /** Covers everything on the canvas. */
  extent: Rect;
  isPanning: boolean;
  isZooming?: boolean;
}
