import { callAs } from '@/dev/seed/callAs';
import { createCouple, unlinkCouple } from '@/dev/seed/couples';
import { startQuestionnaire } from '@/dev/seed/questionnaires';
import { playRound } from '@/dev/seed/quiz';
import { agreeOnVersion, createTemplateAnswer } from '@/dev/seed/rules';

import { expect, getButton, getHeading, getText, openTab, test } from './support/fixtures';
import { pressButtons } from './support/steps';

async function revealQuestionnaire(couple) {
  const request = await startQuestionnaire(couple);
  const items = [createTemplateAnswer('accounts', { optionId: 'joint' })];
  for (const member of [couple.inviter, couple.invitee])
    await callAs(member, 'submitQuestionnaire', { ...request, items });
}

for (const [outcome, completeOutcome, cardName, heading] of [
  ['an approval', agreeOnVersion, 'You agreed on version 1', 'Bank accounts'],
  ['a comparison', revealQuestionnaire, /Ready to compare/, 'You agree on 1 of 1'],
  ['a finished quiz', playRound, 'Your quiz results are in', 'About Ken'],
]) {
  test(`Home announces ${outcome} until it has been opened`, async ({ openApp }) => {
    const couple = await createCouple();
    const page = await openApp(couple.inviter);
    await completeOutcome(couple);

    await pressButtons(page, cardName);
    await getHeading(page, heading).waitFor();
    await openTab(page, 'Home');

    await expect(getButton(page, /^Personality test/)).toBeVisible();
    await expect(getButton(page, cardName)).toBeHidden();
  });
}

test('Home explains a link that the partner ended', async ({ openApp }) => {
  const couple = await createCouple();
  await agreeOnVersion(couple);
  const page = await openApp(couple.invitee);
  await unlinkCouple(couple);

  await expect(getText(page, 'Your link ended on')).toBeVisible();
  await pressButtons(page, 'Rules Read your history');
  await expect(getButton(page, /^Rules with Hana/)).toBeVisible();
});
