import { DEFAULT_SOURCES } from '../../../dev/server/defaultSources.js';
import { createAdjustableClock } from '../../../dev/server/adjustableClock.js';
import { startHttpServer } from '../../../dev/server/httpServer.js';
import { buildApi } from '../../../server/src/api/buildApi.js';
import { publishNotices } from '../../../server/src/ingestion/publishNotices.js';
import { createLogger } from '../../../server/src/logger.js';
import { deliverDueNotifications } from '../../../server/src/reminders/delivery.js';
import { createScratchDatabase } from '../../support/scratchDatabase.js';

/** Starts the real API on a scratch database, serving the export at `webRoot`. fixtures.js documents the result. */
export async function startBackend({ webRoot, startTime, pushGateway }) {
  const { db, pool, drop } = await createScratchDatabase();
  const clock = createAdjustableClock(startTime);
  const dependencies = { db, clock, pushGateway, logger: createLogger({ level: 'silent' }) };

  async function setSourceStatuses(statuses = {}) {
    const rows = DEFAULT_SOURCES.map((source) => ({
      source,
      updatedAt: new Date(statuses[source]?.updatedAt ?? clock.now()),
      error: statuses[source]?.error ?? null,
    }));
    const lastIngestAt = new Date(Math.max(...rows.map(({ updatedAt }) => updatedAt)));
    await db.transaction().execute(async (trx) => {
      await trx.deleteFrom('sourceStatuses').execute();
      await trx.insertInto('sourceStatuses').values(rows).execute();
      await trx.updateTable('dataset').set({ lastIngestAt }).execute();
    });
  }

  await setSourceStatuses();
  const server = await startHttpServer({
    api: buildApi({ ...dependencies, webRoot }),
    devRoutes: pushGateway ? [pushGateway.routes] : [],
  });

  return {
    origin: `http://127.0.0.1:${server.port}`,
    db,
    pool,
    clock,
    pushGateway,
    setSourceStatuses,
    publish: (notices) => publishNotices({ db, clock }, notices),
    deliverNotifications: () => deliverDueNotifications(dependencies),
    closeServer: server.close,
    async stop() {
      await server.close();
      await drop();
    },
  };
}
