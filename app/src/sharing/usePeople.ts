import { isEqual, type Person } from '@corkloom/core';
import { useAppSelector } from '../store/hooks';
import { selectProject } from '../store/selectors';

/** A project's owner and collaborators. */
export function usePeople(projectId: string): Person[] {
  return useAppSelector(state => {
    const people = selectProject(state, projectId)?.people ?? [];
    return people.length === 0 && state.session.user ? [state.session.user] : people;
  }, isEqual);
}
