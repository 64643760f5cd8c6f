import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_FILTERS } from '@munpae/domain';
import { createTestDevice, launchApp } from '../support/appStores.js';
import { createMultiWindowNotice, createNotice } from '../support/notices.js';
import { V1_STORAGE_VALUES } from '../support/storedFormats.js';

const BOUNDS = { south: 33, west: 124, north: 39, east: 132 };

test('an area search passes every filter to the API', async () => {
  const { services } = createTestDevice([
    createNotice({ id: 'LH:happy' }),
    createNotice({
      id: 'LH:permanent',
      housingType: 'OTHER_RENTAL',
      programName: '영구임대',
      depositMinKrw: 2_500_000,
    }),
    createMultiWindowNotice({ id: 'LH:sale', areaMinM2: 74, areaMaxM2: 84.9 }),
  ]);
  for (const [filters, expected] of [
    [{}, 'happy,permanent,sale'],
    [{ programs: ['PERMANENT'] }, 'permanent'],
    [{ tenures: ['SALE'] }, 'sale'],
    [{ sizes: ['UP_TO_85', 'OVER_85'] }, 'sale'],
    [{ tenures: ['RENTAL'], maxDepositKrw: 5_000_000 }, 'permanent'],
    [{ maxMonthlyRentKrw: 100_000, maxPriceKrw: 400_000_000 }, ''],
    [{ query: '영통구 영구임대' }, 'permanent'],
  ]) {
    const sourceIds = [];
    const onPage = (notices) => sourceIds.push(...notices.map(({ sourceId }) => sourceId));
    await services.api.notices.listInBounds({ bounds: BOUNDS, filters: { ...DEFAULT_FILTERS, ...filters }, onPage });
    assert.equal(sourceIds.join(), expected, JSON.stringify(filters));
  }
});

test('the API rejects a malformed budget, size or programme, and names the parameter', async () => {
  const { services } = createTestDevice([]);
  for (const [name, value] of Object.entries({
    maxDepositKrw: '0',
    maxPriceKrw: '3억',
    sizes: '59',
    programs: 'HAPPY',
  })) {
    await assert.rejects(
      services.httpClient.get('/notices', { params: { [name]: value } }),
      ({ response }) => response.status === 400 && response.data.message.includes(name),
    );
  }
});

test('filters of version 1 open whole, and need no setup', async () => {
  const { services, storage } = createTestDevice([]);
  const text = V1_STORAGE_VALUES['munpae:filters'];
  storage.values.set('munpae:filters', text);
  const { filters, isSetupDismissed, loadError } = (await launchApp(services)).filters;
  assert.deepEqual(filters, { ...DEFAULT_FILTERS, ...JSON.parse(text).data.filters });
  assert.deepEqual({ isSetupDismissed, loadError }, { isSetupDismissed: true, loadError: null });
});

test('every filter but "New" survives a restart', async () => {
  const { services } = createTestDevice([]);
  const app = await launchApp(services);
  const keptFilters = { programs: ['PURCHASED'], sizes: ['UP_TO_30'], maxDepositKrw: 1e7, isEligibleOnly: true };
  app.filters.updateFilters({ ...keptFilters, isNewOnly: true });
  await app.flushAll();
  assert.equal(app.filters.filters.isNewOnly, true);
  assert.deepEqual((await launchApp(services)).filters.filters, { ...DEFAULT_FILTERS, ...keptFilters });
});
