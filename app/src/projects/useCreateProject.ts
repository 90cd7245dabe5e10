import { creation, newId, type Operation, type ProjectFields } from '@corkloom/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../services';
import { useUser } from '../store/hooks';
import { selectOwnedProjectCount } from '../store/selectors';

interface ProjectCreation {
  /** Opens Upgrade, and gives false, when the plan has no room for another project. */
  ensureRoom: () => boolean;
  /** Makes a project with these contents, offline too, and opens it. */
  create: (fields: ProjectFields, contents: Operation[]) => void;
}

export function useCreateProject(onNavigate?: () => void): ProjectCreation {
  const { workspace } = useServices();
  const navigation = useNavigation();
  const { limits } = useUser();
  return {
    ensureRoom() {
      if (selectOwnedProjectCount(workspace.store.getState()) < limits.projects) return true;
      navigation.navigate('Upgrade', { limit: 'projects' });
      onNavigate?.();
      return false;
    },
    create(fields, contents) {
      const projectId = newId();
      const blankProject = { ...fields, blank: true };
      if (workspace.write(projectId, [creation('projects', projectId, blankProject)]).ok) {
        workspace.write(projectId, contents);
        navigation.dispatch(StackActions.push('Project', { projectId }));
      }
      onNavigate?.();
    },
  };
}
