import type { Project } from '@corkloom/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { CanvasView } from '../canvas/CanvasView';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { NotFetched } from '../components/NotFetched';
import { Page } from '../components/Page';
import type { Routes } from '../navigation/routes';
import { useProjectActions } from '../projects/useProjectActions';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { PROJECT_LIST } from '../store/recordsSlice';
import { selectIsLoaded, selectProject } from '../store/selectors';

type OpenProject = Pick<Project, 'id' | 'name' | 'ownerId'>;

export function ProjectScreen({
  route,
  navigation,
}: NativeStackScreenProps<Routes, 'Project'>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation('projects');
  const { workspace } = useServices();
  // Only the fields that the screen shows, since the project's timestamp moves with every edit.
  const project = useAppSelector((state): OpenProject | undefined => {
    const found = selectProject(state, projectId);
    return found && { id: found.id, name: found.name, ownerId: found.ownerId };
  }, shallowEqual);
  const isLoaded = useAppSelector(
    state =>
      selectIsLoaded(state, projectId) &&
      (!!project ||
        (selectIsLoaded(state, PROJECT_LIST) && state.status.connection !== 'connecting')),
  );

  useEffect(() => workspace.attendTo(projectId), [workspace, projectId]);

  if (project && isLoaded) return <ProjectContents key={projectId} project={project} />;
  return (
    <Page title={project?.name ?? t('title')}>
      {isLoaded ? (
        <EmptyState
          icon="file-search-outline"
          title={t('missing.title')}
          description={t('missing.description')}
        >
          <Button label={t('missing.action')} onPress={() => navigation.popTo('Projects')} />
        </EmptyState>
      ) : (
        <NotFetched />
      )}
    </Page>
  );
}

function ProjectContents({ project }: { project: OpenProject }): ReactElement {
  const actions = useProjectActions(project);
  return (
    <>
      <CanvasView projectId={project.id} name={project.name} projectItems={actions.items} />
      {actions.sheet}
    </>
  );
}
