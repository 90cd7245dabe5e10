import { newId } from '../ids';
import { PROJECT_CONTENTS, RESOURCES, writableFields, type AnyRecord } from '../records/resources';
import type { Tables } from '../records/tables';
import type { Operation } from './operation';

/**
 * Makes a project's contents again under new ids, for a project that only `userId` is in. Updates
 * stay behind, since a copy would put other people's words under the copier's name.
 */
export function copyContents(tables: Tables, userId: string): Operation[] {
  const originals = PROJECT_CONTENTS.filter(resource => resource !== 'updates').flatMap(resource =>
    Object.values<AnyRecord>(tables[resource])
      // Ink is layered by age, and all else breaks a tie by id.
      .sort(
        (a, b) => (resource === 'strokes' && a.createdAt - b.createdAt) || (a.id < b.id ? -1 : 1),
      )
      .map(record => ({ resource, record })),
  );
  const risingIds = originals.map(() => newId()).sort();
  const newIds = new Map<unknown, string | undefined>(
    originals.map(({ record }, at) => [record.id, risingIds[at]]),
  );

  return originals.map(({ resource, record }) => {
    const fields = writableFields(resource, record);
    for (const { field } of RESOURCES[resource].references)
      fields[field] = newIds.get(fields[field]) ?? null;
    if ('ownerIds' in record) fields.ownerIds = record.ownerIds.filter(id => id === userId);
    return { action: 'create', resource, id: newIds.get(record.id) as string, fields };
  });
}
