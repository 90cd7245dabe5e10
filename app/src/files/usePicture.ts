import { useEffect, useState } from 'react';
import { isRefusal } from '../api/ApiClient';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import type { PictureSize } from './FileCache';

const RETRY_MS = 10_000;

type PictureFault = 'missing' | 'unreachable';

/** The local address of a stored picture. One that was shown before is there on the first render. */
export function usePicture(
  path: string,
  size: PictureSize,
): { uri?: string; fault?: PictureFault } {
  const cache = useServices().workspace.files?.cache;
  const isOffline = useAppSelector(state => state.status.connection === 'offline');
  const [outcome, setOutcome] = useState<{ path: string; fault?: PictureFault }>();

  useEffect(() => {
    let isWanted = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const load = (): void =>
      void cache?.loadPicture(path, size).then(
        () => isWanted && setOutcome({ path }),
        (error: unknown) => {
          if (!isWanted) return;
          const isMissing = isRefusal(error, 'not_found');
          setOutcome({ path, fault: isMissing ? 'missing' : 'unreachable' });
          if (!isMissing && !isOffline) retry = setTimeout(load, RETRY_MS);
        },
      );
    load();
    return () => {
      isWanted = false;
      clearTimeout(retry);
    };
  }, [cache, path, size, isOffline]);

  return {
    uri: cache?.peek(path, size),
    fault: outcome?.path === path ? outcome.fault : undefined,
  };
}
