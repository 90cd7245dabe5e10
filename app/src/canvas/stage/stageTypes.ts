import type { Rect } from '@corkloom/core';
import type { PropsWithChildren } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { View } from '../editor/Camera';
import type { Mounted } from '../editor/mounting';
import type { Signal } from '../editor/Signal';

export interface StageProps extends PropsWithChildren {
  view: SharedValue<View>;
  /** Covers everything on the canvas. */
  extent: Rect;
  /** Left out, the canvas is painted at the view's own zoom. */
  mounted?: Signal<Mounted | null>;
  isMoving?: boolean;
}
