import { isEqual, NO_ACTIVITY, type Activity, type Peer } from '@corkloom/core';

const THROTTLE_MS = 50;
const ROLL_CALL_MS = 30_000;

type Send = (event: string, body?: object) => void;

/** Tells the server which project is open here, and keeps the list of others who have it open. */
export class Presence {
  private peers: readonly Peer[] = [];
  private readonly listeners = new Set<() => void>();
  /** The way to each project whose room the connection is in. */
  private readonly rooms = new Map<string, Send>();
  private projectId?: string;
  private activity = NO_ACTIVITY;
  private sentActivity = NO_ACTIVITY;
  private unansweredIds = new Set<string>();
  private throttle?: ReturnType<typeof setTimeout>;
  private rollCall?: ReturnType<typeof setInterval>;

  readonly getPeers = (): readonly Peer[] => this.peers;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Stays in the project, through reconnections, until the returned function is called. */
  attend(projectId: string): () => void {
    this.startAfresh(projectId);
    this.enter();
    return () => {
      if (this.projectId !== projectId) return;
      this.send('presence:leave');
      this.startAfresh(undefined);
    };
  }

  act(activity: Activity): void {
    this.activity = activity;
    this.sendActivity();
  }

  joined(projectId: string, send: Send): void {
    this.rooms.set(projectId, send);
    if (projectId === this.projectId) this.enter();
  }

  disconnected(): void {
    this.rooms.clear();
    this.startAfresh(this.projectId);
  }

  heard(peer: Peer): void {
    if (peer.projectId !== this.projectId) return;
    this.unansweredIds.delete(peer.id);
    const position = this.peers.findIndex(({ id }) => id === peer.id);
    const peers = [...this.peers];
    peers[position < 0 ? peers.length : position] = peer;
    this.setPeers(peers);
  }

  lost(peer: Peer): void {
    if (peer.projectId === this.projectId)
      this.setPeers(this.peers.filter(({ id }) => id !== peer.id));
  }

  private startAfresh(projectId: string | undefined): void {
    this.projectId = projectId;
    this.sentActivity = NO_ACTIVITY;
    this.setPeers([]);
  }

  private send(event: string, body?: object): void {
    if (this.projectId) this.rooms.get(this.projectId)?.(event, body);
  }

  private enter(): void {
    this.send('presence:enter', { projectId: this.projectId });
  }

  private sendActivity(): void {
    if (this.throttle || this.peers.length === 0 || isEqual(this.activity, this.sentActivity))
      return;
    this.sentActivity = this.activity;
    this.send('presence:act', this.activity);
    this.throttle = setTimeout(() => {
      this.throttle = undefined;
      this.sendActivity();
    }, THROTTLE_MS);
  }

  /** A server process that dies cannot say who left with it. */
  private callRoll(): void {
    this.setPeers(this.peers.filter(({ id }) => !this.unansweredIds.has(id)));
    this.unansweredIds = new Set(this.peers.map(({ id }) => id));
    this.enter();
  }

  private setPeers(peers: readonly Peer[]): void {
    this.peers = peers;
    if (peers.length > 0) {
      this.rollCall ??= setInterval(() => this.callRoll(), ROLL_CALL_MS);
      this.sendActivity();
    } else {
      clearInterval(this.rollCall);
      this.rollCall = undefined;
    }
    for (const listener of this.listeners) listener();
  }
}
