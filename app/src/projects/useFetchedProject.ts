import type { Project } from '@corkloom/core';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { PROJECT_LIST } from '../store/recordsSlice';
import { selectIsLoaded, selectProject } from '../store/selectors';

/** Only the fields that a screen shows, since a project's timestamp moves with every edit. */
export type OpenProject = Pick<Project, 'id' | 'name' | 'kind' | 'ownerId'>;

/** Has a project fetched before the others. Once `isKnown`, what is not here does not exist. */
export function useFetchedProject(projectId: string): { project?: OpenProject; isKnown: boolean } {
  const { workspace } = useServices();
  const project = useAppSelector((state): OpenProject | undefined => {
    const found = selectProject(state, projectId);
    return found && { id: found.id, name: found.name, kind: found.kind, ownerId: found.ownerId };
  }, shallowEqual);
  const isKnown = useAppSelector(
    state =>
      selectIsLoaded(state, projectId) &&
      (!!project ||
        (selectIsLoaded(state, PROJECT_LIST) && state.status.connection !== 'connecting')),
  );
  useEffect(() => workspace.attendTo(projectId), [workspace, projectId]);
  return { project, isKnown };
}
