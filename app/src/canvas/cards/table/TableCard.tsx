import { columnLooks, gridOf } from '@corkloom/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { FollowsText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { TableMenus } from './TableMenus';
import { TableRow } from './TableRow';
import { useTableEditing } from './useTableEditing';

export function TableCard(props: CardViewProps<'table'>): ReactElement {
  const { t } = useTranslation('cards');
  const { content, isEditing } = props;
  const editing = useTableEditing(props);
  const firstMenu = useRef<View>(null);
  const { at, input } = editing;
  const grid = gridOf(content);
  const columns = columnLooks(content);
  const isBlank = grid.every(texts => texts.every(text => !text));
  const field = {
    ...input,
    column: at.columns,
    label: t('table.cell', { row: at.rows + 1, column: at.columns + 1 }),
    // Tab stays among the cells, so the menus have the key that editors use for a toolbar.
    onKeys: { ...input.onKeys, 'Alt+F10': () => firstMenu.current?.focus() },
  };

  return (
    <>
      <FollowsText role="table" text={grid.slice(0, 3).join()} style={styles.table}>
        {content.rows.map(({ id }, row) => (
          <TableRow
            key={id}
            id={id}
            texts={grid[row] ?? []}
            columns={columns}
            isFirst={row === 0}
            isHeader={row === 0 && content.hasHeader}
            hasLines={isEditing || isBlank}
            hint={row === 0 && isBlank ? t('table.empty') : undefined}
            field={isEditing && row === at.rows ? field : undefined}
          />
        ))}
      </FollowsText>
      {isEditing && <TableMenus {...props} editing={editing} firstMenu={firstMenu} />}
    </>
  );
}

const styles = StyleSheet.create({ table: { flexGrow: 1 } });
