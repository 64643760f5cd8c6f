import { DAY_MS, HOUR_MS } from '@munpae/domain';
import { createNotice, NOW } from '../support/notices.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { waitUntilCached } from './support/noticeCache.js';

test.beforeEach(({ backend }) => backend.publish([createNotice()]));

test('a failing source is named in the banner and explained, in Korea time', async ({ page, backend }) => {
  await backend.setSourceStatuses({ LH: { updatedAt: NOW - 2 * DAY_MS, error: 'UNAVAILABLE: HTTP 503' } });
  await page.goto('/settings');
  await expect(page.getByRole('status')).toContainText('Data may be out of date: LH Cheongyak Plus');
  const sources = page.getByRole('group', { name: 'Data sources' });
  await expect(sources).toContainText('Last updated Tue, Jan 5 10:00');
  await expect(sources).toContainText('The agency’s site is not responding');
  await expect(sources).toContainText('Private apartments, most private rentals');
  await expect(sources.getByText('Up to date')).toHaveCount(4);
  await expectNoAxeViolations(page);
});

test('the stale-data warning appears 24 hours after the last ingestion', async ({ page, backend }) => {
  const warning = page.getByRole('status').getByText('Data may be out of date', { exact: true });
  await page.goto('/settings');
  await backend.setTime(NOW + 23 * HOUR_MS);
  await expect(page.getByText(/^Last updated Thu, Jan 7/)).toHaveCount(5);
  await expect(warning).toBeHidden();
  await backend.setTime(NOW + 25 * HOUR_MS);
  await expect(warning).toBeVisible();
});

test('the language choice applies at once and after a reload', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: '한국어' }).press('Space');
  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: '한국어' })).toBeChecked();
  await page.getByRole('radio', { name: '기기 설정' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('clearing all bookmarks asks first', async ({ page }) => {
  await page.goto('/browse');
  await page.getByLabel(/bookmark.*행복주택/i).click();
  await page.goto('/settings');
  const clearButton = page.getByRole('button', { name: 'Clear all bookmarks' });
  await clearButton.click();
  await expect(page.getByRole('dialog')).toContainText('This removes 1 bookmark and its deadline reminders');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Cancel' }).click();

  await clearButton.click();
  await page.getByRole('button', { name: 'Clear all', exact: true }).click();
  await page.goto('/bookmarks');
  await expect(page.getByText(/No saved notices yet/)).toBeVisible();
});

test('the location row shows the permission and how to change it', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await page.goto('/settings');
  await expect(page.getByText('Allowed', { exact: true })).toBeVisible();
  await expect(page.getByText(/beside the address bar/)).toBeVisible();
});

test('licences credit the data and open each text', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Licences' }).click();
  await expect(page.getByRole('group', { name: 'Data credits' })).toContainText('data.go.kr');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Pretendard' }).click();
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
  await expectNoAxeViolations(page);
});

test('diagnostics hold the version, the last sync and recent errors, and no install id', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/settings');
  await expect(page.getByText('Up to date').first()).toBeVisible();
  await waitUntilCached(page);
  await page.route('**/meta', (route) => route.fulfill({ status: 503 }));
  const [request] = await Promise.all([page.waitForRequest('**/meta'), page.reload()]);
  await expect(page.getByRole('status').getByText(/^Server problem — showing data from 10:0\d$/)).toBeVisible();

  await page.getByRole('button', { name: 'Copy diagnostics' }).click();
  await expect(page.getByText('Diagnostics copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toMatch(/^Munpae \d+\.\d+\.\d+ \(web\)\nLast sync: 2027-01-07T01:0.*The sync failed.*status code 503/s);
  expect(text).not.toContain(request.headers()['x-install-id']);
});
