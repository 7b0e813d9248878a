import { CONTENT_MAX_WIDTH } from '@/constants/layout';
import { TEST_PASSWORD } from '@/dev/logins';
import { createAccount, createUniqueEmail, openLatestMail } from '@/dev/seed/accounts';
import { createCouple, sendInvite } from '@/dev/seed/couples';

import { fetchCollection } from '../emulator/inspection';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getRadio,
  getText,
  openTab,
  submitCredentials,
  test,
} from './support/fixtures';
import { invitePartner, pressButtons, signUp, signUpUnverified } from './support/steps';

test('acceptance 1: an invite sent before sign-up links both partners', async ({ openApp }) => {
  const [hana, ken] = await Promise.all([openApp(), openApp()]);
  const kensEmail = createUniqueEmail();
  await signUp(hana, createUniqueEmail(), 'Hana');
  await pressButtons(hana, /^Link with your partner/);
  await invitePartner(hana, ` ${kensEmail.toUpperCase()} `);
  await expect(getHeading(hana, 'Invite sent')).toBeVisible();

  await signUp(ken, kensEmail, 'Ken');
  await pressButtons(ken, /Hana invited you/, 'Accept');

  await expect(getText(ken, 'Ken & Hana')).toBeVisible();
  await expect(getText(hana, 'Hana & Ken')).toBeVisible();
});

test.describe('refusals', () => {
  test.use({ expectsNetworkErrors: true });

  test('acceptance 2: a self-invite shows an error and creates no invite', async ({ openApp }) => {
    const page = await openApp();
    const email = createUniqueEmail();
    await signUp(page, email, 'Hana');
    await pressButtons(page, /^Link with your partner/);
    await invitePartner(page, email);

    await expect(page.getByRole('alert')).toContainText("That's your own address");
    expect(
      (await fetchCollection('invites')).filter(({ fromEmail }) => fromEmail === email),
    ).toEqual([]);
  });

  test('a wrong password and an unknown address get the same message', async ({ openApp }) => {
    for (const email of [(await createAccount()).email, createUniqueEmail()]) {
      const page = await openApp();
      await submitCredentials(page, email, 'wrong-password');
      await expect(page.getByRole('alert')).toContainText(
        'The e-mail address or password is incorrect.',
      );
    }
  });

  test('a password reset does not reveal an unknown address', async ({ openApp }) => {
    const page = await openApp(null, { path: '/reset-password' });
    await getField(page, 'E-mail address').fill(createUniqueEmail());
    await pressButtons(page, 'Send reset link');
    await expect(page.getByRole('alert')).toContainText('a link is on its way');
  });
});

test('a short password gets an inline message and keeps what was typed', async ({ openApp }) => {
  const page = await openApp(null, { path: '/sign-up' });
  await submitCredentials(page, 'hana@example.test', '1234567');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await expect(getField(page, 'Password')).toHaveValue('1234567');
});

test('a reset link sets a new password', async ({ openApp }) => {
  const { email } = await createAccount();
  const page = await openApp();
  await pressButtons(page, 'Forgot your password?');
  await getButton(page, 'Send reset link').waitFor();
  await getField(page, 'E-mail address').fill(email);
  await pressButtons(page, 'Send reset link');
  await page.getByRole('alert').waitFor();
  await openLatestMail(email, 'a-new-password');

  await pressButtons(page, 'Back');
  await submitCredentials(page, email, 'a-new-password');
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a corrected address receives the invite that was waiting for it', async ({ openApp }) => {
  const correctEmail = createUniqueEmail();
  await sendInvite(await createAccount({ displayName: 'Hana' }), correctEmail);
  const page = await openApp();
  await signUpUnverified(page, createUniqueEmail(), 'Ken');

  await pressButtons(page, 'Correct my address');
  await getField(page, 'New e-mail address').fill(correctEmail);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await pressButtons(page, 'Send confirmation link');
  await page.getByRole('alert').waitFor();
  await openLatestMail(correctEmail);

  await pressButtons(page, 'Back');
  await expect(getButton(page, /Hana invited you/)).toBeVisible();
});

test('a block can be undone in Settings', async ({ openApp }) => {
  const user = await createAccount();
  await sendInvite(await createAccount({ displayName: 'Stranger' }), user.email);
  const page = await openApp(user, { path: '/link' });
  await pressButtons(page, 'Decline');
  await page.getByRole('checkbox', { name: 'Block this person' }).click();
  await pressButtons(page, 'Decline invite');

  await openTab(page, 'Settings');
  await pressButtons(page, 'Blocked people', 'Unblock');
  await expect(getHeading(page, "You haven't blocked anyone")).toBeVisible();
});

test("a new display name reaches the partner's Home", async ({ openApp }) => {
  const { inviter, invitee } = await createCouple();
  const [hana, ken] = await Promise.all([
    openApp(inviter, { path: '/settings/profile' }),
    openApp(invitee),
  ]);
  await getField(hana, 'Display name').fill('{{name}} <b>');
  await pressButtons(hana, 'Save profile');
  await expect(getText(ken, 'Ken & {{name}} <b>')).toBeVisible();
});

test('the chosen language survives a relaunch', async ({ openApp }) => {
  const page = await openApp(await createAccount(), { path: '/settings' });
  await getRadio(page, '日本語').click();
  await page.reload();
  await expect(getHeading(page, '設定')).toBeVisible();
});

test('rules and the quiz are locked for a solo user, with a way to link', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  for (const tab of ['Rules', 'Quiz']) {
    await openTab(page, tab);
    await pressButtons(page, 'Link with your partner');
    await expect(getHeading(page, 'Partner link')).toBeVisible();
  }
});

test('on a wide window, a toast stays in the centered column', async ({ openApp }) => {
  const viewport = { width: 1280, height: 800 };
  const page = await openApp(await createAccount(), { path: '/settings/profile', viewport });
  await pressButtons(page, 'Save profile');
  const { x } = await getText(page, 'Profile saved').boundingBox();
  expect(x).toBeGreaterThan((viewport.width - CONTENT_MAX_WIDTH) / 2);
});
