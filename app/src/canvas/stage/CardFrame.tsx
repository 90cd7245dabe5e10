import type { CardNode, Rect } from '@corkloom/core';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { placedAt } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { CARD_VIEWS } from '../cards/views';
import { useEditor } from '../context';
import type { TypingSession } from '../editor/Typing';
import { CardBody } from '../parts/CardBody';
import { CardControl } from '../parts/CardControl';
import { CardHostContext } from '../parts/cardHost';
import { useCardLook } from '../parts/useCardLook';
import { CLIPPED } from '../../theme/compositing';
import { PendingMark } from './PendingMark';
import { useCanvasHost } from './useCanvasHost';

interface CardFrameProps {
  node: CardNode;
  /** In place of the node's own, during a gesture. */
  rect?: Rect;
  session?: TypingSession | null;
  isSelected?: boolean;
  isPending?: boolean;
  isCarried?: boolean;
}

export const CardFrame = memo(function PlacedCard({
  node,
  rect = node.rect,
  session,
  isSelected = false,
  isPending,
  isCarried,
}: CardFrameProps): ReactElement {
  const styles = useStyles();
  const { record } = node;
  const frame = useRef<View>(null);
  const host = useCanvasHost(frame, node.rect, isSelected);
  // While it is edited a card shows all of its text, even where its stored height does not.
  const place = session
    ? { left: rect.x, top: rect.y, width: rect.w, minHeight: rect.h }
    : placedAt(rect);
  const hasShadow = isCarried && CARD_VIEWS[record.kind].frame !== 'bare';

  return (
    <>
      <View
        ref={frame}
        testID={`card-${node.id}`}
        style={[styles.card, useCardLook(record), hasShadow && styles.carried, place]}
      >
        {session && <HeightGauge />}
        <CardHostContext value={host}>
          <CardBody card={record} session={session} />
          {record.replaced.length > 0 && <OtherVersionChip node={node} />}
        </CardHostContext>
      </View>
      {/* Above the card, where it hides no words. */}
      {isPending && (
        <View style={[styles.above, { left: rect.x, top: rect.y, width: rect.w }]}>
          <PendingMark />
        </View>
      )}
    </>
  );
});

function HeightGauge(): ReactElement {
  const { drawnHeight } = useEditor().typing;
  return (
    <View
      style={useStyles().gauge}
      onLayout={({ nativeEvent }) => drawnHeight.set(nativeEvent.layout.height)}
    />
  );
}

function OtherVersionChip({ node }: Pick<CardFrameProps, 'node'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  const { panel } = useEditor();
  return (
    <View style={styles.chip}>
      <CardControl
        aria-label={t('replaced.chip')}
        hitSlop={12}
        onPress={() => panel.set({ name: 'replaced', cardId: node.id })}
      >
        <Badge color="peach" label={t('replaced.chip')} />
      </CardControl>
    </View>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  card: { position: 'absolute', ...CLIPPED },
  gauge: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  carried: { boxShadow: shadows.lifted },
  chip: { position: 'absolute', right: 4, bottom: 4 },
  above: {
    position: 'absolute',
    marginTop: -24,
    paddingEnd: 10,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
}));
