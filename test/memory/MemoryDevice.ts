import { EventEmitter } from 'node:events';
import { createTapRelay } from '@corkloom/app/src/device/reminders';
import { MemoryFolders } from './MemoryFiles';

export class MemoryStorage {
  readonly values = new Map();
  isFull = false;
  /** Keys that match cannot be read. */
  unreadable = /$^/;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys) {
    if (keys.some(key => this.unreadable.test(key))) throw new Error('Cannot read');
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries) {
    if (this.isFull) throw new Error('The device is full');
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeMany(keys) {
    for (const key of keys) this.values.delete(key);
  }
}

/** A device that outlives the apps which run on it. Each call of `openTab` gives one of them its services. */
export class MemoryDevice extends EventEmitter {
  readonly storage = new MemoryStorage();
  readonly folders = new MemoryFolders();
  tokens = null;
  clipboardText = '';
  languages = ['en-GB'];
  documentToPick = null;
  media = { hasCamera: true, choosePicture: async () => null, chooseFile: async () => null };
  reminders = {
    taps: createTapRelay(),
    isAllowed: async () => true,
    askPermission: async () => true,
    schedule: async () => [],
    show: async () => undefined,
    dismiss: async () => undefined,
  };
  ownerCheck = { enrol: async () => null, verify: async () => false };
  readonly savedDocuments = [];
  readonly hapticCues = [];
  private readonly locks = new Map();

  openTab() {
    const tab = Symbol('tab');
    const subscribe = (event, listener) => {
      this.on(event, listener);
      return () => void this.off(event, listener);
    };
    return {
      storage: this.storage,
      secrets: {
        read: async () => this.tokens,
        write: async tokens => void (this.tokens = tokens),
      },
      tabs: {
        exclusively: (name, task) => {
          const turn = (this.locks.get(name) ?? Promise.resolve()).then(task);
          this.locks.set(
            name,
            turn.catch(() => undefined),
          );
          return turn;
        },
        tell: message =>
          queueMicrotask(() => this.emit('message', tab, JSON.parse(JSON.stringify(message)))),
        listen: listener =>
          subscribe('message', (sender, message) => sender !== tab && listener(message)),
      },
      lifecycle: {
        onWake: listener => subscribe('wake', listener),
        onLeave: listener => subscribe('leave', listener),
      },
      clipboard: {
        readText: async () => this.clipboardText,
        writeText: async text => void (this.clipboardText = text),
      },
      haptics: { play: cue => this.hapticCues.push(cue) },
      documents: {
        pick: async () => this.documentToPick,
        save: async document => void this.savedDocuments.push(document),
      },
      folder: name => this.folders.open(name),
      media: this.media,
      reminders: this.reminders,
      ownerCheck: this.ownerCheck,
      locale: { preferredLanguages: () => this.languages, apply: () => undefined },
    };
  }
}
