import {
  EMPTY_TABLES,
  liesIn,
  withChanges,
  type ChangePage,
  type Gap,
  type Project,
} from '@corkloom/core';
import { placeUrl } from '../api/backend';
import type { UploaderParts } from '../files/Uploader';
import { isUpload, type QueuedWrite } from '../store/queueSlice';
import { CLIENT_RECORDS, scopeReplaced } from '../store/recordsSlice';
import { lostWrites } from './losses';

/** After a restore from a backup, takes the cache back to the server's records, and keeps the difference. */
export class Salvager {
  constructor(private readonly parts: Omit<UploaderParts, 'onChange'>) {}

  /** Empty, unless the server has lost something that this device holds. */
  async findGaps(): Promise<Gap[]> {
    const { store, api } = this.parts;
    const at = Object.values(store.getState().records).flatMap(({ cursor }) => cursor || []);
    return at.length > 0 ? api.request({ url: '/gaps', params: { at: at.join() } }) : [];
  }

  async salvage(gap: Gap, listed: Project[]): Promise<void> {
    const { store, api, stopped } = this.parts;
    const projects = Object.fromEntries(listed.map(project => [project.id, project]));
    for (const [scopeId, { cursor }] of Object.entries(store.getState().records)) {
      if (!liesIn(gap, cursor)) continue;
      const exists = scopeId === CLIENT_RECORDS || scopeId in projects;
      const url = `${placeUrl(scopeId)}/changes`;
      const page = exists ? await api.request<ChangePage>({ url }) : undefined;
      const restored = withChanges({ ...EMPTY_TABLES, projects }, page?.changes ?? []);
      await this.offer(lostWrites(store.getState(), scopeId, restored, gap));
      if (page && !stopped.aborted) store.dispatch(scopeReplaced({ ...page, scopeId }));
    }
  }

  private offer(writes: QueuedWrite[]): Promise<void> {
    const { store, tabs, journal, folder } = this.parts;
    return tabs.exclusively('losses', async () => {
      const [paths] = await Promise.all([folder.keys(), journal.load()]);
      // Another tab may have found the same.
      const offered = new Set(store.getState().queue.map(({ refusal }) => refusal?.groupId));
      const put = writes.filter(
        write =>
          !offered.has(write.refusal?.groupId) && (!isUpload(write) || paths.includes(write.id)),
      );
      await journal.change({ put });
    });
  }
}
