import { COMMIT_EVENTS, type Commit, type JoinAnswer } from '@corkloom/core';
import { io } from 'socket.io-client';
import type { Realtime } from './realtime';

const JOIN_TIMEOUT_MS = 4_000;

export function createSocketRealtime(serverUrl: string): Realtime {
  return {
    connect(handlers) {
      const socket = io(serverUrl, {
        transports: ['websocket'],
        forceNew: true,
        auth: send =>
          void handlers.token().then(
            token => send({ token }),
            () => send({}),
          ),
      });
      socket.on('connect', () => handlers.onInterruption());
      socket.on('disconnect', () => handlers.onInterruption());
      socket.on('connect_error', () => {
        // After a refusal the client stops trying. A request will renew the token and revive it.
        if (!socket.active) setTimeout(() => handlers.onInterruption(), 1_000);
      });
      for (const event of COMMIT_EVENTS)
        socket.on(event, (commit: Commit) => handlers.onCommit(commit));

      return {
        async join(projectId) {
          if (!socket.connected) return null;
          try {
            return (await socket
              .timeout(JOIN_TIMEOUT_MS)
              .emitWithAck('project:join', { projectId })) as JoinAnswer;
          } catch {
            // A dead link can look alive for 45 seconds. Closing it starts a new one.
            if (socket.connected) socket.io.engine.close();
            return null;
          }
        },
        revive() {
          if (!socket.active) socket.connect();
        },
        close() {
          socket.off().disconnect();
        },
      };
    },
  };
}
