import { isLate, lastColumnIdOf, type ChecklistItem, type WorkCard } from '@corkloom/core';
import { useCallback, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReplacedValues } from '../../components/ReplacedValues';
import { SubjectContext } from '../../hooks/useKeptWords';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { HEADER_HEIGHT, PAGE_MARGIN, READING_WIDTH } from '../../theme/layout';
import { useDueClock } from '../useDueClock';
import { CardFacts } from './CardFacts';
import { CardWords } from './CardWords';
import { Checklist } from './Checklist';
import { Thread } from './Thread';
import { UpdateBox } from './UpdateBox';

/** Keeps a focused field clear of the update box, which rides on the keyboard. */
const BOX_CLEARANCE = 84;

const listed = (rows: ChecklistItem[]): string => rows.map(({ text }) => text).join('\n');

/** All of a work card below its header. Its children come first. */
export function WorkCardBody({
  card,
  children,
}: PropsWithChildren<{ card: WorkCard }>): ReactElement {
  const { id, projectId } = card;
  const lastColumnId = useAppSelector(state => lastColumnIdOf(selectTables(state, projectId)));
  const late = isLate(card, lastColumnId, useDueClock([card]));
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const floor = Math.max(insets.bottom, PAGE_MARGIN);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const animated = !useReducedMotion();
  const revealsEnd = useRef(false);
  const revealEnd = useCallback(() => void (revealsEnd.current = true), []);
  const replaced = { scopeId: projectId, resource: 'work-cards', record: card } as const;

  return (
    // The keyboard library moves nothing in a browser.
    <View style={[styles.body, Platform.OS === 'web' && { paddingBottom: keyboard }]}>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={BOX_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => {
          if (revealsEnd.current) scroll.current?.scrollToEnd({ animated });
          revealsEnd.current = false;
        }}
      >
        <View style={[styles.column, styles.parts, { paddingTop: insets.top + HEADER_HEIGHT }]}>
          {children}
          <SubjectContext value={card.title}>
            <CardWords card={card} isLate={late} />
            <ReplacedValues {...replaced} field="title" />
            <ReplacedValues {...replaced} field="description" />
            <CardFacts card={card} isLate={late} />
            <Checklist card={card} />
          </SubjectContext>
          <ReplacedValues {...replaced} field="checklist" describe={listed} />
          <Thread projectId={projectId} cardId={id} />
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: floor - 8 }}
        style={[styles.column, { paddingBottom: floor }]}
      >
        <UpdateBox card={card} onSent={revealEnd} />
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    paddingHorizontal: PAGE_MARGIN,
  },
  parts: { gap: 12, paddingBottom: 16 },
});
