import type { Commit, User } from '@corkloom/core';

/** What one browser tab tells the others. */
export type TabMessage =
  | { type: 'queue'; changedIds: string[] }
  | { type: 'commit'; commit: Commit }
  | { type: 'progress'; path: string; share: number }
  | { type: 'session'; user: User | null };
