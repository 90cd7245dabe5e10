import { matchesQuery } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoardPreview } from '../board/BoardPreview';
import { LateCount } from '../board/LateCount';
import { CanvasPreview } from '../canvas/CanvasPreview';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { NotFetched } from '../components/NotFetched';
import { Page } from '../components/Page';
import { SearchField } from '../components/SearchField';
import { TileGrid } from '../components/TileGrid';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { ProjectsMeter } from '../projects/ProjectsMeter';
import { ProjectTile } from '../projects/ProjectTile';
import { useNewProject } from '../projects/useNewProject';
import { useAppSelector, useUser } from '../store/hooks';
import { PROJECT_LIST } from '../store/recordsSlice';
import { selectIsLoaded, selectProjects } from '../store/selectors';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation(['projects', 'account', 'common']);
  const navigation = useNavigation();
  const { plan } = useUser();
  const projects = useAppSelector(selectProjects);
  const isLoaded = useAppSelector(state => selectIsLoaded(state, PROJECT_LIST));
  const { hasSidebar } = useLayoutClass();
  const isSidebarShown = useAppSelector(state => hasSidebar && state.preferences.sidebarOpen);
  const newProject = useNewProject();
  const [query, setQuery] = useState<string>();
  const isSearching = query !== undefined && projects.length > 0;
  const matches = projects.filter(({ name }) => matchesQuery(name, query ?? ''));

  const upgrade = plan === 'free' && (
    <Button
      look="bare"
      label={t('account:upgrade.title')}
      style={styles.upgrade}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
  const add = (
    <IconButton
      look="floating"
      size={56}
      icon="plus"
      color="text"
      label={t('new')}
      tooltipSide="above"
      onPress={newProject.start}
    />
  );
  const search = projects.length > 0 && (
    <IconButton
      look="floating"
      icon={isSearching ? 'close' : 'magnify'}
      label={t(isSearching ? 'closeSearch' : 'search')}
      onPress={() => setQuery(isSearching ? undefined : '')}
    />
  );

  return (
    <Page title={t('title')} end={search} maxWidth={1240} floating={!isSidebarShown && add}>
      {isSearching && (
        <SearchField autoFocus label={t('search')} value={query} onChangeText={setQuery} />
      )}
      {!isSidebarShown && !isSearching && (
        <View style={styles.meter}>
          <ProjectsMeter trailing={upgrade} />
        </View>
      )}
      {matches.length > 0 && (
        <TileGrid leastTileWidth={330}>
          {matches.map(project => (
            <ProjectTile
              key={project.id}
              project={project}
              preview={
                project.kind === 'board' ? (
                  <BoardPreview projectId={project.id} />
                ) : (
                  <CanvasPreview projectId={project.id} />
                )
              }
              badge={project.kind === 'board' && <LateCount projectId={project.id} />}
            />
          ))}
        </TileGrid>
      )}
      {isSearching && matches.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('common:noMatches.title')}
          description={t('common:noMatches.description')}
        />
      )}
      {projects.length === 0 && !isLoaded && <NotFetched />}
      {projects.length === 0 && isLoaded && (
        <EmptyState
          icon="vector-polyline"
          title={t('empty.title')}
          description={t('empty.description')}
        >
          <Button icon="plus" label={t('empty.action')} onPress={newProject.start} />
        </EmptyState>
      )}
      {newProject.sheet}
    </Page>
  );
}

const styles = StyleSheet.create({
  meter: { marginHorizontal: 4, marginTop: 8 },
  upgrade: { marginVertical: -13, marginEnd: -12 },
});
