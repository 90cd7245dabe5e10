import { MEMBER_CHANGE, type Commit } from '@corkloom/core';
import { Logger } from '@nestjs/common';
import type { Server } from 'socket.io';
import type { ProjectAccess } from '../access/projectAccess.service';
import type { Caller } from '../auth/caller';
import { rooms } from './rooms';

interface Round {
  /** The project's timestamp when everyone in its room was last known to belong there. */
  checkedAt?: number;
  deliveries: Promise<void>;
}

/**
 * Hands commits to this process's sockets. A removal takes a timestamp like any write, so checking a
 * room at every gap keeps later commits from the removed, even if news of the removal is late or lost.
 */
export class Courier {
  private readonly rounds = new Map<string, Round>();

  constructor(
    private readonly server: Server,
    private readonly access: ProjectAccess,
  ) {
    server.sockets.adapter.on('delete-room', (room: string) => this.rounds.delete(room));
  }

  deliver(audience: string[], event: string, commit: Commit): void {
    const send = (): void => void this.server.local.to(audience).emit(event, commit);
    const room = rooms.project(commit.projectId);
    if (!this.server.sockets.adapter.rooms.has(room)) return send();

    const round = this.rounds.get(room) ?? { deliveries: Promise.resolve() };
    this.rounds.set(room, round);
    round.deliveries = round.deliveries
      .then(async () => {
        if (event === MEMBER_CHANGE || commit.previous !== round.checkedAt)
          await this.evictOutsiders(commit.projectId);
        round.checkedAt = commit.timestamp;
        send();
      })
      .catch((error: unknown) => Logger.warn(error, 'Realtime'));
  }

  private async evictOutsiders(projectId: string): Promise<void> {
    const room = rooms.project(projectId);
    const sockets = await this.server.local.in(room).fetchSockets();
    const userIds = await this.access.userIdsOf(projectId);
    for (const socket of sockets)
      if (!userIds.includes((socket.data as Caller).userId)) socket.leave(room);
  }
}
