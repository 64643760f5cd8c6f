import { createLogger } from './logger';

const createTestLogger = () => createLogger({ clock: { now: () => 1 } }, () => {});

test('an entry has the message and stack of an error, without a UUID or the request', () => {
  const logger = createTestLogger();
  const error = new Error('PUT /devices/5B0E7D3C-1f4a-4c2e-9a67-0d8f3b6c2e11 failed');
  logger.logError('The upload failed', Object.assign(error, { config: { data: 'push-token' } }));
  const [entry] = logger.listEntries();
  expect(entry.detail).toMatch(/^Error: PUT \/devices\/<uuid> failed\n.*logger\.test\.js/);
  expect(JSON.stringify(entry)).not.toMatch(/0d8f3b6c2e11|push-token/);
});

test('a repeated error is counted, and only the latest 30 distinct ones are kept', () => {
  const logger = createTestLogger();
  for (let index = 0; index < 40; index += 1) logger.logError(`Operation ${index} failed`);
  logger.logError('Operation 20 failed');
  expect(logger.listEntries()).toHaveLength(30);
  expect(logger.listEntries()[0]).toEqual({ timestamp: 1, message: 'Operation 20 failed', detail: '', count: 2 });
});
