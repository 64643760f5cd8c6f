// Renders assets/images/*.png from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from './chromium.mjs';

const ASSETS_URL = new URL('../assets/', import.meta.url);

const IMAGES = [
  { name: 'icon', size: 1024, scale: 1.05, hasBackground: true },
  // Launchers keep only the central circle, 66 of 108 dp in diameter.
  { name: 'adaptive-icon', size: 1024, scale: 0.7 },
  // Android draws only the alpha channel of a notification icon.
  { name: 'notification-icon', size: 96, scale: 1.34, css: 'filter: brightness(0) invert(1)' },
  { name: 'favicon', size: 96, scale: 1.25, hasBackground: true, css: 'border-radius: 20%' },
  { name: 'splash', size: 1024, scale: 1.15 },
];

const svg = await readFile(new URL('logo.svg', ASSETS_URL), 'utf8');
const browser = await chromium.launch(getLaunchOptions());
for (const { name, size, scale, hasBackground, css = '' } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { margin: 0 }
    svg { display: block; ${css} }
    #background { visibility: ${hasBackground ? 'visible' : 'hidden'} }
    #mark { scale: ${scale}; transform-origin: center }
  </style>${svg}`);
  await page.screenshot({ path: fileURLToPath(new URL(`images/${name}.png`, ASSETS_URL)), omitBackground: true });
}
await browser.close();
