import type { Commit, Project } from '@corkloom/core';
import { isRefusal, type ApiClient } from '../api/ApiClient';
import { placeUrl } from '../api/backend';
import type { QueuedWrite } from '../store/queueSlice';

/** Stands for a timestamp that a bare record does not tell, and so makes the device fetch. */
const UNKNOWN = -1;

export async function sendWrite(
  api: ApiClient,
  { id: key, placeId, operations }: QueuedWrite,
): Promise<Commit> {
  const headers = { 'Idempotency-Key': key };
  const url = placeUrl(placeId);
  const [operation] = operations;
  if (operation?.resource !== 'projects') {
    return api.request<Commit>({
      method: 'POST',
      url: `${url}/batch`,
      headers,
      data: { operations },
    });
  }

  let record: Project | null = null;
  if (operation.action === 'create') {
    record = await api.request<Project>({
      method: 'POST',
      url: '/projects',
      headers,
      data: { id: placeId, ...operation.fields },
    });
  } else if (operation.action === 'update') {
    record = await api.request<Project>({ method: 'PATCH', url, headers, data: operation.fields });
  } else {
    await api.request({ method: 'DELETE', url, headers }).catch((error: unknown) => {
      if (!isRefusal(error, 'not_found')) throw error;
    });
  }
  return {
    projectId: placeId,
    previous: record && record.createdAt === record.updatedAt ? 0 : UNKNOWN,
    timestamp: record?.updatedAt ?? UNKNOWN,
    changes: [{ resource: 'projects', id: placeId, record }],
    skipped: [],
    key,
  };
}
