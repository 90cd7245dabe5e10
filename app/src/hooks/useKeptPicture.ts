import { useEffect, useEffectEvent, useRef } from 'react';
import type { Picture } from '../device/files';
import { useServices } from '../services';
import type { FileOwner } from '../store/queueSlice';
import type { Hold } from '../sync/Keeper';
import { useKeptTitle } from './useKeptWords';

export function useHoldPicture(
  owner: FileOwner,
  label: string,
): (picture: Picture) => Hold | undefined {
  const { workspace } = useServices();
  const title = useKeptTitle(label);
  return picture => workspace.keeper?.holdPicture(title, owner, picture);
}

/**
 * Sends a picture to Not saved if its form goes away with it: one from the camera has no other copy.
 * Gives the way to discard it.
 */
export function useKeptPicture(
  picture: Picture | null,
  owner: FileOwner,
  label: string,
): () => void {
  const holdPicture = useHoldPicture(owner, label);
  const hold = useRef<Hold>(undefined);
  const drop = (): void => {
    hold.current?.drop();
    hold.current = undefined;
  };
  const replace = useEffectEvent((next: Picture | null) => {
    drop();
    if (next) hold.current = holdPicture(next);
  });

  useEffect(() => replace(picture), [picture]);
  useEffect(() => () => hold.current?.release(), []);
  return drop;
}
