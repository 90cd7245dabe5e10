import type { Commit, JoinAnswer, User } from '@corkloom/core';
import type { Presence } from './Presence';

export interface RealtimeHandlers {
  token(): Promise<string | undefined>;
  /** The connection opened or dropped, or a project's members changed. Rooms and events may be missing. */
  onInterruption(): void;
  onCommit(commit: Commit): void;
  onUserChange(user: User): void;
}

export interface RealtimeConnection {
  /** Null while there is no connection. */
  join(projectId: string): Promise<JoinAnswer | null>;
  /** Connects again if the server had turned the connection away. */
  revive(): void;
  close(): void;
}

export interface Realtime {
  /** Without it, everyone seems to work alone. */
  presence?: Presence;
  connect(handlers: RealtimeHandlers): RealtimeConnection;
}
