import { CLIENT_RECORDS } from '@corkloom/core';
import axios, { type AxiosInstance } from 'axios';
import type { Realtime } from './realtime';
import { createSocketRealtime } from './socketRealtime';

/** The two ways to a Corkloom server. */
export interface Backend {
  http: AxiosInstance;
  realtime: Realtime;
}

export function backendAt(serverUrl: string): Backend {
  return {
    http: axios.create({ baseURL: `${serverUrl}/api`, timeout: 30_000 }),
    realtime: createSocketRealtime(serverUrl),
  };
}

/** What `/batch` and `/changes` follow, for a project or for CLIENT_RECORDS. */
export function placeUrl(placeId: string): string {
  return placeId === CLIENT_RECORDS ? '' : `/projects/${placeId}`;
}
