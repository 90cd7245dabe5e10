import type { CSSProperties, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { placedAt } from '../../theme/layout';
import { OWN_LAYER } from '../../theme/compositing';
import type { Mounted } from '../editor/mounting';
import { Signal } from '../editor/Signal';
import type { StageProps } from './stageTypes';
import { useSharedSignal } from './useSharedSignal';

const NEVER_MOUNTED = new Signal<Mounted | null>(null);

// Contained, so that a change in one layer lays out and paints none of the others.
const VIEWS_STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  top: 0,
  width: 0,
  height: 0,
  contain: 'size layout',
};
const SVG_STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  top: 0,
  overflow: 'visible',
  pointerEvents: 'none',
};

/**
 * In a browser the inner element sets the scale at which the canvas is painted. It is as large as its
 * contents, which makes a pan ten times cheaper than with no size. The outer one moves that picture
 * without painting it again: by whole pixels in a pan, and stretching it between the steps of a zoom.
 */
export function Stage({
  view,
  extent,
  mounted = NEVER_MOUNTED,
  isMoving,
  children,
}: StageProps): ReactElement {
  const drawing = useSharedSignal(mounted);
  const painted = useDerivedValue(() => drawing.get()?.scale ?? view.get().zoom);
  const zoomed = useAnimatedStyle(() => ({ transform: [{ scale: painted.get() }] }));
  const panned = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    const scale = zoom / painted.get();
    return { transform: [{ translateX: Math.round(x) }, { translateY: Math.round(y) }, { scale }] };
  });
  const origin = { transformOrigin: `${-extent.x}px ${-extent.y}px` };
  return (
    <Animated.View style={[styles.placed, isMoving && OWN_LAYER, panned]}>
      <Animated.View style={[styles.placed, placedAt(extent), origin, zoomed]}>
        <View style={[styles.placed, { left: -extent.x, top: -extent.y }]}>{children}</View>
      </Animated.View>
    </Animated.View>
  );
}

export function WorldViews({ children }: PropsWithChildren): ReactElement {
  return <div style={VIEWS_STYLE}>{children}</div>;
}

export function WorldSvg({ children }: PropsWithChildren): ReactElement {
  return (
    <svg width={1} height={1} style={SVG_STYLE}>
      {children}
    </svg>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
