import { isLate, type ShownColumn } from '@corkloom/core';
import { startTransition, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { blend } from '../../theme/colors';
import { TOUCH_TARGET } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { BoardCard } from '../cards/BoardCard';
import type { FocusRequest } from '../cards/useCardKeys';
import { useBoard } from '../context';
import { Scroller } from '../drag/BoardLayout';
import { LiftArea } from '../drag/LiftArea';
import { CARD_GAP, COLUMN_PADDING, COLUMN_WIDTH } from '../metrics';
import { ColumnHeader } from './ColumnHeader';
import { QuickAdd, type QuickAddProps } from './QuickAdd';

interface ColumnViewProps {
  shown: ShownColumn;
  isLast: boolean;
  now: number;
  liftedId?: string;
  openId?: string;
  focus?: FocusRequest;
  adding: Omit<QuickAddProps, 'columnId'>;
}

const LEAST_CARD_HEIGHT = TOUCH_TARGET + CARD_GAP;

export function ColumnView({
  shown,
  isLast,
  now,
  liftedId,
  openId,
  focus,
  adding,
}: ColumnViewProps): ReactElement {
  const styles = useStyles();
  const { drag } = useBoard();
  const { column, cards } = shown;
  const { id } = column;
  const [frame, stack] = [useRef<View>(null), useRef<View>(null)];
  const [scroller] = useState(() => new Scroller('y'));
  const room = useSharedValue(0);
  const keptFree = useAnimatedStyle(() => ({ height: room.get() }));

  // Cards are drawn a screenful at a time, and then stay: a finger is lost with the view that it touched.
  const { height } = useWindowDimensions();
  const screenful = Math.ceil(height / LEAST_CARD_HEIGHT);
  const [passed, setPassed] = useState(0);
  const drawn =
    Math.max(
      passed,
      cards.findIndex(card => card.id === focus?.cardId),
    ) + screenful;
  const revealsEnd = useRef(false);
  const today = new Date(now).setHours(0, 0, 0, 0);

  useLayoutEffect(() => {
    if (frame.current && stack.current)
      drag.layout.columns.set(id, {
        id,
        frame: frame.current,
        stack: stack.current,
        scroller,
        room,
      });
    return () => void drag.layout.columns.delete(id);
  }, [drag, id, frame, stack, scroller, room]);

  return (
    <View role="group" aria-label={column.title} style={styles.column}>
      <ColumnHeader shown={shown} />
      <View ref={frame} testID={`column-${id}`} collapsable={false} style={styles.shrinking}>
        <ScrollView
          {...scroller.props}
          keyboardShouldPersistTaps="handled"
          style={styles.shrinking}
          onScroll={event => {
            scroller.props.onScroll(event);
            const { contentSize, contentOffset } = event.nativeEvent;
            if (drawn < cards.length && contentSize.height - contentOffset.y < 2 * height)
              startTransition(() => setPassed(drawn));
          }}
          onContentSizeChange={() => {
            if (revealsEnd.current) scroller.view?.scrollToEnd({ animated: false });
            revealsEnd.current = false;
          }}
        >
          <LiftArea columnId={id}>
            <View ref={stack} testID={`stack-${id}`} collapsable={false} style={styles.stack}>
              {cards.slice(0, drawn).map(card => (
                <BoardCard
                  key={card.id}
                  card={card}
                  today={today}
                  isLate={isLate(card, isLast ? id : undefined, now)}
                  isLifted={card.id === liftedId}
                  isOpen={card.id === openId}
                  focus={card.id === focus?.cardId ? focus : undefined}
                />
              ))}
              <Animated.View style={keptFree} />
            </View>
          </LiftArea>
        </ScrollView>
      </View>
      <QuickAdd
        {...adding}
        columnId={id}
        onAdded={() => {
          revealsEnd.current = true;
          startTransition(() => setPassed(cards.length));
          adding.onAdded();
        }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, isDark }) => ({
  column: {
    width: COLUMN_WIDTH,
    maxHeight: '100%',
    borderRadius: 16,
    backgroundColor: isDark ? blend(colors.page, colors.card, 0.5) : colors.well,
  },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  stack: { paddingTop: 1, paddingHorizontal: COLUMN_PADDING },
}));
