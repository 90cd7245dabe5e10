import { isEqual, type ColumnLook } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import { useStartAlignment } from '../../../components/useStartAlignment';
import { useScaledText } from '../../../theme/textScale';
import { makeStyles } from '../../../theme/theme';
import { useCardHost } from '../../parts/cardHost';
import { CardInput, type CardInputProps } from '../../parts/CardInput';
import { editsOnTap, useCardTextStyle } from '../../parts/CardWords';
import { cellField } from './useTableEditing';

interface TableRowProps {
  id: string;
  texts: string[];
  columns: ColumnLook[];
  isFirst: boolean;
  isHeader: boolean;
  hasLines: boolean;
  hint?: string;
  /** Given to the row that has the caret. */
  field?: Omit<CardInputProps, 'value'> & { column: number };
}

/** A table may have thousands of cells, so each is one bare text, and only the one with the caret is a field. */
export const TableRow = memo(function Row({
  id,
  texts,
  columns,
  isFirst,
  isHeader,
  hasLines,
  hint,
  field,
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const host = useCardHost();
  const cellText = useScaledText([useCardTextStyle(), styles.cell]);
  const start = useStartAlignment();
  const end = start.textAlign === 'left' ? styles.right : styles.left;
  const role = isHeader ? 'columnheader' : 'cell';
  const whole = columns.reduce((sum, { width }) => sum + width, 0);

  return (
    <View role="row" style={[styles.row, !isFirst && styles.ruled, isHeader && styles.header]}>
      {columns.map((column, at) => {
        const share = { width: `${(100 * column.width) / whole}%` } satisfies ViewStyle;
        const box = [share, hasLines && at > 0 && styles.parted];
        const look = [column.isFigures ? end : start, isHeader && styles.heading];
        const placeholder = at === 0 ? hint : undefined;
        return at === field?.column ? (
          <View key={at} role={role} style={[box, styles.active]}>
            <CardInput
              hasCaret
              {...field}
              placeholder={placeholder}
              value={texts[at] ?? ''}
              style={[styles.cell, look]}
              boxStyle={styles.field}
            />
          </View>
        ) : (
          <Text
            key={at}
            role={role}
            {...cellText}
            style={[cellText.style, look, box, !!placeholder && styles.hint]}
            {...editsOnTap(host, cellField(id, column.id))}
          >
            {texts[at] || placeholder}
          </Text>
        );
      })}
    </View>
  );
}, isEqual);

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', minHeight: 30 },
  ruled: { minHeight: 31, borderTopWidth: 1, borderColor: colors.pressed },
  header: { backgroundColor: colors.hover },
  cell: { paddingTop: 6, paddingBottom: 6, paddingHorizontal: 10, fontSize: 13, lineHeight: 18 },
  field: { flexGrow: 1 },
  heading: { fontWeight: '600' },
  hint: { color: colors.greyText },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  parted: { borderStartWidth: 1, borderColor: colors.pressed },
  active: { boxShadow: `inset 0 0 0 1.5px ${colors.blue}` },
}));
