import { centredOn, LABEL_WIDEST, type Link, type Point } from '@corkloom/core';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UNLAYERED } from '../../theme/compositing';
import { placedAt } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { CardText } from '../parts/CardWords';
import { NameField } from './NameField';
import { PendingMark } from './PendingMark';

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
  const slot = centredOn(at, { w: LABEL_WIDEST, h: LABEL_WIDEST });
  const frame = useRef<View>(null);
  return (
    <View ref={frame} style={[styles.slot, placedAt(slot)]}>
      {isEditing && (
        <View style={[styles.pill, styles.editing]}>
          <NameField
            name="arrow.label"
            frame={frame}
            at={slot}
            initial={link.label ?? ''}
            style={styles.words}
          />
        </View>
      )}
      {!isEditing && hasLabel(link) && <Pill link={link} />}
      {isPending && !isEditing && <PendingMark />}
    </View>
  );
});

/** Apart, so that a label that follows a drag is moved and not drawn again. */
const Pill = memo(function LabelPill({ link }: { link: Link }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <CardText style={styles.words}>
        {link.label ?? <Gathered count={link.arrows.length} />}
      </CardText>
    </View>
  );
});

function Gathered({ count }: { count: number }): string {
  return useTranslation('canvas').t('arrow.gathered', { count });
}

const useStyles = makeStyles(({ colors }) => ({
  slot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    pointerEvents: 'box-none',
  },
  pill: {
    ...UNLAYERED,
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
