import { creation, update, type PhotoPair } from '@corkloom/core';
import type { Picture } from '../../device/files';
import { useAddFile } from '../../files/useAddFile';
import { useServices } from '../../services';
import { CLIENT_RECORDS } from '../../store/recordsSlice';
import { selectTables } from '../../store/selectors';

export const SIDES = ['before', 'after'] as const;
export type Side = (typeof SIDES)[number];

/** Queues a picture as one side of a pair, and tells whether that worked. The first one makes the pair. */
export function useKeepPhoto({
  id,
  clientId,
  caption,
}: Pick<PhotoPair, 'id' | 'clientId' | 'caption'>): (
  side: Side,
  picture: Picture,
) => Promise<boolean> {
  const { workspace } = useServices();
  const addFile = useAddFile();
  return (side, picture) =>
    addFile({ clientId }, picture, path => {
      const stored = selectTables(workspace.store.getState(), CLIENT_RECORDS)['photo-pairs'][id];
      const fields = { [`${side}Path`]: path, bytes: (stored?.bytes ?? 0) + picture.bytes };
      const operation = stored
        ? update('photo-pairs', id, fields)
        : creation('photo-pairs', id, { ...fields, clientId, caption });
      return workspace.write(CLIENT_RECORDS, [operation]).ok;
    });
}
