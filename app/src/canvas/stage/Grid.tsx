import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Dots } from '../../components/Dots';
import { makeStyles } from '../../theme/theme';
import type { View } from '../editor/Camera';
import { OWN_LAYER } from '../../theme/compositing';

const WORLD_SPACING = 24;
const DRAWN_SPACING = 18;

/** One sheet of dots, shifted and stretched. Every other dot drops out each time the zoom halves. */
export const Grid = memo(function DotGrid({
  view,
  isMoving,
}: {
  view: SharedValue<View>;
  isMoving: boolean;
}): ReactElement {
  const following = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    const octaves = Math.log2((WORLD_SPACING * zoom) / DRAWN_SPACING);
    const scale = 2 ** (octaves - Math.floor(octaves));
    const step = DRAWN_SPACING * scale;
    const left = x - step / 2;
    const top = y - step / 2;
    return {
      transform: [
        { translateX: Math.round(left - Math.ceil(left / step) * step) },
        { translateY: Math.round(top - Math.ceil(top / step) * step) },
        { scale },
      ],
    };
  });
  return (
    <Animated.View style={[useStyles().grid, isMoving && OWN_LAYER, following]}>
      <Dots spacing={DRAWN_SPACING} radius={0.75} />
    </Animated.View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  grid: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: -DRAWN_SPACING,
    bottom: -DRAWN_SPACING,
    transformOrigin: '0px 0px',
    pointerEvents: 'none',
    backfaceVisibility: 'hidden',
    // Opaque, so that it need not be blended with what lies beneath.
    backgroundColor: colors.page,
  },
}));
