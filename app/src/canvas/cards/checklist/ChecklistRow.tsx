import type { ChecklistItem } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { Icon } from '../../../components/Icon';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardField, type CardFieldProps } from '../pieces/CardField';
import { DRAGGABLE, useCardDrag } from '../pieces/useCardDrag';
import type { Grip } from './useRowDrag';

interface ChecklistRowProps extends Pick<ViewProps, 'style' | 'children'> {
  item: ChecklistItem;
  field: Omit<CardFieldProps, 'value'>;
  onTick: () => void;
}

export function ChecklistRow({
  item,
  field,
  onTick,
  style,
  children,
}: ChecklistRowProps): ReactElement {
  const styles = useStyles();
  const { text, done } = item;
  return (
    <View style={[styles.row, style]}>
      <CardControl
        role="checkbox"
        aria-checked={done}
        aria-label={text || field.label}
        style={styles.box}
        onPress={onTick}
      >
        <Icon
          name={done ? 'check-circle' : 'circle-outline'}
          size={19}
          color={done ? 'ink' : 'greyText'}
        />
      </CardControl>
      <View style={styles.words}>
        <CardField {...field} value={text} style={done && styles.done} />
      </View>
      {children}
    </View>
  );
}

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** Dragged by a finger or a mouse, and adjusted by a screen reader. */
export function ReorderGrip({
  onStep,
  onLayout,
  ...drag
}: Grip & { onStep: (by: number) => void }): ReactElement {
  const { t } = useTranslation('cards');
  return (
    <View
      {...useCardDrag(drag)}
      onLayout={onLayout}
      accessible
      aria-label={t('checklist.reorder')}
      role={Platform.OS === 'web' ? 'img' : 'slider'}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? -1 : 1)
      }
      style={[useStyles().grip, DRAGGABLE]}
    >
      <Icon name="drag-vertical" size={18} color="greyText" />
    </View>
  );
}

// The box and the grip reach out to the card's edges, for larger targets.
const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -11 },
  box: { width: 37, paddingStart: 11, paddingTop: 4, alignItems: 'flex-start', borderRadius: 8 },
  words: { flex: 1, minWidth: 0, paddingVertical: 3, marginEnd: 4 },
  done: { color: colors.greyText, textDecorationLine: 'line-through' },
  grip: { width: 36, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only' },
}));
