import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { TEST_PASSWORD } from '@/dev/logins';
import { callAuthApi, createAccount } from '@/dev/seed/accounts';
import { callAs } from '@/dev/seed/callAs';
import { createCouple, linkAccounts, sendInvite, unlinkCouple } from '@/dev/seed/couples';
import { startRound } from '@/dev/seed/quiz';
import { agreeOnVersion } from '@/dev/seed/rules';
import { seedHistory } from '@/dev/seed/sampleData';

import { scanDatabase } from '../emulator/inspection';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getText,
  openTab,
  signIn,
  submitCredentials,
  test,
} from './support/fixtures';
import { breakBackend } from '../browser/network';
import { addCustomRule, confirmDeletion, pressButtons, readDeviceStorage } from './support/steps';

test.describe('leaving', { tag: '@faults' }, () => {
  test("unlink reaches the partner's open editor, which keeps its text", async ({ openApp }) => {
    const couple = await createCouple();
    await agreeOnVersion(couple);
    const [hana, ken] = await Promise.all([
      openApp(couple.inviter, { path: '/settings' }),
      openApp(couple.invitee, { path: '/rules/edit' }),
    ]);
    await addCustomRule(ken, 'Sundays', 'Half a sentence');

    await pressButtons(hana, 'Unlink partner', 'Unlink');

    await expect(ken.getByRole('alert')).toContainText('no longer linked');
    await expect(getField(ken, 'Rule')).toHaveValue('Half a sentence');
  });

  test("unlink reaches the partner's open quiz, which keeps its text", async ({ openApp }) => {
    const couple = await createCouple();
    await startRound(couple);
    const page = await openApp(couple.invitee, { path: '/quiz/write' });
    await getField(page, 'Choice 1').first().fill('Kyoto');
    await expect(getButton(page, 'Submit')).toBeEnabled();

    await unlinkCouple(couple);

    await expect(page.getByRole('alert')).toContainText('no longer linked');
    await expect(getField(page, 'Choice 1').first()).toHaveValue('Kyoto');
  });

  test('after unlink the history stays readable, and a third person sees nothing of it', async ({
    openApp,
  }) => {
    const couple = await createCouple();
    await agreeOnVersion(couple);
    const hana = await openApp(couple.inviter, { path: '/rules/edit' });
    await addCustomRule(hana, 'For Ken', 'An unsent draft');
    await pressButtons(hana, 'Back');
    await unlinkCouple(couple);
    const thirdPerson = await createAccount();
    await linkAccounts(couple.inviter, thirdPerson);

    await expect(getHeading(hana, 'No rules yet')).toBeVisible();
    await expect(getButton(hana, /^Continue your draft/)).toBeHidden();
    await openTab(hana, 'Settings');
    await pressButtons(hana, /^Rules with Ken/, /^Version 1/);
    await expect(getHeading(hana, 'Bank accounts')).toBeVisible();

    const sam = await openApp(thirdPerson, { path: hana.url() });
    await expect(getHeading(sam, "There's nothing here")).toBeVisible();
  });

  test('relink restores the rules', async ({ openApp }) => {
    const couple = await createCouple();
    await agreeOnVersion(couple);
    await unlinkCouple(couple);
    await sendInvite(couple.inviter, couple.invitee.email);
    const page = await openApp(couple.invitee);
    await pressButtons(page, /Hana invited you/, 'Accept', 'Rules Version 1');
    await expect(getHeading(page, 'Bank accounts')).toBeVisible();
  });

  test('delete account leaves no address or name in the database or on any device', async ({
    openApp,
  }) => {
    const couple = await createCouple({ displayName: randomUUID().slice(0, 18) });
    const { inviter: user } = couple;
    await seedHistory(couple);
    const [phone, tablet, partner] = await Promise.all([
      openApp(user, { path: '/settings/delete-account' }),
      openApp(user),
      openApp(couple.invitee, { path: '/rules/history' }),
    ]);
    await expect.poll(() => readDeviceStorage(partner)).toContain(`Ask ${user.displayName}`);

    await confirmDeletion(phone);

    for (const device of [phone, tablet]) {
      await expect(getButton(device, 'Sign in')).toBeVisible();
      await expect.poll(() => readDeviceStorage(device)).toBe('{}');
    }
    await expect(getButton(partner, /^Version 1/)).toContainText('Proposed by Former member');
    await expect.poll(() => readDeviceStorage(partner)).not.toContain(user.displayName);
    expect([
      ...(await scanDatabase(user.email)),
      ...(await scanDatabase(user.displayName)),
    ]).toEqual([]);
  });

  test('an interrupted delete account is finished at the next sign-in', async ({ openApp }) => {
    const account = await createAccount();
    await callAs(account, 'deleteAccount', {});
    const page = await openApp();
    await submitCredentials(page, account.email, TEST_PASSWORD);
    await getHeading(page, 'Finish deleting your account').waitFor();
    await confirmDeletion(page);

    await expect(getText(page, 'Your account has been deleted')).toBeVisible();
    const reply = await callAuthApi('signInWithPassword', {
      email: account.email,
      password: TEST_PASSWORD,
    });
    expect(reply.error.message).toBe('EMAIL_NOT_FOUND');
  });

  test.describe('on a failing connection', () => {
    test.use({ expectsNetworkErrors: true });

    test('a delete account whose last step fails can be finished at once', async ({ openApp }) => {
      const page = await openApp(await createAccount(), { path: '/settings/delete-account' });
      await page.route(/accounts:delete/, (route) => route.abort(), { times: 1 });
      await confirmDeletion(page);
      await getHeading(page, 'Finish deleting your account').waitFor();
      await confirmDeletion(page);
      await expect(getText(page, 'Your account has been deleted')).toBeVisible();
    });

    test('a sign out with a hanging backend is finished at the next launch', async ({
      openApp,
    }) => {
      const page = await openApp(await createAccount());
      await breakBackend(page, 'hanging');
      await Promise.all([page.waitForRequest(/accounts:lookup/), page.goto('/settings')]);
      await pressButtons(page, 'Sign out');
      await expect.poll(() => readDeviceStorage(page)).toContain('pendingSignOut');

      await breakBackend(page, 'refusing');
      await page.reload();
      await expect.poll(() => readDeviceStorage(page)).toBe('{}');
    });
  });

  test("the data export has the user's records and none of the partner's secrets", async ({
    openApp,
  }) => {
    const couple = await createCouple();
    await seedHistory(couple);
    async function exportData(account) {
      const page = await openApp(account, { path: '/settings' });
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButtons(page, 'Export my data'),
      ]);
      return JSON.parse(readFileSync(await download.path(), 'utf8'));
    }

    const [hanasData, kensData] = await Promise.all([
      exportData(couple.inviter),
      exportData(couple.invitee),
    ]);
    const { ruleProposals, quizRounds, questionnaires } = hanasData.couples[0];
    expect(
      [ruleProposals, quizRounds, questionnaires, hanasData.openQuizQuestions].map(
        ({ length }) => length,
      ),
    ).toEqual([5, 2, 2, 5]);
    expect(hanasData.unrevealedAnswers).not.toEqual([]);
    expect(kensData).toMatchObject({
      user: { email: couple.invitee.email },
      openQuizQuestions: [],
      unrevealedAnswers: [],
    });
  });

  test('sign out warns of a draft, and the next user of the device finds nothing', async ({
    openApp,
  }) => {
    const couple = await createCouple();
    await agreeOnVersion(couple);
    const page = await openApp(couple.inviter, { path: '/rules/edit' });
    await addCustomRule(page, 'Private', 'A private draft');
    await openTab(page, 'Settings');
    await pressButtons(page, 'Sign out', 'Discard and sign out');
    await expect.poll(() => readDeviceStorage(page)).toBe('{}');

    await signIn(page, (await createAccount()).email);
    await openTab(page, 'Rules');
    await expect(getHeading(page, 'This takes two')).toBeVisible();
    expect((await page.content()) + (await readDeviceStorage(page))).not.toMatch(
      /Hana|Ken\b|A private draft|Bank accounts/,
    );
  });
});
