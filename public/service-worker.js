// Lets the web app start without a connection. API requests pass through: the app has its own notice cache.
const CACHE_NAME = 'munpae-app';
const PAGE_URL = '/';
const BUNDLE_PATH_PATTERN = /\/_expo\/static\/[^"]+/g;

// Chromium compiles a bundle anew when a worker supplies it, so bundles are supplied only with the stored page.
let isServingStoredPage = false;

const readCache = (request) => caches.match(request, { ignoreVary: true });

/** Stores a new version of the page with its bundles. The previous version stays until all of them are stored. */
async function storePage(response) {
  if (!response.ok || !response.headers.get('content-type')?.startsWith('text/html')) return;
  const html = await response.clone().text();
  if (html === (await (await readCache(PAGE_URL))?.text())) return;
  const bundlePaths = new Set(html.match(BUNDLE_PATH_PATTERN));
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(bundlePaths);
  await cache.put(PAGE_URL, response);
  const isObsolete = (path) => path !== PAGE_URL && !bundlePaths.has(path);
  for (const request of await cache.keys()) if (isObsolete(new URL(request.url).pathname)) await cache.delete(request);
}

/** Prefers the network, so that a release takes effect at the next launch. */
async function fetchPage(event) {
  const response = await fetch(event.request).catch(() => Response.error());
  isServingStoredPage = response.type === 'error' || response.status >= 500;
  if (isServingStoredPage) return (await readCache(PAGE_URL)) ?? response;
  event.waitUntil(storePage(response.clone()));
  return response;
}

self.addEventListener('install', (event) => {
  event.waitUntil(fetch(PAGE_URL, { headers: { accept: 'text/html' } }).then(storePage));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') {
    event.respondWith(fetchPage(event));
  } else if (isServingStoredPage && request.url.match(BUNDLE_PATH_PATTERN)) {
    event.respondWith(readCache(request).then((response) => response ?? fetch(request)));
  }
});
