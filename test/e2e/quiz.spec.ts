import { callAs } from '@/dev/seed/callAs';
import { createCouple } from '@/dev/seed/couples';
import { CORRECT_CHOICE, startAnsweringRound, startRound } from '@/dev/seed/quiz';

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
import { getReceivedText } from '../browser/responses';
import { pressButtons, readDeviceStorage, writeQuiz } from './support/steps';

async function answerQuiz(page, prefix, correctCount) {
  await pressButtons(page, 'Start guessing');
  for (let number = 1; number <= 5; number += 1) {
    const isCorrect = number <= correctCount;
    await pressButtons(page, `${prefix} ${isCorrect} ${number}`);
    await expect(page.getByRole('alert')).toHaveText(isCorrect ? 'Correct!' : 'Not this time');
    if (number < 5) await pressButtons(page, 'Next question');
  }
}

test("acceptance 7: the first writer waits, and nothing that the partner's browser receives gives an answer away", async ({
  openApp,
}) => {
  const { inviter, invitee } = await createCouple();
  const [hana, ken] = await Promise.all([openApp(inviter, { path: '/quiz' }), openApp(invitee)]);
  await pressButtons(hana, 'Start new round');
  await writeQuiz(hana, 'Hana');
  await expect(getHeading(hana, 'Waiting for partner')).toBeVisible();

  await pressButtons(ken, 'Your turn Write your questions');
  await getGroup(ken, 'Question 1 of 5').waitFor();
  // The round's prompts prove that Firestore's stream is being recorded.
  expect(await getReceivedText(ken)).toContain('guesserText');
  expect(await getReceivedText(ken)).not.toMatch(/Hana (true|false|note)/);

  await writeQuiz(ken, 'Ken');
  await pressButtons(ken, 'Start guessing');
  await getButton(ken, 'Hana true 1').waitFor();
  expect(await getReceivedText(ken)).toContain('Hana true 1');
  expect(await getReceivedText(ken)).not.toMatch(/correctIndex|Hana note/);
});

test('acceptance 8: results show both scores and the notes', async ({ openApp }) => {
  const couple = await createCouple();
  await startRound(couple);
  const [hana, ken] = await Promise.all(
    [couple.inviter, couple.invitee].map((account) => openApp(account, { path: '/quiz/write' })),
  );
  await writeQuiz(hana, 'Hana');
  await writeQuiz(ken, 'Ken');
  await answerQuiz(hana, 'Ken', 4);
  await pressButtons(hana, 'Finish');
  await answerQuiz(ken, 'Hana', 2);

  for (const page of [hana, ken]) {
    await pressButtons(page, 'See results');
    await expect(page.getByRole('img', { name: 'Hana: 4 out of 5' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Ken: 2 out of 5' })).toBeVisible();
    await expect(getText(page, /(Hana|Ken) note \d/)).toHaveCount(10);
  }
});

test.describe('the writer', () => {
  let couple, round, page, question;
  test.beforeEach(async ({ openApp }) => {
    couple = await createCouple();
    round = await startRound(couple);
    page = await openApp(couple.inviter, { path: '/quiz/write' });
    question = getGroup(page, 'Question 1 of 5');
    await getField(question, 'Choice 1').fill('Kyoto');
  });

  test('names each problem of a question inline', async () => {
    await getField(question, 'Choice 2').fill('kyoto');
    await pressButtons(question, 'Add a choice', 'Add a choice');
    await getField(question, 'Choice 3').fill('x'.repeat(81));
    await pressButtons(page, 'Submit');
    await expect(question.getByRole('alert')).toHaveText([
      'This is the same as another choice.',
      'Use 80 characters or fewer.',
      'Please fill this in.',
      'Tap the circle beside the correct choice.',
    ]);
  });

  test('can submit after a flagged empty choice is removed', async () => {
    await pressButtons(question, 'Add a choice');
    await pressButtons(page, 'Submit');
    await pressButtons(question, 'Remove choice 3');
    await writeQuiz(page, 'Hana');
    await expect(getHeading(page, 'Waiting for partner')).toBeVisible();
  });

  test('drops its stored draft when the partner cancels the round', async () => {
    await expect.poll(() => readDeviceStorage(page)).toContain('Kyoto');
    await callAs(couple.invitee, 'cancelQuizRound', round);
    await expect.poll(() => readDeviceStorage(page)).not.toContain('Kyoto');
  });

  test('keeps its draft, with a removed choice, across a reload', async () => {
    await pressButtons(question, 'Add a choice');
    await getField(question, 'Choice 3').fill('Nara');
    await getRadio(question, 'Choice 3 is correct').click();
    await pressButtons(question, 'Remove choice 2');
    await page.reload();
    await expect(getField(question, 'Choice 2')).toHaveValue('Nara');
    await expect(getRadio(question, 'Choice 2 is correct')).toBeChecked();
    await expect(getField(question, 'Choice 3')).toBeHidden();
  });
});

test('answering resumes at the first open question', async ({ openApp }) => {
  const couple = await createCouple();
  await startAnsweringRound(couple);
  const page = await openApp(couple.inviter);
  await openTab(page, 'Quiz, your turn');
  await pressButtons(page, 'Start guessing', CORRECT_CHOICE);
  await getButton(page, 'Next question').waitFor();
  await pressButtons(page, 'Back', 'Start guessing');
  await expect(getText(page, 'Question 2 of 5')).toBeVisible();
});
