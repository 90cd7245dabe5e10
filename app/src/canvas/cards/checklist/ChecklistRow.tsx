import { isEqual, retypedItem, type ChecklistItem } from '@corkloom/core';
import { memo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardField, type Part } from '../pieces/CardField';
import type { ChecklistEditing } from './checklistEditing';
import { ReorderGrip } from './ReorderGrip';
import type { Grip } from './useRowDrag';

interface ChecklistRowProps extends Pick<Part, 'isEditing' | 'hasCaret'> {
  item: ChecklistItem;
  at: number;
  style?: ViewStyle;
  /** A ref, so that typing in one row does not draw the others again. */
  actions: RefObject<
    ChecklistEditing & { gripAt: (at: number) => Grip; part: (name: string) => Part }
  >;
}

export const ChecklistRow = memo(function Row({
  item,
  at,
  isEditing,
  hasCaret,
  style,
  actions,
}: ChecklistRowProps): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { id, text, done } = item;
  const label = t('checklist.item', { position: at + 1 });
  const becomes = (items: ChecklistItem[]): void => actions.current.replace(at, items);
  const step = (by: number): void => actions.current.move(at, at + by);

  return (
    <View style={[styles.row, style]}>
      <CardControl
        role="checkbox"
        aria-checked={done}
        aria-label={text || label}
        style={styles.box}
        onPress={() => becomes([{ ...item, done: !done }])}
      >
        <Icon
          name={done ? 'check-circle' : 'circle-outline'}
          size={19}
          color={done ? 'ink' : 'greyText'}
        />
      </CardControl>
      <View style={styles.words}>
        <CardField
          name={id}
          isEditing={isEditing}
          hasCaret={hasCaret}
          label={label}
          placeholder={text ? '' : t('checklist.empty')}
          value={text}
          style={done && styles.done}
          onFocus={() => actions.current.part(id).onFocus()}
          onChangeText={typed => becomes(retypedItem(item, typed))}
          onEnter={() => (text ? actions.current.add(at + 1) : actions.current.finish(at))}
          onKeys={{
            Backspace: text ? undefined : () => becomes([]),
            'Alt+ArrowUp': () => step(-1),
            'Alt+ArrowDown': () => step(1),
          }}
        />
      </View>
      {hasCaret && (
        <CardControl
          aria-label={t('checklist.remove')}
          style={styles.remove}
          onPress={() => becomes([])}
        >
          <Icon name="close" size={16} color="greyText" />
        </CardControl>
      )}
      {isEditing && (
        <ReorderGrip
          label={t('checklist.reorder')}
          grip={() => actions.current.gripAt(at)}
          onStep={step}
        />
      )}
    </View>
  );
}, isEqual);

// The box and the grip reach out to the card's edges, for larger targets.
const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -11 },
  box: { width: 37, paddingStart: 11, paddingTop: 4, alignItems: 'flex-start', borderRadius: 8 },
  words: { flex: 1, minWidth: 0, paddingVertical: 3, marginEnd: 4 },
  done: { color: colors.greyText, textDecorationLine: 'line-through' },
  remove: { width: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
}));
