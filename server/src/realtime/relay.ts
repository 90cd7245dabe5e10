import type { Commit } from '@corkloom/core';
import type { Server } from 'socket.io';

type Announcement = [audience: string[], event: string, commit: Commit];

const EVENT = 'relay';
const PAUSE_MS = 20;
/** Much more would not fit in a NOTIFY, and have to go through a table. */
const ENOUGH_CHARACTERS = 5_000;

/** Hands commits to the other server processes. Each message costs a NOTIFY, so those in a rush share one. */
export class Relay {
  /** As JSON, since the adapter would repack every value in JavaScript. */
  private waiting = '';
  private pause?: NodeJS.Timeout;

  constructor(
    private readonly server: Server,
    hear: (...announcement: Announcement) => void,
  ) {
    server.on(EVENT, (json: string) => {
      for (const announcement of JSON.parse(json) as Announcement[]) hear(...announcement);
    });
  }

  send(...announcement: Announcement): void {
    this.waiting += (this.waiting && ',') + JSON.stringify(announcement);
    if (!this.pause || this.waiting.length > ENOUGH_CHARACTERS) queueMicrotask(() => this.flush());
  }

  flush(): void {
    if (!this.waiting) return;
    this.server.serverSideEmit(EVENT, `[${this.waiting}]`);
    this.waiting = '';
    clearTimeout(this.pause);
    this.pause = setTimeout(() => {
      this.pause = undefined;
      this.flush();
    }, PAUSE_MS);
  }
}
