import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CanvasView } from '../canvas/CanvasView';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { NotFetched } from '../components/NotFetched';
import { Page } from '../components/Page';
import type { Routes } from '../navigation/routes';
import { useFetchedProject, type OpenProject } from '../projects/useFetchedProject';
import { useProjectActions } from '../projects/useProjectActions';
import { later } from './later';

const BoardView = later('BoardView');

export function ProjectScreen({
  route,
  navigation,
}: NativeStackScreenProps<Routes, 'Project'>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation('projects');
  const { project, isKnown } = useFetchedProject(projectId);

  if (project && isKnown) return <ProjectContents key={projectId} project={project} />;
  return (
    <Page title={project?.name ?? t('title')}>
      {isKnown ? (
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
  const Contents = project.kind === 'board' ? BoardView : CanvasView;
  return (
    <>
      <Contents projectId={project.id} name={project.name} projectItems={actions.items} />
      {actions.sheet}
    </>
  );
}
