import { fetchSoon } from '../../components/fetchedLater';
import type * as tidying from './tidying';

const fetchTidying = (): Promise<typeof tidying> => import('./tidying');
fetchSoon(fetchTidying);

export const tidySelection: typeof tidying.tidySelection = (editor, shape) =>
  void fetchTidying().then(
    fetched => fetched.tidySelection(editor, shape),
    () => editor.notice.set({ name: 'notLoaded' }),
  );
