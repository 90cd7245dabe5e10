import { activitySchema, NO_ACTIVITY, type Peer } from '@corkloom/core';
import {
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import type { Server } from 'socket.io';
import { joinSchema, rooms, type CallerSocket } from './rooms';

type News = 'arrived' | 'update' | 'gone';

/** Hands news of a peer to the other server processes. */
const RELAY = 'relay:presence';
/** Twice what the app sends. */
const MOST_PER_SECOND = 40;

/** Those who have one project open through this process. */
interface Gathering {
  peers: Map<string, Peer>;
  /** Someone has been heard of on another process. Until then cursors stay out of PostgreSQL. */
  isSpread: boolean;
}

/** Who has which project open, and what they are doing. It lives in memory, and ends with the socket. */
@WebSocketGateway()
export class PresenceGateway implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer() private readonly server!: Server;
  private readonly gatherings = new Map<string, Gathering>();
  private readonly peers = new Map<string, Peer>();
  private readonly paces = new WeakMap<CallerSocket, { second: number; count: number }>();

  afterInit(server: Server): void {
    server.on(RELAY, (news: News, peer: Peer) => this.hearElsewhere(news, peer));
    // A disconnection, a removal and the project's deletion all come this way.
    server.sockets.adapter.on('leave-room', (room: string, socketId: string) => {
      const peer = this.peers.get(socketId);
      if (peer && room === rooms.project(peer.projectId)) this.dismiss(socketId);
    });
  }

  /** Nest's `SubscribeMessage` would hold 5 kB for each event of each socket. */
  handleConnection(socket: CallerSocket): void {
    const answer = (event: string, handle: (body: unknown) => boolean): unknown =>
      socket.on(event, (...sent: unknown[]) => {
        const ok = handle(sent[0]);
        const acknowledge = sent.at(-1);
        if (acknowledge instanceof Function) acknowledge.call(null, { ok });
      });
    answer('presence:enter', body => this.enter(socket, body));
    answer('presence:act', body => this.act(socket, body));
    answer('presence:leave', () => this.dismiss(socket.id));
  }

  /** Entering again changes nothing, and tells the sender once more who is there. */
  private enter(socket: CallerSocket, body: unknown): boolean {
    const projectId = joinSchema.safeParse(body).data?.projectId;
    if (!projectId || !socket.rooms.has(rooms.project(projectId)) || this.isHasty(socket))
      return false;
    const { id, data } = socket;
    if (this.peers.get(id)?.projectId !== projectId) this.dismiss(id);

    const peer = this.peers.get(id) ?? { id, projectId, userId: data.userId, ...NO_ACTIVITY };
    const gathering = this.gatherings.get(projectId) ?? { peers: new Map(), isSpread: false };
    this.gatherings.set(projectId, gathering);
    gathering.peers.set(id, peer);
    this.peers.set(id, peer);
    this.publish('arrived', peer);
    return true;
  }

  private act(socket: CallerSocket, body: unknown): boolean {
    const peer = this.peers.get(socket.id);
    const activity = activitySchema.safeParse(body).data;
    if (!peer || !activity) return false;
    Object.assign(peer, activity);
    if (this.isHasty(socket)) return false;
    this.publish('update', peer);
    return true;
  }

  private dismiss(socketId: string): boolean {
    const peer = this.peers.get(socketId);
    if (!peer) return false;
    this.publish('gone', peer);
    this.peers.delete(socketId);
    const gathering = this.gatherings.get(peer.projectId);
    gathering?.peers.delete(socketId);
    if (gathering?.peers.size === 0) this.gatherings.delete(peer.projectId);
    return true;
  }

  private publish(news: News, peer: Peer): void {
    this.tellHere(news, peer);
    if (news !== 'update' || this.gatherings.get(peer.projectId)?.isSpread)
      this.server.serverSideEmit(RELAY, news, peer);
  }

  private hearElsewhere(news: News, peer: Peer): void {
    const gathering = this.gatherings.get(peer.projectId);
    if (!gathering) return;
    // A newcomer there has yet to hear of those here, and of what they did while they seemed alone.
    if (news === 'arrived' || !gathering.isSpread)
      for (const local of gathering.peers.values())
        this.server.serverSideEmit(RELAY, 'update', local);
    gathering.isSpread = true;
    this.tellHere(news, peer);
  }

  private tellHere(news: News, peer: Peer): void {
    const { sockets } = this.server.sockets;
    for (const other of this.gatherings.get(peer.projectId)?.peers.values() ?? []) {
      if (other.userId === peer.userId) continue;
      sockets.get(other.id)?.emit(news === 'gone' ? 'presence:gone' : 'presence:update', peer);
      if (news === 'arrived') sockets.get(peer.id)?.emit('presence:update', other);
    }
  }

  private isHasty(socket: CallerSocket): boolean {
    const second = Math.floor(Date.now() / 1000);
    const pace = this.paces.get(socket);
    const count = pace?.second === second ? pace.count + 1 : 1;
    this.paces.set(socket, { second, count });
    return count > MOST_PER_SECOND;
  }
}
