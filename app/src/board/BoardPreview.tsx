import { filterBoard, labelFinder, NO_FILTER } from '@corkloom/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dots } from '../components/Dots';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { useAppSelector } from '../store/hooks';
import { selectTables } from '../store/selectors';
import { makeStyles, tintOf, useTheme } from '../theme/theme';

const MOST_COLUMNS = 6;
const LETTER_WIDTH = 2;

/** Fills its parent with a small picture of a board's real contents. */
export function BoardPreview({ projectId }: { projectId: string }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const mostCards = useLayoutClass().isWide ? 6 : 4;
  const tables = useAppSelector(state => selectTables(state, projectId));
  const findLabel = labelFinder(tables.labels);
  return (
    <View style={[StyleSheet.absoluteFill, styles.board]}>
      <Dots spacing={12} radius={0.8} />
      {filterBoard(tables, NO_FILTER, 0)
        .slice(0, MOST_COLUMNS)
        .map(({ column, cards }) => (
          <View key={column.id} style={styles.column}>
            {cards.slice(0, mostCards).map(({ id, title, labels: [label] }) => (
              <View key={id} style={styles.card}>
                {label && (
                  <View
                    style={[
                      styles.label,
                      { backgroundColor: tintOf(theme, findLabel(label).color).strong },
                    ]}
                  />
                )}
                <View style={[styles.title, { width: title.length * LETTER_WIDTH }]} />
              </View>
            ))}
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  board: { flexDirection: 'row', justifyContent: 'center', gap: 8, padding: 12 },
  column: {
    flex: 1,
    maxWidth: 80,
    gap: 4,
    padding: 4,
    borderRadius: 7,
    backgroundColor: colors.drawerSelected,
  },
  card: {
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: 4,
    backgroundColor: colors.card,
  },
  label: { width: 5, height: 5, borderRadius: 3 },
  title: { flexShrink: 1, height: 3, borderRadius: 2, backgroundColor: colors.line },
}));
