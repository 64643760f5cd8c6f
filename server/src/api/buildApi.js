import { createNoticeRepository } from '../database/noticeRepository.js';
import { RULE_SETS } from '../eligibility/ruleSets.js';
import { createServer } from './createServer.js';
import { deviceRoutes } from './routes/devices.js';
import { reminderRoutes } from './routes/reminders.js';

/** Returns the API on PostgreSQL as a Fastify instance that is not yet listening. `options` go to `createServer`. */
export const buildApi = ({ db, clock, pushGateway, ...options }) =>
  createServer({
    ...options,
    clock,
    repository: createNoticeRepository(db),
    ruleSets: RULE_SETS,
    isPushAvailable: Boolean(pushGateway),
    registerInstallDataRoutes(app) {
      app.register(deviceRoutes, { db, clock, pushGateway });
      app.register(reminderRoutes, { db, clock, pushGateway });
    },
  });
