import type { Page } from '@playwright/test';

import type { AccountOptions } from '@/dev/seed/accounts';
import type { Messages } from '@/locales/en';

import { waitForScreen } from '../device';

export interface Tour {
  page: Page;
  messages: Messages;
  /** The signed-in user, and then their partner. */
  people: [AccountOptions, AccountOptions];
  onScreen: (name: string) => Promise<void>;
}

/** Reports the current screen, or the one at `path`, which also exercises its direct link. */
export async function visitScreen(
  { page, messages, onScreen }: Tour,
  name: string,
  path?: string,
): Promise<void> {
  if (path) await page.goto(path);
  await waitForScreen(page, messages);
  await onScreen(name);
}
