import { placesTaken, type Limits } from '@corkloom/core';
import { selectStorageUsed } from '../files/quota';
import type { AppState } from '../store/createStore';
import { CLIENT_RECORDS } from '../store/recordsSlice';
import { selectElementCount, selectProjects, selectTables } from '../store/selectors';

/** How much of each limit is used. For a limit on each project or firm, by the fullest one. */
export function selectUsage(state: AppState): Limits {
  const owned = selectProjects(state).filter(({ ownerId }) => ownerId === state.session.user?.id);
  const { firms, clients } = selectTables(state, CLIENT_RECORDS);
  const clientsIn = (id: string): number =>
    Object.values(clients).filter(({ firmId }) => firmId === id).length;
  return {
    projects: owned.length,
    elements: Math.max(0, ...owned.map(({ id }) => selectElementCount(state, id))),
    firms: Object.keys(firms).length,
    clients: Math.max(0, ...Object.keys(firms).map(clientsIn)),
    collaborators: Math.max(0, ...owned.map(placesTaken)),
    storage: selectStorageUsed(state),
  };
}
