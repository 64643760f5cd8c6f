import { createNotice } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getChip, getEventRows, setTextScale } from './support/screens.js';

const LAYOUTS = [
  { width: 360, height: 740, textScale: 1 },
  { width: 375, height: 667, textScale: 1 },
  { width: 390, height: 844, textScale: 2 },
];

for (const { width, height, textScale } of LAYOUTS) {
  test(`the first row and each state come into view at ${width} × ${height}, text scale ${textScale}`, async ({
    page,
    backend,
  }) => {
    await backend.publish([createNotice()]);
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await page.route('**/meta', (route) => route.fulfill({ status: 503 }));
    await page.goto('/');
    await expect(page.getByText('Could not load notices')).toBeInViewport({ ratio: 1 });

    await page.unroute('**/meta');
    await page.reload();
    await getButton(page, 'Wednesday, January 6, 1 opening').click();
    await expect(getEventRows(page)).toBeInViewport({ ratio: 1 });

    await page.reload();
    await getButton(page, /^Friday, January 8/).click();
    await expect(getButton(page, /^Next events/)).toBeInViewport({ ratio: 1 });

    await getChip(page, 'National rental').click();
    await expect(getButton(page, 'Reset')).toBeInViewport({ ratio: 1 });
  });
}

test('the dots grow with the text', async ({ page, backend }) => {
  await backend.publish([createNotice()]);
  const widths = [];
  for (const textScale of [1, 2]) {
    await setTextScale(page, textScale);
    await page.goto('/');
    const dot = page.getByTestId('month-grid').getByTestId('dot-OPEN').first();
    await dot.evaluate(() => document.fonts.ready);
    widths.push((await dot.boundingBox()).width);
  }
  expect(widths[1] / widths[0]).toBeGreaterThan(1.35);
});
