import type { Tokens } from '@corkloom/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device, Secrets, Tabs, Unsubscribe } from '../device';
import { webDocuments } from './webDocuments';
import { webFolder } from './webFolder';
import { webMedia } from './webMedia';
import { webOwnerCheck } from './webOwnerCheck';
import { createWebReminders } from './webReminders';

function on(target: EventTarget, types: string[], listener: (event: Event) => void): Unsubscribe {
  const stop = new AbortController();
  for (const type of types) target.addEventListener(type, listener, { signal: stop.signal });
  return () => stop.abort();
}

function createSecrets(): Secrets {
  const storage = createAsyncStorage('corkloom-session');
  return {
    read: async () => JSON.parse((await storage.getItem('tokens')) ?? 'null') as Tokens | null,
    write: tokens => storage.setItem('tokens', JSON.stringify(tokens)),
  };
}

function createTabs(): Tabs {
  const channel = new BroadcastChannel('corkloom');
  return {
    exclusively: (lockName, task) => navigator.locks.request(`corkloom/${lockName}`, task),
    tell: message => channel.postMessage(message),
    listen: listener =>
      on(channel, ['message'], event => listener((event as MessageEvent<object>).data)),
  };
}

export function createWebDevice(): Device {
  return {
    storage: createAsyncStorage('corkloom'),
    secrets: createSecrets(),
    tabs: createTabs(),
    lifecycle: {
      onWake: listener =>
        on(window, ['online', 'offline', 'visibilitychange'], ({ type }) => {
          if (type !== 'visibilitychange' || !document.hidden) listener();
        }),
      onLeave: listener =>
        on(window, ['visibilitychange'], () => {
          if (document.hidden) listener();
        }),
      guardLeaving: wouldLose =>
        on(window, ['beforeunload'], event => {
          if (wouldLose()) event.preventDefault();
        }),
    },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    haptics: {
      play(cue) {
        // Of the browsers only Android's can vibrate, too coarsely for anything but a lift.
        if (cue === 'lift' && 'vibrate' in navigator && navigator.userActivation.hasBeenActive)
          navigator.vibrate(12);
      },
    },
    documents: webDocuments,
    media: webMedia,
    reminders: createWebReminders(),
    ownerCheck: webOwnerCheck,
    folder: webFolder,
    locale: {
      preferredLanguages: () => [...navigator.languages],
      apply(language, direction) {
        document.documentElement.lang = language;
        document.dir = direction;
      },
    },
  };
}
