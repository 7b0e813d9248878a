import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';

import { TEST_PASSWORD } from '@/dev/logins';
import type { Language } from '@/domain/shared/language';
import { en, type Messages } from '@/locales/en';
import { ja } from '@/locales/ja';

import { DEV_EXPORT, getExportUrl } from './webExports';

export const MESSAGES: Record<Language, Messages> = { en, ja };

/** A phone-sized page with its own storage and without the dev overlay. */
export async function createDevice(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: getExportUrl(DEV_EXPORT),
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    ...options,
  });
  await context.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.insertRule('[data-testid="dev-tab"] { display: none !important }');
    document.adoptedStyleSheets.push(styleSheet);
  });
  return context.newPage();
}

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getRadio(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

export function getGroup(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('group', { name, exact: true });
}

export function getHeading(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

// Screens beneath the current one stay in the page, so these two match visible elements only.
export function getField(scope: Scope, label: string | RegExp): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function submitCredentials(
  page: Page,
  email: string,
  password: string,
  { account }: Messages = en,
): Promise<void> {
  await getField(page, account.email).fill(email);
  await getField(page, account.password).fill(password);
  await getField(page, account.password).press('Enter');
}

/** Starts on the sign-in screen and ends on Home. */
export async function signIn(page: Page, email: string, messages: Messages = en): Promise<void> {
  await submitCredentials(page, email, TEST_PASSWORD, messages);
  await page.getByRole('tablist').waitFor();
}

/** Waits for a screen whose data has loaded. */
export async function waitForScreen(page: Page, { common }: Messages = en): Promise<void> {
  await page
    .getByRole('heading', { level: 1, includeHidden: true })
    .filter({ visible: true })
    .waitFor();
  await getText(page, common.loading).first().waitFor({ state: 'hidden' });
}
