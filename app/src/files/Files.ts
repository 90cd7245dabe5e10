import {
  CAPS,
  fieldsOf,
  filesNamedIn,
  newId,
  Refusal,
  requireRoom,
  RESOURCE_NAMES,
  RESOURCES,
  type AnyRecord,
  type Operation,
} from '@corkloom/core';
import { Unreachable } from '../api/ApiClient';
import type { ChosenFile, Picture } from '../device/files';
import type { AppState } from '../store/createStore';
import { nextOrder, type FileOwner, type QueuedUpload } from '../store/queueSlice';
import { CLIENT_RECORDS } from '../store/recordsSlice';
import { selectTables } from '../store/selectors';
import { limitHitChanged } from '../store/statusSlice';
import { filesNamedBy } from '../sync/dependencies';
import { subjectOf } from '../sync/subject';
import { FileCache } from './FileCache';
import {
  bytesOfFile,
  isPaidForByUser,
  refreshUsage,
  selectStorageUsed,
  surelyFit,
  totalOf,
} from './quota';
import type { UploaderParts } from './Uploader';

function pathsInUse(state: AppState): Set<string> {
  const inRecords = Object.keys(state.records).flatMap(scopeId =>
    RESOURCE_NAMES.filter(name => RESOURCES[name].filePaths).flatMap(resource =>
      Object.values<AnyRecord>(selectTables(state, scopeId)[resource]).flatMap(record =>
        filesNamedIn(resource, fieldsOf(record)),
      ),
    ),
  );
  const inQueue = state.queue.flatMap(write => [write.id, ...filesNamedBy(write)]);
  return new Set([...inRecords, ...inQueue]);
}

/** One account's files: the way into the upload queue, and the local copies. */
export class Files {
  readonly cache: FileCache;

  constructor(private readonly parts: UploaderParts) {
    this.cache = new FileCache(parts);
  }

  /**
   * Keeps a copy and queues its upload. `write` makes the record that names the path; if it answers
   * false, the file is dropped again. If it throws, nothing has changed.
   */
  async add(
    owner: FileOwner,
    file: ChosenFile | Picture,
    write: (path: string) => boolean,
  ): Promise<boolean> {
    const { store, folder, journal, tabs, onChange } = this.parts;
    if (file.bytes === 0) throw new Refusal('empty_file', 'The file is empty.');
    if (file.bytes > CAPS.fileBytes) throw new Refusal('too_large', 'The file is too large.');
    // Only the server knows how full someone else's plan is.
    if (isPaidForByUser(store.getState(), owner)) await this.requireQuota(file.bytes);

    return tabs.exclusively('files', async () => {
      const path = newId();
      await folder.keep(path, file.uri);
      const queued = journal.change({ put: [this.uploadOf(path, owner, file)] });
      const isNamed = write(path);
      if (isNamed) onChange();
      else await Promise.all([journal.change({ remove: [path] }), folder.remove(path)]);
      await queued;
      return isNamed;
    });
  }

  /**
   * Whether the user's plan can hold copies of the files that these name. If not, Upgrade opens. Throws
   * Unreachable if only the server could tell: a refused copy would lose its files with the original.
   */
  async hasRoomToCopy(projectId: string, operations: Operation[]): Promise<boolean> {
    const paths = [...new Set(filesNamedBy({ operations }))];
    // Also renews the token, which a request that has no body in its answer cannot.
    if (paths.length > 0) await refreshUsage(this.parts);
    const sizes = await Promise.all(paths.map(path => bytesOfFile(this.parts, path)));
    if (sizes.includes(undefined) && !surelyFit(this.parts.store.getState(), projectId, sizes))
      throw new Unreachable('The sizes of the files are unknown');
    return this.requireQuota(totalOf(sizes)).then(
      () => true,
      () => false,
    );
  }

  /** Frees the copies of files that nothing on this device names any more. */
  sweep(): Promise<void> {
    const { store, journal, tabs, stopped } = this.parts;
    return tabs.exclusively('files', async () => {
      await journal.load();
      const state = store.getState();
      // What could not be read may be an upload, whose copy is the only one.
      if (state.status.storageFault || stopped.aborted) return;
      await this.cache.keepOnly(pathsInUse(state));
    });
  }

  private uploadOf(path: string, owner: FileOwner, file: ChosenFile | Picture): QueuedUpload {
    const state = this.parts.store.getState();
    const placeId = 'projectId' in owner ? owner.projectId : CLIENT_RECORDS;
    const client =
      'clientId' in owner ? [{ resource: 'clients', id: owner.clientId } as const] : [];
    const { name, mimeType, bytes } = file;
    return {
      id: path,
      order: nextOrder(state.queue),
      placeId,
      ...subjectOf(state, placeId, client),
      operations: [],
      surroundings: {},
      attempted: false,
      upload: { owner, name, mimeType, bytes, isPicture: 'aspectRatio' in file },
    };
  }

  private async requireQuota(added: number): Promise<void> {
    if (added === 0) return;
    const { store } = this.parts;
    const allowed = (): number => store.getState().session.user?.limits.storage ?? 0;
    const used = (): number => selectStorageUsed(store.getState());
    // The count may date from before something was deleted.
    if (used() + added > allowed()) await refreshUsage(this.parts);
    if (used() + added > allowed())
      store.dispatch(limitHitChanged({ limit: 'storage', by: 'device' }));
    requireRoom('storage', allowed(), used(), { added, removed: 0 });
  }
}
