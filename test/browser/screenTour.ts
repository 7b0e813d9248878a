import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '@/dev/logins';
import { createAccount, createUniqueEmail, type AccountOptions } from '@/dev/seed/accounts';
import { createCouple, fetchCouple, sendInvite, unlinkCouple } from '@/dev/seed/couples';
import { submitQuestions, WRONG_CHOICE } from '@/dev/seed/quiz';
import { seedHistory } from '@/dev/seed/sampleData';
import type { Messages } from '@/locales/en';

import {
  getButton,
  getField,
  getRadio,
  getText,
  signIn,
  submitCredentials,
  waitForScreen,
} from './device';

export interface Tour {
  page: Page;
  messages: Messages;
  /** The signed-in user, and then their partner. */
  people: [AccountOptions, AccountOptions];
  onScreen: (name: string) => Promise<void>;
}

/** Reports the current screen, or the one at `path`, which also exercises its direct link. */
async function visitScreen(
  { page, messages, onScreen }: Tour,
  name: string,
  path?: string,
): Promise<void> {
  if (path) await page.goto(path);
  await waitForScreen(page, messages);
  await onScreen(name);
}

async function tourSignUp(tour: Tour): Promise<void> {
  const { page, messages } = tour;
  await visitScreen(tour, 'sign-in', '/');
  await getButton(page, messages.account.signIn).click();
  await visitScreen(tour, 'sign-in-errors');
  for (const path of [
    'reset-password',
    'legal/privacy',
    'legal/terms',
    'legal/support',
    'help',
    'unknown',
    'sign-up',
  ]) {
    await visitScreen(tour, path.replace('/', '-'), `/${path}`);
  }
  await submitCredentials(page, createUniqueEmail(), TEST_PASSWORD, messages);
  await getField(page, messages.account.displayName).fill(tour.people[0].displayName ?? '');
  await getField(page, messages.account.birthYear).fill('1993');
  await getRadio(page, messages.account.genders.undisclosed).click();
  await visitScreen(tour, 'profile-setup');
  await getButton(page, messages.account.saveProfile).click();
  await getText(page, messages.account.verify).waitFor();
  await visitScreen(tour, 'home-unverified');
  await visitScreen(tour, 'correct-email', '/correct-email');
}

async function tourSoloScreens(tour: Tour): Promise<void> {
  const { page, messages } = tour;
  const user = await createAccount(tour.people[0]);
  await sendInvite(await createAccount(tour.people[1]), user.email);
  await page.goto('/');
  await signIn(page, user.email, messages);
  await getText(page, messages.common.yourTurn).waitFor();
  await visitScreen(tour, 'home-invited');
  await getText(page, messages.common.yourTurn).click();
  await visitScreen(tour, 'link');
  await getField(page, messages.invites.partnerEmail).fill('partner@example.test');
  await getButton(page, messages.invites.send).click();
  await getButton(page, messages.invites.cancel).scrollIntoViewIfNeeded();
  await visitScreen(tour, 'link-waiting');
  await getButton(page, messages.invites.decline).click();
  await visitScreen(tour, 'decline-dialog');
  const paths = [
    'rules',
    'quiz',
    'personality',
    'personality/test',
    'situations/saved',
    'settings/profile',
    'settings/blocked',
    'settings/delete-account',
  ];
  for (const path of paths) await visitScreen(tour, `solo-${path.replace('/', '-')}`, `/${path}`);
}

async function tourSituations(tour: Tour): Promise<void> {
  const { page } = tour;
  const { situations, safety } = tour.messages;
  await page.goto('/');
  await signIn(page, (await createAccount(tour.people[0])).email, tour.messages);
  await visitScreen(tour, 'situations', '/situations');
  await visitScreen(tour, 'gift-form', '/situations/gift');
  await visitScreen(tour, 'date-form', '/situations/date');
  await page.getByRole('radio').first().click();
  await getField(page, situations.fields.partnerAge).fill('30');
  await getButton(page, situations.submit).click();
  await getButton(page, situations.consent.agree).waitFor();
  await visitScreen(tour, 'consent');
  await getButton(page, situations.consent.agree).click();
  await getButton(page, situations.save).waitFor();
  await visitScreen(tour, 'date-plan');
  await getButton(page, situations.save).click();
  await getText(page, situations.isSaved).waitFor();
  await visitScreen(tour, 'saved', '/situations/saved');

  await visitScreen(tour, 'fight-form', '/situations/reconcile');
  await getField(page, situations.fields.whatHappened).fill(
    'Then it hit me that I had forgotten our anniversary.',
  );
  await getRadio(page, situations.options.justNow).click();
  await getRadio(page, situations.options.gentle).click();
  await getButton(page, situations.submit).click();
  await getButton(page, safety.dismiss).waitFor();
  await visitScreen(tour, 'safety-concern');
  await getButton(page, safety.dismiss).click();
  await getButton(page, situations.save).waitFor();
  await visitScreen(tour, 'fight-steps');
}

