import { createNotice } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';

const notice = createNotice();

test.use({ locale: 'en-US', permissions: ['notifications'] });

const getChip = (page, offset) => page.getByRole('checkbox', { name: offset });

/** Opens the notice, and returns the list to which the titles of the page's notifications are appended. */
async function openNotice({ page, backend }, displayedNotice = notice) {
  const titles = [];
  await page.exposeFunction('recordNotification', (title) => titles.push(title));
  await page.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.lastNotification = this;
        window.recordNotification(title);
      }
    };
  });
  await backend.publish([displayedNotice]);
  await page.goto(`/notices/${displayedNotice.id}`);
  return titles;
}

async function listServerReminders({ db }) {
  const rows = await db.selectFrom('reminders').selectAll().orderBy('fireAt').execute();
  return rows.map(({ state, fireAt }) => `${state} ${fireAt.toISOString()}`);
}

const expectScheduled = (backend, dates) =>
  expect.poll(() => listServerReminders(backend)).toEqual(dates.map((date) => `SCHEDULED ${date}T00:00:00.000Z`));

test('acceptance 7: D-7 and D-1 are scheduled at 09:00, and the notification opens the notice', async ({
  page,
  backend,
}) => {
  const titles = await openNotice({ page, backend });
  await getChip(page, 'D-7').click();
  await getChip(page, 'D-1').click();
  await expectScheduled(backend, ['2027-01-10', '2027-01-16']);
  await expect(page.getByText('Reminds you on Sun, Jan 10 and Sat, Jan 16 at 09:00')).toBeVisible();
  await expect(page.getByText('only while this page is open')).toBeVisible();

  await page.goto('/bookmarks');
  await expect(page.getByText('Reminders: D-7, D-1')).toBeVisible();
  await backend.setTime(Date.parse('2027-01-10T09:00:00+09:00'));
  await expect.poll(() => titles).toEqual([`D-7 · ${notice.title}`]);
  await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
  await expect(getChip(page, 'D-7')).toContainText('Sent');
});

test('acceptance 8: two days before the deadline, D-3 and D-7 are too late', async ({ page, backend }) => {
  await openNotice({ page, backend }, createNotice({ applyEnd: '2027-01-09' }));
  for (const offset of ['D-7 Too late', 'D-3 Too late']) await expect(getChip(page, offset)).toBeDisabled();
  await expect(getChip(page, 'D-1')).toBeEnabled();
});

test.describe('without permission', () => {
  // Granting another permission denies this one.
  test.use({ permissions: ['geolocation'] });

  test('acceptance 9: a chip shows the Settings hint and stores nothing', async ({ page, backend }) => {
    await openNotice({ page, backend });
    await getChip(page, 'D-3').click();
    await page.getByRole('button', { name: 'Notifications are off. Open Settings' }).click();
    await expect(page.getByText('Open the site settings')).toBeVisible();
    await page.reload();
    await expect(getChip(page, 'D-3')).not.toBeChecked();
    expect(await backend.db.selectFrom('devices').selectAll().execute()).toEqual([]);
  });
});

for (const hasFakePush of [false, true]) {
  test.describe(hasFakePush ? 'with a push token' : 'without a push token', () => {
    test.use({ hasFakePush });

    test('acceptance 12: a new deadline moves the reminders and is announced once', async ({ page, backend }) => {
      const titles = await openNotice({ page, backend });
      await getChip(page, 'D-7').click();
      await getChip(page, 'D-1').click();
      await expectScheduled(backend, ['2027-01-10', '2027-01-16']);

      await backend.publish([{ ...notice, applyEnd: '2027-01-20' }]);
      await backend.deliverNotifications();
      // A push starts the sync by itself.
      if (!hasFakePush) await page.reload();
      await expect(page.getByText('Reminds you on Wed, Jan 13 and Tue, Jan 19 at 09:00')).toBeVisible();
      await expect.poll(() => titles).toEqual(['Deadline changed']);

      // The upload of another chip follows the launch's sync, which would have repeated the notification.
      await page.reload();
      await getChip(page, 'D-3').click();
      await expectScheduled(backend, ['2027-01-13', '2027-01-17', '2027-01-19']);
      expect(titles).toEqual(['Deadline changed']);
      expect(backend.pushGateway?.sentMessages.length).toBe(hasFakePush ? 1 : undefined);
    });
  });
}

test('a page that was closed presents its missed reminders as one, with the true days left', async ({
  page,
  backend,
}) => {
  const titles = await openNotice({ page, backend });
  await getChip(page, 'D-7').click();
  await getChip(page, 'D-3').click();
  await expectScheduled(backend, ['2027-01-10', '2027-01-14']);
  await page.goto('about:blank');
  await backend.setTime(Date.parse('2027-01-15T12:00:00+09:00'));
  await page.goto(`/notices/${notice.id}`);
  await expect(getChip(page, 'D-3')).toContainText('Sent');
  expect(titles).toEqual([`D-2 · ${notice.title}`]);
});

test('an offline change is queued behind a banner until the connection returns', async ({ page, backend, context }) => {
  await openNotice({ page, backend });
  await expect(getChip(page, 'D-3')).toBeVisible();
  await context.setOffline(true);
  await getChip(page, 'D-3').click();
  await page.getByRole('button', { name: 'Back' }).click();
  const banner = page.getByText('1 reminder change will sync when connected');
  await expect(banner).toBeVisible();
  await context.setOffline(false);
  await backend.advanceTime(180_000);
  await expectScheduled(backend, ['2027-01-14']);
  await expect(banner).toBeHidden();
});

test('a browser whose Notification constructor throws says so', async ({ page, backend }) => {
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'default';
      constructor() {
        throw new TypeError('Illegal constructor');
      }
    };
  });
  await openNotice({ page, backend });
  await getChip(page, 'D-3').click();
  await expect(page.getByText('This browser cannot show notifications')).toBeVisible();
  await expect(getChip(page, 'D-3')).not.toBeChecked();
});
