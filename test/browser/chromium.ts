import type { LaunchOptions } from '@playwright/test';

import { requireCommand } from '../emulator/preflight';

/** The system's Chromium, which can resolve loopback names only. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      requireCommand('chromium', 'Install Chromium or set CHROMIUM_PATH.'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
