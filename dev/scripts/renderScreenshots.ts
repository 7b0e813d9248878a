import { LANGUAGES, type Language } from '@/domain/shared/language';
import { getLaunchOptions } from '@/test/browser/chromium';
import { createDevice, MESSAGES, signIn, waitForScreen } from '@/test/browser/device';
import { buildExport, DEV_EXPORT, startExportServer } from '@/test/browser/webExports';
import { reportFailure } from '@/test/emulator/commands';
import { runWithBackend } from '@/test/emulator/launcher';
import { chromium, type Browser } from '@playwright/test';

import { createCouple, fetchCouple } from '../seed/couples';
import { seedHistory } from '../seed/sampleData';

const FORMATS = [
  {
    directory: 'dist/screenshots/app-store',
    viewport: { width: 440, height: 956 },
    deviceScaleFactor: 3,
  },
  {
    directory: 'dist/screenshots/google-play',
    viewport: { width: 432, height: 768 },
    deviceScaleFactor: 2.5,
  },
  { directory: 'docs/screenshots', viewport: { width: 390, height: 844 }, deviceScaleFactor: 1 },
];

const NAMES: Record<Language, [inviter: string, invitee: string]> = {
  en: ['Hana', 'Ken'],
  ja: ['花', '健太'],
};

interface Scenario {
  language: Language;
  email: string;
  /** Keyed by the screenshot's name. */
  paths: Record<string, string>;
}

async function seedScenario(language: Language): Promise<Scenario> {
  const [inviterName, inviteeName] = NAMES[language];
  const couple = await createCouple({ displayName: inviterName }, { displayName: inviteeName });
  await seedHistory(couple, language);
  const { pendingProposal } = await fetchCouple(couple.coupleId);
  const paths = {
    home: '/',
    questions: '/rules/questionnaires/future',
    review: `/rules/proposals/${pendingProposal?.id}`,
    quiz: '/quiz',
    personality: '/personality',
    situations: '/situations',
  };
  return { language, email: couple.invitee.email, paths };
}

async function captureScreens(
  browser: Browser,
  { directory, ...deviceOptions }: (typeof FORMATS)[number],
  { language, email, paths }: Scenario,
): Promise<void> {
  const page = await createDevice(browser, { ...deviceOptions, locale: language });
  await page.goto('/');
  await signIn(page, email, MESSAGES[language]);
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path);
    await page.addStyleTag({ content: '[data-testid="ad-banner"] { display: none }' });
    await waitForScreen(page, MESSAGES[language]);
    // Buttons are disabled until the backend is connected, and icons blank until their font loads.
    await page.locator('[aria-disabled="true"]').first().waitFor({ state: 'detached' });
    await page
      .getByRole('tab')
      .first()
      .getByText(/[\uE000-\uF8FF]/)
      .waitFor();
    await page.screenshot({ path: `${directory}/${language}-${name}.png` });
  }
  await page.context().close();
}

async function renderScreenshots(signal: AbortSignal): Promise<void> {
  await buildExport(DEV_EXPORT);
  signal.addEventListener('abort', await startExportServer(DEV_EXPORT));
  const scenarios = await Promise.all(LANGUAGES.map(seedScenario));

  const browser = await chromium.launch(getLaunchOptions());
  signal.addEventListener('abort', () => browser.close());
  for (const format of FORMATS) {
    for (const scenario of scenarios) await captureScreens(browser, format, scenario);
  }
}

runWithBackend(renderScreenshots).catch(reportFailure);
