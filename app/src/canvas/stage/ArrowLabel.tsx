import { centredOn, LABEL_WIDEST, type Link, type Point } from '@corkloom/core';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { placedAt } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { CardHostContext } from '../parts/cardHost';
import { CardText } from '../parts/CardWords';
import { WordsInput } from '../parts/WordsInput';
import { useCanvasHost } from './useCanvasHost';

interface ArrowLabelProps {
  link: Link;
  at: Point;
  isEditing?: boolean;
  isPending?: boolean;
}

export function hasLabel({ label, arrows }: Link): boolean {
  return !!label || arrows.length > 1;
}

export const ArrowLabel = memo(function Label({
  link,
  at,
  isEditing,
  isPending,
}: ArrowLabelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['canvas', 'sync']);
  const slot = centredOn(at, { w: LABEL_WIDEST, h: LABEL_WIDEST });
  const frame = useRef<View>(null);
  const host = useCanvasHost(frame, slot, false);
  return (
    <View ref={frame} style={[styles.slot, placedAt(slot)]}>
      {isEditing && (
        <View style={[styles.pill, styles.editing]}>
          <CardHostContext value={host}>
            <WordsInput label={t('arrow.label')} initial={link.label ?? ''} style={styles.words} />
          </CardHostContext>
        </View>
      )}
      {!isEditing && hasLabel(link) && (
        <View style={styles.pill}>
          <CardText style={styles.words}>
            {link.label ?? t('arrow.gathered', { count: link.arrows.length })}
          </CardText>
        </View>
      )}
      {isPending && !isEditing && <Badge label={t('sync:pending')} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  slot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  editing: { borderColor: colors.blue },
  words: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    textAlign: 'center',
    color: colors.softText,
  },
}));
