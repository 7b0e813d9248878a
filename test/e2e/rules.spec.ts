import { callAs } from '@/dev/seed/callAs';
import { createCouple, fetchCouple } from '@/dev/seed/couples';
import { agreeOnVersion, createTemplateAnswer, submitProposal } from '@/dev/seed/rules';

import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  openTab,
  test,
} from './support/fixtures';
import {
  addCustomRule,
  approveProposal,
  changeAnswer,
  pressButtons,
  startFirstDraft,
  submitDraft,
  submitFirstDraft,
} from './support/steps';

const separateAccounts = createTemplateAnswer('accounts', { optionId: 'separate' });

test('acceptance 3: an approved first proposal becomes version 1 for both', async ({ openApp }) => {
  const { inviter, invitee } = await createCouple();
  const [hana, ken] = await Promise.all([openApp(inviter), openApp(invitee)]);
  await startFirstDraft(hana);
  await getRadio(hana, 'Separate accounts only').click();
  await getField(getGroup(hana, 'Savings goal'), 'In your own words').fill('We save for a boat.');
  await addCustomRule(hana, 'Sundays', 'We eat breakfast together.');
  await submitFirstDraft(hana);

  await pressButtons(ken, /Review Hana's proposal/);
  await approveProposal(ken);
  await pressButtons(ken, 'See our rules');

  for (const page of [hana, ken]) {
    await expect(getHeading(page, 'Version 1 · 3 rules')).toBeVisible();
    await expect(page.getByRole('heading', { level: 3 })).toHaveText([
      'Bank accounts',
      'Savings goal',
      'Sundays',
    ]);
    await pressButtons(page, 'History');
    await expect(getButton(page, /^Version 1 Proposed by Hana, approved on/)).toBeVisible();
  }
});

test('acceptance 4: a rejection keeps version 1 and shows its reason in History', async ({
  openApp,
}) => {
  const couple = await createCouple();
  await agreeOnVersion(couple);
  const [hana, ken] = await Promise.all([
    openApp(couple.inviter, { path: '/rules/edit' }),
    openApp(couple.invitee),
  ]);
  await changeAnswer(hana, 'Bank accounts', 'Separate accounts only');
  await submitDraft(hana);

  await pressButtons(ken, /Review Hana's proposal/, 'Reject');
  await getField(ken, 'Reason (optional)').fill('I like our shared account.');
  await pressButtons(ken, 'Reject proposal');

  await expect(getButton(hana, /Ken didn't approve/)).toBeVisible();
  await expect(getHeading(hana, 'Version 1 · 1 rule')).toBeVisible();
  await pressButtons(hana, 'History');
  await expect(getButton(hana, /^Rejected/)).toContainText('I like our shared account.');
});

test('acceptance 5: a second proposal is blocked while one is pending', async ({ openApp }) => {
  const { inviter, invitee } = await createCouple();
  const [hana, ken] = await Promise.all([openApp(inviter), openApp(invitee)]);
  for (const page of [hana, ken]) {
    await startFirstDraft(page);
    await getRadio(page, 'Separate accounts only').click();
  }
  await submitFirstDraft(hana);
  await getButton(ken, /Review Hana's proposal/).waitFor();

  await pressButtons(ken, 'Submit to partner');
  await expect(ken.getByRole('alert')).toContainText('Another proposal is waiting for a decision');
});

test.describe('a refused approval', () => {
  test.use({ expectsNetworkErrors: true });

  test('acceptance 6: approving a stale proposal is refused and supersedes it', async ({
    openApp,
  }) => {
    const couple = await createCouple();
    await agreeOnVersion(couple);
    await agreeOnVersion(couple, { baseVersionNo: 1, items: [separateAccounts] });
    await submitProposal(couple, {
      baseVersionNo: 1,
      items: [{ ...separateAccounts, optionId: 'joint-and-separate' }],
    });
    const [hana, ken] = await Promise.all([
      openApp(couple.inviter, { path: '/rules/history' }),
      openApp(couple.invitee),
    ]);

    await pressButtons(ken, /Review Hana's proposal/);
    await approveProposal(ken);

    await expect(ken.getByRole('alert')).toContainText(
      "based on older rules, so it can't be approved",
    );
    await expect(getButton(hana, /^Superseded/)).toBeVisible();
    expect((await fetchCouple(couple.coupleId)).activeVersionNo).toBe(2);
  });
});

test('changing one rule takes four taps from the Rules tab', async ({ openApp }) => {
  const couple = await createCouple();
  await agreeOnVersion(couple, {
    items: [createTemplateAnswer('shopping', { optionId: 'together' })],
  });
  const page = await openApp(couple.inviter, { path: '/rules' });

  await pressButtons(page, 'Change “Shopping”');
  const choice = getRadio(getGroup(page, 'Shopping'), 'Ken');
  await expect(choice).toBeInViewport();
  await choice.click();
  await pressButtons(page, 'Submit to partner', 'Send proposal');

  await expect(getButton(page, 'Waiting for Ken to review')).toBeVisible();
});

test('reopening a skipped card restores its text', async ({ openApp }) => {
  const page = await openApp((await createCouple()).inviter);
  await startFirstDraft(page);
  const card = getGroup(page, 'Savings goal');
  await getField(card, 'In your own words').fill('We save for a boat.');
  await pressButtons(card, 'Remove and skip', /Skipped/);
  await expect(getField(card, 'In your own words')).toHaveValue('We save for a boat.');
});

test('an old draft merges onto a newer version and asks only about the conflict', async ({
  openApp,
}) => {
  const couple = await createCouple();
  await agreeOnVersion(couple);
  const page = await openApp(couple.invitee, { path: '/rules/edit' });
  await changeAnswer(page, 'Bank accounts', 'A shared account, plus our own');
  await addCustomRule(page, 'Sundays', 'We eat breakfast together.');
  await agreeOnVersion(couple, {
    baseVersionNo: 1,
    items: [separateAccounts, createTemplateAnswer('dishes', { optionId: 'together' })],
  });

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Bank accounts']);
  await getRadio(page, 'Keep the current rules').click();
  await pressButtons(page, 'Continue editing', 'Submit to partner');
  await expect(getText(page, '1 added · 0 changed · 0 removed')).toBeVisible();
});

test('a rejected proposal reopens as a draft', async ({ openApp }) => {
  const couple = await createCouple();
  const request = await submitProposal(couple, { items: [separateAccounts] });
  await callAs(couple.invitee, 'rejectProposal', { ...request, reason: '' });
  const page = await openApp(couple.inviter, { path: '/rules/history' });
  await pressButtons(page, /^Rejected/, 'Reopen as a draft');
  await expect(getButton(page, /^Bank accounts Each of us keeps separate accounts/)).toBeVisible();
});

test('an open approval dialog never applies to a replacement proposal', async ({ openApp }) => {
  const couple = await createCouple();
  const request = await submitProposal(couple);
  const page = await openApp(couple.invitee);
  await pressButtons(page, /Review Hana's proposal/, 'Approve');

  await callAs(couple.inviter, 'withdrawProposal', request);
  await submitProposal(couple, { items: [separateAccounts] });

  await expect(getHeading(page, 'Withdrawn')).toBeVisible();
  await expect(getButton(page, /^Approve/)).toBeHidden();
});

test("the browser's Back returns from a screen that Home opened in another tab", async ({
  openApp,
}) => {
  const couple = await createCouple();
  await submitProposal(couple);
  const page = await openApp(couple.invitee);
  await pressButtons(page, /Review Hana's proposal/);
  await getHeading(page, 'Proposal').waitFor();
  await page.goBack();
  await expect(getButton(page, /Review Hana's proposal/)).toBeVisible();
});

test("Home's tile returns to the Rules root instead of stacking a second one", async ({
  openApp,
}) => {
  const page = await openApp((await createCouple()).inviter, { path: '/rules/history' });
  await openTab(page, 'Home');
  await pressButtons(page, /^Rules/);
  await expect(getHeading(page, 'No rules yet')).toBeVisible();
  await expect(page.getByText('No history yet')).toHaveCount(0);
});
