import {
  CARD_KINDS,
  newChecklistItem,
  reordered,
  retypedItem,
  ROW_CAPS,
  spliced,
  type ChecklistItem,
} from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardText, FollowsText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { CardField, partsOf } from '../pieces/CardField';
import { useCardStyles } from '../pieces/cardStyles';
import { ChecklistRow, ReorderGrip } from './ChecklistRow';
import { useRowDrag } from './useRowDrag';

/** No item's id has a dot in it. */
const TITLE = '.title';

export function ChecklistCard(props: CardViewProps<'checklist'>): ReactElement {
  const { t } = useTranslation('cards');
  const [styles, shared] = [useStyles(), useCardStyles()];
  const { content, isEditing, onChange, onEdit, onDone } = props;
  const { title, items } = content;
  const part = partsOf(props, items.at(-1)?.id ?? TITLE);
  const { done = 0, total = 0 } = CARD_KINDS.checklist.progress?.(content) ?? {};

  const move = (from: number, to: number): void =>
    onChange({ title, items: reordered(items, from, to) });
  const drag = useRowDrag(items, move);
  const replace = (at: number, count: number, added: ChecklistItem[]): void => {
    const next = spliced(items, at, count, added);
    onChange({ title, items: next });
    if (added.length !== count && next.length <= ROW_CAPS.rows)
      onEdit((added.at(-1) ?? next[at - 1] ?? next[0])?.id ?? TITLE);
  };
  const add = (at: number): void => replace(at, 0, [newChecklistItem()]);
  /** Enter on a blank row ends the list. */
  const finish = (at: number): void => {
    if (items.length > 1) onChange({ title, items: spliced(items, at, 1) });
    onDone();
  };

  return (
    <FollowsText text={title + items.map(({ text }) => text).join('')}>
      <View style={styles.head}>
        <View style={shared.rest}>
          <CardField
            {...part(TITLE)}
            label={t('title')}
            placeholder={t(isEditing ? 'title' : 'kinds.checklist')}
            value={title}
            style={shared.title}
            onChangeText={typed => onChange({ title: typed, items })}
            onEnter={() => (items[0] ? onEdit(items[0].id) : add(0))}
          />
        </View>
        {total > 0 && <CardText style={styles.tally}>{`${done}/${total}`}</CardText>}
      </View>
      {items.map((item, at) => (
        <ChecklistRow
          key={item.id}
          item={item}
          style={drag.styleAt(at)}
          onTick={() => replace(at, 1, [{ ...item, done: !item.done }])}
          field={{
            ...part(item.id),
            label: t('checklist.item', { position: at + 1 }),
            placeholder: t('checklist.empty'),
            onChangeText: typed => replace(at, 1, retypedItem(item, typed)),
            onEnter: () => (item.text ? add(at + 1) : finish(at)),
            onKeys: {
              Backspace: item.text ? undefined : () => replace(at, 1, []),
              'Alt+ArrowUp': () => move(at, at - 1),
              'Alt+ArrowDown': () => move(at, at + 1),
            },
          }}
        >
          {isEditing && part(item.id).hasCaret && (
            <CardControl
              aria-label={t('checklist.remove')}
              style={styles.remove}
              onPress={() => replace(at, 1, [])}
            >
              <Icon name="close" size={16} color="greyText" />
            </CardControl>
          )}
          {isEditing && <ReorderGrip {...drag.gripAt(at)} onStep={by => move(at, at + by)} />}
        </ChecklistRow>
      ))}
      {isEditing && items.at(-1)?.text !== '' && (
        <CardControl
          aria-label={t('checklist.add')}
          style={[shared.row, styles.add]}
          onPress={() => add(items.length)}
        >
          <Icon name="plus" size={19} color="greyText" />
          <CardText isHint>{t('checklist.add')}</CardText>
        </CardControl>
      )}
    </FollowsText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: { flexDirection: 'row', gap: 6, paddingBottom: 3 },
  tally: { fontSize: 12, color: colors.greyText },
  remove: { width: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  add: { gap: 7, paddingTop: 3, paddingBottom: 14, marginBottom: -11, borderRadius: 8 },
}));
