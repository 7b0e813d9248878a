import { createAccount } from '@/dev/seed/accounts';

import { listRoutePatterns, seedRoutes } from '../browser/routes';
import { expect, getButton, getHeading, test, waitForScreen } from './support/fixtures';

const TAB_ROOTS = ['/rules', '/quiz', '/situations', '/settings', '/'];
/** A linked user is sent from here to Home. */
const SOLO_ROUTE = '/link';

const getTabRoot = (pattern) => TAB_ROOTS.find((root) => pattern.startsWith(root));

async function expectScreenAt(page, path) {
  await waitForScreen(page);
  await expect(page).toHaveURL(({ pathname }) => pathname === path);
}

/** Opens `path` directly, reloads it and, unless it is `backPath` itself, goes back. */
async function expectNavigable(page, path, backPath) {
  await test.step(path, async () => {
    await page.goto(path);
    await expectScreenAt(page, path);
    await page.reload();
    await expectScreenAt(page, path);
    if (path === backPath) return;
    await getButton(page, 'Back').click();
    await expectScreenAt(page, backPath);
  });
}

test.describe('a direct link, reload and Back work', () => {
  test('on every route in the tabs', async ({ openApp }) => {
    test.slow();
    const { user, getPath } = await seedRoutes();
    const page = await openApp(user);
    const patterns = listRoutePatterns('app/(tabs)').filter((pattern) => pattern !== SOLO_ROUTE);
    for (const pattern of patterns) {
      const backPath = pattern === '/personality/test' ? '/personality' : getTabRoot(pattern);
      await expectNavigable(page, getPath(pattern), backPath);
    }
  });

  test('on Partner link', async ({ openApp }) => {
    await expectNavigable(await openApp(await createAccount()), SOLO_ROUTE, '/');
  });

  test('on every route that needs no account', async ({ openApp }) => {
    const page = await openApp();
    for (const path of [...listRoutePatterns('app/(auth)'), '/help', '/legal/privacy'])
      await expectNavigable(page, path, '/sign-in');
  });
});

test('an unknown route has a screen that leads to Home', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await page.goto('/unknown');
  await getHeading(page, "There's nothing here").waitFor();
  await getButton(page, 'Go to Home').click();
  await expect(getButton(page, /^Link with your partner/)).toBeVisible();
});
