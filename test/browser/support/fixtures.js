// Playwright's `test` and `expect` for browser tests. Each test gets an empty scratch database behind the real API,
// which also serves the production web export: publish notices, then call `page.goto('/')`.
// An uncaught error in any page fails the test.
//
// Options, set with `test.use`:
//   startTime     where the running clock of page and server starts; default NOW of test/support/notices.js
//   hasFakePush   serves the dev entry point and gives the API the fake gateway, so the app gets a push token
//
// The `backend` fixture:
//   publish(notices)         inserts or updates notices, as ingestion does
//   setTime(timestamp)       sets the clock of page and server; moving forward fires the page's due timers once
//   advanceTime(durationMs)  the same, relative to now
//   setSourceStatuses({ LH: { updatedAt, error } })   a source that is not named has just been ingested
//   deliverNotifications()   sends the pushes that are due, as the worker does
//   closeServer()            stops answering, for a service worker too
//   origin, db, pool, clock, pushGateway
import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createFakePushGateway } from '../../../dev/push/fakePushGateway.js';
import { exportWebApp } from '../../../scripts/expo.mjs';
import { NOW } from '../../support/notices.js';
import { startBackend } from './backend.js';

const EXPORT_TIMEOUT_MS = 600_000;

let devWebRoot;

async function exportDevEntry() {
  const outputDirectory = join(process.env.TEST_EXPORT_DIRECTORY, `dev-${process.pid}`);
  await exportWebApp({ outputDirectory, projectRoot: 'dev', env: { EXPO_PUBLIC_DEV_FAKE_PUSH: 'true' } });
  return outputDirectory;
}

export const test = baseTest.extend({
  startTime: [NOW, { option: true }],
  hasFakePush: [false, { option: true }],

  webRoot: [
    async ({ hasFakePush }, provide) =>
      provide(hasFakePush ? (devWebRoot ??= await exportDevEntry()) : process.env.TEST_WEB_ROOT),
    { timeout: EXPORT_TIMEOUT_MS },
  ],

  async server({ webRoot, startTime, hasFakePush }, provide) {
    const pushGateway = hasFakePush ? createFakePushGateway() : undefined;
    const server = await startBackend({ webRoot, startTime, pushGateway });
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.origin),

  async context({ context, server }, provide) {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.clock.install({ time: server.clock.now() });
    await provide(context);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  async backend({ server, context }, provide) {
    async function setTime(timestamp) {
      const isForward = timestamp > server.clock.now();
      server.clock.setTime(timestamp);
      await (isForward ? context.clock.pauseAt(timestamp) : context.clock.setSystemTime(timestamp));
      await context.clock.resume();
    }
    await provide({ ...server, setTime, advanceTime: (durationMs) => setTime(server.clock.now() + durationMs) });
  },
});

export { expect };
