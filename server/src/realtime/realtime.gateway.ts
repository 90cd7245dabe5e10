import {
  parseOrRefuse,
  USER_CHANGE,
  type Commit,
  type JoinAnswer,
  type User,
} from '@corkloom/core';
import type { BeforeApplicationShutdown } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import type { Server } from 'socket.io';
import { ProjectAccess } from '../access/projectAccess.service';
import { toRefusal } from '../http/refusal.filter';
import { SessionsService } from '../sessions/sessions.service';
import { Courier } from './courier';
import { Relay } from './relay';
import { joinSchema, rooms, type CallerSocket } from './rooms';

@WebSocketGateway()
export class RealtimeGateway
  implements OnGatewayInit, OnGatewayConnection, BeforeApplicationShutdown
{
  @WebSocketServer() private readonly server!: Server;
  private courier!: Courier;
  private relay!: Relay;

  constructor(
    private readonly sessions: SessionsService,
    private readonly access: ProjectAccess,
  ) {}

  afterInit(server: Server): void {
    this.courier = new Courier(server, this.access);
    this.relay = new Relay(server, (...announcement) => this.courier.deliver(...announcement));
    server.use((socket, next) => {
      this.sessions.identify(socket.handshake.auth.token).then(
        caller => {
          socket.data = caller;
          next();
        },
        (error: unknown) => next(new Error(toRefusal(error).code)),
      );
    });
  }

  beforeApplicationShutdown(): void {
    this.relay.flush();
  }

  async handleConnection(socket: CallerSocket): Promise<void> {
    await socket.join([rooms.user(socket.data.userId), rooms.session(socket.data.sessionId)]);
    // A sign-out during the handshake found no socket in the session's room yet.
    if (!(await this.sessions.isAlive(socket.data.sessionId).catch(() => false)))
      socket.disconnect(true);
  }

  @SubscribeMessage('project:join')
  async join(
    @ConnectedSocket() socket: CallerSocket,
    @MessageBody() body: unknown,
  ): Promise<JoinAnswer> {
    try {
      const { projectId } = parseOrRefuse(joinSchema, body);
      await this.access.require(socket.data.userId, projectId);
      await socket.join(rooms.project(projectId));
      // Read again from inside the room: whatever is later than this timestamp arrives as an event.
      const project = await this.access
        .require(socket.data.userId, projectId)
        .catch(async (error: unknown) => {
          await socket.leave(rooms.project(projectId));
          throw error;
        });
      return { ok: true, timestamp: project.updatedAt };
    } catch (error) {
      return { ok: false, ...toRefusal(error).body };
    }
  }

  /** A plain broadcast would make local sockets wait for PostgreSQL, and repack every value in JavaScript. */
  announce(audience: string[], event: string, commit: Commit): void {
    this.courier.deliver(audience, event, commit);
    this.relay.send(audience, event, commit);
  }

  announceUser(user: User): void {
    this.server.to(rooms.user(user.id)).emit(USER_CHANGE, user);
  }

  /** Empties the rooms of deleted projects, since anyone may now make a project with such an id. */
  closeProjects(projectIds: string[]): void {
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (projectIds.length === 0) return;
    const closed = projectIds.map(rooms.project);
    this.relay.flush();
    this.server.in(closed).socketsLeave(closed);
  }

  disconnectSessions(sessionIds: string[]): void {
    if (sessionIds.length > 0)
      this.server.in(sessionIds.map(rooms.session)).disconnectSockets(true);
  }
}
