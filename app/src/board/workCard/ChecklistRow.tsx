import { CAPS, spliced, update, type ChecklistItem } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { usePrompts } from '../../components/Prompts';
import { Touchable } from '../../components/Touchable';
import { useSavedText } from '../../hooks/useSavedText';
import { useServices } from '../../services';
import { selectTables } from '../../store/selectors';
import { TOUCH_TARGET } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { Checkbox } from '../Checkbox';
import { GrowingInput } from '../GrowingInput';
import { TooLong } from '../TooLong';
import { useBoardWrite } from '../useBoardWrite';

type ChecklistRowProps = ChecklistItem & { projectId: string; cardId: string };

/** Reads the other rows only when it writes, so that typing in one row draws no other. */
export const ChecklistRow = memo(function Row({
  projectId,
  cardId,
  ...item
}: ChecklistRowProps): ReactElement {
  const styles = useRowStyles();
  const { t } = useTranslation(['board', 'common']);
  const { workspace, device } = useServices();
  const { toast } = usePrompts();
  const write = useBoardWrite(projectId);

  const rows = (): ChecklistItem[] =>
    selectTables(workspace.store.getState(), projectId)['work-cards'][cardId]?.checklist ?? [];
  const changed = (change: Partial<ChecklistItem>): ChecklistItem[] =>
    rows().map(row => (row.id === item.id ? { ...row, ...change } : row));
  const save = (checklist: ChecklistItem[], seen = rows()): boolean =>
    write(() => [{ ...update('work-cards', cardId, { checklist }), base: { checklist: seen } }], {
      unhurried: true,
    });
  const words = useSavedText(
    item.text,
    (text, base) =>
      text.length <= CAPS.lineLength && save(changed({ text }), changed({ text: base })),
  );

  const toggle = (): void => {
    device.haptics.play(item.done ? 'tick' : 'complete');
    save(changed({ done: !item.done }));
  };
  const remove = (): void => {
    const at = rows().findIndex(({ id }) => id === item.id);
    if (at === -1 || !save(spliced(rows(), at, 1)) || !item.text.trim()) return;
    toast(t('checklist.removed'), {
      label: t('common:undo'),
      onPress: () => save(spliced(rows(), at, 0, [item])),
    });
  };

  return (
    <>
      <View style={styles.row}>
        <Checkbox label={item.text} isTicked={item.done} style={styles.tick} onPress={toggle} />
        <GrowingInput
          {...words}
          label={t('checklist.item')}
          enterKeyHint="done"
          boxStyle={styles.words}
          style={item.done && styles.done}
          onEnter={Keyboard.dismiss}
          onBlur={words.value.trim() ? words.onBlur : remove}
        />
        <Touchable
          aria-label={t('checklist.remove', { name: item.text })}
          style={styles.remove}
          onPress={remove}
        >
          <Icon name="close" size={16} color="greyText" />
        </Touchable>
      </View>
      <TooLong text={words.value} most={CAPS.lineLength} />
    </>
  );
});

const ROUND = {
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  borderRadius: TOUCH_TARGET / 2,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export const useRowStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  tick: { ...ROUND, marginStart: -12 },
  words: { flex: 1 },
  done: { color: colors.greyText, textDecorationLine: 'line-through' },
  remove: { ...ROUND, marginEnd: -13 },
}));
