import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, type GProps } from 'react-native-svg';
import type { StageProps } from './stageTypes';

const ViewContext = createContext(null as unknown as StageProps['view']);
const AnimatedGroup = Animated.createAnimatedComponent(G);

/** On a phone each layer follows the camera by itself, so that no SVG is larger than the screen. */
export function Stage({ view, children }: StageProps): ReactElement {
  return <ViewContext value={view}>{children}</ViewContext>;
}

export function WorldViews({ children }: PropsWithChildren): ReactElement {
  const view = useContext(ViewContext);
  const following = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return <Animated.View style={[styles.views, following]}>{children}</Animated.View>;
}

export function WorldSvg({ children }: PropsWithChildren): ReactElement {
  const view = useContext(ViewContext);
  const following = useAnimatedProps(() => {
    const { x, y, zoom } = view.get();
    return { matrix: [zoom, 0, 0, zoom, x, y] } as GProps;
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
  views: { position: 'absolute', inset: 0, transformOrigin: '0px 0px', pointerEvents: 'box-none' },
  svg: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
