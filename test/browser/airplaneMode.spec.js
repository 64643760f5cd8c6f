import { createNotice, TODAY } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { waitUntilCached } from './support/noticeCache.js';

const NOTICE = createNotice({ applyEnd: TODAY });

test.use({ serviceWorkers: 'allow' });

test('after one sync, the app and its links open with no connection at all', async ({ page, context, backend }) => {
  await backend.publish([NOTICE]);
  await page.goto('/');
  await expect(page.getByText(NOTICE.title)).toBeVisible();
  await waitUntilCached(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.close();
  await context.setOffline(true);
  await backend.closeServer();

  const newPage = await context.newPage();
  await newPage.goto('/');
  await expect(newPage.getByText(/^Offline — showing data from 10:0\d$/)).toBeVisible();
  await expect(newPage.getByText(NOTICE.title)).toBeVisible();
  await newPage.goto(`/notices/${NOTICE.id}`);
  await expect(newPage.getByTestId('timeline')).toBeVisible();
  await newPage.goto('/map');
  await expect(newPage.getByText('Map needs a connection')).toBeVisible();
  await expect(newPage.getByText(NOTICE.title)).toBeVisible();
});

test('an update whose bundle fails to download leaves the stored version usable', async ({
  page,
  context,
  backend,
}) => {
  await backend.publish([NOTICE]);
  await page.goto('/');
  await waitUntilCached(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const [serviceWorker] = context.serviceWorkers();
  const update = serviceWorker.evaluate(() => {
    const html = '<script src="/_expo/static/js/web/missing.js"></script>';
    return self.storePage(new Response(html, { headers: { 'content-type': 'text/html' } }));
  });
  await expect(update).rejects.toThrow(/addAll/);

  await context.setOffline(true);
  await backend.closeServer();
  await page.goto('/');
  await expect(page.getByText(NOTICE.title)).toBeVisible();
});
