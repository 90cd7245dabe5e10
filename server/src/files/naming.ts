import {
  fieldsOf,
  filesNamedIn,
  type AnyRecord,
  type Change,
  type ResourceName,
  type Tables,
} from '@corkloom/core';

export type FileOwner = { projectId: string } | { clientId: string };

export interface FileEffect {
  owner: FileOwner;
  endsOwner: boolean;
  /** The paths that some record of a write began to name, and those that one ceased to. */
  gained: string[];
  lost: string[];
}

export function idOfOwner(owner: FileOwner): string {
  return 'projectId' in owner ? owner.projectId : owner.clientId;
}

export function ownersOf(list: { owner: FileOwner }[]): FileOwner[] {
  return list.map(({ owner }) => owner);
}

/** A row of `files` has exactly one of the two. */
export function ownerIn({
  projectId,
  clientId,
}: Record<'projectId' | 'clientId', string | null>): FileOwner {
  return projectId ? { projectId } : { clientId: clientId as string };
}

/** Tells one owner's copy of a file from another's. */
export function keyOf({ owner, path }: { owner: FileOwner; path: string }): string {
  return idOfOwner(owner) + path;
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
    const key = idOfOwner(owner);
    const effect = effects.get(key) ?? { owner, endsOwner, gained: [], lost: [] };
    effect.endsOwner ||= endsOwner;
    effect.gained.push(...gained);
    effect.lost.push(...lost);
    effects.set(key, effect);
  }
  return [...effects.values()];
}

export function ownerOf(resource: ResourceName, record: AnyRecord): FileOwner {
  if ('clientId' in record) return { clientId: record.clientId };
  if ('projectId' in record) return { projectId: record.projectId };
  return resource === 'clients' ? { clientId: record.id } : { projectId: record.id };
}
