import type { Fields, Operation, RefusalBody } from '@corkloom/core';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { CLIENT_RECORDS, commitApplied, PROJECT_LIST } from './recordsSlice';
import { accountForgotten } from './sessionSlice';

export type FileOwner = { projectId: string } | { clientId: string };

interface Upload {
  owner: FileOwner;
  name: string;
  mimeType: string;
  bytes: number;
  isPicture: boolean;
}

/** Why something is in Not saved: it was refused, lost by a restore, or entered and never saved. */
export interface Reason extends Pick<RefusalBody, 'limit' | 'details'> {
  code: RefusalBody['code'] | 'lost' | 'unfinished';
}

export interface QueuedWrite {
  /** Also its Idempotency-Key. */
  id: string;
  /** Near the device's time when it was made, and always after the write before it. */
  order: number;
  /** The project's id, or CLIENT_RECORDS. */
  placeId: string;
  /** Names the write in Not saved, when its project or client may be gone. */
  title: string;
  /** The project, or the clients and firms, that hold what it changes. */
  parentIds: string[];
  operations: Operation[];
  /** The other fields of records whose words it changes, to make them again if they were deleted. */
  surroundings: Record<string, Fields>;
  /** It may have reached the server, so it can no longer change. */
  attempted: boolean;
  /** Set once it is in Not saved. Writes that depend on a refused one share its `groupId`. */
  refusal?: Reason & { groupId: string };
  /** Makes this the upload of a file, whose path is `id`. It then has no operations. */
  upload?: Upload;
  /** Makes this text that was typed but never saved. It then has no operations. */
  words?: string;
  /** A field still shows the words or the picture, so Not saved does not. */
  isHeld?: boolean;
}

export type QueuedUpload = QueuedWrite & { upload: Upload };

export interface QueueChange {
  put?: QueuedWrite[];
  remove?: string[];
}

export const queueChanged = createAction<QueueChange>('queue/changed');

export function isUpload(write: QueuedWrite): write is QueuedUpload {
  return write.upload !== undefined;
}

export function ownerIdOf(owner: FileOwner): string {
  return 'projectId' in owner ? owner.projectId : owner.clientId;
}

export function nextOrder(queue: readonly QueuedWrite[]): number {
  return Math.max(Date.now(), (queue.at(-1)?.order ?? 0) + 1);
}

export function projectIdOf(placeId: string): string | undefined {
  return placeId === CLIENT_RECORDS ? undefined : placeId;
}

export function scopeIdOf({
  placeId,
  operations,
}: Pick<QueuedWrite, 'placeId' | 'operations'>): string {
  return operations[0]?.resource === 'projects' ? PROJECT_LIST : placeId;
}

export function queueReducer(
  state: readonly QueuedWrite[] = [],
  action: UnknownAction,
): readonly QueuedWrite[] {
  if (queueChanged.match(action)) {
    const { put = [], remove = [] } = action.payload;
    const outgoing = new Set([...remove, ...put.map(({ id }) => id)]);
    const staying = state.filter(({ id }) => !outgoing.has(id));
    if (put.length === 0 && staying.length === state.length) return state;
    return [...staying, ...put].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
  }
  // In the same step as its records arrive, so that a write is never shown twice or not at all.
  if (commitApplied.match(action) && state.some(({ id }) => id === action.payload.key)) {
    return state.filter(({ id }) => id !== action.payload.key);
  }
  return accountForgotten.match(action) ? [] : state;
}
