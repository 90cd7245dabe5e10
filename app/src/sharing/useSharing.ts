import { isEqual, placesTaken, type Sharing } from '@corkloom/core';
import { useServices } from '../services';
import { useAppSelector, useUser } from '../store/hooks';
import { selectProject } from '../store/selectors';
import { usePeople } from './usePeople';

export interface SharingState extends Sharing {
  projectId: string;
  name: string;
  /** Undefined once the project has gone from this device. */
  role?: 'owner' | 'collaborator';
  places: { used: number; allowed: number };
  isOffline: boolean;
  /** Asks the server at once, since it cannot wait in the queue. Resolves when the store has the result. */
  request: (method: 'POST' | 'DELETE', route: string, data?: object) => Promise<void>;
}

export function useSharing(projectId: string): SharingState {
  const { workspace } = useServices();
  const user = useUser();
  const people = usePeople(projectId);
  const { ownerId, name, invites } = useAppSelector(state => {
    const project = selectProject(state, projectId);
    return {
      ownerId: project?.ownerId,
      name: project?.name ?? '',
      invites: project?.invites ?? [],
    };
  }, isEqual);
  const role = ownerId === user.id ? 'owner' : 'collaborator';

  return {
    projectId,
    name,
    people,
    invites,
    role: ownerId ? role : undefined,
    places: { used: placesTaken({ people, invites }), allowed: user.limits.collaborators },
    isOffline: useAppSelector(state => state.status.connection === 'offline'),
    request: async (method, route, data) => {
      await workspace.api
        .request({ method, url: `/projects/${projectId}/${route}`, data })
        .finally(() => workspace.refresh());
    },
  };
}
