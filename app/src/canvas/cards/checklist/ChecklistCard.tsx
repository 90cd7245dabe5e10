import { CARD_KINDS } from '@corkloom/core';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardText, FollowsText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { CardField, partsOf } from '../pieces/CardField';
import { useCardStyles } from '../pieces/cardStyles';
import { checklistEditing, TITLE } from './checklistEditing';
import { ChecklistRow } from './ChecklistRow';
import { useRowDrag } from './useRowDrag';

export function ChecklistCard(props: CardViewProps<'checklist'>): ReactElement {
  const { t } = useTranslation('cards');
  const [styles, shared] = [useStyles(), useCardStyles()];
  const { content, isEditing, onChange, onEdit } = props;
  const { title, items } = content;
  const part = partsOf(props, items.at(-1)?.id ?? TITLE);
  const { done = 0, total = 0 } = CARD_KINDS.checklist.progress?.(content) ?? {};
  const editing = checklistEditing(props);
  const { styleAt, gripAt } = useRowDrag(items, editing.move);

  const latest = { ...editing, gripAt, part };
  const actions = useRef(latest);
  useLayoutEffect(() => {
    actions.current = latest;
  });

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
            onEnter={() => (items[0] ? onEdit(items[0].id) : editing.add(0))}
          />
        </View>
        {total > 0 && <CardText style={styles.tally}>{`${done}/${total}`}</CardText>}
      </View>
      {items.map((item, at) => (
        <ChecklistRow
          key={item.id}
          item={item}
          at={at}
          isEditing={isEditing}
          hasCaret={isEditing && part(item.id).hasCaret}
          style={styleAt(at)}
          actions={actions}
        />
      ))}
      {isEditing && items.at(-1)?.text !== '' && (
        <CardControl
          aria-label={t('checklist.add')}
          style={[shared.row, styles.add]}
          onPress={() => editing.add(items.length)}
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
  add: { gap: 7, paddingTop: 3, paddingBottom: 14, marginBottom: -11, borderRadius: 8 },
}));
