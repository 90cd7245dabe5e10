import { EventEmitter } from 'node:events';
import { COMMIT_EVENTS } from '@corkloom/core';

/** Stands in for one device's socket, with the same rooms and event names. */
export class LocalEmitter extends EventEmitter {
  rooms = new Set();
  /** Decides when each event arrives, if at all. Tests replace it to lose, delay or repeat events. */
  carry = deliver => queueMicrotask(deliver);
  private handlers;
  private userId;

  constructor(
    private readonly server,
    private readonly isOnline,
  ) {
    super();
  }

  connect(handlers) {
    this.handlers = handlers;
    for (const event of COMMIT_EVENTS) this.on(event, handlers.onCommit);
    void this.open();
    return {
      join: async projectId => {
        if (!this.userId) return null;
        const project = this.server.projectsOf(this.userId).find(({ id }) => id === projectId);
        if (!project) return { ok: false, code: 'not_found', message: 'There is no such project.' };
        this.rooms.add(projectId);
        return { ok: true, timestamp: project.updatedAt };
      },
      revive: () => void this.open(),
      close: () => {
        this.handlers = undefined;
        this.removeAllListeners();
        this.drop();
      },
    };
  }

  async open() {
    const userId = this.server.tokens.get(await this.handlers?.token());
    if (this.userId || !userId || !this.handlers || !this.isOnline()) return;
    this.userId = userId;
    this.rooms.add(userId);
    this.handlers.onInterruption();
  }

  drop() {
    const wasOpen = this.userId;
    this.userId = undefined;
    this.rooms.clear();
    if (wasOpen) this.handlers?.onInterruption();
  }

  announce(audience, event, commit) {
    const sent = JSON.stringify(commit);
    if (audience.some(room => this.rooms.has(room)))
      this.carry(() => this.emit(event, JSON.parse(sent)));
  }
}
