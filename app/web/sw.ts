import { clientsClaim, type RouteHandlerCallbackOptions } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { PrecacheController } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import type { ReminderTap } from '../src/device/reminders';

declare const self: ServiceWorkerGlobalScope;

const PAGES = 'pages';
/** The page of the latest build that has arrived whole. */
const NEWEST = '/newest';
/** The page of the build that the open tabs run. */
const CURRENT = '/current';

const build = new PrecacheController();
build.addToCacheList(self.__WB_MANIFEST);

clientsClaim();
registerRoute(new NavigationRoute(start, { denylist: [/^\/api\//] }));
// Each typeface is kept once it is used.
registerRoute(
  /\/assets\/(?!icons-).*\.woff2$/,
  new CacheFirst({
    cacheName: 'typefaces',
    matchOptions: { ignoreVary: true },
    plugins: [new ExpirationPlugin({ maxEntries: 100 })],
  }),
);
// A file's name holds its hash, so this worker can also serve the builds that come after it.
registerRoute(
  /\/assets\//,
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

/** The one used last comes first. */
function openTabs(): Promise<readonly WindowClient[]> {
  return self.clients.matchAll({ type: 'window', includeUncontrolled: true });
}

async function keepPage(name: string, page?: Response): Promise<void> {
  if (page) await (await caches.open(PAGES)).put(name, page);
}

async function takeUpNewest(): Promise<void> {
  await keepPage(CURRENT, await caches.match(NEWEST));
}

/**
 * A new build starts once every tab has closed, or when the only one is reloaded, so that no tab shares
 * its queue with newer code. The worker stays meanwhile: changing it under a page can stall Chromium.
 */
async function start({ request }: RouteHandlerCallbackOptions): Promise<Response> {
  const { cache, isReloadNavigation } = request as Request & { isReloadNavigation?: boolean };
  const isReload = isReloadNavigation ?? cache === 'no-cache';
  // A full device keeps the build that it has.
  if ((await openTabs()).length <= (isReload ? 1 : 0)) await takeUpNewest().catch(() => undefined);
  return (await caches.match(CURRENT)) ?? fetch(request);
}

async function open(tap: ReminderTap): Promise<unknown> {
  const [tab] = await openTabs();
  if (!tab)
    return self.clients.openWindow(tap.clientId ? `/clients/${tap.clientId}?tab=visits` : '/today');
  tab.postMessage({ tap });
  return tab.focus();
}

self.addEventListener('install', event => {
  event.waitUntil(
    build
      .install(event)
      .then(async () => keepPage(NEWEST, await build.matchPrecache('index.html'))),
  );
});

self.addEventListener('activate', event => {
  event.waitUntil(takeUpNewest().then(() => build.activate(event)));
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as ReminderTap));
});
