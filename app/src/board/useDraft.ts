import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { draftChanged } from '../store/viewsSlice';

/** Text that is typed but not yet sent. It stays on this device, through leaving and restarting. */
export function useDraft(projectId: string, key: string): [string, (text: string) => void] {
  const { store } = useServices().workspace;
  const draft = useAppSelector(state => state.views[projectId]?.drafts?.[key] ?? '');
  return [draft, text => void store.dispatch(draftChanged({ projectId, key, text }))];
}
