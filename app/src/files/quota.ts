import type { User } from '@corkloom/core';
import type { AppState } from '../store/createStore';
import { ownerIdOf, type FileOwner } from '../store/queueSlice';
import { selectProject, selectUnsent } from '../store/selectors';
import { userFetched } from '../store/sessionSlice';
import type { UploaderParts } from './Uploader';

const USAGE_TIMEOUT_MS = 3_000;

export function isPaidForByUser(state: AppState, owner: FileOwner): boolean {
  const project = selectProject(state, ownerIdOf(owner));
  return !project || project.ownerId === state.session.user?.id;
}

/** The bytes that the server has counted, and those on their way to it. */
export function selectStorageUsed(state: AppState): number {
  return selectUnsent(state).reduce(
    (sum, { upload }) => sum + (upload && isPaidForByUser(state, upload.owner) ? upload.bytes : 0),
    state.session.user?.usage.storage ?? 0,
  );
}

/** Without an answer, the last count stands. */
export async function refreshUsage({ api, store }: UploaderParts): Promise<void> {
  await api.request<User>({ url: '/me', timeout: USAGE_TIMEOUT_MS }).then(
    user => store.dispatch(userFetched(user)),
    () => undefined,
  );
}

/** Zero without an answer. The server then has the last word. */
export async function bytesOfFile({ api, store }: UploaderParts, path: string): Promise<number> {
  const { queue, status } = store.getState();
  const queued = queue.find(({ id }) => id === path)?.upload;
  if (queued || status.connection === 'offline') return queued?.bytes ?? 0;
  return api
    .request<number>({
      method: 'HEAD',
      url: `/files/${path}`,
      timeout: USAGE_TIMEOUT_MS,
      transformResponse: (_body, headers) => Number(headers['content-length'] ?? 0),
    })
    .catch(() => 0);
}
