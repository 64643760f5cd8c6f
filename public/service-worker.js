// Lets the web app start without a connection. API requests pass through: the app has its own notice cache.
const CACHE_NAME = 'munpae-app';
const PAGE_URL = '/';
const HASHED_PATH_PATTERN = /^\/(_expo\/static|assets)\//;

const readCache = (request) => caches.match(request, { ignoreVary: true });

/** Stores a new version of the page with its bundles, in place of the previous version's files. */
async function storePage(response) {
  if (!response.ok || !response.headers.get('content-type')?.startsWith('text/html')) return;
  const html = await response.clone().text();
  if (html === (await (await readCache(PAGE_URL))?.text())) return;
  await caches.delete(CACHE_NAME);
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(new Set(html.match(/\/_expo\/static\/[^"]+/g)));
  await cache.put(PAGE_URL, response);
}

/** Prefers the network, so that a release takes effect at the next launch. */
async function fetchPage(event) {
  const response = await fetch(event.request).catch(() => Response.error());
  if (response.type === 'error' || response.status >= 500) return (await readCache(PAGE_URL)) ?? response;
  event.waitUntil(storePage(response.clone()));
  return response;
}

async function fetchHashedFile(event) {
  const cachedResponse = await readCache(event.request);
  if (cachedResponse) return cachedResponse;
  const response = await fetch(event.request);
  const copy = response.clone();
  if (response.ok) event.waitUntil(caches.open(CACHE_NAME).then((cache) => cache.put(event.request, copy)));
  return response;
}

self.addEventListener('install', (event) => {
  event.waitUntil(fetch(PAGE_URL, { headers: { accept: 'text/html' } }).then(storePage));
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.mode === 'navigate') event.respondWith(fetchPage(event));
  else if (origin === self.location.origin && HASHED_PATH_PATTERN.test(pathname))
    event.respondWith(fetchHashedFile(event));
});
