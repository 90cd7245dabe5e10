import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { viewChanged } from '../store/viewsSlice';

/** Text that is typed but not yet sent. It stays on this device, through leaving and restarting. */
export function useDraft(projectId: string, key: string): [string, (text: string) => void] {
  const { store } = useServices().workspace;
  const draft = useAppSelector(state => state.views[projectId]?.drafts?.[key] ?? '');
  const setDraft = (text: string): void => {
    const drafts = { ...store.getState().views[projectId]?.drafts, [key]: text };
    if (!text) delete drafts[key];
    store.dispatch(viewChanged({ projectId, drafts }));
  };
  return [draft, setDraft];
}
