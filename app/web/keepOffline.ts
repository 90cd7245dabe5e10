import { Workbox } from 'workbox-window';

if ('serviceWorker' in navigator) {
  const worker = new Workbox('/sw.js');
  // The typefaces of a first visit arrive before the worker can see them.
  worker.addEventListener('activated', () => {
    const urlsToCache = performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .filter(url => url.endsWith('.woff2'));
    void worker.messageSW({ type: 'CACHE_URLS', payload: { urlsToCache } });
  });
  // A browser that refuses workers still runs the app while it has a network.
  worker.register({ immediate: true }).catch(() => undefined);
}
