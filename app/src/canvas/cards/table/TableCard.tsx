import { columnLooks, gridOf } from '@corkloom/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type TextStyle } from 'react-native';
import { useStartAlignment } from '../../../components/useStartAlignment';
import { makeStyles } from '../../../theme/theme';
import { useCardHost } from '../../parts/cardHost';
import { CardInput } from '../../parts/CardInput';
import { editsOnTap, FollowsText, useCardTextStyle } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { TableMenus } from './TableMenus';
import { cellField, useTableEditing, type TableEditing } from './useTableEditing';

export function TableCard(props: CardViewProps<'table'>): ReactElement {
  const editing = useTableEditing(props);
  const firstMenu = useRef<View>(null);
  const grid = gridOf(props.content);
  // Tab stays among the cells, so the menus have the key that editors use for a toolbar.
  const onKeys = { ...editing.input.onKeys, 'Alt+F10': () => firstMenu.current?.focus() };
  return (
    <>
      <FollowsText role="table" text={grid.slice(0, 3).join()} style={useStyles().table}>
        <Rows {...props} grid={grid} at={editing.at} input={{ ...editing.input, onKeys }} />
      </FollowsText>
      {props.isEditing && <TableMenus {...props} editing={editing} firstMenu={firstMenu} />}
    </>
  );
}

type RowsProps = CardViewProps<'table'> & Pick<TableEditing, 'at' | 'input'> & { grid: string[][] };

/** A table may have thousands of cells, so each is one bare text, and only the one with the caret is a field. */
function Rows({ content, isEditing, grid, at, input }: RowsProps): ReactElement[] {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const host = useCardHost();
  const [base, start] = [useCardTextStyle(), useStartAlignment()];
  const end = start.textAlign === 'left' ? styles.right : styles.left;
  const looks = columnLooks(content);
  const whole = looks.reduce((sum, { width }) => sum + width, 0);
  const shares = looks.map(({ width }): TextStyle => ({ width: `${(100 * width) / whole}%` }));
  const hint = grid.every(cells => cells.every(text => !text)) ? t('table.empty') : undefined;
  const hasLines = isEditing || hint !== undefined;

  return content.rows.map(({ id }, rows) => {
    const isHeader = content.hasHeader && rows === 0;
    return (
      <View
        key={id}
        role="row"
        style={[styles.row, rows > 0 && styles.ruled, isHeader && styles.header]}
      >
        {grid[rows]?.map((text, columns) => {
          const look = [
            styles.cell,
            looks[columns]?.isFigures ? end : start,
            isHeader && styles.heading,
          ];
          const box = [shares[columns], hasLines && columns > 0 && styles.parted];
          const placeholder = rows + columns === 0 ? hint : undefined;
          return isEditing && rows === at.rows && columns === at.columns ? (
            <CardInput
              key={columns}
              hasCaret
              {...input}
              label={t('table.cell', { row: rows + 1, column: columns + 1 })}
              placeholder={placeholder}
              value={text}
              style={look}
              boxStyle={[box, styles.active]}
            />
          ) : (
            <Text
              key={columns}
              role={isHeader ? 'columnheader' : 'cell'}
              allowFontScaling={false}
              style={[base, look, box, !!placeholder && styles.hint]}
              {...editsOnTap(host, cellField(content, { rows, columns }))}
            >
              {text || placeholder}
            </Text>
          );
        })}
      </View>
    );
  });
}

const useStyles = makeStyles(({ colors }) => ({
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', minHeight: 30 },
  ruled: { minHeight: 31, borderTopWidth: 1, borderColor: colors.pressed },
  header: { backgroundColor: colors.hover },
  cell: { paddingTop: 6, paddingBottom: 6, paddingHorizontal: 10, fontSize: 13, lineHeight: 18 },
  heading: { fontWeight: '600' },
  hint: { color: colors.greyText },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  parted: { borderStartWidth: 1, borderColor: colors.pressed },
  active: { borderRadius: 4, boxShadow: `inset 0 0 0 1.5px ${colors.blue}` },
}));
