import { Workbox } from 'workbox-window';

// A new version waits until the next start, so that the page never changes under someone's hands.
if ('serviceWorker' in navigator) {
  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    if (!wasWaitingBeforeRegister) return;
    worker.addEventListener('controlling', () => location.reload());
    worker.messageSkipWaiting();
  });
  // The language and fonts of a first visit arrive before the worker can see them.
  worker.addEventListener('activated', () => {
    const urlsToCache = performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .filter(url => url.startsWith(`${location.origin}/assets/`));
    void worker.messageSW({ type: 'CACHE_URLS', payload: { urlsToCache } });
  });
  // A browser that refuses workers still runs the app while it has a network.
  worker.register({ immediate: true }).catch(() => undefined);
}
