import { isLate, moveWorkCard, type ShownColumn } from '@corkloom/core';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { useServices } from '../services';
import { PAGE_MARGIN } from '../theme/layout';
import { CardFace } from './cards/CardFace';
import { useCardKeys } from './cards/useCardKeys';
import { ColumnView } from './columns/ColumnView';
import { BoardContext, type Board } from './context';
import { CardDrag, type DragHost, type Held } from './drag/CardDrag';
import { LiftedCard } from './drag/LiftedCard';
import { useDragGuards } from './drag/useDragGuards';
import { COLUMN_GAP } from './metrics';
import { useBoardWrite } from './useBoardWrite';

interface BoardColumnsProps {
  projectId: string;
  columns: ShownColumn[];
  now: number;
  openId?: string;
  onOpenCard: (cardId: string) => void;
  onCardAdded: () => void;
  onAddColumn: () => void;
}

const ADD_BUTTON_SIZE = 56;

/** The row of columns, and everything that moves cards among them. */
export function BoardColumns({
  projectId,
  columns,
  now,
  openId,
  onOpenCard,
  onCardAdded,
  onAddColumn,
}: BoardColumnsProps): ReactElement {
  const { t } = useTranslation('board');
  const { haptics } = useServices().device;
  const write = useBoardWrite(projectId);
  const [held, hold] = useState<Held | null>(null);
  const [addingTo, setAddingTo] = useState<string>();
  const { pressKey, focus, announcement } = useCardKeys(columns, write);

  const host: DragHost = {
    columns: () => columns,
    feel: cue => haptics.play(cue),
    hold,
    move: (cardId, place) => write(tables => moveWorkCard(tables, cardId, place, Date.now())),
  };
  // Cards reach this render's handlers through an object that stays the same, and so need not render with it.
  const latest = useRef({ host, pressKey, onOpenCard });
  useLayoutEffect(() => void (latest.current = { host, pressKey, onOpenCard }));
  const [board] = useState((): Board => ({
    projectId,
    drag: new CardDrag(() => latest.current.host),
    openCard: cardId => latest.current.onOpenCard(cardId),
    pressKey: (...press) => latest.current.pressKey(...press),
  }));
  const { layout } = board.drag;
  useDragGuards(board.drag);

  // The panel of an open card takes room from the board, and must not hide that very card.
  const openColumnId = columns.find(({ cards }) => cards.some(({ id }) => id === openId))?.column
    .id;
  useEffect(() => void (openColumnId && layout.reveal(openColumnId)), [layout, openColumnId]);

  const isAdding = columns.some(({ column }) => column.id === addingTo);
  const hasAddButton = !useLayoutClass().isWide && !isAdding;
  const floor = Math.max(useSafeAreaInsets().bottom, PAGE_MARGIN);
  const paddingBottom = Math.max(
    useKeyboardHeight() + 8,
    floor + (hasAddButton ? ADD_BUTTON_SIZE + 14 : 0),
  );
  const shown = held?.columns ?? columns;
  const lastId = shown.at(-1)?.column.id;
  const startAdding = (columnId: string | undefined): void => {
    setAddingTo(columnId);
    if (columnId) layout.reveal(columnId);
  };

  return (
    <BoardContext value={board}>
      <View ref={layout.frameRef} testID="board" collapsable={false} style={styles.board}>
        <ScrollView
          {...layout.scroller.props}
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.row, { paddingBottom }]}
        >
          {shown.map(({ column, ...contents }) => (
            <ColumnView
              key={column.id}
              shown={{ column, ...contents }}
              isLast={column.id === lastId}
              now={now}
              liftedId={held?.card.id}
              openId={openId}
              focus={focus}
              adding={{
                isOpen: column.id === addingTo,
                onOpen: () => startAdding(column.id),
                onClose: () => setAddingTo(undefined),
                onAdded: onCardAdded,
              }}
            />
          ))}
          <Button look="bare" icon="plus" label={t('column.add')} onPress={onAddColumn} />
        </ScrollView>
        {hasAddButton && (
          <View style={[styles.add, { bottom: floor + 6 }]}>
            <IconButton
              look="floating"
              size={ADD_BUTTON_SIZE}
              icon="plus"
              color="text"
              label={t('newCard')}
              tooltipSide="above"
              onPress={() => startAdding(layout.columnAt()?.id)}
            />
          </View>
        )}
        {held && (
          <LiftedCard>
            <CardFace card={held.card} isLate={isLate(held.card, lastId, now)} today={now} />
          </LiftedCard>
        )}
        <Text aria-live="polite" style={styles.spoken}>
          {announcement}
        </Text>
      </View>
    </BoardContext>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, zIndex: 1 },
  row: {
    height: '100%',
    alignItems: 'flex-start',
    gap: COLUMN_GAP,
    paddingHorizontal: PAGE_MARGIN,
  },
  add: { position: 'absolute', end: 22 },
  spoken: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
