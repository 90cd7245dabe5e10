import type { AnyRecord, Change, ResourceName } from '@corkloom/core';
import type { AppState } from '../store/createStore';
import type { QueuedWrite } from '../store/queueSlice';
import { CLIENT_RECORDS } from '../store/recordsSlice';
import { selectProject, selectTables } from '../store/selectors';

type Subject = Pick<QueuedWrite, 'title' | 'parentIds'>;
type Touched = Omit<Change, 'record'> & Partial<Change>;

const nameOf = (record?: AnyRecord): string => (record && 'name' in record ? record.name : '');

/** The project, or the clients and firms, that a write is about. `state` is from before the write. */
export function subjectOf(state: AppState, placeId: string, touched: Touched[]): Subject {
  const written = new Map(touched.map(({ id, record }) => [id, record]));
  if (placeId !== CLIENT_RECORDS) {
    const title = nameOf(written.get(placeId) ?? selectProject(state, placeId));
    return { title, parentIds: [placeId] };
  }

  const shown = selectTables(state, placeId);
  const lineage = (resource: ResourceName, id: string): AnyRecord[] => {
    const record = written.get(id) ?? shown[resource][id];
    if (!record) return [];
    const { clientId, firmId } = record as { clientId?: string; firmId?: string };
    if (clientId) return lineage('clients', clientId);
    return firmId ? [record, ...lineage('firms', firmId)] : [record];
  };
  const parents = touched.flatMap(({ resource, id }) => lineage(resource, id));
  return { title: nameOf(parents[0]), parentIds: [...new Set(parents.map(({ id }) => id))] };
}
