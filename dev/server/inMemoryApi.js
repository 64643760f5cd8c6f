import { createServer } from '../../server/src/api/createServer.js';
import { RULE_SETS } from '../../server/src/eligibility/ruleSets.js';
import { installFaultHooks } from './inMemoryApi/faults.js';
import { createInstallStore } from './inMemoryApi/installStore.js';
import { createNoticeStore } from './inMemoryApi/noticeStore.js';

/**
 * Starts the API without PostgreSQL on a free loopback port. `options` go to `createServer`. Resolves to:
 *
 * - `origin`, `close()`, and `requests`, the `{ method, url, body }` of every call so far.
 * - `publish(notices)`, which sets `publishedAt` and `updatedAt` and reschedules reminders.
 * - `recordIngestion(sourceErrors?)`, which updates `/meta` as a finished run does.
 * - `resetDataset()`, which removes everything and changes `datasetId`.
 * - `addFault(fault)`, which returns a function that removes it, and `clearFaults()`.
 *
 * A fault applies to the next `count` calls (default: all) that match its optional `method` and `url` (a prefix or
 * a RegExp). It delays by `delayMs` or until `waitFor()` resolves. It then refuses with `statusCode` and `code`, or
 * closes the connection: before the call is applied with `drop: 'REQUEST'`, after it with `drop: 'RESPONSE'`.
 */
export async function startInMemoryApi({ clock, isPushAvailable = false, ...options }) {
  const noticeStore = createNoticeStore(clock);
  const installStore = createInstallStore({ clock, isPushAvailable, findNotice: noticeStore.findNotice });
  const app = createServer({
    ruleSets: RULE_SETS,
    ...options,
    clock,
    isPushAvailable,
    repository: noticeStore,
    registerInstallDataRoutes: installStore.registerRoutes,
  });
  const requests = [];
  app.addHook('preValidation', async ({ method, url, body }) => void requests.push({ method, url, body }));

  return {
    ...installFaultHooks(app),
    origin: await app.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    recordIngestion: noticeStore.recordIngestion,
    publish(notices) {
      noticeStore.publish(notices);
      installStore.rescheduleAll();
    },
    resetDataset() {
      noticeStore.reset();
      installStore.reset();
    },
    close() {
      app.server.closeAllConnections();
      return app.close();
    },
  };
}
