import {
  filterBoard,
  isFiltering,
  NO_FILTER,
  startingColumns,
  withoutLostLabels,
  type Language,
} from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import type { MenuGroup } from '../components/Menu';
import { usePrompts } from '../components/Prompts';
import { SyncNotices } from '../components/SyncNotices';
import { HEADER_HEIGHT } from '../theme/layout';
import { makeStyles } from '../theme/theme';
import { BoardColumns } from './BoardColumns';
import { BoardHeader } from './BoardHeader';
import { useNewColumn } from './columns/useNewColumn';
import { FilterBar } from './FilterBar';
import { useBoardWrite } from './useBoardWrite';
import { useDueClock } from './useDueClock';
import { useOpenCard } from './useOpenCard';
import { useShownTables } from './useShownTables';
import { WorkCardPanel } from './workCard/WorkCardPanel';

interface BoardViewProps {
  projectId: string;
  name: string;
  projectItems: MenuGroup;
}

export function BoardView({ projectId, name, projectItems }: BoardViewProps): ReactElement {
  const styles = useStyles();
  const { t, i18n } = useTranslation(['board', 'common']);
  const { toast } = usePrompts();
  const { top } = useSafeAreaInsets();
  const write = useBoardWrite(projectId);
  const tables = useShownTables(projectId);
  const cards = Object.values(tables['work-cards']);
  const now = useDueClock(cards);
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const filter = withoutLostLabels(chosenFilter, tables);
  const columns = filterBoard(tables, filter, now);
  const newColumn = useNewColumn(projectId, columns.length);
  const { besideId, open, close } = useOpenCard(projectId);
  const showAll = { label: t('filter.showAll'), onPress: () => setFilter(NO_FILTER) };

  const contents = (): ReactElement => {
    if (columns.length === 0)
      return (
        <EmptyState
          icon="view-column-outline"
          title={t('blank.title')}
          description={t('blank.description')}
        >
          <Button
            icon="plus"
            label={t('blank.action')}
            onPress={() => write(() => startingColumns(i18n.language as Language))}
          />
        </EmptyState>
      );
    if (isFiltering(filter) && columns.every(shown => shown.cards.length === 0))
      return (
        <EmptyState
          icon="filter-outline"
          title={t('common:noMatches.title')}
          description={t('filter.nothing')}
        >
          <Button look="well" {...showAll} />
        </EmptyState>
      );
    return (
      <BoardColumns
        projectId={projectId}
        columns={columns}
        now={now}
        openId={besideId}
        onOpenCard={open}
        onCardAdded={() => isFiltering(filter) && toast(t('filter.hidesNew'), showAll)}
        onAddColumn={newColumn.start}
      />
    );
  };

  return (
    <View style={styles.screen}>
      <View style={[styles.board, { paddingTop: top + HEADER_HEIGHT }]}>
        <BoardHeader
          projectId={projectId}
          name={name}
          menuGroups={[
            [
              columns.length > 0 && {
                icon: 'plus',
                label: t('column.add'),
                onPress: newColumn.start,
              },
            ],
            projectItems,
          ]}
        />
        <SyncNotices />
        <FilterBar
          projectId={projectId}
          filter={filter}
          ownerIds={cards.flatMap(({ ownerIds }) => ownerIds)}
          onChange={setFilter}
        />
        {contents()}
      </View>
      {besideId && (
        <WorkCardPanel key={besideId} projectId={projectId} cardId={besideId} onClose={close} />
      )}
      {newColumn.sheet}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  board: { flex: 1, minWidth: 0 },
}));
