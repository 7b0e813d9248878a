import { adminDatabase } from '@/dev/seed/adminDatabase';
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
  test,
} from './support/fixtures';
import { getReceivedText } from '../browser/responses';
import {
  approveProposal,
  changeAnswer,
  pressButtons,
  startFirstDraft,
  submitFirstDraft,
} from './support/steps';

async function selectChoices(page, ...labels) {
  for (const label of labels) await getRadio(page, label).click();
}

test.describe('agreeing together', { tag: '@together' }, () => {
  test('answer apart hides answers until both are done, and then builds a draft', async ({
    openApp,
  }) => {
    const { inviter, invitee } = await createCouple();
    const [hana, ken] = await Promise.all([openApp(inviter, { path: '/rules' }), openApp(invitee)]);
    await pressButtons(hana, /^Answer apart/, /^Money & property/);
    await selectChoices(hana, 'Married');
    await pressButtons(hana, 'Start answering');
    await selectChoices(hana, 'Separate accounts only', 'Half each', 'Every month');
    await getField(getGroup(hana, 'Savings goal'), 'In your own words').fill('A secret boat');
    await pressButtons(hana, "I'm done", 'Submit answers');
    await expect(getHeading(hana, 'Waiting for partner')).toBeVisible();

    await pressButtons(ken, /Answer apart: Money & property/);
    await selectChoices(ken, 'Separate accounts only', 'In proportion to income', 'Once a year');
    expect(await getReceivedText(ken)).not.toContain('A secret boat');
    await pressButtons(ken, "I'm done", 'Submit answers');
    for (const page of [hana, ken])
      await expect(getHeading(page, 'You agree on 1 of 4')).toBeVisible();

    await pressButtons(ken, 'Put the matches in a draft');
    await selectChoices(getGroup(ken, 'Living costs'), 'Mine');
    await selectChoices(getGroup(ken, 'Savings goal'), 'Theirs');
    await selectChoices(getGroup(ken, 'Sharing our finances'), 'Something new', 'Every six months');
    await pressButtons(ken, 'Open the draft');
    for (const clause of [
      /separate accounts/,
      /in proportion to our take-home/,
      /A secret boat/,
      /Every six months we tell/,
    ]) {
      await expect(getButton(ken, clause)).toBeVisible();
    }
  });

  test('a counter-proposal replaces the original and shows both differences', async ({
    openApp,
  }) => {
    const couple = await createCouple();
    const items = [
      createTemplateAnswer('accounts', { optionId: 'joint' }),
      createTemplateAnswer('living-costs', { optionId: 'equal' }),
    ];
    await submitProposal(couple, { items });
    const [hana, ken] = await Promise.all([openApp(couple.inviter), openApp(couple.invitee)]);
    await pressButtons(ken, /Review Hana's proposal/, 'Suggest changes');
    await changeAnswer(ken, 'Living costs', 'In proportion to income');
    await pressButtons(ken, 'Submit to partner');
    await selectChoices(ken, 'The original proposal');
    await expect(getText(ken.getByRole('dialog'), '0 added · 1 changed')).toBeVisible();
    await getField(ken, 'Message (optional)').fill('This feels fairer.');
    await pressButtons(ken, 'Send proposal');

    await pressButtons(hana, /Review Ken's proposal/);
    await expect(getText(hana, 'This feels fairer.')).toBeVisible();
    await expect(getText(hana, '2 added · 0 changed')).toBeVisible();
    await selectChoices(hana, 'The original proposal');
    await expect(getText(hana, '0 added · 1 changed')).toBeVisible();

    await approveProposal(hana);
    await pressButtons(hana, 'See our rules', 'History');
    await expect(getButton(hana, /^(Version 1|Rejected)/)).toContainText([
      'A counter-proposal to the entry below',
      'Answered with the counter-proposal above',
    ]);
  });

  test('the housework map shows in the editor, the review and the active rules', async ({
    openApp,
  }) => {
    const { inviter, invitee } = await createCouple();
    const [hana, ken] = await Promise.all([openApp(inviter), openApp(invitee)]);
    async function expectMap(page) {
      const map = getGroup(page, 'Housework at a glance');
      await expect(getGroup(map, 'Hana')).toContainText('Paperwork and planning');
      await expect(getGroup(map, 'Shared')).toContainText('Dishes');
    }

    await startFirstDraft(hana);
    await selectChoices(hana, /^Housework/);
    await selectChoices(getGroup(hana, 'Paperwork and planning'), 'Hana');
    await selectChoices(getGroup(hana, 'Dishes'), 'We take turns');
    await expectMap(hana);
    await submitFirstDraft(hana);

    await pressButtons(ken, /Review Hana's proposal/);
    await expectMap(ken);
    await approveProposal(ken);
    await expectMap(hana);
  });

  test('on the review date Home invites a review, which ends without a new version', async ({
    openApp,
  }) => {
    const couple = await createCouple();
    await agreeOnVersion(couple, {
      items: [createTemplateAnswer('review-interval', { optionId: 'quarterly' })],
    });
    await adminDatabase
      .doc(`couples/${couple.coupleId}`)
      .update({ lastReviewedAt: Date.now() - 93 * 86_400_000 });
    const [hana, ken] = await Promise.all([openApp(couple.inviter), openApp(couple.invitee)]);
    await expect(getButton(ken, 'Still right for us')).toBeEnabled();

    await pressButtons(hana, 'Still right for us');

    await expect(getHeading(ken, 'Time to look at your rules again')).toBeHidden();
    expect((await fetchCouple(couple.coupleId)).activeVersionNo).toBe(1);
  });
});
