import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CanvasPreview } from '../canvas/CanvasPreview';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { NotFetched } from '../components/NotFetched';
import { Page } from '../components/Page';
import { TileGrid } from '../components/TileGrid';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { ProjectsMeter } from '../projects/ProjectsMeter';
import { ProjectTile } from '../projects/ProjectTile';
import { useNewProject } from '../projects/useNewProject';
import { useAppSelector, useUser } from '../store/hooks';
import { PROJECT_LIST } from '../store/recordsSlice';
import { selectIsLoaded, selectProjects } from '../store/selectors';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation(['projects', 'account']);
  const navigation = useNavigation();
  const { plan } = useUser();
  const projects = useAppSelector(selectProjects);
  const isLoaded = useAppSelector(state => selectIsLoaded(state, PROJECT_LIST));
  const { hasSidebar } = useLayoutClass();
  const isSidebarShown = useAppSelector(state => hasSidebar && state.preferences.sidebarOpen);
  const newProject = useNewProject();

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

  return (
    <Page title={t('title')} maxWidth={1240} floating={!isSidebarShown && add}>
      {!isSidebarShown && (
        <View style={styles.meter}>
          <ProjectsMeter trailing={upgrade} />
        </View>
      )}
      {projects.length > 0 && (
        <TileGrid leastTileWidth={330}>
          {projects.map(project => (
            <ProjectTile
              key={project.id}
              project={project}
              preview={<CanvasPreview projectId={project.id} />}
            />
          ))}
        </TileGrid>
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
