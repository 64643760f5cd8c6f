import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createServer } from '../../server/src/api/createServer.js';
import { RULE_SETS } from '../../server/src/eligibility/ruleSets.js';
import { installFaultHooks } from './inMemoryApi/faults.js';
import { createInstallStore } from './inMemoryApi/installStore.js';
import { createNoticeStore } from './inMemoryApi/noticeStore.js';

/**
 * Creates the API without PostgreSQL. `options` go to `createServer`. Returns:
 *
 * - `listen()`, which resolves to a loopback origin, `injectRequest(options)`, which needs no socket, and `close()`.
 * - `waitForIdle()`, which resolves once a task has passed with no injected request pending.
 * - `requests`, the `{ method, url, body }` of every call so far.
 * - `publish(notices)`, which sets `publishedAt` and `updatedAt` and reschedules reminders.
 * - `recordIngestion(sourceErrors?)`, which updates `/meta` as a finished run does.
 * - `resetDataset()`, which removes everything and changes `datasetId`.
 * - `addFault(fault)`, which returns a function that removes it, and `clearFaults()`.
 *
 * A fault applies to the next `count` calls (default: all) that match its optional `method` and `url` (a prefix or
 * a RegExp). It delays by `delayMs` or until `waitFor()` resolves. It then refuses with `statusCode` and `code`, or
 * closes the connection: before the call is applied with `drop: 'REQUEST'`, after it with `drop: 'RESPONSE'`.
 */
export function createInMemoryApi({ clock, isPushAvailable = false, ...options }) {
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
  let pendingCount = 0;
  const requests = [];
  app.addHook('preValidation', async ({ method, url, body }) => void requests.push({ method, url, body }));

  return {
    ...installFaultHooks(app),
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    injectRequest(request) {
      pendingCount += 1;
      return app.inject(request).finally(() => (pendingCount -= 1));
    },
    async waitForIdle() {
      do await waitForNextTask();
      while (pendingCount > 0);
    },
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

/** Resolves to the result of `createInMemoryApi`, listening at `origin`. */
export async function startInMemoryApi(options) {
  const api = createInMemoryApi(options);
  return { ...api, origin: await api.listen() };
}
