import { DAY_MS, toKoreaDate } from '@munpae/domain';
import { createNotice, NOW } from '../../support/notices.js';
import { expect, test } from './fixtures.js';

const readDates = async (page, backend) =>
  [await page.evaluate(() => Date.now()), backend.clock.now()].map(toKoreaDate);

test('page and server share a clock that survives a reload', async ({ page, backend }) => {
  await page.goto('/');
  expect(await readDates(page, backend)).toEqual(['2027-01-07', '2027-01-07']);

  await backend.advanceTime(40 * DAY_MS);
  await page.reload();
  expect(await readDates(page, backend)).toEqual(['2027-02-16', '2027-02-16']);

  await backend.setTime(NOW - DAY_MS);
  expect(await readDates(page, backend)).toEqual(['2027-01-06', '2027-01-06']);
});

test.describe('with the fake gateway', () => {
  test.use({ hasFakePush: true });

  test('the dev entry point reaches the API that serves it', async ({ page, backend }) => {
    const notice = createNotice();
    await backend.publish([notice]);
    await page.goto('/browse');
    await expect(page.getByText(notice.title)).toBeVisible();
  });
});
