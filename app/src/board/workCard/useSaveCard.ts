import { update, type Patch, type WorkCard } from '@corkloom/core';
import { useBoardWrite } from '../useBoardWrite';

type CardPatch = Patch<'work-cards'>;

/** Typing passes `base`, the words as the typist last saw them. */
export function useSaveCard({
  id,
  projectId,
}: Pick<WorkCard, 'id' | 'projectId'>): (fields: CardPatch, base?: CardPatch) => boolean {
  const write = useBoardWrite(projectId);
  return (fields, base) =>
    write(() => [{ ...update('work-cards', id, fields), base }], { unhurried: !!base });
}
