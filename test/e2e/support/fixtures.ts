import { test as base, expect } from '@playwright/test';

import { createDevice, MESSAGES, signIn } from '../../browser/device';
import { recordResponses, waitForListeners } from '../../browser/responses';

/**
 * Under load the emulator can refuse the first poll of a new stream. The SDK then probes the
 * network with an image, which this browser cannot resolve, and opens another stream.
 */
const STREAM_RESTART_URL = /\/Listen\/channel\?.*&RID=rpc&.*&AID=0&|\/cleardot\.gif/;

export const test = base.extend({
  /** Set by tests that cause refused or failed requests, which the browser logs as errors. */
  expectsNetworkErrors: [false, { option: true }],

  /** Opens the app in its own browser context, signed in as `account` if one is given. */
  openApp: async ({ browser, expectsNetworkErrors }, provide) => {
    const pages = [];
    const errors = [];

    await provide(async (account, { path, language = 'en', ...contextOptions } = {}) => {
      const page = await createDevice(browser, { locale: language, ...contextOptions });
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack || error.message));
      page.on('console', (message) => {
        const isExpected =
          message.text().startsWith('Failed to load resource') &&
          (expectsNetworkErrors || STREAM_RESTART_URL.test(message.location().url));
        if (message.type() === 'error' && !isExpected)
          errors.push(`${message.text()} at ${message.location().url}`);
      });
      await recordResponses(page);
      await page.goto('/');
      if (account) await signIn(page, account.email, MESSAGES[language]);
      if (path) await page.goto(path);
      if (account) await waitForListeners(page);
      return page;
    });

    const errorsBeforeClose = [...errors];
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errorsBeforeClose).toEqual([]);
  },
});

export { expect };
export * from '../../browser/device';
