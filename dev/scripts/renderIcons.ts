import { readFileSync } from 'node:fs';

import { colors } from '@/constants/colors';
import { getLaunchOptions } from '@/test/browser/chromium';
import { reportFailure } from '@/test/emulator/commands';
import { chromium } from '@playwright/test';

/** `markPercent` is the mark's share of the image's width. */
const IMAGES = [
  { name: 'icon', size: 1024, markPercent: 80, background: colors.canvas },
  // Android's masks show only the central 61% for certain.
  { name: 'adaptive-icon', size: 1024, markPercent: 54 },
  { name: 'splash', size: 600, markPercent: 80 },
  { name: 'notification-icon', size: 96, markPercent: 100, color: 'white' },
  { name: 'favicon', size: 48, markPercent: 96, background: colors.canvas },
  { name: 'mark', size: 216, markPercent: 100 },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const {
    name,
    size,
    markPercent,
    background = 'transparent',
    color = colors.thread,
  } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${markPercent}vw; color: ${color} }
    </style>${svg}`);
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

renderIcons().catch(reportFailure);
