/** A phone holds the app's code. The preview keeps its own files, so that it too starts offline. */
export async function keepFilesForOffline(): Promise<void> {
  const cache = await caches.open('preview');
  // Keeping a file loads it, which the observer reports again.
  const kept = new Set<string>();
  const keep = (urls: string[]) =>
    Promise.allSettled(
      urls.map(async url => {
        if (url.startsWith(`${location.origin}/`) && !kept.has(url)) {
          kept.add(url);
          await cache.add(url);
        }
      }),
    );
  new PerformanceObserver(loaded =>
    keep(loaded.getEntries().map(entry => entry.name)),
  ).observe({ type: 'resource', buffered: true });
  await keep([location.href]);
  await navigator.serviceWorker.register('/offlineWorker.js');
}

/** NetInfo's web build misses these events in Chromium. */
export function watchBrowserConnectivity(
  listener: (isOnline: boolean) => void,
): void {
  const report = () => listener(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
}
