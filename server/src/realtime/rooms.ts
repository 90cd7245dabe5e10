import { idSchema } from '@corkloom/core';
import type { DefaultEventsMap, Socket } from 'socket.io';
import { z } from 'zod';
import type { Caller } from '../auth/caller';

export type CallerSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;

export const joinSchema = z.object({ projectId: idSchema });

export const rooms = {
  project: (projectId: string): string => `project:${projectId}`,
  user: (userId: string): string => `user:${userId}`,
  session: (sessionId: string): string => `session:${sessionId}`,
};
