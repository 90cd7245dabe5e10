import { clientsClaim, type RouteHandlerCallbackOptions } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import type { ReminderTap } from '../src/device/reminders';

declare const self: ServiceWorkerGlobalScope;

const TAKE_OVER = 'take over';

clientsClaim();
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(start, { denylist: [/^\/api\//] }));
// Each typeface is kept once it is used.
registerRoute(
  /\/assets\/.*\.woff2$/,
  new CacheFirst({
    cacheName: 'typefaces',
    matchOptions: { ignoreVary: true },
    plugins: [new ExpirationPlugin({ maxEntries: 100 })],
  }),
);

/** The one used last comes first. */
function openTabs(): Promise<readonly WindowClient[]> {
  return self.clients.matchAll({ type: 'window', includeUncontrolled: true });
}

let isHandingOver = false;

/**
 * A new version starts once every tab has closed, or when the only one is reloaded. Another tab would
 * lose the scripts that it has yet to load, and share its queue with newer code.
 */
async function start(navigation: RouteHandlerCallbackOptions): Promise<Response> {
  const { waiting } = self.registration;
  const { cache, isReloadNavigation } = navigation.request as Request & {
    isReloadNavigation?: boolean;
  };
  const isReload = isReloadNavigation ?? cache === 'no-cache';
  // Never twice running, so that the app starts even if the new version does not.
  isHandingOver = !!waiting && isReload && !isHandingOver && (await openTabs()).length <= 1;
  if (!isHandingOver) return createHandlerBoundToURL('index.html')(navigation);

  // Chromium keeps a worker for as long as its page is fetching, so an empty page waits out the change.
  waiting?.postMessage(TAKE_OVER);
  return new Response('<meta name="color-scheme" content="light dark">', {
    headers: { 'Content-Type': 'text/html', Refresh: '1' },
  });
}

async function open(tap: ReminderTap): Promise<unknown> {
  const [tab] = await openTabs();
  if (!tab)
    return self.clients.openWindow(tap.clientId ? `/clients/${tap.clientId}?tab=visits` : '/today');
  tab.postMessage({ tap });
  return tab.focus();
}

self.addEventListener('message', event => {
  if (event.data === TAKE_OVER) void self.skipWaiting();
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as ReminderTap));
});
