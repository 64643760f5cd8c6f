import { randomUUID } from 'node:crypto';
import { after, before, beforeEach } from 'node:test';
import pino from 'pino';
import { createFakePushGateway } from '../../dev/push/fakePushGateway.js';
import { buildApi } from '../../server/src/api/buildApi.js';
import { publishNotices } from '../../server/src/ingestion/publishNotices.js';
import { deliverDueNotifications } from '../../server/src/reminders/delivery.js';
import { NOW } from './notices.js';
import { createScratchDatabase } from './scratchDatabase.js';

const RATE_LIMITS = { perInstall: 1e6, perAddress: 1e6 };

/** Returns the instant of `YYYY-MM-DD HH:mm` in Korea. */
export const parseKoreaTime = (text) => Date.parse(`${text.replace(' ', 'T')}:00+09:00`);

/**
 * Registers `node:test` hooks for the real API over a scratch database, and returns its controls.
 * `reset()` runs before each test: no notices, no installs, a new fake gateway, and `now` at NOW.
 */
export function setUpReminderServer() {
  const logger = pino({ level: 'silent' });
  const server = {
    now: NOW,
    clock: { now: () => server.now },

    async reset({ hasGateway = true } = {}) {
      await server.api?.close();
      await server.pool.query(`
        DELETE FROM devices; DELETE FROM notice_aliases; DELETE FROM notices;
        UPDATE dataset SET id = DEFAULT, synced_at = NULL`);
      server.now = NOW;
      server.pushGateway = hasGateway ? createFakePushGateway() : undefined;
      const { db, clock, pushGateway } = server;
      server.api = buildApi({ db, clock, logger, pushGateway, rateLimits: RATE_LIMITS });
    },

    publish: (...notices) => publishNotices(server, notices),

    deliver: (overrides) => deliverDueNotifications({ ...server, logger, ...overrides }),

    /** Returns a client of a new install. Its requests resolve to `{ status, body }`. */
    createClient() {
      const installId = randomUUID();
      async function sendRequest(method, url, payload) {
        const response = await server.api.inject({ method, url, payload, headers: { 'x-install-id': installId } });
        return { status: response.statusCode, body: response.body ? response.json() : null };
      }
      return {
        installId,
        sendRequest,
        putDevice: (settings) => sendRequest('PUT', `/devices/${installId}`, settings),
        putReminder: (noticeId, offsetDays, windowId) =>
          sendRequest('PUT', '/reminders', { noticeId, offsetDays, windowId }),
        listReminders: async () => (await sendRequest('GET', '/reminders')).body.reminders,
      };
    },
  };

  before(async () => Object.assign(server, await createScratchDatabase()));
  beforeEach(() => server.reset());
  after(async () => {
    await server.api?.close();
    await server.drop();
  });
  return server;
}
