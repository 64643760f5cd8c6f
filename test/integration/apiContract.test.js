import { after, before, beforeEach, describe } from 'node:test';
import { startInMemoryApi } from '../../dev/server/inMemoryApi.js';
import { createApiClient, startDatabaseApi } from '../support/api.js';
import { NOW } from '../support/notices.js';
import { defineInputTests } from './apiContract/input.js';
import { defineNoticeTests } from './apiContract/notices.js';
import { defineReminderTests } from './apiContract/reminders.js';

const IMPLEMENTATIONS = {
  'API on PostgreSQL': (options) => startDatabaseApi({ ...options, pushGateway: { send: async () => 'SENT' } }),
  'in-memory API': (options) => startInMemoryApi({ ...options, isPushAvailable: true }),
};

for (const [name, startApi] of Object.entries(IMPLEMENTATIONS)) {
  describe(name, () => {
    const fixture = { now: NOW, api: null, client: null };

    before(async () => {
      fixture.api = await startApi({ clock: { now: () => fixture.now }, pageSize: 3 });
    });
    beforeEach(async () => {
      Object.assign(fixture, { now: NOW, client: createApiClient(fixture.api.origin) });
      await fixture.api.resetDataset();
    });
    after(() => fixture.api.close());

    defineNoticeTests(fixture);
    defineReminderTests(fixture);
    defineInputTests(fixture);
  });
}
