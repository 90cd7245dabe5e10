import { useServices } from '../services';
import { draftChanged } from '../store/draftsSlice';
import { useAppSelector } from '../store/hooks';

/** Text that is typed but not yet sent. It stays on this device, through leaving and restarting. */
export function useDraft(projectId: string, field: string): [string, (text: string) => void] {
  const { store } = useServices().workspace;
  const key = `${projectId}/${field}`;
  const draft = useAppSelector(state => state.drafts[key] ?? '');
  return [draft, text => void store.dispatch(draftChanged({ key, text }))];
}
