import { createCouple, fetchCouple } from '@/dev/seed/couples';
import { submitQuestions, WRONG_CHOICE } from '@/dev/seed/quiz';
import { seedHistory } from '@/dev/seed/sampleData';

import { getButton, signIn } from '../device';
import { visitScreen, type Tour } from './tour';

export async function tourLivedInCouple(tour: Tour): Promise<void> {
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
}
