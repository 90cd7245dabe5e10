import type { Rect } from '@corkloom/core';
import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, type ColumnMajorTransformMatrix, type GProps } from 'react-native-svg';
import { placedAt } from '../../theme/layout';
import type { StageProps } from './stageTypes';

interface MatrixGroupProps extends PropsWithChildren {
  matrix?: ColumnMajorTransformMatrix;
  ref?: Ref<G<GProps>>;
}

/** Reanimated sets `matrix` natively while it moves, and as a prop at first and at rest. G ignores that prop. */
function MatrixGroup({ matrix, ref, children }: MatrixGroupProps): ReactElement {
  return (
    <G ref={ref} transform={matrix}>
      {children}
    </G>
  );
}

const ViewContext = createContext(null as unknown as StageProps['view']);
const ExtentContext = createContext(null as unknown as Rect);
const AnimatedGroup = Animated.createAnimatedComponent(MatrixGroup);

/** On a phone each layer follows the camera by itself, so that no SVG is larger than the screen. */
export function Stage({ view, extent, children }: StageProps): ReactElement {
  return (
    <ViewContext value={view}>
      <ExtentContext value={extent}>{children}</ExtentContext>
    </ViewContext>
  );
}

/** As large as its contents, since Android gives no touches to a field that lies outside its parent. */
export function WorldViews({ children }: PropsWithChildren): ReactElement {
  const view = useContext(ViewContext);
  const extent = useContext(ExtentContext);
  const following = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const origin = { transformOrigin: [-extent.x, -extent.y, 0] };
  return (
    <Animated.View style={[styles.views, placedAt(extent), origin, following]}>
      {/* Only layout, so it is flattened away. */}
      <View style={[styles.origin, { left: -extent.x, top: -extent.y }]}>{children}</View>
    </Animated.View>
  );
}

export function WorldSvg({ children }: PropsWithChildren): ReactElement {
  const view = useContext(ViewContext);
  const following = useAnimatedProps(() => {
    const { x, y, zoom } = view.get();
    return { matrix: [zoom, 0, 0, zoom, x, y] as ColumnMajorTransformMatrix };
  });
  return (
    <View style={styles.svg}>
      <Svg width="100%" height="100%">
        <AnimatedGroup animatedProps={following}>{children}</AnimatedGroup>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  views: { position: 'absolute', pointerEvents: 'box-none' },
  origin: { position: 'absolute' },
  svg: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