async function tourNewCouple(tour: Tour): Promise<void> {
  const { page } = tour;
  const { rules } = tour.messages;
  const { inviter } = await createCouple(...tour.people);
  await page.goto('/');
  await signIn(page, inviter.email, tour.messages);
  await visitScreen(tour, 'new-home');
  for (const path of [
    'rules',
    'rules/history',
    'quiz',
    'quiz/history',
    'rules/questionnaires/money',
    'rules/edit',
  ]) {
    await visitScreen(tour, `new-${path.replaceAll('/', '-')}`, `/${path}`);
  }
  await getRadio(page, rules.coupleKinds.engaged).click();
  await getButton(page, rules.editor.start).click();
  await page.getByRole('group').getByRole('radio').nth(1).click();
  await visitScreen(tour, 'editor');
  await getButton(page, rules.editor.submit).click();
  await visitScreen(tour, 'editor-required');
  await getButton(page, rules.editor.skipRest).click();
  await getButton(page, rules.editor.skipRest).click();
  await getButton(page, rules.editor.send).hover();
  await visitScreen(tour, 'submit-sheet');
  await getButton(page, rules.editor.send).click();
  await getButton(
    page,
    rules.review.waiting.replace('{{name}}', tour.people[1].displayName ?? ''),
  ).click();
  await visitScreen(tour, 'proposal-waiting');
}

async function tourLivedInCouple(tour: Tour): Promise<void> {
  const { page } = tour;
  const { rules } = tour.messages;
  const couple = await createCouple(tour.people[1], tour.people[0]);
  await seedHistory(couple);
  const { pendingProposal, openQuizRound, lastDoneQuizRoundId } = await fetchCouple(
    couple.coupleId,
  );
  await page.goto('/');
  await signIn(page, couple.invitee.email, tour.messages);
  await visitScreen(tour, 'home');

  const paths = {
    rules: '/rules',
    'editor-agreed': '/rules/edit?topic=housework',
    history: '/rules/history',
    version: '/rules/versions/2',
    compare: '/rules/compare',
    export: '/rules/export?versionNo=2',
    questionnaires: '/rules/questionnaires',
    'questionnaire-answers': '/rules/questionnaires/future',
    'questionnaire-comparison': '/rules/questionnaires/money',
    personality: '/personality',
    settings: '/settings',
    quiz: '/quiz',
    'quiz-writer': '/quiz/write',
    'quiz-history': '/quiz/history',
    'quiz-results': `/quiz/rounds/${lastDoneQuizRoundId}`,
    review: `/rules/proposals/${pendingProposal?.id}`,
  };
  for (const [name, path] of Object.entries(paths)) await visitScreen(tour, name, path);

  await getButton(page, rules.review.reject).click();
  await visitScreen(tour, 'reject-dialog');
  await getButton(page, tour.messages.common.notNow).click();
  await getButton(page, rules.review.approve).click();
  await getButton(page, rules.review.confirmApprove).click();
  await getButton(page, rules.review.seeRules).waitFor();
  await visitScreen(tour, 'approved');

  await submitQuestions(couple.invitee, {
    coupleId: couple.coupleId,
    roundId: openQuizRound?.id ?? '',
  });
  await visitScreen(tour, 'quiz-question', '/quiz/answer');
  await getButton(page, WRONG_CHOICE).click();
  await getButton(page, tour.messages.quiz.next).waitFor();
  await visitScreen(tour, 'quiz-verdict');

  await unlinkCouple(couple);
  await page.goto('/rules');
  await getText(page, tour.messages.couple.pastLinks).waitFor();
  await visitScreen(tour, 'rules-unlinked');
}

/** Together these visit every route. Each takes a signed-out page and creates its own accounts. */
export const TOURS: Record<string, (tour: Tour) => Promise<void>> = {
  'sign-up': tourSignUp,
  solo: tourSoloScreens,
  situations: tourSituations,
  'new couple': tourNewCouple,
  'lived-in couple': tourLivedInCouple,
};
