import {
  COMMIT_EVENTS,
  MEMBER_CHANGE,
  USER_CHANGE,
  type Commit,
  type JoinAnswer,
  type Peer,
  type User,
} from '@corkloom/core';
import { io } from 'socket.io-client';
import { Presence } from './Presence';
import type { Realtime } from './realtime';

const JOIN_TIMEOUT_MS = 4_000;

export function createSocketRealtime(serverUrl: string): Realtime {
  const presence = new Presence();
  return {
    presence,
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
      socket.on('disconnect', () => {
        presence.disconnected();
        handlers.onInterruption();
      });
      socket.on('connect_error', () => {
        // After a refusal the client stops trying. A request will renew the token and revive it.
        if (!socket.active) setTimeout(() => handlers.onInterruption(), 1_000);
      });
      for (const event of COMMIT_EVENTS)
        socket.on(event, (commit: Commit) => handlers.onCommit(commit));
      socket.on(MEMBER_CHANGE, () => handlers.onInterruption());
      socket.on(USER_CHANGE, (user: User) => handlers.onUserChange(user));
      socket.on('presence:update', (peer: Peer) => presence.heard(peer));
      socket.on('presence:gone', (peer: Peer) => presence.lost(peer));

      return {
        async join(projectId) {
          if (!socket.connected) return null;
          try {
            const answer = (await socket
              .timeout(JOIN_TIMEOUT_MS)
              .emitWithAck('project:join', { projectId })) as JoinAnswer;
            if (answer.ok) presence.joined(projectId, (event, body) => socket.emit(event, body));
            return answer;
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
          presence.disconnected();
        },
      };
    },
  };
}
