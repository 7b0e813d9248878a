import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { PROJECT_ID } from '@/dev/endpoints';
import { TEST_PASSWORD } from '@/dev/logins';

import {
  DEV_EXPORT,
  getExportDirectory,
  getExportUrl,
  PRODUCTION_EXPORT,
} from '../browser/webExports';
import { expect, getButton, test } from './support/fixtures';

const DEV_MARKERS = [
  TEST_PASSWORD,
  PROJECT_ID,
  '@example.test',
  'Ad placeholder',
  'oobCodes',
  '127.0.0.1:5055',
  'port:9099',
];

function findDevMarkers(webExport) {
  const directory = getExportDirectory(webExport);
  const scripts = readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(path.join(directory, file), 'utf8'));
  return DEV_MARKERS.filter((marker) => scripts.some((script) => script.includes(marker)));
}

test('the production export holds nothing from dev/', () => {
  expect(findDevMarkers(DEV_EXPORT)).toEqual(DEV_MARKERS);
  expect(findDevMarkers(PRODUCTION_EXPORT)).toEqual([]);
});

test('the production export boots to the sign-in form within 600 kB', async ({ openApp }) => {
  const page = await openApp(null, { baseURL: getExportUrl(PRODUCTION_EXPORT) });
  await expect(getButton(page, 'Sign in')).toBeEnabled();
  await page.waitForLoadState('networkidle');

  const fetchedPaths = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname),
  );
  const sizes = [...new Set(fetchedPaths)].map(
    (file) => gzipSync(readFileSync(getExportDirectory(PRODUCTION_EXPORT) + file)).length,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(600_000);
});
