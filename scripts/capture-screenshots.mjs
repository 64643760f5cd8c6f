// Writes docs/images/screens-{ko,en}.png: the production web build over the sample notices, on a fixed date.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { startSampleSources } from '../dev/server/sampleSources.js';
import { runIngestion } from '../server/src/ingestion/runIngestion.js';
import { createLogger } from '../server/src/logger.js';
import { getTranslator } from '../src/i18n/index.js';
import { startBackend } from '../test/browser/support/backend.js';
import { getButton, getCards, getChip, openTab } from '../test/browser/support/screens.js';
import { NOW } from '../test/support/notices.js';
import { getLaunchOptions } from './chromium.mjs';
import { exportWebApp, ROOT_DIRECTORY } from './expo.mjs';

const VIEWPORT = { width: 390, height: 844 };
const ANIMATION_DURATION_MS = 1200;

async function ingestSamples({ db, pool, clock }) {
  const { ingestionConfig, close } = await startSampleSources({ pool, clock });
  await runIngestion({
    db,
    pool,
    clock,
    logger: createLogger({ level: 'silent' }),
    config: { ingestion: ingestionConfig },
  });
  await close();
}

async function captureScreens(page, t) {
  const images = [];
  async function captureScreen(readyLocator) {
    await readyLocator.first().waitFor();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    images.push(await page.screenshot());
  }

  await page.goto('/');
  await captureScreen(page.getByTestId('event-row'));
  await openTab(page, t('tabs.Browse'));
  await getCards(page).first().getByRole('checkbox').click();
  await captureScreen(getCards(page));

  await getButton(page, t('filters.title')).click();
  for (const key of ['housingType.PUBLIC_SALE', 'status.UPCOMING']) await getChip(page, t(key)).click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await getCards(page)
    .filter({ hasText: t('schedule.datesDiffer') })
    .filter({ hasText: /D-1\d/ })
    .first()
    .click();
  await getChip(page, /^D-1/).click();
  await page.getByRole('radio', { name: /특별공급/ }).click();
  await getChip(page, /^D-3/).click();
  await captureScreen(page.getByTestId('timeline'));

  await getButton(page, t('common.back')).click();
  await getButton(page, new RegExp(`^${t('filters.title')}`)).click();
  await getButton(page, t('common.reset')).click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await openTab(page, t('tabs.Map'));
  await captureScreen(page.locator('.leaflet-marker-icon').getByRole('button'));
  await openTab(page, t('tabs.Bookmarks'));
  await captureScreen(getCards(page));
  return images;
}

async function saveSideBySide(page, images, path) {
  const tags = images.map(
    (image) => `<img style="border-radius:22px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display:inline-flex;gap:20px;padding:20px;background:#CBD5E4">${tags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
}

const webRoot = await mkdtemp(join(tmpdir(), 'munpae-screenshots-'));
await exportWebApp({ outputDirectory: webRoot });
const backend = await startBackend({ webRoot, startTime: NOW });
const browser = await chromium.launch(getLaunchOptions());
try {
  await ingestSamples(backend);
  for (const locale of ['ko', 'en']) {
    const page = await browser.newPage({
      baseURL: backend.origin,
      locale,
      viewport: VIEWPORT,
      permissions: ['notifications'],
    });
    await page.clock.setSystemTime(NOW);
    const path = join(ROOT_DIRECTORY, `docs/images/screens-${locale}.png`);
    const images = await captureScreens(page, getTranslator(locale));
    await saveSideBySide(await browser.newPage(), images, path);
    console.log(`Wrote ${path}`);
  }
} finally {
  await Promise.all([browser.close(), backend.stop(), rm(webRoot, { recursive: true })]);
}
