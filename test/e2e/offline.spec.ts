import { takePersonalityTest } from '@/dev/seed/accounts';
import { adminDatabase } from '@/dev/seed/adminDatabase';
import { createCouple } from '@/dev/seed/couples';
import { agreeOnVersion, createCustomAnswer, submitProposal } from '@/dev/seed/rules';
import { seedHistory } from '@/dev/seed/sampleData';
import { createSavedSuggestion } from '@/dev/seed/situations';

import {
  expect,
  getButton,
  getField,
  getHeading,
  getText,
  openTab,
  test,
} from './support/fixtures';
import { breakBackend } from '../browser/network';
import { getReceivedText, waitForListeners } from '../browser/responses';
import { addCustomRule, pressButtons, readDeviceStorage } from './support/steps';

test.use({ expectsNetworkErrors: true });

const getOfflineBanner = (page) => getText(page, "You're offline");

async function waitForCache(page, ...names) {
  for (const name of names)
    await expect.poll(() => readDeviceStorage(page)).toContain(`/cache/${name}/`);
}

test.describe('faults', { tag: '@faults' }, () => {
  for (const fault of ['refusing', 'hanging']) {
    test(`offline relaunch with a ${fault} backend shows everything, and recovers by itself`, async ({
      openApp,
    }) => {
      const couple = await createCouple();
      await seedHistory(couple);
      await createSavedSuggestion(couple.invitee);
      const page = await openApp(couple.invitee);
      await waitForCache(
        page,
        'ruleProposals',
        'quizRounds',
        'situationRequests',
        'personalityResults',
      );

      const restoreBackend = await breakBackend(page, fault);
      await page.reload();
      await expect(getText(page, 'Ken & Hana')).toBeVisible();
      await expect(getOfflineBanner(page)).toBeVisible();

      await pressButtons(page, /^Personality test/);
      await expect(page.getByRole('img', { name: /Radar chart/ })).toBeVisible();
      await openTab(page, 'Quiz');
      await pressButtons(page, 'Past rounds', /out of 5/);
      await expect(page.getByRole('img', { name: 'Ken: 3 out of 5' })).toBeVisible();
      await openTab(page, 'Situations');
      await pressButtons(page, 'Saved', /^Gift ideas/);
      await expect(getButton(page, 'Regenerate')).toBeDisabled();
      await openTab(page, 'Rules');
      await pressButtons(page, 'History', /^Version 1/);
      await expect(getHeading(page, 'Bank accounts')).toBeVisible();
      await pressButtons(page, 'Back', /^Pending/);
      await expect(getButton(page, 'Approve')).toBeDisabled();

      await restoreBackend();
      await expect(getButton(page, 'Approve')).toBeEnabled({ timeout: 45_000 });
      await expect(getOfflineBanner(page)).toBeHidden();
    });
  }

  test('without a network, sign-in is disabled', async ({ openApp }) => {
    const page = await openApp();
    await page.waitForLoadState('networkidle');
    // The banner's icon font cannot load, which must not raise an error.
    await Promise.all([page.waitForEvent('requestfailed'), page.context().setOffline(true)]);
    await expect(getButton(page, 'Sign in')).toBeDisabled();
    await expect(getOfflineBanner(page)).toContainText('Connect to continue');
  });

  test.describe('with agreed rules', () => {
    let couple, page;
    test.beforeEach(async ({ openApp }) => {
      couple = await createCouple();
      await agreeOnVersion(couple);
      page = await openApp(couple.inviter, { path: '/rules' });
      await getHeading(page, 'Bank accounts').waitFor();
      await waitForCache(page, 'ruleProposals');
    });

    test('without a network, a draft stays editable and only its submit is disabled', async () => {
      await page.evaluate(() => document.fonts.ready);
      await page.context().setOffline(true);
      await pressButtons(page, 'Propose changes');
      await addCustomRule(page, 'Sundays', 'Written in a tunnel.');
      await expect(getButton(page, 'Submit to partner')).toBeDisabled();

      await page.context().setOffline(false);
      await expect(getButton(page, 'Submit to partner')).toBeEnabled();
      await expect(getField(page, 'Rule')).toHaveValue('Written in a tunnel.');
    });

    test('damaged cache entries are fetched again', async () => {
      await page.addInitScript(() => {
        for (const key of Object.keys(localStorage)) {
          if (key.includes('/cache/')) localStorage.setItem(key, '{"formatVersion":1,"value":');
        }
      });
      await page.reload();
      await openTab(page, 'Rules');
      await expect(getHeading(page, 'Bank accounts')).toBeVisible();
    });

    test('a failed sync shows an error with Retry', async () => {
      const restoreBackend = await breakBackend(page, 'refusing');
      await page.goto('/rules/history');
      const { proposalId } = await submitProposal(couple, {
        baseVersionNo: 1,
        items: [createCustomAnswer('Title', 'Body')],
      });
      const proposal = adminDatabase.doc(`couples/${couple.coupleId}/ruleProposals/${proposalId}`);
      await proposal.update({ status: 'unreadable' });
      await restoreBackend();
      await page.reload();
      await expect(page.getByRole('alert')).toContainText("We couldn't get the latest changes");

      await proposal.update({ status: 'pending' });
      await pressButtons(page, 'Retry');
      await expect(getButton(page, /^Pending/)).toBeVisible();
    });

    test('a server error is not blamed on the connection', async () => {
      await adminDatabase.doc(`users/${couple.invitee.id}`).update({ gender: 'unreadable' });
      await openTab(page, 'Settings');
      await pressButtons(page, 'Unlink partner', 'Unlink');
      await expect(page.getByRole('alert')).toContainText("That didn't work");
    });

    test('an up-to-date device reads three documents to show Home', async () => {
      await takePersonalityTest(couple.inviter, Array(10).fill(3));
      await openTab(page, 'Home');
      await page.reload();
      await waitForListeners(page);
      const getReadPaths = async () =>
        [...new Set((await getReceivedText(page)).match(/(?<=\/documents\/)[\w/-]+/g))].sort();
      const { id } = couple.inviter;

      await expect
        .poll(getReadPaths)
        .toEqual([
          `couples/${couple.coupleId}`,
          `users/${id}`,
          `users/${id}/personalityResults/latest`,
        ]);
    });
  });

  test('a failed listener shows an error with Retry, not the solo state', async ({ openApp }) => {
    const { coupleId, inviter } = await createCouple();
    await adminDatabase.doc(`couples/${coupleId}`).update({ status: 'unreadable' });
    const page = await openApp(inviter);
    await expect(getHeading(page, "We couldn't load this")).toBeVisible();
    await expect(getButton(page, /^Link with your partner/)).toBeHidden();
  });

  test('history beyond the cache budget says that it needs a connection', async ({ openApp }) => {
    const couple = await createCouple();
    for (let baseVersionNo = 0; baseVersionNo < 7; baseVersionNo += 1) {
      const items = Array.from({ length: 100 }, () =>
        createCustomAnswer('長いルール', '約'.repeat(1000)),
      );
      await agreeOnVersion(couple, { baseVersionNo, items });
    }
    const page = await openApp(couple.inviter);
    await waitForCache(page, 'ruleProposals');
    expect(Buffer.byteLength(await readDeviceStorage(page))).toBeLessThan(1_700_000);

    await breakBackend(page, 'refusing');
    await page.goto('/rules/history');
    await expect(getButton(page, /^Version 7/)).toBeVisible();
    await expect(getText(page, 'Older entries need a connection.')).toBeVisible();
    await page.goto('/rules/versions/1');
    await expect(getHeading(page, 'This needs a connection')).toBeVisible();
  });
});
