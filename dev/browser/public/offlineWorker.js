/* eslint-env serviceworker */

// The network comes first, so an edited file is never served stale.
self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.url.startsWith(`${self.location.origin}/`)) {
    event.respondWith(
      fetch(request).catch(
        async () =>
          (await caches.match(request, { ignoreVary: true })) ??
          Response.error(),
      ),
    );
  }
});
