import { CAPS, type User } from '@corkloom/core';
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

/** Undefined without an answer. */
export async function bytesOfFile(
  { api, store }: UploaderParts,
  path: string,
): Promise<number | undefined> {
  const { queue, status } = store.getState();
  const queued = queue.find(({ id }) => id === path)?.upload;
  if (queued || status.connection === 'offline') return queued?.bytes;
  return api
    .request<number>({
      method: 'HEAD',
      url: `/files/${path}`,
      timeout: USAGE_TIMEOUT_MS,
      // A file that has gone takes no room.
      validateStatus: code => code === 200 || code === 404,
      transformResponse: (_body, headers, code) =>
        code === 404 ? 0 : Number(headers['content-length'] ?? 0),
    })
    .catch(() => undefined);
}

export function totalOf(sizes: (number | undefined)[]): number {
  return sizes.reduce<number>((sum, bytes) => sum + (bytes ?? 0), 0);
}

/** Whether copies of a project's files would fit even if each unknown size were as large as it can be. */
export function surelyFit(
  state: AppState,
  projectId: string,
  sizes: (number | undefined)[],
): boolean {
  const used = selectStorageUsed(state);
  const largest = totalOf(sizes.map(bytes => bytes ?? CAPS.fileBytes));
  const most = isPaidForByUser(state, { projectId }) ? Math.min(largest, used) : largest;
  return used + most <= (state.session.user?.limits.storage ?? 0);
}
