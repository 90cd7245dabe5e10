import { useEffect } from 'react';
import { useServices } from '../services';

const EVERY_MS = 30_000;

/** Keeps asking while someone waits on a plan, since the operator can raise one without any event. */
export function useFreshPlan(isAwaited: boolean): void {
  const { workspace } = useServices();
  useEffect(() => {
    if (!isAwaited) return undefined;
    void workspace.refresh();
    const timer = setInterval(() => void workspace.refresh(), EVERY_MS);
    return () => clearInterval(timer);
  }, [workspace, isAwaited]);
}
