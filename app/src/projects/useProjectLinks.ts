import { isEqual, type Project } from '@corkloom/core';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../store/hooks';
import { selectProjects } from '../store/selectors';

type ProjectLink = Pick<Project, 'id' | 'name' | 'kind'> & { isShared: boolean };

const selectLinks = createSelector(selectProjects, (projects): ProjectLink[] =>
  projects
    .map(({ id, name, kind, memberIds }) => ({ id, name, kind, isShared: memberIds.length > 0 }))
    .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id)),
);

/** The projects by name. An edit inside one does not render the caller again. */
export function useProjectLinks(): ProjectLink[] {
  return useAppSelector(selectLinks, isEqual);
}
