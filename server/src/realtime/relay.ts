import type { Commit } from '@corkloom/core';
import type { Server } from 'socket.io';

export type Announcement = [audience: string[], event: string, commit: Commit];

const EVENT = 'relay';
const PAUSE_MS = 20;

/** Hands commits to the other server processes. Each message costs a NOTIFY, so those in a rush share one. */
export class Relay {
  private waiting: Announcement[] = [];
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly server: Server,
    hear: (...announcement: Announcement) => void,
  ) {
    server.on(EVENT, (json: string) => {
      for (const announcement of JSON.parse(json) as Announcement[]) hear(...announcement);
    });
  }

  send(...announcement: Announcement): void {
    this.waiting.push(announcement);
    this.timer ??= setTimeout(() => this.flush());
  }

  flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.waiting.length === 0) return;
    // As text, since the adapter would repack every value in JavaScript.
    this.server.serverSideEmit(EVENT, JSON.stringify(this.waiting.splice(0)));
    this.timer = setTimeout(() => this.flush(), PAUSE_MS);
  }
}
