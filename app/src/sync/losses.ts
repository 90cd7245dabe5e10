import {
  fieldsOf,
  filesNamedIn,
  isEqual,
  newId,
  pickFields,
  RESOURCE_NAMES,
  RESOURCES,
  writableFields,
  type AnyRecord,
  type CreateOperation,
  type Fields,
  type Gap,
  type ResourceName,
  type Tables,
  type UpdateOperation,
} from '@corkloom/core';
import type { AppState } from '../store/createStore';
import type { QueuedUpload, QueuedWrite } from '../store/queueSlice';
import { PROJECT_LIST } from '../store/recordsSlice';
import { subjectOf } from './subject';

/** A write that was under way during the backup is missing from it, though stamped before its last. */
const LONGEST_WRITE_MS = 10_000;

interface Loss {
  record: AnyRecord;
  operation: CreateOperation | UpdateOperation;
}

/** Those of the fields that would change the record, or undefined if none would. */
export function fieldsUnlike(
  resource: ResourceName,
  record: AnyRecord,
  fields: Fields,
): Fields | undefined {
  const names = RESOURCES[resource].writable.filter(
    name => name in fields && !isEqual(fields[name], fieldsOf(record)[name]),
  );
  return names.length > 0 ? pickFields(fields, names) : undefined;
}

function lossOf(resource: ResourceName, record: AnyRecord, restored: Tables): Loss[] {
  const { id, updatedAt: basedOn } = record;
  const all = writableFields(resource, record);
  const theirs = restored[resource][id];
  if (!theirs) {
    const fields = resource === 'projects' ? { ...all, blank: true } : all;
    return [{ record, operation: { action: 'create', resource, id, fields } }];
  }
  const fields = fieldsUnlike(resource, theirs, all);
  return fields ? [{ record, operation: { action: 'update', resource, id, fields, basedOn } }] : [];
}

function uploadFor(record: AnyRecord): QueuedUpload['upload'] {
  const { projectId, clientId, kind, content } = record as {
    projectId: string;
    clientId?: string;
    kind?: string;
    content?: Partial<QueuedUpload['upload']>;
  };
  const {
    name = `${record.id.slice(0, 8)}.jpg`,
    mimeType = 'image/jpeg',
    bytes = 0,
  } = content ?? {};
  const owner = clientId ? { clientId } : { projectId };
  return { owner, name, mimeType, bytes, isPicture: kind !== 'file' };
}

/**
 * What the device holds of a scope and a restored server does not, as entries for Not saved: one
 * group for each project, firm or client.
 */
export function lostWrites(
  state: AppState,
  scopeId: string,
  restored: Tables,
  gap: Gap,
): QueuedWrite[] {
  const { user } = state.session;
  const scope = state.records[scopeId];
  if (!user || !scope) return [];
  const project = state.records[PROJECT_LIST]?.tables.projects[scopeId];
  // By address, since the restore may have lost the account itself.
  const ownId = project?.people.find(({ email }) => email === user.email)?.id;
  const projects = project && project.ownerId === ownId ? { [scopeId]: project } : {};
  const held = { ...scope.tables, projects };

  const batches = RESOURCE_NAMES.flatMap(resource => {
    const losses = Object.values<AnyRecord>(held[resource])
      .filter(({ updatedAt }) => updatedAt > gap.after - LONGEST_WRITE_MS)
      // Sent from here, someone else's update would bear this person's name.
      .filter(record => !('authorId' in record) || record.authorId === ownId)
      .sort((a, b) => a.createdAt - b.createdAt)
      .flatMap(record => lossOf(resource, record, restored));
    // Each goes by itself, so that a refusal holds back only what depends on it.
    return RESOURCES[resource].reads?.includes(resource) ? [losses] : losses.map(loss => [loss]);
  });

  const writes = new Map<string, Omit<QueuedWrite, 'id' | 'order'>>();
  for (const losses of batches.filter(({ length }) => length > 0)) {
    const operations = losses.map(({ operation }) => operation);
    const subject = subjectOf(state, scopeId, operations);
    const groupId = `lost/${subject.parentIds[0]}/${scope.cursor}`;
    const write = {
      ...subject,
      placeId: scopeId,
      attempted: false,
      refusal: { code: 'lost', groupId },
    } as const;
    const surroundings: QueuedWrite['surroundings'] = {};
    for (const { record, operation } of losses) {
      const { resource, fields } = operation;
      surroundings[record.id] = writableFields(resource, record);
      for (const path of filesNamedIn(resource, fields))
        writes.set(path, { ...write, operations: [], surroundings: {}, upload: uploadFor(record) });
    }
    writes.set(newId(), { ...write, operations, surroundings });
  }
  // Before anything that was queued since, which may build on them.
  return [...writes].map(([id, write], at) => ({
    ...write,
    id,
    order: scope.cursor - writes.size + at,
  }));
}
