import {
  fieldsOf,
  filesNamedIn,
  type AnyRecord,
  type Change,
  type ResourceName,
  type Tables,
} from '@corkloom/core';

export type FileOwner = { projectId: string } | { clientId: string };

/** The paths that some record of a write began to name, and those that one ceased to. */
export interface NamingChange {
  gained: string[];
  lost: string[];
}

interface FileEffect extends NamingChange {
  owner: FileOwner;
  endsOwner: boolean;
}

/** A value that is kept for Restore holds on to its file too. */
export function filesNamedBy(resource: ResourceName, record?: AnyRecord | null): string[] {
  if (!record) return [];
  const kept = 'replaced' in record ? record.replaced : [];
  return [fieldsOf(record), ...kept.map(({ field, value }) => ({ [field]: value }))].flatMap(
    fields => filesNamedIn(resource, fields),
  );
}

/** What a write means for files, for each project or client whose files it touches. */
export function fileEffects(before: Tables, changes: Change[]): FileEffect[] {
  const effects = new Map<string, FileEffect>();
  for (const { resource, id, record } of changes) {
    const earlier = filesNamedBy(resource, before[resource][id]);
    const later = filesNamedBy(resource, record);
    const gained = later.filter(path => !earlier.includes(path));
    const lost = earlier.filter(path => !later.includes(path));
    const endsOwner = !record && (resource === 'projects' || resource === 'clients');
    if (gained.length + lost.length === 0 && !endsOwner) continue;

    const owner = ownerOf(resource, (record ?? before[resource][id]) as AnyRecord);
    const key = JSON.stringify(owner);
    const effect = effects.get(key) ?? { owner, endsOwner, gained: [], lost: [] };
    effect.endsOwner ||= endsOwner;
    effect.gained.push(...gained);
    effect.lost.push(...lost);
    effects.set(key, effect);
  }
  return [...effects.values()];
}

function ownerOf(resource: ResourceName, record: AnyRecord): FileOwner {
  if ('clientId' in record) return { clientId: record.clientId };
  if ('projectId' in record) return { projectId: record.projectId };
  return resource === 'clients' ? { clientId: record.id } : { projectId: record.id };
}
