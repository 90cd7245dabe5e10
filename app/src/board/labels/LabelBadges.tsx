import { labelFinder } from '@corkloom/core';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '../../components/Badge';
import type { AppState } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';

const selectLabelFinder = createSelector(
  (state: AppState, projectId: string) => selectTables(state, projectId).labels,
  labelFinder,
);

interface LabelBadgesProps {
  projectId: string;
  names: string[];
  style?: StyleProp<ViewStyle>;
}

export function LabelBadges({ projectId, names, style }: LabelBadgesProps): ReactElement {
  const findLabel = useAppSelector(state => selectLabelFinder(state, projectId));
  return (
    <View style={[styles.badges, style]}>
      {names.map(findLabel).map(({ name, color }) => (
        <Badge key={name} label={name} color={color ?? undefined} style={styles.badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  badge: { maxWidth: '100%' },
});
