import { createAccount, takePersonalityTest } from '@/dev/seed/accounts';
import { createCouple } from '@/dev/seed/couples';

import { waitForDocument } from '../emulator/inspection';
import { expect, getButton, getGroup, getText, test } from './support/fixtures';
import { pressButtons } from './support/steps';

async function answerStatements(page, ratings) {
  for (const [index, rating] of ratings.entries()) {
    await page
      .getByRole('radiogroup')
      .nth(index)
      .getByRole('radio')
      .nth(rating - 1)
      .click();
  }
  await pressButtons(page, 'See my chart');
}

test('acceptance 11: answering 3 to everything charts 50 for every trait', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await pressButtons(page, /^Personality test/, 'Take the test');
  await answerStatements(page, Array(10).fill(3));

  await expect(page.getByRole('img', { name: /Radar chart/ })).toBeVisible();
  for (const trait of [
    'Openness',
    'Conscientiousness',
    'Extraversion',
    'Agreeableness',
    'Stability',
  ]) {
    await expect(getText(getGroup(page, trait), /^[\d.]+$/)).toHaveText('50');
  }
});

test("a retake shows on the partner's chart at once", async ({ openApp }) => {
  const { coupleId, inviter, invitee } = await createCouple();
  for (const account of [inviter, invitee])
    await takePersonalityTest(account, [5, 1, 5, 1, 5, 1, 5, 1, 5, 1]);
  await waitForDocument(`couples/${coupleId}`, ({ members }) =>
    Object.values(members).every(({ traits }) => traits),
  );
  const [hana, ken] = await Promise.all(
    [inviter, invitee].map((account) => openApp(account, { path: '/personality' })),
  );
  await expect(getText(ken, /^High$/)).toBeVisible();

  await pressButtons(hana, 'Retake the test');
  await answerStatements(hana, [1, 5, 1, 5, 1, 5, 1, 5, 1, 5]);
  await expect(getText(ken, /^Different$/)).toBeVisible();
});

test('a result can be removed', async ({ openApp }) => {
  const account = await createAccount();
  await takePersonalityTest(account, Array(10).fill(3));
  const page = await openApp(account, { path: '/personality' });
  await pressButtons(page, 'Remove my result', 'Remove result');
  await expect(getButton(page, 'Take the test')).toBeVisible();
});

test('an unanswered statement is scrolled into view on submit', async ({ openApp }) => {
  const page = await openApp(await createAccount(), { path: '/personality/test' });
  await answerStatements(page, [3]);
  await expect(page.getByRole('alert').first()).toBeInViewport();
});
