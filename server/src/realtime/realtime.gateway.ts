import {
  parseOrRefuse,
  USER_CHANGE,
  type Commit,
  type JoinAnswer,
  type User,
} from '@corkloom/core';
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
import { joinSchema, rooms, type CallerSocket } from './rooms';

/** Hands a commit to the other server processes. */
const RELAY = 'relay';

@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer() private readonly server!: Server;
  private courier!: Courier;

  constructor(
    private readonly sessions: SessionsService,
    private readonly access: ProjectAccess,
  ) {}

  afterInit(server: Server): void {
    this.courier = new Courier(server, this.access);
    server.on(RELAY, (audience: string[], event: string, commit: string) => {
      this.courier.deliver(audience, event, JSON.parse(commit) as Commit);
    });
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
    this.server.serverSideEmit(RELAY, audience, event, JSON.stringify(commit));
  }

  announceUser(user: User): void {
    this.server.to(rooms.user(user.id)).emit(USER_CHANGE, user);
  }

  /** Empties a deleted project's room, since anyone may now make a project with its id. */
  closeProject(projectId: string): void {
    this.server.in(rooms.project(projectId)).socketsLeave(rooms.project(projectId));
  }

  disconnectSession(sessionId: string): void {
    this.server.in(rooms.session(sessionId)).disconnectSockets(true);
  }
}
