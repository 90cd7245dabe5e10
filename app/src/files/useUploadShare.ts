import { useAppSelector } from '../store/hooks';
import { selectUnsent } from '../store/selectors';

/** How much of a file has been sent, from 0 to 1. Null once it has arrived, and while offline. */
export function useUploadShare(path: string): number | null {
  return useAppSelector(state =>
    state.status.connection !== 'offline' && selectUnsent(state).some(({ id }) => id === path)
      ? (state.progress[path] ?? 0)
      : null,
  );
}
