import { chromium } from 'playwright-core';

import { emblemShapes } from '@/constants/emblem';
import { palette } from '@/constants/tokens';

import { getChromium } from './web/chromium';

/** `fill` is the emblem's share of the width. Android may crop the last two to a circle of 61% of it. */
const PICTURES = [
  { name: 'icon', pixels: 1024, fill: 0.66, ground: palette.page },
  { name: 'favicon', pixels: 64, fill: 0.84, ground: palette.page },
  { name: 'adaptive-icon', pixels: 1024, fill: 0.48, ground: 'transparent' },
  { name: 'splash', pixels: 1024, fill: 0.6, ground: 'transparent' },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromium() });
  for (const { name, pixels, fill, ground } of PICTURES) {
    const span = 100 / fill;
    const viewBox = [50 - span / 2, 50 - span / 2, span, span].join(' ');
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(
      `<body style="margin:0;background:${ground}"><svg display="block" viewBox="${viewBox}">${emblemShapes(palette.accent, palette.text)}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: ground === 'transparent' });
  }
  await browser.close();
}

void drawIcons();
