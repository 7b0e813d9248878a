import { randomUUID } from 'node:crypto';

import { createAccount } from '@/dev/seed/accounts';
import { createCouple } from '@/dev/seed/couples';

import { fetchStandInRequests } from '../emulator/inspection';
import {
  createDevice,
  expect,
  getButton,
  getHeading,
  getText,
  signIn,
  test,
} from './support/fixtures';

// These tests cause errors, so they use a device without the fixture's error check.
test.describe('crashes', { tag: '@faults' }, () => {
  let page;
  test.beforeEach(async ({ browser }) => {
    page = await createDevice(browser);
    await page.goto('/');
  });
  test.afterEach(() => page.context().close());

  test('a crash report reaches the DSN without the name and address that the error held', async () => {
    const { email, displayName } = await createAccount({ displayName: 'Hanako' });
    const errorName = `Error${randomUUID().slice(0, 8)}`;
    await signIn(page, email);
    await page.evaluate(
      ([name, message]) => {
        console.log(message);
        setTimeout(() => {
          throw Object.assign(new Error(`${message}\n    at ${message}`), { name });
        });
      },
      [errorName, `${displayName} ${email}`],
    );

    await expect.poll(() => fetchStandInRequests(errorName)).toHaveLength(1);
    const [{ body }] = await fetchStandInRequests(errorName);
    expect(body).not.toMatch(/Hanako|example\.test/);
  });

  test('a render error shows the recovery screen, from which Retry recovers', async () => {
    await signIn(page, (await createCouple()).inviter.email);
    await getText(page, 'Hana & Ken').waitFor();
    // Home calls getHours while it renders.
    await page.addInitScript(() => {
      const { getHours } = Date.prototype;
      window.repairDate = () => Object.assign(Date.prototype, { getHours });
      Object.assign(Date.prototype, { getHours: undefined });
    });
    await page.reload();
    await expect(getHeading(page, 'This screen stopped working')).toBeVisible();

    await page.evaluate(() => window.repairDate());
    await getButton(page, 'Retry').click();
    await expect(getText(page, 'Hana & Ken')).toBeVisible();
  });
});
