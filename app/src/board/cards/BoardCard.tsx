import { memo, useLayoutEffect, useRef, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, type View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../theme/theme';
import { useBoard } from '../context';
import { CARD_GAP } from '../metrics';
import { CardFace, type CardFaceProps } from './CardFace';
import type { FocusRequest } from './useCardKeys';

interface BoardCardProps extends CardFaceProps {
  /** It is in the hand, so only its place is kept here. */
  isLifted: boolean;
  isOpen: boolean;
  focus?: FocusRequest;
}

/** A card that someone else moves is mounted anew, and must not take the focus a second time. */
const granted = new WeakSet<FocusRequest>();

export const BoardCard = memo(function CardInColumn({
  isLifted,
  isOpen,
  focus,
  ...face
}: BoardCardProps): ReactElement {
  const styles = useStyles();
  const { drag, openCard, pressKey } = useBoard();
  const { id } = face.card;
  const view = useRef<View>(null);
  const shift = useSharedValue(0);
  // Even a transform of zero gives a browser work for each card in each frame of a drag.
  const aside = useAnimatedStyle(() => ({
    transform: shift.get() ? [{ translateY: shift.get() }] : [],
  }));

  useLayoutEffect(() => {
    if (view.current) drag.layout.cards.set(id, { view: view.current, shift });
    return () => void drag.layout.cards.delete(id);
  }, [drag, id, shift]);

  useLayoutEffect(() => {
    if (!focus || granted.has(focus)) return;
    granted.add(focus);
    view.current?.focus();
  }, [focus]);

  const onKeyDown = (event: KeyboardEvent): void => {
    const isChord = event.altKey || event.ctrlKey || event.metaKey;
    if (!isChord && pressKey(id, event.key, event.shiftKey)) event.preventDefault();
  };

  return (
    <Animated.View style={[styles.place, isLifted && styles.lifted, aside]}>
      <Touchable
        ref={view}
        testID={`work-card-${id}`}
        feedback="fade"
        {...(Platform.OS === 'web' && { onKeyDown })}
        style={[styles.card, isOpen && styles.open]}
        onPress={() => drag.swallowsPress || openCard(id)}
      >
        <CardFace {...face} />
      </Touchable>
    </Animated.View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  place: { paddingBottom: CARD_GAP },
  lifted: { opacity: 0 },
  card: {
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  open: { borderColor: colors.blue, boxShadow: `0 0 0 1px ${colors.blue}` },
}));
