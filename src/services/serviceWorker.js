/** Registers `public/service-worker.js`. Phones and plain-http pages have no service workers, and a browser may refuse. */
export function registerServiceWorker({ logger }) {
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch((error) => logger.logError('Service worker registration failed', error));
}
