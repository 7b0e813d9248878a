import { createAccount } from '@/dev/seed/accounts';
import { createCouple } from '@/dev/seed/couples';
import { agreeOnVersion, createCustomAnswer, submitProposal } from '@/dev/seed/rules';

import { fetchCollection } from '../emulator/inspection';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getText,
  openTab,
  signIn,
  test,
} from './support/fixtures';
import { dropReplies } from '../browser/network';
import { addCustomRule, pressButtons, readDeviceStorage } from './support/steps';

const DRAFT_TEXT = 'We eat breakfast toge';

test.use({ expectsNetworkErrors: true });

test.describe('a draft', { tag: '@faults' }, () => {
  let couple, page;
  test.beforeEach(async ({ openApp }) => {
    couple = await createCouple();
    await agreeOnVersion(couple);
    page = await openApp(couple.invitee, { path: '/rules/edit' });
    await addCustomRule(page, 'Sundays', DRAFT_TEXT);
  });

  const submitPartnersProposal = () =>
    submitProposal(couple, { baseVersionNo: 1, items: [createCustomAnswer('Other', 'Rule')] });
  const getCollapsedRule = () => getButton(page, `Sundays ${DRAFT_TEXT}`);

  async function expireSignIn() {
    await page.evaluate(() =>
      localStorage.removeItem(
        Object.keys(localStorage).find((key) => key.startsWith('firebase:authUser')),
      ),
    );
    await page.reload();
    await expect(getText(page, 'Your sign-in has ended')).toBeVisible();
  }

  test('survives a reload in mid-sentence', async () => {
    await getField(page, 'Rule').press('End');
    await page.keyboard.type('th');
    await page.reload();
    await expect(getButton(page, `Sundays ${DRAFT_TEXT}th`)).toBeVisible();
  });

  test('survives back navigation', async () => {
    await pressButtons(page, 'Back', /^Continue your draft/);
    await expect(getCollapsedRule()).toBeVisible();
  });

  test('survives a refused submit', async () => {
    await pressButtons(page, 'Submit to partner');
    await submitPartnersProposal();
    await pressButtons(page, 'Send proposal');
    await expect(page.getByRole('alert')).toContainText('Another proposal is waiting');
    await page.reload();
    await expect(getCollapsedRule()).toBeVisible();
  });

  test("survives the partner's proposal arriving", async () => {
    await submitPartnersProposal();
    await expect(getButton(page, /Review Hana's proposal/)).toBeVisible();
    await expect(getField(page, 'Rule')).toHaveValue(DRAFT_TEXT);
  });

  test('survives an expired sign-in, which wipes the cache', async () => {
    await expireSignIn();
    await expect.poll(() => readDeviceStorage(page)).not.toContain('/cache/');
    await signIn(page, couple.invitee.email);
    await openTab(page, 'Rules');
    await pressButtons(page, /^Continue your draft/);
    await expect(getCollapsedRule()).toBeVisible();
  });

  test('is wiped when someone else signs in after an expired sign-in', async () => {
    await expireSignIn();
    await signIn(page, (await createAccount()).email);
    expect(await readDeviceStorage(page)).not.toContain(DRAFT_TEXT);
  });

  test('shows a failed save', async () => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Storage is full', 'QuotaExceededError');
      };
    });
    await getField(page, 'Rule').fill('More text');
    await expect(page.getByRole('alert')).toContainText("Your draft couldn't be saved");
  });

  test('is kept after a lost reply, and cleared once a manual retry succeeds', async () => {
    let isDropping = true;
    await dropReplies(page, () => isDropping);
    await pressButtons(page, 'Submit to partner', 'Send proposal');
    await expect(page.getByRole('alert')).toContainText("We couldn't reach Koyubi");
    expect(await readDeviceStorage(page)).toContain('/drafts/');

    isDropping = false;
    await pressButtons(page, 'Send proposal');
    await expect(getHeading(page, 'Rules')).toBeVisible();
    await expect.poll(() => readDeviceStorage(page)).not.toContain('/drafts/');
    expect(await fetchCollection(`couples/${couple.coupleId}/ruleProposals`)).toHaveLength(2);
  });
});
