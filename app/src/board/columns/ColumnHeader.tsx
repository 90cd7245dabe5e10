import { columnsInOrder, moveColumn, update, type ShownColumn } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Menu, type MenuGroup } from '../../components/Menu';
import { NameSheet } from '../../components/NameSheet';
import { PendingChip } from '../../components/PendingChip';
import { useAnchored } from '../../components/Popover';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { useBoard } from '../context';
import { useBoardWrite } from '../useBoardWrite';
import { DeleteColumnSheet } from './DeleteColumnSheet';

export function ColumnHeader({ shown }: { shown: ShownColumn }): ReactElement {
  const { t } = useTranslation(['board', 'common', 'projects']);
  const { projectId } = useBoard();
  const write = useBoardWrite(projectId);
  const menu = useAnchored();
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const {
    column: { id, title },
    cards,
    total,
  } = shown;
  const columns = columnsInOrder({
    columns: useAppSelector(state => selectTables(state, projectId).columns),
  });
  const position = columns.findIndex(other => other.id === id);
  const following = columns.length - 1 - position;
  const menuLabel = t('projects:actionsFor', { name: title });

  const groups: MenuGroup[] = [
    [
      { icon: 'pencil-outline', label: t('common:rename'), onPress: () => setSheet('rename') },
      position > 0 &&
        following > 0 && {
          icon: 'arrow-left',
          label: t('column.earlier'),
          onPress: () => write(tables => moveColumn(tables, id, -1)),
        },
      following > 1 && {
        icon: 'arrow-right',
        label: t('column.later'),
        onPress: () => write(tables => moveColumn(tables, id, 1)),
      },
    ],
    [
      following > 0 && {
        icon: 'trash-can-outline',
        label: t('column.delete'),
        destructive: true,
        onPress: () => setSheet('delete'),
      },
    ],
  ];

  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text type="label" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text type="small" color="greyText">
          {cards.length < total ? `${cards.length}/${total}` : total}
        </Text>
        <PendingChip id={id} />
      </View>
      <IconButton icon="dots-horizontal" label={menuLabel} tooltipSide="none" {...menu.trigger} />
      {menu.popover && <Menu label={menuLabel} groups={groups} {...menu.popover} />}
      {sheet === 'rename' && (
        <NameSheet
          title={t('column.rename')}
          action={t('common:save')}
          initialName={title}
          onSubmit={name => write(() => [update('columns', id, { title: name })])}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <DeleteColumnSheet
          shown={shown}
          others={columns.filter(other => other.id !== id)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: 14, paddingEnd: 2 },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
