import { createNotice, TODAY } from '../support/notices.js';
import { expect, test } from './support/fixtures.js';

const NOTICE = createNotice({ applyEnd: TODAY });
const FONT_PATTERN = /\.(woff2|ttf)$/;
// Expo links every stylesheet from index.html, so Leaflet's is requested beside the entry bundle.
const MAP_PATTERN = /LeafletMap.*\.js$/;

test("the populated Calendar paints while fonts are pending, and does not request the map's code or outlines", async ({
  page,
  backend,
}) => {
  await backend.publish([NOTICE]);
  const pendingUrls = [];
  await page.route(
    ({ pathname }) => FONT_PATTERN.test(pathname) || MAP_PATTERN.test(pathname),
    (route) => pendingUrls.push(route.request().url()),
  );
  await page.goto('/', { waitUntil: 'commit' });

  await expect(page.getByText(NOTICE.title)).toBeInViewport();
  await expect.poll(() => pendingUrls).toContainEqual(expect.stringMatching(/Pretendard/));
  expect(pendingUrls).not.toContainEqual(expect.stringMatching(MAP_PATTERN));
  // With any other `display`, a browser hides text while its font loads.
  const textFonts = await page.evaluate(() =>
    [...document.fonts]
      .filter(({ family }) => family === 'Pretendard')
      .map(({ status, display }) => ({ status, display })),
  );
  expect(textFonts).toEqual(Array(3).fill({ status: 'loading', display: 'swap' }));
});
