import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { DirectionView } from '../../components/DirectionView';
import { useDirection } from '../../i18n/direction';
import { SPRINGS } from '../../theme/motion';
import { makeStyles } from '../../theme/theme';
import { useBoard } from '../context';
import { CARD_WIDTH } from '../metrics';

/** The card in the hand. It follows the pointer, whose coordinates never mirror. */
export function LiftedCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { corner } = useBoard().drag;
  const lift = useSharedValue(0);
  useEffect(() => lift.set(withSpring(1, SPRINGS.lift)), [lift]);
  const follow = useAnimatedStyle(() => ({
    transform: [
      { translateX: corner.get().x },
      { translateY: corner.get().y },
      { scale: 1 + 0.03 * lift.get() },
      { rotate: `${1.5 * lift.get()}deg` },
    ],
  }));
  return (
    <DirectionView direction="ltr" style={styles.layer}>
      <Animated.View testID="lifted-card" aria-hidden style={[styles.card, follow]}>
        <DirectionView direction={useDirection()}>{children}</DirectionView>
      </Animated.View>
    </DirectionView>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  card: {
    width: CARD_WIDTH,
    borderRadius: 10,
    padding: 1,
    backgroundColor: colors.card,
    boxShadow: `${shadows.menu}, ${shadows.lifted}`,
    // Gives it a layer of its own in a browser, so that moving it repaints nothing.
    backfaceVisibility: 'hidden',
  },
}));
