import type { Commit, JoinAnswer } from '@corkloom/core';

export interface RealtimeHandlers {
  token(): Promise<string | undefined>;
  /** The connection opened or dropped. Either way its rooms are gone, and events may have been missed. */
  onInterruption(): void;
  onCommit(commit: Commit): void;
}

export interface RealtimeConnection {
  /** Null while there is no connection. */
  join(projectId: string): Promise<JoinAnswer | null>;
  /** Connects again if the server had turned the connection away. */
  revive(): void;
  close(): void;
}

export interface Realtime {
  connect(handlers: RealtimeHandlers): RealtimeConnection;
}
